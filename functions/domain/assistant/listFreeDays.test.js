import { listFreeDays } from './listFreeDays.js';

/** Wednesday 13 January, 10:30 in Madrid. */
const LOCAL_TIME = {
  now: '2027-01-13T09:30:00.000Z',
  today: '2027-01-13',
  timeZone: 'Europe/Madrid',
};
const TOMORROW = { startDate: '2027-01-14', endDate: '2027-01-15' };

const buildItem = (startHour, endHour) => ({
  startAt: `2027-01-14T${startHour}:00:00.000Z`,
  endAt: `2027-01-14T${endHour}:00:00.000Z`,
});

test.each([
  ['nested items', [buildItem('10', '11'), buildItem('09', '13')], ['09:00 10:00', '14:00 18:00']],
  [
    'items across the working hours',
    [buildItem('06', '09'), buildItem('16', '20')],
    ['10:00 17:00'],
  ],
  ['an item that fills the day', [buildItem('07', '18')], []],
  ['an all-day item', [{ startAt: '2027-01-14', endAt: '2027-01-15' }], ['09:00 18:00']],
])('lists the gaps around %s', (_, items, expected) => {
  const [{ intervals }] = listFreeDays(items, TOMORROW, LOCAL_TIME);
  expect(intervals.map(({ startTime, endTime }) => `${startTime} ${endTime}`)).toEqual(expected);
});

test('the current week runs from now to Friday', () => {
  const days = listFreeDays([], { startDate: '2027-01-11', endDate: '2027-01-18' }, LOCAL_TIME);
  expect(days.map(({ date, intervals }) => `${date} ${intervals[0].startTime}`)).toEqual([
    '2027-01-13 10:30',
    '2027-01-14 09:00',
    '2027-01-15 09:00',
  ]);
});
