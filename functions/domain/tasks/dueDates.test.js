import { buildScheduleFields, getNextDueAt } from './dueDates.js';

const timeZone = 'Europe/Madrid';

const buildTask = (date, time, recurrenceRule) =>
  buildScheduleFields({ date, time, recurrenceRule }, timeZone);

test('a monthly task due 31 January is next due 28 February, then 31 March', () => {
  const task = buildTask('2027-01-31', null, 'FREQ=MONTHLY');
  const secondDueAt = getNextDueAt(task, { today: '2027-01-31', timeZone });
  const thirdDueAt = getNextDueAt(
    { ...task, dueAt: secondDueAt },
    { today: '2027-02-28', timeZone },
  );

  expect([secondDueAt, thirdDueAt]).toEqual(['2027-02-28', '2027-03-31']);
});

test('the wall-clock time survives the change to summer time', () => {
  const task = buildTask('2027-03-22', '09:00', 'FREQ=WEEKLY');

  expect(getNextDueAt(task, { today: '2027-03-22', timeZone })).toBe('2027-03-29T07:00:00.000Z');
});

test('an overdue task skips the occurrences that have passed', () => {
  const task = buildTask('2027-01-04', null, 'FREQ=WEEKLY');

  expect(getNextDueAt(task, { today: '2027-01-20', timeZone })).toBe('2027-01-25');
});

test('a task with no date does not repeat', () => {
  expect(buildTask(null, null, 'FREQ=DAILY').recurrenceRule).toBeNull();
});
