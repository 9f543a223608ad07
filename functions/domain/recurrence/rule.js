/**
 * The supported subset of the RFC 5545 RRULE. A rule is stored as a string, and its parsed form is
 * `{ frequency, interval, weekdayIndexes, untilDate }`, where weekday 0 is Monday.
 */
import { z } from 'zod';
import { getClampedDate, getDayOfMonth, getMonthIndex } from './months.js';

export const MAX_RECURRENCE_INTERVAL = 999;
export const WORKDAY_INDEXES = [0, 1, 2, 3, 4];

const MAX_RULE_LENGTH = 100;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const RULE_PATTERN =
  /^FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)(?:;INTERVAL=([1-9]\d*))?(?:;BYDAY=([A-Z,]+))?(?:;UNTIL=(\d{8}))?$/;

const isExistingDate = (date) => getClampedDate(getMonthIndex(date), getDayOfMonth(date)) === date;

const sortWeekdayIndexes = (weekdayIndexes) =>
  [...new Set(weekdayIndexes)].sort((first, second) => first - second);

/** Returns null when `ruleText` is outside the subset or its parts are in another order. */
export function parseRecurrenceRule(ruleText) {
  const match = RULE_PATTERN.exec(ruleText);
  if (!match) return null;
  const [, frequency, intervalText = '1', weekdayCodes, until] = match;
  const interval = Number(intervalText);
  const weekdayIndexes = weekdayCodes?.split(',').map((code) => WEEKDAY_CODES.indexOf(code)) ?? [];
  const untilDate = until ? `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6)}` : null;

  if (interval > MAX_RECURRENCE_INTERVAL) return null;
  if (weekdayCodes && (frequency !== 'WEEKLY' || weekdayIndexes.includes(-1))) return null;
  if (untilDate && !isExistingDate(untilDate)) return null;
  return {
    frequency: frequency.toLowerCase(),
    interval,
    weekdayIndexes: sortWeekdayIndexes(weekdayIndexes),
    untilDate,
  };
}

/** `frequency` is `daily`, `weekly`, `monthly` or `yearly`. Only `weekly` uses `weekdayIndexes`. */
export function formatRecurrenceRule({
  frequency,
  interval = 1,
  weekdayIndexes = [],
  untilDate = null,
}) {
  const parts = [`FREQ=${frequency.toUpperCase()}`];
  if (interval !== 1) parts.push(`INTERVAL=${interval}`);
  if (frequency === 'weekly' && weekdayIndexes.length > 0) {
    const codes = sortWeekdayIndexes(weekdayIndexes).map((index) => WEEKDAY_CODES[index]);
    parts.push(`BYDAY=${codes.join(',')}`);
  }
  if (untilDate) parts.push(`UNTIL=${untilDate.replace(/-/g, '')}`);
  return parts.join(';');
}

export const recurrenceRuleSchema = z
  .string()
  .max(MAX_RULE_LENGTH)
  .refine((ruleText) => parseRecurrenceRule(ruleText) !== null);
