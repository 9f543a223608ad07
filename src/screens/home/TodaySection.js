import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { addDays } from '../../../functions/domain/dates';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useIsLoading, useStartupDocuments } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/session/selectors';
import { listDueTasks, selectDueSource } from '../../store/tasks/dueSelectors';
import { useTodayEventRows } from '../calendar/useTodayEventRows';
import { DueTaskRow } from '../tasks/due/DueTaskRow';
import { RescheduleSheet } from '../tasks/due/RescheduleSheet';

const MAX_OVERDUE_COUNT = 3;
const MAX_TASK_COUNT = 8;

/** A long backlog of overdue tasks must not push today's out of the section. */
const selectHomeTasks = createSelector([selectDueSource, selectToday], (source, today) => {
  const overdueTasks = listDueTasks(source, { endDate: today, maxCount: MAX_OVERDUE_COUNT });
  const maxCount = MAX_TASK_COUNT - overdueTasks.length;
  return [
    ...overdueTasks,
    ...listDueTasks(source, { startDate: today, endDate: addDays(today, 1), maxCount }),
  ];
});

export function TodaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useSelector(selectHomeTasks, shallowEqual);
  const isLoading = useIsLoading('tasks');
  const [tasksToReschedule, setTasksToReschedule] = useState(null);
  useStartupDocuments(
    'tasks',
    tasks.map((task) => task.id),
  );
  useStartupDocuments(
    'projects',
    tasks.map((task) => task.projectId),
  );

  const taskRows = tasks.map((task) => (
    <DueTaskRow key={task.id} task={task} onReschedule={setTasksToReschedule} />
  ));
  const rows = [...useTodayEventRows(), ...taskRows];
  const emptyRow = (
    <ListRow
      leading={<IconTile icon="check-all" tone="success" />}
      title={t('home.emptyTitle')}
      subtitle={t('home.emptyMessage')}
    />
  );

  return (
    <>
      <SectionHeader title={t('dates.today')}>
        <LinkButton
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('DueList', { listName: 'today' })}
        />
      </SectionHeader>
      {rows.length === 0 && isLoading ? (
        <Skeleton rowCount={3} />
      ) : (
        <RowGroup>{rows.length > 0 ? rows : emptyRow}</RowGroup>
      )}
      {tasksToReschedule ? (
        <RescheduleSheet tasks={tasksToReschedule} onClose={() => setTasksToReschedule(null)} />
      ) : null}
    </>
  );
}
