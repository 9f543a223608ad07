/**
 * Parsers of iCalendar values. A wall-clock time (`wallMs`) is the number of milliseconds that the
 * same date and time would have in UTC, so calendar arithmetic needs no time zone.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations.js';

const DATE_TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?)?(Z)?$/i;
const DURATION_PATTERN =
  /^([+-])?PT?(?:(\d{1,5})W)?(?:(\d{1,6})D)?T?(?:(\d{1,7})H)?(?:(\d{1,9})M)?(?:(\d{1,10})S)?$/i;

export const floorToDay = (wallMs) => Math.floor(wallMs / DAY_MS) * DAY_MS;

/** Like `Date.UTC`, which reads the years 0 to 99 as 1900 to 1999. */
export const toWallDateMs = (year, monthIndex, day) =>
  new Date(0).setUTCFullYear(year, monthIndex, day);

const toTimeMs = (hours = 0, minutes = 0, seconds = 0) =>
  hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;

/** Returns `{ wallMs, isDate, isUtc }`, or null if `text` is not a valid DATE or DATE-TIME. */
export function parseDateTime(text) {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hours, minutes, seconds, utcSuffix] = match;
  const dateMs = toWallDateMs(Number(year), month - 1, Number(day));
  const timeMs = toTimeMs(hours, minutes, seconds);
  const isValidDate = new Date(dateMs).getUTCMonth() === month - 1;
  if (!isValidDate || timeMs > DAY_MS || minutes > 59 || seconds > 60) return null;
  const isDate = hours === undefined;
  return { wallMs: dateMs + timeMs, isDate, isUtc: !isDate && utcSuffix !== undefined };
}

/**
 * Returns `{ nominalMs, exactMs }`, or null. Weeks and days are nominal: they follow the wall clock
 * across an offset transition. Hours, minutes and seconds are exact.
 */
export function parseDuration(text) {
  const match = DURATION_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, signText, weeks = 0, days = 0, hours, minutes, seconds] = match;
  const sign = signText === '-' ? -1 : 1;
  return {
    nominalMs: sign * (weeks * 7 + Number(days)) * DAY_MS,
    exactMs: sign * toTimeMs(hours, minutes, seconds),
  };
}

/** Returns the milliseconds of `+0100`, `-05:00`, `+1` or `+005328`, or null. */
export function parseUtcOffset(text) {
  const match = /^([+-]?)(\d\d?):?(\d\d)?(\d\d)?$/.exec(text);
  return match && (match[1] === '-' ? -1 : 1) * toTimeMs(match[2], match[3], match[4]);
}
