import { formatUtcOffset, isKnownTimeZone, listTimeZones } from './timeZones.js';

test('every listed time zone converts dates', () => {
  expect(listTimeZones().filter(({ timeZone }) => !isKnownTimeZone(timeZone))).toEqual([]);
});

test.each([null, 'Customized Time Zone'])('%s is not a known time zone', (timeZone) => {
  expect(isKnownTimeZone(timeZone)).toBe(false);
});

test.each([
  ['UTC', 'UTC+00:00'],
  ['Asia/Calcutta', 'UTC+05:30'],
  ['America/St_Johns', 'UTC−03:30'],
])('the offset of %s in January is %s', (timeZone, expected) => {
  expect(formatUtcOffset(timeZone, Date.parse('2027-01-14T08:41:27.500Z'))).toBe(expected);
});
