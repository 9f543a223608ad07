import fc from 'fast-check';
import { addDays, countDaysBetween, getStartOfWeek, getWeekdayIndex } from '../dates.js';
import { getNextOccurrenceDate, listOccurrenceDates } from './occurrences.js';
import { formatRecurrenceRule } from './rule.js';

test.each([
  ['FREQ=DAILY;INTERVAL=3', '2027-01-30', ['2027-02-02', '2027-02-05']],
  ['FREQ=WEEKLY', '2027-01-13', ['2027-01-20', '2027-01-27']],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-01-14', ['2027-01-15', '2027-01-18']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU', '2027-01-11', ['2027-01-17', '2027-01-25']],
  ['FREQ=MONTHLY', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['FREQ=YEARLY', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ['FREQ=DAILY;UNTIL=20270114', '2027-01-13', ['2027-01-14', null]],
  ['FREQ=YEARLY;INTERVAL=999', '9500-01-01', [null]],
  ['FREQ=HOURLY', '2027-01-13', [null]],
])('%s from %s continues with %j', (recurrenceRule, startDate, expectedDates) => {
  const previousDates = [startDate, ...expectedDates.slice(0, -1)];
  expect(
    previousDates.map((date) => getNextOccurrenceDate({ recurrenceRule, startDate }, date)),
  ).toEqual(expectedDates);
});

test('the start date is an occurrence even when it is not on a chosen weekday', () => {
  const series = { recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO', startDate: '2027-01-13' };
  expect(listOccurrenceDates(series, { firstDate: '2027-01-01', lastDate: '2027-01-18' })).toEqual([
    '2027-01-13',
    '2027-01-18',
  ]);
});

test('a window centuries after the start keeps the phase of the series', () => {
  const series = { recurrenceRule: 'FREQ=MONTHLY;INTERVAL=3', startDate: '1700-01-31' };
  expect(listOccurrenceDates(series, { firstDate: '2027-02-01', lastDate: '2027-07-31' })).toEqual([
    '2027-04-30',
    '2027-07-31',
  ]);
});

test('a weekly window equals a day-by-day filter', () => {
  const dateArbitrary = fc.nat(200).map((dayCount) => addDays('2027-01-01', dayCount));
  const property = fc.property(
    dateArbitrary,
    dateArbitrary,
    fc.integer({ min: 1, max: 4 }),
    fc.array(fc.nat(6), { minLength: 1 }),
    (startDate, firstDate, interval, weekdayIndexes) => {
      const recurrenceRule = formatRecurrenceRule({
        frequency: 'weekly',
        interval,
        weekdayIndexes,
      });
      const isOnRule = (date) =>
        weekdayIndexes.includes(getWeekdayIndex(date)) &&
        countDaysBetween(getStartOfWeek(startDate), getStartOfWeek(date)) % (7 * interval) === 0;
      const dates = Array.from({ length: 60 }, (_, index) => addDays(firstDate, index));
      expect(
        listOccurrenceDates({ recurrenceRule, startDate }, { firstDate, lastDate: dates.at(-1) }),
      ).toEqual(dates.filter((date) => date === startDate || (date > startDate && isOnRule(date))));
    },
  );
  fc.assert(property, { seed: 1 });
});
