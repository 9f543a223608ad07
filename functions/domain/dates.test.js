import { addDays, fromLocalDateTime, getStartOfWeek, toLocalDateTime } from './dates.js';

test('an instant after local midnight belongs to the next local date', () => {
  expect(toLocalDateTime('2027-01-12T23:30:00.000Z', 'Europe/Madrid')).toEqual({
    date: '2027-01-13',
    time: '00:30',
  });
});

test.each(['Europe/Madrid', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'a date-only value does not move in %s',
  (timeZone) => {
    expect(fromLocalDateTime(toLocalDateTime('2027-12-29', timeZone), timeZone)).toBe('2027-12-29');
  },
);

test.each([
  ['winter time', '2027-03-22', '09:00', '2027-03-22T08:00:00.000Z'],
  ['summer time', '2027-03-29', '09:00', '2027-03-29T07:00:00.000Z'],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('converts %s in Madrid to an instant', (_, date, time, expectedInstant) => {
  expect(fromLocalDateTime({ date, time }, 'Europe/Madrid')).toBe(expectedInstant);
});

test('adding days crosses a month boundary', () => {
  expect(addDays('2027-01-31', 1)).toBe('2027-02-01');
});

test('the week of a Sunday starts on the previous Monday', () => {
  expect(getStartOfWeek('2027-01-17')).toBe('2027-01-11');
});
