import { addDays } from '../dates.js';
import { formatRecurrenceRule, WORKDAY_INDEXES } from '../recurrence/rule.js';
import { findWeekdayFrom } from './calendar.js';
import { DAY_MINUTES, formatTime, resolveClocks } from './clock.js';

function resolveStartDate({ date, recurrence }, startMinutes, { today, currentTime }) {
  const hasTime = startMinutes !== null;
  const tomorrow = addDays(today, 1);
  const nextDateOfTime = hasTime && formatTime(startMinutes) <= currentTime ? tomorrow : today;
  if (recurrence?.weekdayIndexes) {
    // A named weekday is never today, whereas `every weekday` may start today.
    const isEveryWorkday = recurrence.weekdayIndexes.join() === WORKDAY_INDEXES.join();
    const minDate = isEveryWorkday ? nextDateOfTime : tomorrow;
    return findWeekdayFrom(date ?? minDate, recurrence.weekdayIndexes);
  }
  if (recurrence) return date ?? nextDateOfTime;
  if (date) return startMinutes >= DAY_MINUTES ? addDays(date, 1) : date;
  return hasTime ? nextDateOfTime : null;
}

/** Combines the fields of all phrases into `{ date, time, endTime, recurrenceRule }`. */
export function resolveSchedule(fields, context) {
  const { clocks = [], dayPart, recurrence, untilDate } = fields;
  const [startMinutes, endMinutes] = resolveClocks(clocks, dayPart);
  return {
    date: resolveStartDate(fields, startMinutes, context),
    time: startMinutes === null ? null : formatTime(startMinutes),
    endTime: endMinutes === null ? null : formatTime(endMinutes),
    recurrenceRule: recurrence ? formatRecurrenceRule({ ...recurrence, untilDate }) : null,
  };
}
