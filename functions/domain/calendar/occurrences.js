import {
  addDays,
  countDaysBetween,
  fromLocalDateTime,
  getStartOfDay,
  isDateOnly,
  toInstant,
  toLocalDateTime,
} from '../dates.js';
import { DAY_MS } from '../durations.js';
import { getNextOccurrenceDate, listOccurrenceDates } from '../recurrence/occurrences.js';

/** Two time zones are at most 26 hours apart. */
const ZONE_MARGIN_DAY_COUNT = 2;

const getDurationMs = ({ startAt, endAt }) => Date.parse(endAt) - Date.parse(startAt);

/** Returns the days from `startDate` to before `endDate` in `timeZone`, as dates and as instants. */
export function createWindow(startDate, endDate, timeZone) {
  const [startAt, endAt] = [startDate, endDate].map((date) => getStartOfDay(date, timeZone));
  return { startDate, endDate, startAt, endAt };
}

/** An interval of zero length overlaps the window that contains its start. */
export function overlapsWindow({ startAt, endAt }, window) {
  const [windowStart, windowEnd] = isDateOnly(startAt)
    ? [window.startDate, window.endDate]
    : [window.startAt, window.endAt];
  return startAt < windowEnd && (endAt > windowStart || startAt >= windowStart);
}

function buildOccurrence(event, firstStart, date) {
  if (date === firstStart.date)
    return { occurrenceDate: date, startAt: event.startAt, endAt: event.endAt };
  const startAt = fromLocalDateTime({ date, time: firstStart.time }, event.timeZone);
  const endAt = isDateOnly(startAt)
    ? addDays(date, countDaysBetween(event.startAt, event.endAt))
    : toInstant(Date.parse(startAt) + getDurationMs(event));
  return { occurrenceDate: date, startAt, endAt };
}

/**
 * Returns the occurrences of `event` that overlap a `createWindow` result, in order, as
 * `{ occurrenceDate, startAt, endAt }`. A series keeps its wall-clock time in `event.timeZone`, and
 * `occurrenceDate` is the date there. It is null for an event that does not repeat.
 */
export function listEventOccurrences(event, window) {
  const { startAt, endAt, recurrenceRule } = event;
  if (!recurrenceRule)
    return overlapsWindow(event, window) ? [{ occurrenceDate: null, startAt, endAt }] : [];

  const firstStart = toLocalDateTime(startAt, event.timeZone);
  const leadDayCount = Math.ceil(getDurationMs(event) / DAY_MS) + ZONE_MARGIN_DAY_COUNT;
  return listOccurrenceDates(
    { recurrenceRule, startDate: firstStart.date },
    {
      firstDate: addDays(window.startDate, -leadDayCount),
      lastDate: addDays(window.endDate, ZONE_MARGIN_DAY_COUNT - 1),
    },
  )
    .filter((date) => !event.excludedDates[date])
    .map((date) => buildOccurrence(event, firstStart, date))
    .filter((occurrence) => overlapsWindow(occurrence, window));
}

/**
 * Returns the first occurrence of `event` on or after `minDate`. A series that has ended returns
 * its first one.
 */
export function findEventOccurrence(event, minDate) {
  const { startAt, endAt, recurrenceRule, excludedDates } = event;
  if (!recurrenceRule) return { occurrenceDate: null, startAt, endAt };
  const firstStart = toLocalDateTime(startAt, event.timeZone);

  function findDate(fromDate) {
    const series = { recurrenceRule, startDate: firstStart.date };
    let date = getNextOccurrenceDate(series, addDays(fromDate, -1));
    while (date && excludedDates[date]) date = getNextOccurrenceDate(series, date);
    return date;
  }
  const date = findDate(minDate) ?? findDate(firstStart.date) ?? firstStart.date;
  return buildOccurrence(event, firstStart, date);
}
