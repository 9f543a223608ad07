import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import {
  buildDocument,
  buildUpdate,
  getDocumentReference,
} from '../../functions/src/sync/syncedWrites.js';
import { createMember } from '../support/members.js';
import { setUpServer } from '../support/server.js';

// The clock starts at 08:00Z.
const START = '2027-01-13T09:00:00.000Z';
const SCHEDULE = { startAt: START, endAt: '2027-01-13T10:00:00.000Z', timeZone: 'Europe/Madrid' };
const EVENT = { title: 'Site visit', ...SCHEDULE, reminders: [15], reminderChannels: ['email'] };
const TASK = { title: 'Pay rent', projectId: 'inbox', status: 'todo', position: 0, dueAt: START };
const EMAIL_ENABLED = { preferences: { hasEmailReminders: true } };
const REMINDER_DELAY_MS = 45 * MINUTE_MS;

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await createMember(server.context);
});

const getReference = (collection, documentId) =>
  getDocumentReference(server.context, { uid: member.uid, collection, documentId });
const addDocument = (collection, fields, documentId = 'item') =>
  getReference(collection, documentId).set(buildDocument(server.context, collection, fields));
const updateDocument = (collection, changes, documentId = 'item') =>
  getReference(collection, documentId).update(buildUpdate(server.context, changes));
const updateProfile = (changes) => updateDocument('profile', changes, member.uid);
const listSubjects = () => server.sentMail.map(({ subject }) => subject);

async function runJobsAfter(durationMs) {
  server.advanceClock(durationMs);
  await server.runJob('sendEmailReminders');
  await server.runJob('retryQueuedMail');
}

async function runJobsUntilReminder() {
  await runJobsAfter(0);
  await runJobsAfter(REMINDER_DELAY_MS);
}

test('sends at the start minus the offset, and not before', async () => {
  await addDocument('events', EVENT);
  await runJobsAfter(REMINDER_DELAY_MS - 1);
  expect(listSubjects()).toEqual([]);
  await runJobsAfter(1);
  expect(server.sentMail).toMatchObject([{ to: member.email, subject: 'Reminder: Site visit' }]);
});

test('writes in the member’s language and time zone', async () => {
  await updateProfile({ locale: 'es' });
  await addDocument('events', { ...EVENT, location: '<b>Sala 2</b>' });
  await runJobsUntilReminder();
  expect(server.sentMail[0].text).toMatch(/miércoles, 13 de enero.*10:00/);
  expect(server.sentMail[0].html).toContain('Lugar: &lt;b&gt;Sala 2&lt;/b&gt;');
});

test('concurrent and later scheduler runs send one email', async () => {
  await addDocument('events', EVENT);
  await runJobsAfter(0);
  await Promise.all([runJobsAfter(REMINDER_DELAY_MS), runJobsAfter(0)]);
  await updateDocument('events', { title: 'Renamed' });
  await runJobsAfter(MINUTE_MS);
  expect(listSubjects()).toEqual(['Reminder: Site visit']);
});

test('a series reminds of each occurrence with no further write', async () => {
  await addDocument('events', { ...EVENT, recurrenceRule: 'FREQ=DAILY' });
  await runJobsUntilReminder();
  await server.context.db.doc('jobCursors/reminders').update({ since: new Date() });
  await runJobsAfter(DAY_MS);
  expect(listSubjects()).toHaveLength(2);
});

test('a time that had passed when the event was saved is skipped', async () => {
  await runJobsAfter(REMINDER_DELAY_MS + 5 * MINUTE_MS);
  await addDocument('events', EVENT);
  await runJobsAfter(MINUTE_MS);
  expect(listSubjects()).toEqual([]);
});

test('a reminder that an outage delayed by hours is skipped', async () => {
  await addDocument('events', EVENT);
  await runJobsAfter(0);
  await runJobsAfter(3 * HOUR_MS);
  expect(listSubjects()).toEqual([]);
});

test('a moved event reminds at its new time only', async () => {
  await addDocument('events', EVENT);
  await runJobsAfter(0);
  await updateDocument('events', { startAt: '2027-01-13T09:30:00.000Z' });
  await runJobsAfter(REMINDER_DELAY_MS);
  expect(listSubjects()).toEqual([]);
  await runJobsAfter(30 * MINUTE_MS);
  expect(listSubjects()).toHaveLength(1);
});

test('a task reminds only once email is enabled', async () => {
  await addDocument('tasks', TASK);
  await addDocument('tasks', { ...TASK, title: 'Later', dueAt: SCHEDULE.endAt }, 'later');
  await runJobsUntilReminder();
  await runJobsAfter(MINUTE_MS);
  await updateProfile(EMAIL_ENABLED);
  await runJobsAfter(59 * MINUTE_MS);
  expect(listSubjects()).toEqual(['Reminder: Later']);
});

test.each([
  ['completed', () => updateDocument('tasks', { status: 'done' })],
  ['trashed', () => updateDocument('tasks', { trashedAt: START })],
  ['deleted', () => getReference('tasks', 'item').delete()],
  ['in an archived project', () => updateDocument('projects', { archived: true })],
])('a task that is %s sends nothing', async (_, changeTask) => {
  await updateProfile(EMAIL_ENABLED);
  await addDocument('projects', { name: 'Office' });
  await addDocument('tasks', { ...TASK, projectId: 'item' });
  await runJobsAfter(0);
  expect((await server.context.db.doc(`reminderJobs/${member.uid}`).get()).get('runAt')).toBe(
    server.context.clock.now() + REMINDER_DELAY_MS,
  );
  await changeTask();
  await runJobsAfter(REMINDER_DELAY_MS);
  expect(listSubjects()).toEqual([]);
});

test('a meeting that also arrives in a feed sends one email', async () => {
  await updateProfile(EMAIL_ENABLED);
  await addDocument('calendarSources', { name: 'Work', hasReminders: true });
  await addDocument('events', { title: 'Copy', ...SCHEDULE, sourceId: 'item', externalUid: 'uid' });
  await addDocument('meetings', {
    title: 'Board',
    ...SCHEDULE,
    orgId: member.org.id,
    organizerId: 'organizer',
    attendeeIds: ['organizer', member.uid],
    status: 'invited',
    icsUid: 'uid',
  });
  await runJobsUntilReminder();
  expect(listSubjects()).toEqual(['Reminder: Board']);
});

test.each(['revoked', 'deleted'])('stops for a member who is %s', async (status) => {
  await addDocument('events', EVENT);
  await runJobsAfter(0);
  await updateProfile({ status });
  await runJobsAfter(REMINDER_DELAY_MS);
  expect(listSubjects()).toEqual([]);
  expect((await server.context.db.collection('reminderJobs').get()).empty).toBe(true);
});

test('a queued email is dropped if its member is revoked first', async () => {
  await addDocument('events', EVENT);
  server.advanceClock(REMINDER_DELAY_MS);
  await server.runJob('sendEmailReminders');
  expect((await server.context.db.collection('mailQueue').get()).size).toBe(1);
  await updateProfile({ status: 'revoked' });
  await server.runJob('retryQueuedMail');
  expect(listSubjects()).toEqual([]);
});
