import {
  addDays,
  countDaysBetween,
  fromLocalDateTime,
  getWeekdayIndex,
  isDateOnly,
  toLocalDateTime,
} from '../dates.js';

export const WORKING_HOURS = { startTime: '09:00', endTime: '18:00' };

const MAX_DAY_COUNT = 7;
const WORKDAY_COUNT = 5;

function listFreeIntervals(items, date, { now, timeZone }) {
  const [dayStartAt, dayEndAt] = Object.values(WORKING_HOURS).map((time) =>
    fromLocalDateTime({ date, time }, timeZone),
  );
  const busyIntervals = items
    .filter(({ startAt, endAt }) => !isDateOnly(startAt) && startAt < endAt && startAt < dayEndAt)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
  const getTime = (instant) => toLocalDateTime(instant, timeZone).time;
  const intervals = [];
  let freeAt = now > dayStartAt ? now : dayStartAt;
  for (const { startAt, endAt } of [...busyIntervals, { startAt: dayEndAt, endAt: dayEndAt }]) {
    if (startAt > freeAt) intervals.push({ startTime: getTime(freeAt), endTime: getTime(startAt) });
    if (endAt > freeAt) freeAt = endAt;
  }
  return intervals;
}

/**
 * Returns `[{ date, intervals }]`: the gaps between the timed `items` in working hours, from the
 * instant `now`, for at most a week of `period`. A weekend counts only if there is no other day.
 */
export function listFreeDays(items, period, { now, today, timeZone }) {
  const startDate = period.startDate > today ? period.startDate : today;
  const dayCount = Math.min(countDaysBetween(startDate, period.endDate), MAX_DAY_COUNT);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
  const workdays = dates.filter((date) => getWeekdayIndex(date) < WORKDAY_COUNT);
  return (workdays.length > 0 ? workdays : dates).map((date) => ({
    date,
    intervals: listFreeIntervals(items, date, { now, timeZone }),
  }));
}
