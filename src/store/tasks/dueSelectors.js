import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addDays, getStartOfDay, isDateOnly } from '../../../functions/domain/dates';
import { INBOX_PROJECT_ID } from '../../../functions/domain/tasks/collections';
import { findBoundary } from '../../utils/sortedArrays';
import { selectIndex } from '../documents/selectors';
import { getValue } from '../documents/shardedMap';
import { selectTimeZone, selectToday } from '../session/selectors';
import { getDueKey } from './indexes';
import { selectActiveProjects } from './selectors';

/** Returns `{ tasks, start, end }` slices of the open tasks due from `startDate` to before `endDate`. */
function findDueSlices({ index, projectIds, timeZone }, startDate, endDate) {
  const dateBounds = [startDate, endDate];
  const instantBounds = dateBounds.map((date) => date && getStartOfDay(date, timeZone));
  return projectIds.flatMap((projectId) =>
    [true, false].map((isDate) => {
      const tasks = getValue(index, getDueKey(projectId, isDate)) ?? [];
      const [startBound, endBound] = isDate ? dateBounds : instantBounds;
      const countBefore = (bound) => findBoundary(tasks, (task) => task.dueAt < bound);
      return {
        tasks,
        start: startBound ? countBefore(startBound) : 0,
        end: endBound ? countBefore(endBound) : tasks.length,
      };
    }),
  );
}

/** The input of `listDueTasks`: the open tasks of the Inbox and of the active projects. */
export const selectDueSource = createSelector(
  [(state) => selectIndex(state, 'tasks', 'openByDue'), selectActiveProjects, selectTimeZone],
  (index, projects, timeZone) => ({
    index,
    projectIds: [INBOX_PROJECT_ID, ...projects.map((project) => project.id)],
    timeZone,
  }),
);

/**
 * Returns the first `maxCount` open tasks due from `startDate` to before `endDate`; a null date is
 * unbounded. Within a day, tasks with a time come first.
 */
export function listDueTasks(source, { startDate = null, endDate = null, maxCount = Infinity }) {
  const getEndOfDayMs = lruMemoize(
    (date) => Date.parse(getStartOfDay(addDays(date, 1), source.timeZone)) - 1,
  );
  const getSortKey = ({ dueAt }) => (isDateOnly(dueAt) ? getEndOfDayMs(dueAt) : Date.parse(dueAt));
  return findDueSlices(source, startDate, endDate)
    .flatMap(({ tasks, start, end }) => tasks.slice(start, Math.min(end, start + maxCount)))
    .map((task) => ({ task, sortKey: getSortKey(task) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, maxCount)
    .map(({ task }) => task);
}

export function getDueRange(listName, today) {
  const tomorrow = addDays(today, 1);
  const ranges = {
    overdue: { startDate: null, endDate: today },
    today: { startDate: today, endDate: tomorrow },
    upcoming: { startDate: tomorrow, endDate: null },
  };
  return ranges[listName];
}

export const selectDueCounts = createSelector([selectDueSource, selectToday], (source, today) => {
  function countTasks(listName) {
    const { startDate, endDate } = getDueRange(listName, today);
    return findDueSlices(source, startDate, endDate).reduce(
      (count, { start, end }) => count + end - start,
      0,
    );
  }
  return {
    today: countTasks('today'),
    upcoming: countTasks('upcoming'),
    overdue: countTasks('overdue'),
  };
});
