import { addDays, getStartOfDay, isDateOnly } from '../dates.js';
import { hasTag } from './tags.js';

/** `dueFrom` and `dueTo` are inclusive dates. */
export const EMPTY_FILTER = { priorities: [], tags: [], dueFrom: null, dueTo: null };

export function countActiveFilters({ priorities, tags, dueFrom, dueTo }) {
  return priorities.length + tags.length + (dueFrom || dueTo ? 1 : 0);
}

function createDueRangePredicate({ dueFrom, dueTo }, timeZone) {
  if (!dueFrom && !dueTo) return () => true;
  const dateBounds = [dueFrom, dueTo && addDays(dueTo, 1)];
  const instantBounds = dateBounds.map((date) => date && getStartOfDay(date, timeZone));
  return (dueAt) => {
    if (dueAt === null) return false;
    const [start, end] = isDateOnly(dueAt) ? dateBounds : instantBounds;
    return (!start || dueAt >= start) && (!end || dueAt < end);
  };
}

/** Keeps the tasks with one of the priorities, all of the tags and a due date in the range. */
export function filterTasks(tasks, filter, timeZone) {
  if (countActiveFilters(filter) === 0) return tasks;
  const isInDueRange = createDueRangePredicate(filter, timeZone);
  return tasks.filter(
    (task) =>
      (filter.priorities.length === 0 || filter.priorities.includes(task.priority)) &&
      filter.tags.every((tag) => hasTag(task.tags, tag)) &&
      isInDueRange(task.dueAt),
  );
}
