/** Resolves the parts of a date against today. A date that does not exist is `UNREAD`. */
import { addDays, getWeekdayIndex } from '../dates.js';
import { addMonths, getClampedDate, getDayOfMonth, getMonthIndex } from '../recurrence/months.js';
import { UNREAD } from './grammar.js';

/** The longest gap between two occurrences of 29 February. */
const MAX_LEAP_YEAR_GAP = 8;

export const WEEKEND_INDEXES = [5, 6];

export const getYear = (date) => Number(date.slice(0, 4));

export function getExactDate(monthIndex, day) {
  const date = getClampedDate(monthIndex, day);
  return getDayOfMonth(date) === day ? date : UNREAD;
}

export const getEndOfMonth = (monthIndex) => getClampedDate(monthIndex, 31);

function findDateFrom(minDate, firstMonthIndex, monthStep, day) {
  for (let stepCount = 0; stepCount <= MAX_LEAP_YEAR_GAP; stepCount += 1) {
    const date = getExactDate(firstMonthIndex + stepCount * monthStep, day);
    if (date !== UNREAD && date >= minDate) return date;
  }
  return UNREAD;
}

/** Without `year`, or without `month` and `year`, returns the first such date from `today` on. */
export function resolveDate({ day, month, year }, today) {
  if (month === undefined) return findDateFrom(today, getMonthIndex(today), 1, day);
  if (month < 1 || month > 12) return UNREAD;
  if (year === undefined) return findDateFrom(today, getYear(today) * 12 + month - 1, 12, day);
  return getExactDate(year * 12 + month - 1, day);
}

/** Returns the first date on or after `minDate` that falls on one of `weekdayIndexes`. */
export function findWeekdayFrom(minDate, weekdayIndexes) {
  const dayCounts = weekdayIndexes.map((index) => (index - getWeekdayIndex(minDate) + 7) % 7);
  return addDays(minDate, Math.min(...dayCounts));
}

const ADD_BY_FREQUENCY = {
  daily: addDays,
  weekly: (date, count) => addDays(date, 7 * count),
  monthly: addMonths,
  yearly: (date, count) => addMonths(date, 12 * count),
};

export const addPeriods = (date, { frequency, multiplier }, count) =>
  ADD_BY_FREQUENCY[frequency](date, count * multiplier);
