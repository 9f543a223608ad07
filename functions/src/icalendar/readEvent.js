/**
 * Reads the dates of a VEVENT. A date value is `{ wallMs, isDate, zone }`, where `zone` is null for
 * a floating time. A date-only value is in UTC, so that it never moves.
 */
import { toInstant } from '../../domain/dates.js';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { getText, listProperties, unescapeText } from './parseCalendar.js';
import { parseRecurrenceRule } from './parseRecurrenceRule.js';
import { floorToDay, parseDateTime, parseDuration } from './values.js';
import { UTC_ZONE } from './zones.js';

const MIN_EPOCH_MS = Date.parse('0000-01-01T00:00:00Z');
const MAX_EPOCH_MS = Date.parse('9999-12-31T23:59:59Z');

export const getEpochMs = ({ wallMs, zone }) => zone.toEpochMs(wallMs);

/** Gives a floating `value` the zone `zone`. */
export const applyDefaultZone = (value, zone) => (value.zone ? value : { ...value, zone });

/** Returns the valid values of all `name` properties. A PERIOD also has `end` or `duration`. */
function listDateValues(component, name, resolveZone) {
  return listProperties(component, name).flatMap(({ parameters, type, value }) => {
    // An unquoted TZID with a colon, such as `(UTC+01:00) Madrid`, continues into the value.
    const [, tzidSuffix, listText = value] = /^(\d\d\)[^:]*):(.*)$/.exec(value) ?? [];
    const tzid = unescapeText([parameters.tzid, tzidSuffix].filter(Boolean).join(':')).trim();

    function readValue(text) {
      const dateTime = parseDateTime(text);
      if (!dateTime) return null;
      const { wallMs, isUtc } = dateTime;
      const isDate = dateTime.isDate || (type === 'date' && wallMs === floorToDay(wallMs));
      if (isDate || isUtc) return { wallMs, isDate, zone: UTC_ZONE };
      return { wallMs, isDate, zone: tzid ? resolveZone(tzid) : null };
    }

    return listText.split(',').flatMap((text) => {
      const [startText, endText] = text.split('/');
      const start = readValue(startText);
      if (!start || !endText) return start ?? [];
      return { ...start, end: readValue(endText), duration: parseDuration(endText) };
    });
  });
}

const listRules = (component, name) =>
  listProperties(component, name).flatMap(({ value }) => parseRecurrenceRule(value) ?? []);

/** A date-only `start` is a midnight if `end` is a time of day other than 00:00 or 23:59. */
function matchStartToEnd(start, end) {
  if (!start?.isDate || !end) return start;
  const timeMs = end.wallMs - floorToDay(end.wallMs);
  if (timeMs === 0 || timeMs >= DAY_MS - MINUTE_MS) return start;
  return { ...start, isDate: false, zone: end.zone };
}

/** Returns the duration from `start` to `end`, or else `duration`, or else the RFC 5545 default. */
export function resolveDuration(start, { end, duration }) {
  if (start.isDate) {
    const lengthMs = end
      ? end.wallMs - start.wallMs
      : (duration?.nominalMs ?? 0) + (duration?.exactMs ?? 0);
    return { nominalMs: Math.ceil(lengthMs / DAY_MS) * DAY_MS || DAY_MS, exactMs: 0 };
  }
  if (!end) return duration ?? { nominalMs: 0, exactMs: 0 };
  const endZone = end.isDate ? start.zone : (end.zone ?? start.zone);
  return { nominalMs: 0, exactMs: endZone.toEpochMs(end.wallMs) - getEpochMs(start) };
}

/** Returns `{ allDay, startMs, endMs }`. Bounds that the producer reversed are swapped. */
export function computeInterval(start, { nominalMs, exactMs }) {
  const bounds = [getEpochMs(start), start.zone.toEpochMs(start.wallMs + nominalMs) + exactMs];
  return { allDay: start.isDate, startMs: Math.min(...bounds), endMs: Math.max(...bounds) };
}

/** Stored dates compare as strings, which requires a year of four digits. */
export function formatDateValue(epochMs, isDate) {
  const instant = toInstant(Math.min(Math.max(epochMs, MIN_EPOCH_MS), MAX_EPOCH_MS));
  return isDate ? instant.split('T')[0] : instant;
}

export const formatInterval = ({ allDay, startMs, endMs }) => ({
  allDay,
  start: formatDateValue(startMs, allDay),
  end: formatDateValue(endMs, allDay),
});

/**
 * Returns the scheduling fields of the VEVENT `component`. `start` and `duration` are null without
 * a valid start. A start that is floating, or whose TZID is unknown, is in `floatingZone`.
 */
export function readEvent(component, { resolveZone, floatingZone }) {
  const listValues = (name) => listDateValues(component, name, resolveZone);
  const [recurrenceId = null] = listValues('RECURRENCE-ID');
  const [end] = listValues('DTEND');
  const startValue = matchStartToEnd(listValues('DTSTART')[0] ?? recurrenceId, end);
  const start = startValue && applyDefaultZone(startValue, floatingZone);
  const duration = parseDuration(getText(component, 'DURATION') ?? '');
  const range = listProperties(component, 'RECURRENCE-ID')[0]?.parameters.range;

  return {
    component,
    uid: getText(component, 'UID'),
    sequence: Number.parseInt(getText(component, 'SEQUENCE'), 10) || 0,
    isCancelled: /^CANCELL?ED$/i.test(getText(component, 'STATUS')),
    start,
    isFloating: startValue?.zone === null,
    duration: start && resolveDuration(start, { end, duration }),
    timeZone: startValue && !startValue.isDate ? (startValue.zone?.name ?? null) : null,
    recurrenceId,
    isRangeOverride: range?.toUpperCase() === 'THISANDFUTURE',
    rules: listRules(component, 'RRULE'),
    exclusionRules: listRules(component, 'EXRULE'),
    additionalDates: listValues('RDATE'),
    excludedDates: listValues('EXDATE'),
  };
}
