import {
  getMonthGridRange,
  getPageIndex,
  getPageRange,
  getWeekNumber,
  movePages,
} from './pages.js';

test.each([
  ['2027-01-03', 53],
  ['2027-01-04', 1],
  ['2024-12-30', 1],
  ['2027-12-31', 52],
])('%s is in ISO week %i', (date, expected) => {
  expect(getWeekNumber(date)).toBe(expected);
});

test.each([
  ['month', '2027-02-14', '2027-02-01', '2027-03-01'],
  ['week', '2027-02-14', '2027-02-08', '2027-02-15'],
  ['week', '1999-12-31', '1999-12-27', '2000-01-03'],
  ['day', '2027-02-14', '2027-02-14', '2027-02-15'],
])('the %s of %s runs from %s to before %s', (unit, date, startDate, endDate) => {
  expect(getPageRange(unit, getPageIndex(unit, date))).toEqual({ startDate, endDate });
});

test.each([
  ['2027-01-01', '2026-12-28', '2027-02-01'],
  ['2027-02-01', '2027-02-01', '2027-03-01'],
  ['2027-05-01', '2027-04-26', '2027-06-07'],
])('the grid of %s has only the weeks that it needs', (date, startDate, endDate) => {
  expect(getMonthGridRange(getPageIndex('month', date))).toEqual({ startDate, endDate });
});

test('paging from 31 January selects the last day of February', () => {
  expect(movePages('month', '2027-01-31', 1, '2027-01-12')).toBe('2027-02-28');
});

test('paging back to the current month selects today', () => {
  expect(movePages('month', '2027-02-28', -1, '2027-01-12')).toBe('2027-01-12');
});
