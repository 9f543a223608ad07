/**
 * RFC 5545 recurrence on wall-clock times. The iterator of ical.js always starts at DTSTART and
 * does not terminate on a rule that never matches. This one visits only the periods in a range.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations.js';
import { STEP_COSTS } from './limits.js';
import { floorToWeek, listRuleDays } from './listRuleDays.js';
import { floorToDay, toWallDateMs } from './values.js';

const MONTH_COUNT_BY_FREQUENCY = { YEARLY: 12, MONTHLY: 1 };
const PERIOD_MS_BY_FREQUENCY = {
  WEEKLY: 7 * DAY_MS,
  DAILY: DAY_MS,
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
};
const TIME_PARTS = [
  { field: 'hours', unitMs: HOUR_MS, unitCount: 24 },
  { field: 'minutes', unitMs: MINUTE_MS, unitCount: 60 },
  { field: 'seconds', unitMs: SECOND_MS, unitCount: 60 },
];

const getTimePart = (wallMs, { unitMs, unitCount }) =>
  Math.floor((wallMs - floorToDay(wallMs)) / unitMs) % unitCount;

/** Takes the day from DTSTART when the rule does not specify one. */
function applyDayDefaults(rule, startMs) {
  if (rule.weekdays || rule.monthDays || rule.yearDays) return rule;
  const start = new Date(startMs);
  if (rule.frequency === 'WEEKLY' || rule.weekNumbers) {
    return { ...rule, weekdays: [{ weekday: start.getUTCDay(), ordinal: 0 }] };
  }
  const monthDays = [start.getUTCDate()];
  if (rule.frequency === 'MONTHLY') return { ...rule, monthDays };
  if (rule.frequency !== 'YEARLY') return rule;
  return { ...rule, monthDays, months: rule.months ?? [start.getUTCMonth() + 1] };
}

/** Numbers the consecutive periods (years, months, weeks and so on) of the rule's frequency. */
function createPeriods({ frequency, weekStart }) {
  const monthCount = MONTH_COUNT_BY_FREQUENCY[frequency];
  if (monthCount) {
    return {
      getStartMs: (index) => toWallDateMs(0, index * monthCount, 1),
      getIndex(wallMs) {
        const date = new Date(wallMs);
        return Math.floor((date.getUTCFullYear() * 12 + date.getUTCMonth()) / monthCount);
      },
    };
  }
  const periodMs = PERIOD_MS_BY_FREQUENCY[frequency];
  const originMs = floorToWeek(0, weekStart);
  return {
    getStartMs: (index) => originMs + index * periodMs,
    getIndex: (wallMs) => Math.floor((wallMs - originMs) / periodMs),
  };
}

/**
 * Returns a function that lists the occurrences of one period in ascending order. A time part
 * expands a period that is longer than its unit, and filters any other.
 */
function createPeriodExpander(rule, startMs, countSteps) {
  const periodMs = PERIOD_MS_BY_FREQUENCY[rule.frequency] ?? Infinity;
  const filterParts = TIME_PARTS.filter((part) => part.unitMs >= periodMs && rule[part.field]);
  const setPositions = rule.setPositions && new Set(rule.setPositions);
  let offsetsMs = [0];
  for (const part of TIME_PARTS.filter(({ unitMs }) => unitMs < periodMs)) {
    const values = rule[part.field] ?? [getTimePart(startMs, part)];
    offsetsMs = offsetsMs.flatMap((sum) => values.map((value) => sum + value * part.unitMs));
  }
  countSteps(offsetsMs.length);

  return (periodStartMs, periodEndMs) => {
    countSteps(STEP_COSTS.period);
    const firstDayMs = floorToDay(periodStartMs);
    const days = listRuleDays(rule, firstDayMs, periodEndMs, countSteps);
    if (filterParts.some((part) => !rule[part.field].includes(getTimePart(periodStartMs, part)))) {
      return [];
    }
    countSteps(days.length * offsetsMs.length);
    const times = [];
    for (const dayMs of days) {
      for (const offsetMs of offsetsMs) times.push(dayMs + periodStartMs - firstDayMs + offsetMs);
    }
    if (!setPositions) return times;
    return times.filter(
      (_, index) => setPositions.has(index + 1) || setPositions.has(index - times.length),
    );
  };
}

/**
 * Yields the wall-clock times of `rule` in `[fromMs, toMs]` in ascending order. `startMs` is
 * DTSTART. The caller applies UNTIL, because it depends on the time zone.
 */
export function* expandRecurrenceRule(rule, { startMs, fromMs, toMs, countSteps }) {
  if (toMs < Math.max(startMs, fromMs)) return;
  const { getIndex, getStartMs } = createPeriods(rule);
  const expandPeriod = createPeriodExpander(applyDayDefaults(rule, startMs), startMs, countSteps);

  let index = getIndex(startMs);
  // COUNT needs every earlier occurrence. Any other rule can begin at the range.
  if (!rule.count && fromMs > startMs) {
    index += Math.floor((getIndex(fromMs) - index) / rule.interval) * rule.interval;
  }
  let remainingCount = rule.count ?? Infinity;
  for (const lastIndex = getIndex(toMs); index <= lastIndex; index += rule.interval) {
    for (const wallMs of expandPeriod(getStartMs(index), getStartMs(index + 1))) {
      if (wallMs < startMs) continue;
      if (wallMs > toMs) return;
      if (wallMs >= fromMs) {
        countSteps(STEP_COSTS.occurrence);
        yield wallMs;
      }
      remainingCount -= 1;
      if (remainingCount === 0) return;
    }
  }
}
