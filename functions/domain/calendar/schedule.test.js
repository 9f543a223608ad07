import {
  createSchedule,
  fromSchedule,
  getDefaultStart,
  moveScheduleStart,
  scheduleSchema,
  toSchedule,
} from './schedule.js';

const MADRID = 'Europe/Madrid';
const schedule = createSchedule({ date: '2027-01-14', time: '15:00', endTime: '16:30' }, MADRID);

test.each([MADRID, 'America/Los_Angeles', 'Pacific/Auckland'])(
  'an all-day event on 29 December keeps its date through the form in %s',
  (timeZone) => {
    const interval = { startAt: '2026-12-29', endAt: '2026-12-30', timeZone };
    expect(toSchedule(interval)).toMatchObject({ startDate: '2026-12-29', endDate: '2026-12-29' });
    expect(fromSchedule(toSchedule(interval))).toEqual(interval);
  },
);

test('times are on the wall clock of the chosen time zone', () => {
  expect(fromSchedule({ ...schedule, timeZone: 'America/New_York' })).toMatchObject({
    startAt: '2027-01-14T20:00:00.000Z',
    endAt: '2027-01-14T21:30:00.000Z',
  });
});

test('moving the start keeps the duration', () => {
  expect(moveScheduleStart(schedule, { startTime: '23:00' })).toMatchObject({
    endDate: '2027-01-15',
    endTime: '00:30',
  });
});

test('an end time before the start time is on the next day', () => {
  const overnight = createSchedule({ date: '2027-01-14', time: '22:00', endTime: '02:00' }, MADRID);
  expect(overnight.endDate).toBe('2027-01-15');
});

test.each([
  [{}, true],
  [{ endTime: '15:00' }, true],
  [{ endTime: '14:59' }, false],
  [{ isAllDay: true, endTime: '14:59' }, true],
  [{ isAllDay: true, endDate: '2027-01-13' }, false],
])('a schedule with %j is valid: %s', (changes, expected) => {
  expect(scheduleSchema.safeParse({ ...schedule, ...changes }).success).toBe(expected);
});

test.each([
  [undefined, { date: '2027-01-14', time: '10:00' }],
  ['2027-01-14', { date: '2027-01-14', time: '10:00' }],
  ['2027-01-20', { date: '2027-01-20', time: '09:00' }],
])('at 09:41, the default start for the date %s is %j', (date, expected) => {
  const now = Date.parse('2027-01-14T08:41:00Z');
  expect(getDefaultStart({ date, now, timeZone: MADRID })).toEqual(expected);
});
