import { DAY_MS } from '../../domain/durations.js';
import { toWallDateMs } from './values.js';

export const floorToWeek = (dayMs, weekStart) =>
  dayMs - ((new Date(dayMs).getUTCDay() - weekStart + 7) % 7) * DAY_MS;

function getMonthRange(date) {
  const [year, monthIndex] = [date.getUTCFullYear(), date.getUTCMonth()];
  return [toWallDateMs(year, monthIndex, 1), toWallDateMs(year, monthIndex + 1, 1)];
}

function getYearRange(date) {
  const year = date.getUTCFullYear();
  return [toWallDateMs(year, 0, 1), toWallDateMs(year + 1, 0, 1)];
}

/** Tests the ordinal of `date` in a range, in units of `unitDayCount`. The last unit is also -1. */
function matchesOrdinal(ordinals, date, [startMs, endMs], unitDayCount) {
  const unitMs = unitDayCount * DAY_MS;
  return (
    ordinals.includes(Math.floor((date - startMs) / unitMs) + 1) ||
    ordinals.includes(-Math.ceil((endMs - date) / unitMs))
  );
}

/** `monthDays` is sorted, and only a negative one needs the length of the month. */
const matchesMonthDay = ({ monthDays }, date) =>
  monthDays[0] > 0
    ? monthDays.includes(date.getUTCDate())
    : matchesOrdinal(monthDays, date, getMonthRange(date), 1);

function matchesWeekday({ frequency, months, weekdays }, date) {
  return weekdays.some(({ weekday, ordinal }) => {
    if (weekday !== date.getUTCDay()) return false;
    if (ordinal === 0 || (frequency !== 'MONTHLY' && frequency !== 'YEARLY')) return true;
    const range = frequency === 'MONTHLY' || months ? getMonthRange(date) : getYearRange(date);
    return matchesOrdinal([ordinal], date, range, 7);
  });
}

function matchesWeekNumber({ weekNumbers, weekStart }, date) {
  // A week belongs to the year that contains its fourth day.
  const fourthDay = new Date(floorToWeek(date.getTime(), weekStart) + 3 * DAY_MS);
  return matchesOrdinal(weekNumbers, fourthDay, getYearRange(fourthDay), 7);
}

const matchesDay = (rule, date) =>
  (!rule.weekdays || matchesWeekday(rule, date)) &&
  (!rule.monthDays || matchesMonthDay(rule, date)) &&
  (!rule.yearDays || matchesOrdinal(rule.yearDays, date, getYearRange(date), 1)) &&
  (!rule.weekNumbers || matchesWeekNumber(rule, date));

/** Returns the midnights in `[startMs, endMs)` that satisfy the date parts of `rule`. */
export function listRuleDays(rule, startMs, endMs, countSteps) {
  const days = [];
  let dayMs = startMs;
  while (dayMs < endMs) {
    countSteps(1);
    const date = new Date(dayMs);
    if (rule.months && !rule.months.includes(date.getUTCMonth() + 1)) {
      [, dayMs] = getMonthRange(date);
      continue;
    }
    if (matchesDay(rule, date)) days.push(dayMs);
    dayMs += DAY_MS;
  }
  return days;
}
