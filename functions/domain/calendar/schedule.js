/**
 * A schedule is the form value of `{ startAt, endAt, timeZone }`:
 * `{ isAllDay, startDate, startTime, endDate, endTime, timeZone }`, on the wall clock of
 * `timeZone`. An all-day `endDate` is inclusive, and the times are kept for switching back.
 */
import { z } from 'zod';
import { addDays, fromLocalDateTime, isDateOnly, toInstant, toLocalDateTime } from '../dates.js';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { timeZoneSchema } from './collections.js';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const DEFAULT_DURATION_MS = HOUR_MS;
const START_STEP_MS = 30 * MINUTE_MS;

const toWallClockMs = (date, time) => Date.parse(`${date}T${time}:00Z`);

function buildEnd(wallClockMs) {
  const wallClock = toInstant(wallClockMs);
  return { endDate: wallClock.slice(0, 10), endTime: wallClock.slice(11, 16) };
}

export function toSchedule({ startAt, endAt, timeZone }) {
  const isAllDay = isDateOnly(startAt);
  const [start, end] = [startAt, endAt].map((value) => toLocalDateTime(value, timeZone));
  return {
    isAllDay,
    startDate: start.date,
    startTime: start.time ?? DEFAULT_START_TIME,
    endDate: isAllDay ? addDays(end.date, -1) : end.date,
    endTime: end.time ?? DEFAULT_END_TIME,
    timeZone,
  };
}

/** Returns `{ startAt, endAt, timeZone }`. */
export function fromSchedule({ isAllDay, startDate, startTime, endDate, endTime, timeZone }) {
  if (isAllDay) return { startAt: startDate, endAt: addDays(endDate, 1), timeZone };
  return {
    startAt: fromLocalDateTime({ date: startDate, time: startTime }, timeZone),
    endAt: fromLocalDateTime({ date: endDate, time: endTime }, timeZone),
    timeZone,
  };
}

/**
 * Returns a schedule on `date`, which is all-day when `time` is null. It lasts an hour without
 * `endTime`, and an `endTime` that is not after `time` is on the next day.
 */
export function createSchedule({ date, time, endTime = null }, timeZone) {
  const startTime = time ?? DEFAULT_START_TIME;
  const end = endTime
    ? { endDate: endTime > startTime ? date : addDays(date, 1), endTime }
    : buildEnd(toWallClockMs(date, startTime) + DEFAULT_DURATION_MS);
  return { isAllDay: time === null, startDate: date, startTime, ...end, timeZone };
}

/** Returns `{ date, time }` for a new item: the next half hour, or 09:00 when `date` is not today. */
export function getDefaultStart({ date, now, timeZone }) {
  const isToday = !date || date === toLocalDateTime(now, timeZone).date;
  if (!isToday) return { date, time: DEFAULT_START_TIME };
  return toLocalDateTime((Math.floor(now / START_STEP_MS) + 1) * START_STEP_MS, timeZone);
}

/** Applies `changes` of `startDate` or `startTime`, and moves the end by as much. */
export function moveScheduleStart(schedule, changes) {
  const { startDate, startTime } = { ...schedule, ...changes };
  const shiftMs =
    toWallClockMs(startDate, startTime) - toWallClockMs(schedule.startDate, schedule.startTime);
  const end = buildEnd(toWallClockMs(schedule.endDate, schedule.endTime) + shiftMs);
  return { ...schedule, ...changes, ...end };
}

export function isValidSchedule(schedule) {
  const { startAt, endAt } = fromSchedule(schedule);
  return schedule.isAllDay ? startAt < endAt : startAt <= endAt;
}

const timeSchema = z.iso.time({ precision: -1 });

export const scheduleSchema = z
  .object({
    isAllDay: z.boolean(),
    startDate: z.iso.date(),
    startTime: timeSchema,
    endDate: z.iso.date(),
    endTime: timeSchema,
    timeZone: timeZoneSchema,
  })
  .refine(isValidSchedule, { params: { messageKey: 'schedule.endsBeforeStart' } });
