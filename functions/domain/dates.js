/**
 * All time zone conversion. Three string formats are used across the product:
 * a date (`2027-01-14`), a time (`09:30`) and an instant (`2027-01-14T08:30:00.000Z`).
 */
import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from './durations.js';

/** Returns the instant of `value`: epoch milliseconds, a Date or an instant. */
export const toInstant = (value) => new Date(value).toISOString();

export const isDateOnly = (dateOrInstant) => dateOrInstant.length === 10;

const getOffsetMs = (epochMs, timeZone) => tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;

/** Returns `{ date, time }` on the wall clock of `timeZone`. A date-only `value` has a null time. */
export function toLocalDateTime(value, timeZone) {
  if (typeof value === 'string' && isDateOnly(value)) return { date: value, time: null };
  const epochMs = new Date(value).getTime();
  const wallClock = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/**
 * Inverse of `toLocalDateTime`. As in RFC 5545, a repeated wall-clock time is its first
 * occurrence, and a skipped one uses the offset from before the transition.
 */
export function fromLocalDateTime({ date, time }, timeZone) {
  if (time === null) return date;
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetsMs = [-DAY_MS, DAY_MS].map((deltaMs) =>
    getOffsetMs(wallClockMs + deltaMs, timeZone),
  );
  const validOffsetMs = offsetsMs.find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return toInstant(wallClockMs - (validOffsetMs ?? offsetsMs[0]));
}

export const getStartOfDay = (date, timeZone) =>
  fromLocalDateTime({ date, time: '00:00' }, timeZone);

export const addDays = (date, dayCount) =>
  toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

/** Returns 0 for Monday to 6 for Sunday. */
export const getWeekdayIndex = (date) => (new Date(date).getUTCDay() + 6) % 7;

export const getStartOfWeek = (date) => addDays(date, -getWeekdayIndex(date));
