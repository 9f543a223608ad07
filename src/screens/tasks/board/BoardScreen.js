import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { INBOX_PROJECT_ID } from '../../../../functions/domain/tasks/collections';
import {
  countActiveFilters,
  EMPTY_FILTER,
  filterTasks,
} from '../../../../functions/domain/tasks/filters';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { setProjectArchived } from '../../../store/tasks/projectThunks';
import { selectColumns } from '../../../store/tasks/selectors';
import { QuickAddSheet } from '../../quickAdd/QuickAddSheet';
import { ProjectMenu } from '../projects/ProjectMenu';
import { useProjectName } from '../useProjectName';
import { Board } from './Board';
import { FilterSheet } from './FilterSheet';

export function BoardScreen({ route }) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timeZone } = useDateFormat();
  const project = useDocument('projects', projectId);
  const projectName = useProjectName(projectId);
  const columns = useSelector((state) => selectColumns(state, projectId), shallowEqual);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [openSheet, setOpenSheet] = useState(null);
  const [newTaskStatus, setNewTaskStatus] = useState(null);
  const visibleColumns = useMemo(
    () => columns.map((tasks) => filterTasks(tasks, filter, timeZone)),
    [columns, filter, timeZone],
  );
  if (!project && projectId !== INBOX_PROJECT_ID)
    return <MissingItemScreen collection="projects" documentId={projectId} />;

  const filterCount = countActiveFilters(filter);
  const matchCount = visibleColumns.reduce((count, tasks) => count + tasks.length, 0);
  const clearFilter = () => setFilter(EMPTY_FILTER);
  const closeSheet = () => setOpenSheet(null);
  const hasNoMatch = filterCount > 0 && matchCount === 0;

  const header = (
    <Header title={projectName}>
      <IconButton
        icon="filter-variant"
        color={filterCount > 0 ? 'primary' : 'onSurface'}
        label={t('filters.title')}
        onPress={() => setOpenSheet('filter')}
      />
      {project ? (
        <IconButton
          icon="dots-vertical"
          label={t('common.optionsFor', { name: projectName })}
          onPress={() => setOpenSheet('menu')}
        />
      ) : null}
    </Header>
  );
  return (
    <Screen header={header}>
      {project?.archived ? (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t('projects.archivedBanner')}
          actionLabel={t('common.restore')}
          onAction={() => dispatch(setProjectArchived(projectId, false))}
          style={styles.banner}
        />
      ) : null}
      {filterCount > 0 && !hasNoMatch ? (
        <Banner
          tone="primary"
          icon="filter-variant"
          message={t('filters.active', { count: filterCount })}
          actionLabel={t('filters.clear')}
          onAction={clearFilter}
          style={styles.banner}
        />
      ) : null}
      {hasNoMatch ? (
        <EmptyState
          icon="filter-remove-outline"
          title={t('filters.noMatchTitle')}
          message={t('filters.noMatchMessage')}
          actionLabel={t('filters.clear')}
          onAction={clearFilter}
        />
      ) : (
        <Board columns={visibleColumns} onAdd={setNewTaskStatus} />
      )}
      {openSheet === 'filter' ? (
        <FilterSheet
          filter={filter}
          columns={columns}
          matchCount={matchCount}
          onChange={setFilter}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'menu' ? <ProjectMenu project={project} onClose={closeSheet} /> : null}
      {newTaskStatus ? (
        <QuickAddSheet
          title={t('board.addTo', { status: t(`tasks.statuses.${newTaskStatus}`) })}
          defaults={{ projectId, status: newTaskStatus }}
          onClose={() => setNewTaskStatus(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs },
});
