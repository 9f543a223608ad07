import fc from 'fast-check';
import { addDays, fromLocalDateTime, toInstant } from '../dates.js';
import { HOUR_MS } from '../durations.js';
import { formatRecurrenceRule } from '../recurrence/rule.js';
import { createWindow, listEventOccurrences } from './occurrences.js';
import { listEventPeriodKeys, listWindowPeriodKeys } from './periodKeys.js';

const MADRID = 'Europe/Madrid';
const TIME_ZONES = [MADRID, 'America/Los_Angeles', 'Pacific/Auckland'];
const weeklyEvent = {
  startAt: '2027-03-22T08:00:00.000Z',
  endAt: '2027-03-22T09:00:00.000Z',
  timeZone: MADRID,
  recurrenceRule: 'FREQ=WEEKLY',
  excludedDates: {},
};

const listStarts = (event, startDate, endDate, timeZone = MADRID) =>
  listEventOccurrences(event, createWindow(startDate, endDate, timeZone)).map(
    ({ startAt }) => startAt,
  );

test('Monday 09:00 in Madrid keeps its wall-clock time across the change to summer time', () => {
  expect(listStarts(weeklyEvent, '2027-03-22', '2027-03-30')).toEqual([
    '2027-03-22T08:00:00.000Z',
    '2027-03-29T07:00:00.000Z',
  ]);
});

test('a UTC series keeps its UTC time', () => {
  expect(listStarts({ ...weeklyEvent, timeZone: 'UTC' }, '2027-03-29', '2027-03-30')).toEqual([
    '2027-03-29T08:00:00.000Z',
  ]);
});

test('an excluded date has no occurrence', () => {
  const event = { ...weeklyEvent, excludedDates: { '2027-03-22': true } };
  expect(listStarts(event, '2027-03-22', '2027-03-30')).toEqual(['2027-03-29T07:00:00.000Z']);
});

test.each(TIME_ZONES)('an all-day event on 29 December is only on that date in %s', (timeZone) => {
  const event = { ...weeklyEvent, startAt: '2026-12-29', endAt: '2026-12-30' };
  const starts = ['2026-12-28', '2026-12-29', '2026-12-30'].map((date) =>
    listStarts(event, date, addDays(date, 1), timeZone),
  );
  expect(starts).toEqual([[], ['2026-12-29'], []]);
});

test('an occurrence that started before the window is listed while it lasts', () => {
  const event = { ...weeklyEvent, endAt: '2027-03-26T09:00:00.000Z' };
  expect(listStarts(event, '2027-04-02', '2027-04-03')).toEqual(['2027-03-29T07:00:00.000Z']);
});

test('an event that ends at midnight is not on the next day', () => {
  const event = { ...weeklyEvent, recurrenceRule: null, endAt: '2027-03-22T23:00:00.000Z' };
  expect(listStarts(event, '2027-03-23', '2027-03-24')).toEqual([]);
});

test('the period keys of a window reach every event that occurs in it', () => {
  const timeZones = fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', MADRID);
  const dates = fc.integer({ min: 0, max: 8 }).map((offset) => addDays('2027-01-27', offset));
  const events = fc
    .tuple(dates, fc.constantFrom('00:00', '23:30'), fc.nat(60), timeZones, fc.option(dates))
    .map(([date, time, hourCount, timeZone, untilDate]) => {
      const startAt = fromLocalDateTime({ date, time }, timeZone);
      const endAt = toInstant(Date.parse(startAt) + hourCount * HOUR_MS);
      const recurrenceRule = untilDate && formatRecurrenceRule({ frequency: 'daily', untilDate });
      return { startAt, endAt, timeZone, recurrenceRule, excludedDates: {} };
    });
  const property = fc.property(events, dates, timeZones, (event, date, timeZone) => {
    const window = createWindow(date, addDays(date, 1), timeZone);
    fc.pre(listEventOccurrences(event, window).length > 0);
    const windowKeys = listWindowPeriodKeys(window);
    expect(listEventPeriodKeys(event).some((key) => windowKeys.includes(key))).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
