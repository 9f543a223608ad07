/**
 * Arranges calendar items by day. An item has `id`, `title`, `startAt` and `endAt`, with dates and
 * an exclusive end when it lasts all day.
 */
import { addDays, countDaysBetween, isDateOnly, toLocalDateTime } from '../dates.js';
import { DAY_MS } from '../durations.js';

/** Adds the item's bounds on the wall clock of `timeZone`. `lastDate` is inclusive. */
function localizeItem(item, timeZone) {
  const { startAt, endAt } = item;
  const start = toLocalDateTime(startAt, timeZone);
  const end = startAt === endAt ? start : toLocalDateTime(endAt, timeZone);
  const endsAtMidnight = endAt > startAt && (end.time === null || end.time === '00:00');
  return {
    ...item,
    firstDate: start.date,
    lastDate: endsAtMidnight ? addDays(end.date, -1) : end.date,
    startTime: start.time,
    endTime: endsAtMidnight && end.time ? '24:00' : end.time,
    // Whether it belongs in the row above the hours.
    isLong: isDateOnly(startAt) || Date.parse(endAt) - Date.parse(startAt) >= DAY_MS,
  };
}

const compareValues = (first, second) => Number(first > second) - Number(first < second);

/** All-day items come first, and among equal starts the longest. */
const compareItems = (first, second) =>
  compareValues(first.startTime !== null, second.startTime !== null) ||
  compareValues(first.startAt, second.startAt) ||
  compareValues(second.endAt, first.endAt) ||
  compareValues(first.title, second.title);

/** Returns `{ date, items }` for each day from `startDate` to before `endDate`. */
export function groupItemsByDay(items, { startDate, endDate }, timeZone) {
  const days = Array.from({ length: countDaysBetween(startDate, endDate) }, (_, index) => ({
    date: addDays(startDate, index),
    items: [],
  }));
  for (const item of items.map((each) => localizeItem(each, timeZone)).sort(compareItems)) {
    const firstIndex = Math.max(0, countDaysBetween(startDate, item.firstDate));
    const endIndex = Math.max(0, countDaysBetween(startDate, item.lastDate) + 1);
    for (const day of days.slice(firstIndex, endIndex)) day.items.push(item);
  }
  return days;
}

/** Returns the `{ startTime, endTime }` of `item` on `date`. Each is null when it is on another day. */
export const getTimesOnDate = (item, date) => ({
  startTime: item.firstDate === date ? item.startTime : null,
  endTime: item.lastDate === date ? item.endTime : null,
});
