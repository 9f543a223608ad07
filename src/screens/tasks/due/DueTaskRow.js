import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useTranslation } from '../../../hooks/useTranslation';
import { CompleteButton } from '../CompleteButton';
import { useDueLabel } from '../useDueLabel';
import { useProjectName } from '../useProjectName';

/** An open task with a due date. A left swipe, or its button, calls `onReschedule([task])`. */
export const DueTaskRow = memo(function DueTaskRow({ task, onReschedule }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const swipeableRef = useRef(null);
  const projectName = useProjectName(task.projectId);
  const due = useDueLabel(task);
  const isOverdue = due.tone === 'error';
  const dueText = isOverdue ? due.label : due.time;

  function handleSwipe() {
    swipeableRef.current.close();
    onReschedule([task]);
  }

  const renderSwipeHint = () => (
    <View style={[styles.swipeHint, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="calendar-arrow-right" color="onPrimaryContainer" />
    </View>
  );
  const subtitle = (
    <>
      {dueText ? (
        <Text
          variant="bodySmall"
          color={isOverdue ? 'error' : 'onSurfaceVariant'}
        >{`${dueText} · `}</Text>
      ) : null}
      {projectName}
    </>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderSwipeHint}
      onSwipeableOpen={handleSwipe}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <ListRow
        startControl={<CompleteButton task={task} />}
        title={task.title}
        subtitle={subtitle}
        trailing={task.recurrenceRule ? <Icon name="repeat" size={16} /> : null}
        endControl={
          <IconButton
            icon="calendar-outline"
            size={20}
            color="onSurfaceVariant"
            label={t('due.rescheduleTask', { title: task.title })}
            onPress={() => onReschedule([task])}
          />
        }
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  swipeHint: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
