import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { toLocalDateTime } from '../../../../functions/domain/dates';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { LinkButton } from '../../../components/LinkButton';
import { List } from '../../../components/List';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { getDueRange, listDueTasks, selectDueSource } from '../../../store/tasks/dueSelectors';
import { QuickAddButton } from '../../quickAdd/QuickAddButton';
import { DUE_LIST_APPEARANCE } from '../taskAppearance';
import { DueTaskRow } from './DueTaskRow';
import { RescheduleSheet } from './RescheduleSheet';

const PAGE_SIZE = 60;
const OVERDUE_SECTION = 'overdue';

/** Returns one row per task. Its `section` is its due date, or `overdue`. */
function buildRows(tasks, today, timeZone) {
  const sections = tasks.map((task) => {
    const { date } = toLocalDateTime(task.dueAt, timeZone);
    return date < today ? OVERDUE_SECTION : date;
  });
  return tasks.map((task, index) => ({
    id: task.id,
    task,
    section: sections[index],
    isFirst: sections[index] !== sections[index - 1],
    isLast: sections[index] !== sections[index + 1],
  }));
}

/** Today, Upcoming or Overdue, across projects. Today starts with the overdue tasks. */
export function DueListScreen({ route }) {
  const { listName } = route.params;
  const { t } = useTranslation();
  const { today, timeZone, formatDate } = useDateFormat();
  const source = useSelector(selectDueSource);
  const isLoading = useIsLoading('tasks');
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [tasksToReschedule, setTasksToReschedule] = useState(null);

  const rows = useMemo(() => {
    const { startDate, endDate } = getDueRange(listName, today);
    const tasks = listDueTasks(source, {
      startDate: listName === 'today' ? null : startDate,
      endDate,
      maxCount,
    });
    return buildRows(tasks, today, timeZone);
  }, [source, listName, maxCount, today, timeZone]);

  function renderSectionHeader(section) {
    if (section !== OVERDUE_SECTION) return <SectionHeader title={formatDate(section, 'long')} />;
    const handleRescheduleAll = () =>
      setTasksToReschedule(listDueTasks(source, getDueRange('overdue', today)));
    return (
      <SectionHeader title={t('due.lists.overdue')} color="error">
        <LinkButton label={t('due.rescheduleAll')} onPress={handleRescheduleAll} />
      </SectionHeader>
    );
  }

  const renderRow = ({ item: { task, section, isFirst, isLast } }) => (
    <>
      {isFirst ? renderSectionHeader(section) : null}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <DueTaskRow task={task} onReschedule={setTasksToReschedule} />
      </CardSegment>
    </>
  );

  function renderContent() {
    if (rows.length > 0)
      return (
        <List
          data={rows}
          renderItem={renderRow}
          onEndReachedThreshold={2}
          onEndReached={() => setMaxCount(rows.length + PAGE_SIZE)}
        />
      );
    if (isLoading)
      return (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      );
    return (
      <EmptyState
        icon={listName === 'overdue' ? 'check-all' : DUE_LIST_APPEARANCE[listName].icon}
        title={t(`due.emptyTitles.${listName}`)}
        message={t(`due.emptyMessages.${listName}`)}
      />
    );
  }

  return (
    <Screen header={<Header title={t(`due.lists.${listName}`)} />}>
      {renderContent()}
      <QuickAddButton
        defaults={{
          date: listName === 'upcoming' ? getDueRange(listName, today).startDate : today,
        }}
      />
      {tasksToReschedule ? (
        <RescheduleSheet tasks={tasksToReschedule} onClose={() => setTasksToReschedule(null)} />
      ) : null}
    </Screen>
  );
}
