import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DEFAULT_PRIORITY } from '../../../../functions/domain/tasks/collections';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectChecklist, selectComments } from '../../../store/tasks/selectors';
import { PriorityBadge } from '../PriorityBadge';
import { useDueLabel } from '../useDueLabel';

const MAX_VISIBLE_TAG_COUNT = 3;

function Counter({ icon, text, label }) {
  return (
    <View accessibilityLabel={label} style={styles.counter}>
      <Icon name={icon} size={16} />
      <Text variant="bodySmall" color="onSurfaceVariant" isTabular>
        {text}
      </Text>
    </View>
  );
}

export function TaskCard({ task, style }) {
  const { t } = useTranslation();
  const due = useDueLabel(task);
  const checklist = useSelector((state) => selectChecklist(state, task.id));
  const commentCount = useSelector((state) => selectComments(state, task.id).length);
  const progress = {
    doneCount: checklist.filter((item) => item.done).length,
    totalCount: checklist.length,
  };
  const hiddenTagCount = task.tags.length - MAX_VISIBLE_TAG_COUNT;
  const hasPriority = task.priority !== DEFAULT_PRIORITY;
  const hasCounters = checklist.length + commentCount > 0;
  const hasDetails = hasPriority || due !== null || task.tags.length > 0 || hasCounters;

  return (
    <Card style={[styles.card, style]}>
      <Text
        variant="labelLarge"
        color={task.status === 'done' ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={3}
      >
        {task.title}
      </Text>
      {hasDetails ? (
        <View style={styles.details}>
          {hasPriority ? <PriorityBadge priority={task.priority} /> : null}
          {due ? (
            <Badge icon={task.recurrenceRule ? 'repeat' : null} tone={due.tone} label={due.label} />
          ) : null}
          {task.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          {hiddenTagCount > 0 ? <Badge label={`+${hiddenTagCount}`} /> : null}
          {hasCounters ? (
            <View style={styles.counters}>
              {checklist.length > 0 ? (
                <Counter
                  icon="checkbox-outline"
                  text={`${progress.doneCount}/${progress.totalCount}`}
                  label={t('tasks.checklistProgress', progress)}
                />
              ) : null}
              {commentCount > 0 ? (
                <Counter
                  icon="comment-outline"
                  text={commentCount}
                  label={t('tasks.commentCount', { count: commentCount })}
                />
              ) : null}
            </View>
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.tile },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  counters: { flexDirection: 'row', gap: SPACE.sm, marginLeft: 'auto' },
  counter: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
