import { fromSchedule } from '../calendar/schedule.js';
import { buildFollowUp } from './buildFollowUp.js';

const buildItem = (text, fields) => ({
  text,
  position: 1,
  assigneeId: null,
  dueAt: null,
  isDone: false,
  ...fields,
});
const MEETING = {
  organizerId: 'marta',
  organizer: { name: 'Marta', email: 'marta@example.com' },
  startAt: '2027-03-15T08:00:00.000Z',
  endAt: '2027-03-15T08:45:00.000Z',
  timeZone: 'Europe/Madrid',
  attendees: {
    typed: { name: 'Jon', email: 'jon@example.com', memberId: 'jon', signStatus: 'signed' },
    eva: { name: null, email: null, memberId: 'eva', isDeleted: true },
  },
  actionItems: {
    open: buildItem('Open', { assigneeId: 'typed' }),
    orphaned: buildItem('Orphaned', { assigneeId: 'eva' }),
    ticked: buildItem('Ticked', { isDone: true }),
    completed: buildItem('Completed'),
  },
};
const OPTIONS = {
  memberId: 'marta',
  today: '2027-03-24',
  isTaskDone: ({ id }) => id === 'completed',
};

test('is at the same local time, in the first week that is still ahead', () => {
  expect(fromSchedule(buildFollowUp(MEETING, OPTIONS).schedule)).toMatchObject({
    startAt: '2027-03-29T07:00:00.000Z',
    endAt: '2027-03-29T07:45:00.000Z',
  });
});

test('copies only open action items, with assignees who can be invited', () => {
  expect(buildFollowUp(MEETING, OPTIONS).actionItems).toEqual({
    open: buildItem('Open', { assigneeId: 'jon' }),
    orphaned: buildItem('Orphaned'),
  });
});

test('an attendee who schedules it invites the former organizer', () => {
  expect(buildFollowUp(MEETING, { ...OPTIONS, memberId: 'jon' }).people).toEqual([
    { email: 'marta@example.com', name: 'Marta', memberId: 'marta' },
  ]);
});
