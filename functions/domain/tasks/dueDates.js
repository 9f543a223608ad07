import { addDays, fromLocalDateTime, toLocalDateTime } from '../dates.js';
import { getNextOccurrenceDate } from '../recurrence/occurrences.js';

/** Returns `dueAt` moved to `date`, at the same wall-clock time if it has one. */
export function moveDueToDate(dueAt, date, timeZone) {
  const time = dueAt ? toLocalDateTime(dueAt, timeZone).time : null;
  return fromLocalDateTime({ date, time }, timeZone);
}

/** Returns the fields of a schedule. A repeating one needs a date, and starts its series there. */
export function buildScheduleFields({ date, time, recurrenceRule }, timeZone) {
  const isRepeating = Boolean(date && recurrenceRule);
  return {
    dueAt: date ? fromLocalDateTime({ date, time }, timeZone) : null,
    recurrenceRule: isRepeating ? recurrenceRule : null,
    recurrenceStartDate: isRepeating ? date : null,
  };
}

/** Returns the `dueAt` of the occurrence after `task`, skipping past dates, or null if there is none. */
export function getNextDueAt({ dueAt, recurrenceRule, recurrenceStartDate }, { today, timeZone }) {
  if (!recurrenceRule || !dueAt) return null;
  const dueDate = toLocalDateTime(dueAt, timeZone).date;
  const afterDate = dueDate < today ? addDays(today, -1) : dueDate;
  const nextDate = getNextOccurrenceDate(
    { recurrenceRule, startDate: recurrenceStartDate ?? dueDate },
    afterDate,
  );
  return nextDate && moveDueToDate(dueAt, nextDate, timeZone);
}
