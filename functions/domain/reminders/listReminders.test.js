import { toInstant } from '../dates.js';
import { getOwnIcsUid } from '../meetings/status.js';
import { listReminders } from './listReminders.js';

const START = '2027-03-22T08:00:00.000Z';
const SCHEDULE = { startAt: START, endAt: '2027-03-22T09:00:00.000Z', timeZone: 'Europe/Madrid' };
const EVENT = {
  id: 'event',
  title: 'Visit',
  ...SCHEDULE,
  excludedDates: {},
  reminders: [30],
  reminderChannels: ['push'],
};
const TASK = { id: 'task', title: 'Pay', status: 'todo', dueAt: START };
const MEETING = { ...EVENT, id: 'meeting', organizerId: 'marta', icsUid: 'uid', status: 'invited' };
const SOURCE = { id: 'source', isVisible: true, hasReminders: true };
const SOURCE_EVENT = { ...EVENT, reminders: [], sourceId: 'source', externalUid: 'uid' };

function listTimes({ preferences = {}, timeZone = 'Europe/Madrid', ...items }, options) {
  const workspace = { events: [], tasks: [], meetings: [], sources: [], ...items };
  const range = { fromMs: Date.parse('2027-03-15'), toMs: Date.parse('2027-03-31') };
  return listReminders(
    { ...workspace, timeZone, profile: { id: 'marta', preferences } },
    { channel: 'push', ...range, ...options },
  ).map(({ remindAtMs }) => toInstant(remindAtMs).slice(5, 16));
}

describe('events', () => {
  test('remind at the start minus each offset, soonest first', () => {
    expect(listTimes({ events: [{ ...EVENT, reminders: [0, 30, 1440] }] })).toEqual([
      '03-21T08:00',
      '03-22T07:30',
      '03-22T08:00',
    ]);
  });

  test('a past time is skipped', () => {
    const events = [{ ...EVENT, reminders: [10, 30] }];
    expect(listTimes({ events }, { fromMs: Date.parse('2027-03-22T07:40Z') })).toEqual([
      '03-22T07:50',
    ]);
  });

  test('an event after the range reminds inside it', () => {
    const event = {
      ...EVENT,
      startAt: '2027-04-19T08:00:00.000Z',
      endAt: '2027-04-19T09:00:00.000Z',
    };
    expect(listTimes({ events: [{ ...event, reminders: [40_320] }] })).toEqual(['03-22T08:00']);
  });

  test('a series keeps its wall-clock time across a clock change', () => {
    const events = [{ ...EVENT, recurrenceRule: 'FREQ=WEEKLY' }];
    expect(listTimes({ events })).toEqual(['03-22T07:30', '03-29T06:30']);
  });

  test('a cancelled occurrence has no reminder', () => {
    const series = { ...EVENT, recurrenceRule: 'FREQ=WEEKLY' };
    const events = [{ ...series, excludedDates: { '2027-03-22': true } }];
    expect(listTimes({ events })).toEqual(['03-29T06:30']);
  });

  test.each([
    ['Europe/Madrid', '03-21T08:00'],
    ['America/Los_Angeles', '03-21T16:00'],
    ['Pacific/Auckland', '03-20T20:00'],
  ])('an all-day event counts back from 09:00 in %s', (timeZone, expected) => {
    const events = [{ ...EVENT, startAt: '2027-03-22', endAt: '2027-03-23', reminders: [1440] }];
    expect(listTimes({ events, timeZone })).toEqual([expected]);
  });

  test('invalid and repeated offsets are ignored', () => {
    const events = [{ ...EVENT, reminders: ['soon', -5, 1e15, 30, 30] }];
    expect(listTimes({ events })).toEqual(['03-22T07:30']);
  });
});

describe('tasks', () => {
  test('a due time reminds at the default offset', () => {
    const preferences = { defaultReminderMinutes: 60 };
    expect(listTimes({ tasks: [TASK], preferences })).toEqual(['03-22T07:00']);
  });

  test.each([{ status: 'done' }, { dueAt: '2027-03-22' }, { dueAt: null }])(
    'a task with %j has no reminder',
    (changes) => {
      expect(listTimes({ tasks: [{ ...TASK, ...changes }] })).toEqual([]);
    },
  );
});

describe('source events', () => {
  test.each([
    [{}, ['03-22T07:45']],
    [{ hasReminders: false }, []],
    [{ isVisible: false }, []],
  ])('of a source with %j remind at %j', (changes, expected) => {
    const sources = [{ ...SOURCE, ...changes }];
    expect(listTimes({ events: [SOURCE_EVENT], sources })).toEqual(expected);
  });
});

describe('meetings', () => {
  const buildInvitation = (response) => ({
    ...MEETING,
    organizerId: 'jon',
    attendees: { marta: { memberId: 'marta', response } },
  });

  test('one that also arrives in a feed reminds once', () => {
    const items = { meetings: [MEETING], events: [SOURCE_EVENT], sources: [SOURCE] };
    expect(listTimes(items)).toEqual(['03-22T07:30']);
  });

  test('the other occurrences of a feed series still remind', () => {
    const nextWeek = { startAt: '2027-03-29T07:00:00.000Z', endAt: '2027-03-29T08:00:00.000Z' };
    const events = [SOURCE_EVENT, { ...SOURCE_EVENT, id: 'next', ...nextWeek }];
    expect(listTimes({ meetings: [MEETING], events, sources: [SOURCE] })).toEqual([
      '03-22T07:30',
      '03-29T06:45',
    ]);
  });

  test('one that was made from an own event reminds once', () => {
    const meetings = [{ ...MEETING, sourceEventKey: EVENT.id }];
    expect(listTimes({ meetings, events: [EVENT] })).toEqual(['03-22T07:30']);
  });

  test('the outdated feed copy of a moved Pauta meeting does not remind', () => {
    const icsUid = getOwnIcsUid(MEETING.id);
    const events = [{ ...SOURCE_EVENT, externalUid: icsUid, startAt: '2027-03-22T06:00:00.000Z' }];
    const items = { meetings: [{ ...MEETING, icsUid }], events, sources: [SOURCE] };
    expect(listTimes(items)).toEqual(['03-22T07:30']);
  });

  test('an attendee has their own default offset', () => {
    expect(listTimes({ meetings: [buildInvitation('accepted')] })).toEqual(['03-22T07:45']);
  });

  test('a declined or cancelled meeting has no reminder', () => {
    const meetings = [buildInvitation('declined'), { ...MEETING, status: 'cancelled' }];
    expect(listTimes({ meetings })).toEqual([]);
  });
});

test.each([
  [['push'], {}, ['push']],
  [['email'], {}, ['email']],
  [['push'], { hasEmailReminders: true }, ['push']],
  [['push'], { hasPushReminders: false }, []],
  [['push'], { hasPushReminders: false, hasEmailReminders: true }, ['email']],
  [['push', 'email'], { hasPushReminders: false, hasEmailReminders: true }, ['email']],
])('channels %j with preferences %j deliver by %j', (reminderChannels, preferences, expected) => {
  const items = { events: [{ ...EVENT, reminderChannels }], preferences };
  const deliveries = ['push', 'email'].flatMap((channel) =>
    listTimes(items, { channel }).map(() => channel),
  );
  expect(deliveries).toEqual(expected);
});
