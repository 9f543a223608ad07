import { IANA_ALIAS_MAP } from 'windows-iana';
import { toInstant, toLocalDateTime } from '../dates.js';
import { MINUTE_MS } from '../durations.js';

const CITY_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Returns the CLDR zones as `{ timeZone, description }`. Hermes cannot list them through Intl. */
export const listTimeZones = () => [
  { timeZone: 'UTC', description: 'GMT' },
  ...IANA_ALIAS_MAP.filter(({ alias }) => CITY_ZONE_PATTERN.test(alias[0])).map(
    ({ alias, description }) => ({ timeZone: alias[0], description }),
  ),
];

/** A feed can name a zone of its own, and a phone's zone data can be older than a zone. */
export function isKnownTimeZone(timeZone) {
  try {
    toLocalDateTime(0, timeZone);
    return Boolean(timeZone);
  } catch {
    return false;
  }
}

/** Returns the offset of `timeZone` at the epoch milliseconds `now`, such as `UTC+05:30`. */
export function formatUtcOffset(timeZone, now) {
  const { date, time } = toLocalDateTime(now, timeZone);
  const offsetMs = Date.parse(`${date}T${time}:00Z`) - (now - (now % MINUTE_MS));
  return `UTC${offsetMs < 0 ? '−' : '+'}${toInstant(Math.abs(offsetMs)).slice(11, 16)}`;
}
