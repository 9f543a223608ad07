/** The pages of a calendar view. `unit` is `month`, `week` or `day`. */
import { addDays, countDaysBetween, getStartOfWeek } from '../dates.js';
import { addMonths, getClampedDate, getMonthIndex } from '../recurrence/months.js';

const FIRST_MONDAY = '2001-01-01';
const DAY_COUNTS = { week: 7, day: 1 };

export function getPageIndex(unit, date) {
  if (unit === 'month') return getMonthIndex(date);
  return Math.floor(countDaysBetween(FIRST_MONDAY, date) / DAY_COUNTS[unit]);
}

/** Returns `{ startDate, endDate }`, with an exclusive end. */
export function getPageRange(unit, pageIndex) {
  const [startDate, endDate] = [pageIndex, pageIndex + 1].map((index) =>
    unit === 'month' ? getClampedDate(index, 1) : addDays(FIRST_MONDAY, index * DAY_COUNTS[unit]),
  );
  return { startDate, endDate };
}

/** Returns the range of the whole weeks that cover a month. */
export function getMonthGridRange(monthIndex) {
  const { startDate, endDate } = getPageRange('month', monthIndex);
  return { startDate: getStartOfWeek(startDate), endDate: getStartOfWeek(addDays(endDate, 6)) };
}

/** Returns the date to select `pageCount` pages from `date`: today if it is on that page. */
export function movePages(unit, date, pageCount, today) {
  const movedDate =
    unit === 'month' ? addMonths(date, pageCount) : addDays(date, pageCount * DAY_COUNTS[unit]);
  return getPageIndex(unit, movedDate) === getPageIndex(unit, today) ? today : movedDate;
}

/** Returns the ISO 8601 week number. */
export function getWeekNumber(date) {
  const thursday = addDays(getStartOfWeek(date), 3);
  return Math.floor(countDaysBetween(`${thursday.slice(0, 4)}-01-01`, thursday) / 7) + 1;
}
