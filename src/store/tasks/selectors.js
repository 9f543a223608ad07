import { createSelector } from '@reduxjs/toolkit';
import { TASK_STATUSES } from '../../../functions/domain/tasks/collections';
import { getTagKey } from '../../../functions/domain/tasks/tags';
import { selectIndex, selectList } from '../documents/selectors';
import { listEntries } from '../documents/shardedMap';
import { getColumnKey } from './indexes';

export const selectActiveProjects = (state) => selectList(state, 'projects', 'byState', 'active');

export const selectArchivedProjects = (state) =>
  selectList(state, 'projects', 'byState', 'archived');

export const selectColumn = (state, projectId, status) =>
  selectList(state, 'tasks', 'byColumn', getColumnKey(projectId, status));

/** Returns one list per status. Use with `shallowEqual`. */
export const selectColumns = (state, projectId) =>
  TASK_STATUSES.map((status) => selectColumn(state, projectId, status));

export const selectChecklist = (state, taskId) =>
  selectList(state, 'checklistItems', 'byTask', taskId);

export const selectComments = (state, taskId) => selectList(state, 'comments', 'byTask', taskId);

/** Returns the member's tags, most used first, each as it was first spelled. */
export const selectTags = createSelector(
  [(state) => selectIndex(state, 'tasks', 'byTag')],
  (index) =>
    listEntries(index)
      .sort(([, firstTasks], [, secondTasks]) => secondTasks.length - firstTasks.length)
      .map(([tagKey, tasks]) => tasks[0].tags.find((tag) => getTagKey(tag) === tagKey)),
);
