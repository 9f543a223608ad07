/**
 * Expands a series, `{ recurrenceRule, startDate }`, into dates. As in RFC 5545, `startDate` is
 * always the first occurrence and UNTIL is inclusive. Unlike it, a day that a month lacks is
 * clamped to that month's last day. A rule that does not parse has only its first occurrence.
 */
import { addDays, countDaysBetween, getStartOfWeek, getWeekdayIndex } from '../dates.js';
import { addMonths, getMonthIndex } from './months.js';
import { parseRecurrenceRule } from './rule.js';

const roundUpToMultiple = (value, step) => Math.ceil(value / step) * step;

const findDailyDate = (startDate, minDate, interval) =>
  addDays(startDate, roundUpToMultiple(countDaysBetween(startDate, minDate), interval));

function findWeeklyDate(startDate, minDate, interval, weekdayIndexes) {
  const dayOffsets = weekdayIndexes.length > 0 ? weekdayIndexes : [getWeekdayIndex(startDate)];
  const firstMonday = getStartOfWeek(startDate);
  const periodDayCount = 7 * interval;
  const elapsedDayCount = countDaysBetween(firstMonday, minDate);
  const minOffset = elapsedDayCount % periodDayCount;
  const offset =
    dayOffsets.find((dayOffset) => dayOffset >= minOffset) ?? periodDayCount + dayOffsets[0];
  return addDays(minDate, offset - minOffset);
}

function findMonthlyDate(startDate, minDate, interval) {
  const monthCount = roundUpToMultiple(getMonthIndex(minDate) - getMonthIndex(startDate), interval);
  const date = addMonths(startDate, monthCount);
  return date >= minDate ? date : addMonths(startDate, monthCount + interval);
}

const FIND_DATE_BY_FREQUENCY = {
  daily: findDailyDate,
  weekly: findWeeklyDate,
  monthly: findMonthlyDate,
  yearly: (startDate, minDate, interval) => findMonthlyDate(startDate, minDate, 12 * interval),
};

/** Returns the first occurrence on or after `minDate`, or null, in constant time. */
function findOccurrenceDate(rule, startDate, minDate) {
  if (minDate <= startDate) return startDate;
  if (!rule) return null;
  const findDate = FIND_DATE_BY_FREQUENCY[rule.frequency];
  const date = findDate(startDate, minDate, rule.interval, rule.weekdayIndexes);
  // A year past 9999 is formatted with a sign, and so compares below `minDate`.
  if (date < minDate) return null;
  return rule.untilDate && date > rule.untilDate ? null : date;
}

/** Returns the first occurrence strictly after `afterDate`, or null when the series has ended. */
export const getNextOccurrenceDate = ({ recurrenceRule, startDate }, afterDate) =>
  findOccurrenceDate(parseRecurrenceRule(recurrenceRule), startDate, addDays(afterDate, 1));

/** Returns the occurrences from `firstDate` to `lastDate`, both inclusive, in ascending order. */
export function listOccurrenceDates({ recurrenceRule, startDate }, { firstDate, lastDate }) {
  const rule = parseRecurrenceRule(recurrenceRule);
  const dates = [];
  let date = findOccurrenceDate(rule, startDate, firstDate);
  while (date !== null && date <= lastDate) {
    dates.push(date);
    date = date === lastDate ? null : findOccurrenceDate(rule, startDate, addDays(date, 1));
  }
  return dates;
}
