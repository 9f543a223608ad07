import { isDateOnly } from '../../../functions/domain/dates';
import { comparePositions } from '../../../functions/domain/tasks/positions';
import { getTagKey } from '../../../functions/domain/tasks/tags';
import { compareByField } from '../../utils/sortedArrays';

export const getColumnKey = (projectId, status) => `${status}/${projectId}`;

/** Dates and instants sort apart, because their common order depends on the time zone. */
export const getDueKey = (projectId, isDate) => `${isDate ? 'date' : 'instant'}/${projectId}`;

export const TASK_INDEXES = {
  projects: {
    byState: {
      getKeys: (project) => [project.archived ? 'archived' : 'active'],
      compare: compareByField('createdAt'),
    },
  },
  tasks: {
    byColumn: {
      getKeys: (task) => [getColumnKey(task.projectId, task.status)],
      compare: comparePositions,
    },
    openByDue: {
      getKeys: (task) =>
        task.dueAt && task.status !== 'done'
          ? [getDueKey(task.projectId, isDateOnly(task.dueAt))]
          : [],
      compare: compareByField('dueAt'),
    },
    byTag: { getKeys: (task) => task.tags.map(getTagKey), compare: compareByField('createdAt') },
  },
  checklistItems: { byTask: { getKeys: (item) => [item.taskId], compare: comparePositions } },
  comments: {
    byTask: { getKeys: (comment) => [comment.taskId], compare: compareByField('createdAt') },
  },
};
