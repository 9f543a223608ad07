import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  getAssigneeMemberId,
  isConverted,
} from '../../../../functions/domain/meetings/actionItemTasks';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDocument } from '../../../hooks/useDocuments';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { callAfterSync } from '../../../store/meetings/requestThunks';

function TaskControl({ meeting, viewer, actionItem, conversion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = useDocument('tasks', meeting.taskIdByActionItemId?.[actionItem.id]);
  const memberId = getAssigneeMemberId(meeting, actionItem);

  if (actionItem.isDone) return <Badge icon="check" label={t('meetings.actionItems.done')} />;
  if (isConverted(meeting, actionItem) && task) {
    return (
      <Touchable
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.taskLink}
      >
        <Badge tone="success" icon="check" label={t('meetings.actionItems.yourTask')} />
      </Touchable>
    );
  }
  if (isConverted(meeting, actionItem))
    return <Badge tone="success" icon="check" label={t('meetings.actionItems.converted')} />;
  if (!memberId || !(viewer.isOrganizer || memberId === viewer.uid)) return null;
  return (
    <LinkButton
      label={t('meetings.actionItems.convert')}
      disabled={conversion.isPending}
      onPress={() => conversion.run()}
    />
  );
}

export function ActionItemCard({ meeting, viewer, actionItem, assignee, onMenu }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateTime } = useDateFormat();
  const conversion = useRequest(() =>
    dispatch(
      callAfterSync('convertActionItem', { meetingId: meeting.id, actionItemId: actionItem.id }),
    ),
  );
  const assigneeLabel =
    assignee?.memberId === viewer.uid
      ? t('meetings.you')
      : (assignee?.label ?? t('meetings.actionItems.unassigned'));
  const details = [assigneeLabel, actionItem.dueAt && formatDateTime(actionItem.dueAt)];
  return (
    <Card>
      <ListRow
        leading={assignee ? <Avatar name={assignee.label} /> : <IconTile icon="account-outline" />}
        title={actionItem.text}
        titleLineCount={0}
        titleStyle={actionItem.isDone ? styles.done : null}
        trailing={viewer.canEdit ? <Icon name="dots-vertical" /> : null}
        onPress={viewer.canEdit ? onMenu : undefined}
      />
      <View style={styles.footer}>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <TaskControl {...{ meeting, viewer, actionItem, conversion }} />
      </View>
      {conversion.errorMessage ? (
        <Banner message={conversion.errorMessage} style={styles.error} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACE.lg,
    paddingLeft: 68,
    paddingRight: SPACE.lg,
  },
  details: { flexGrow: 1, paddingVertical: SPACE.md },
  taskLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  error: { margin: SPACE.sm },
});
