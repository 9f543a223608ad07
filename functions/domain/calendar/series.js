/** Splits and moves a repeating event. Each date here is on the wall clock of the event's time zone. */
import { addDays, countDaysBetween, toLocalDateTime } from '../dates.js';
import { getClampedDate, getDayOfMonth, getMonthIndex } from '../recurrence/months.js';
import { formatRecurrenceRule, parseRecurrenceRule } from '../recurrence/rule.js';
import { findEventOccurrence } from './occurrences.js';
import { fromSchedule, moveScheduleStart, toSchedule } from './schedule.js';

const getStartDate = ({ startAt, timeZone }) => toLocalDateTime(startAt, timeZone).date;

const isMonthBased = ({ frequency }) => frequency === 'monthly' || frequency === 'yearly';

const toDateMap = (dates) => Object.fromEntries(dates.map((date) => [date, true]));

export const hasEarlierOccurrence = (event, occurrenceDate) =>
  findEventOccurrence(event, getStartDate(event)).occurrenceDate < occurrenceDate;

/** Returns the rule of `event`, ended on the day before `occurrenceDate`. */
export const endRuleBefore = (event, occurrenceDate) =>
  formatRecurrenceRule({
    ...parseRecurrenceRule(event.recurrenceRule),
    untilDate: addDays(occurrenceDate, -1),
  });

/**
 * A series takes its day of the month from its start. When `firstDate` is clamped below `day`, the
 * series must start on an earlier month that has that day. Returns the dates from there to before
 * `firstDate`, which the series then excludes.
 */
function listLeadDates(rule, firstDate, day) {
  if (!isMonthBased(rule)) return [];
  const monthStep = rule.interval * (rule.frequency === 'yearly' ? 12 : 1);
  const dates = [firstDate];
  while (getDayOfMonth(dates[0]) < day)
    dates.unshift(getClampedDate(getMonthIndex(dates[0]) - monthStep, day));
  return dates.slice(0, -1);
}

/** Returns the `{ startAt, endAt, excludedDates }` of the series from `occurrenceDate` on. */
export function getSeriesTail(event, occurrenceDate) {
  const rule = parseRecurrenceRule(event.recurrenceRule);
  const leadDates = listLeadDates(rule, occurrenceDate, getDayOfMonth(getStartDate(event)));
  const { startAt, endAt } = findEventOccurrence(
    { ...event, excludedDates: {} },
    leadDates[0] ?? occurrenceDate,
  );
  const laterDates = Object.keys(event.excludedDates).filter((date) => date >= occurrenceDate);
  return { startAt, endAt, excludedDates: toDateMap([...leadDates, ...laterDates]) };
}

/** Returns the function that moves each date of a series as `fromDate` moves to `toDate`. */
function createDateShift(rule, fromDate, toDate) {
  if (fromDate === toDate || !isMonthBased(rule))
    return (date) => addDays(date, countDaysBetween(fromDate, toDate));
  const monthCount = getMonthIndex(toDate) - getMonthIndex(fromDate);
  return (date) => getClampedDate(getMonthIndex(date) + monthCount, getDayOfMonth(toDate));
}

/**
 * Moves a whole series as its occurrence on `occurrenceDate` moves to `interval`, which is
 * `{ startAt, endAt, timeZone }`. Returns the changed `fields`, and `shiftDate(occurrenceDate)`.
 */
export function moveSeries(event, occurrenceDate, interval) {
  const rule = parseRecurrenceRule(event.recurrenceRule);
  const schedule = toSchedule(interval);
  const shiftDate = createDateShift(rule, occurrenceDate, schedule.startDate);
  const dayCount = countDaysBetween(occurrenceDate, schedule.startDate);
  const firstDate = shiftDate(getStartDate(event));
  const leadDates = listLeadDates(rule, firstDate, getDayOfMonth(schedule.startDate));
  const startDate = leadDates[0] ?? firstDate;
  const excludedDates = [...leadDates, ...Object.keys(event.excludedDates).map(shiftDate)];
  const recurrenceRule = formatRecurrenceRule({
    ...rule,
    weekdayIndexes: rule.weekdayIndexes.map((index) => (((index + dayCount) % 7) + 7) % 7),
    untilDate: rule.untilDate && addDays(rule.untilDate, dayCount),
  });
  const fields = {
    ...fromSchedule(moveScheduleStart(schedule, { startDate })),
    recurrenceRule,
    excludedDates: toDateMap(excludedDates),
  };
  return { fields, shiftDate };
}
