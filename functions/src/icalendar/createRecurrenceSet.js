import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { expandRecurrenceRule } from './expandRecurrenceRule.js';
import { applyDefaultZone, getEpochMs, resolveDuration } from './readEvent.js';
import { floorToDay } from './values.js';
import { UTC_ZONE } from './zones.js';

/**
 * Converts `value` to the value type of the series that begins at `start`. Producers mix dates and
 * date-times in EXDATE, RDATE and RECURRENCE-ID.
 */
export function alignToSeries(value, start) {
  if (value.isDate) {
    return { ...start, wallMs: value.wallMs + start.wallMs - floorToDay(start.wallMs) };
  }
  if (!start.isDate) return applyDefaultZone(value, start.zone);
  // A UTC time in an all-day series is a local midnight, which may be on the previous UTC day.
  const roundingMs = value.zone === UTC_ZONE ? DAY_MS / 2 - 1 : 0;
  return { ...start, wallMs: floorToDay(value.wallMs + roundingMs) };
}

/** Returns the inclusive UNTIL bound of `rule` in epoch milliseconds. */
function getUntilMs({ until }, start) {
  if (!until) return Infinity;
  if (until.isUtc) {
    // Exchange ends an all-day series at the local midnight of its last day, written in UTC.
    const isLocalMidnight = start.isDate && until.wallMs % (30 * MINUTE_MS) === 0;
    return isLocalMidnight
      ? alignToSeries({ ...until, zone: UTC_ZONE }, start).wallMs
      : until.wallMs;
  }
  return start.zone.toEpochMs(until.isDate ? until.wallMs + DAY_MS - 1 : until.wallMs);
}

/**
 * Returns the recurrence set of `event`: DTSTART, RRULE and RDATE, without EXDATE and EXRULE. An
 * instance is `{ id, start, duration }`. Its `id` is its original start in epoch milliseconds, and
 * only a PERIOD has a `duration`.
 */
export function createRecurrenceSet(event, countSteps) {
  const { start, rules, exclusionRules, additionalDates, excludedDates } = event;
  const excludedIds = new Set(excludedDates.map((date) => getEpochMs(alignToSeries(date, start))));
  // A floating series has no UTC offset, so an EXDATE with one also matches by wall-clock time.
  if (event.isFloating) {
    for (const { wallMs } of excludedDates) excludedIds.add(start.zone.toEpochMs(wallMs));
  }
  const excludedDays = new Set(
    excludedDates.filter(({ isDate }) => isDate).map(({ wallMs }) => wallMs),
  );
  const isExcluded = (id) =>
    excludedIds.has(id) ||
    (excludedDays.size > 0 && excludedDays.has(floorToDay(start.zone.toWallMs(id))));

  const explicitInstances = additionalDates.map((date) => {
    const value = alignToSeries(date, start);
    const duration = date.end || date.duration ? resolveDuration(value, date) : null;
    return { id: getEpochMs(value), start: value, duration };
  });
  // Some producers delete a series by moving UNTIL before DTSTART.
  const startId = getEpochMs(start);
  if (rules.length === 0 || rules.some((rule) => getUntilMs(rule, start) >= startId)) {
    explicitInstances.push({ id: startId, start });
  }

  function* listRuleInstances(rule, fromMs, toMs) {
    const lastId = Math.min(toMs, getUntilMs(rule, start));
    const wallTimes = expandRecurrenceRule(rule, {
      startMs: start.wallMs,
      // The margins cover any UTC offset.
      fromMs: fromMs - DAY_MS,
      toMs: lastId + DAY_MS,
      countSteps,
    });
    for (const wallMs of wallTimes) {
      const value = { ...start, wallMs: start.isDate ? floorToDay(wallMs) : wallMs };
      const id = getEpochMs(value);
      if (id >= fromMs && id <= lastId) yield { id, start: value };
    }
  }

  /** Yields each instance whose `id` is in `[fromMs, toMs]` once, and every PERIOD before them. */
  function* listInstances(fromMs, toMs) {
    countSteps(explicitInstances.length);
    const skippedIds = new Set();
    for (const rule of exclusionRules) {
      for (const { id } of listRuleInstances(rule, fromMs, toMs)) skippedIds.add(id);
    }
    const sources = [
      explicitInstances.filter(({ id, duration }) => (duration || id >= fromMs) && id <= toMs),
      ...rules.map((rule) => listRuleInstances(rule, fromMs, toMs)),
    ];
    for (const source of sources) {
      for (const instance of source) {
        if (skippedIds.has(instance.id) || isExcluded(instance.id)) continue;
        skippedIds.add(instance.id);
        yield instance;
      }
    }
  }

  const hasInstance = (id) => [...listInstances(id, id)].some((instance) => instance.id === id);

  return { listInstances, hasInstance, isExcluded };
}
