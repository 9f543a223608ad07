import { listActionItems, listAgreements } from '../../functions/domain/meetings/entries';
import { updateDocument } from '../../src/store/documents/edits';
import {
  addEntry,
  addInvitees,
  deleteEntry,
  moveEntry,
  removeInvitee,
} from '../../src/store/meetings/entryThunks';
import { createMeeting, takeMinutes } from '../../src/store/meetings/meetingThunks';
import { selectRefusedEntries } from '../../src/store/sync/syncSlice';
import { createTestMeeting } from '../support/meetings';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';

const workspace = setUpWorkspace();
const INTERVAL = { startAt: '2027-01-14T09:00:00.000Z', endAt: '2027-01-14T10:00:00.000Z' };
const FEED_EVENT = {
  ...INTERVAL,
  id: 'event',
  title: 'Weekly sync',
  location: '',
  timeZone: 'Europe/Madrid',
  sourceId: 'feed',
  externalUid: 'sync@supplier.example',
};
const OCCURRENCE = { ...INTERVAL, occurrenceDate: null };

const createStoredMeeting = (fields) =>
  createTestMeeting(workspace.server, { organizer: workspace.member, ...fields });

const listTexts = (entries) => entries.map(({ text }) => text);

describe('taking minutes', () => {
  test('on two offline devices makes one private meeting, and queues no mail', async () => {
    const apps = [await workspace.launchOffline(), await workspace.launchOffline()];

    for (const [index, app] of apps.entries()) {
      const meetingId = app.dispatch(takeMinutes(FEED_EVENT, OCCURRENCE));
      app.dispatch(addEntry(meetingId, 'agreements', { text: `Agreement ${index}` }));
    }
    for (const app of apps) await app.synchronize();

    const meetings = await workspace.listDocuments('meetings');
    expect(meetings).toMatchObject([
      { status: 'draft', icsUid: FEED_EVENT.externalUid, attendeeIds: [workspace.member.uid] },
    ]);
    expect(listTexts(listAgreements(meetings[0])).sort()).toEqual(['Agreement 0', 'Agreement 1']);
    expect((await workspace.server.context.db.collection('mailQueue').get()).size).toBe(0);
  });

  test('gives each occurrence of a series its own meeting', async () => {
    const app = await workspace.launchOffline();
    const series = { ...FEED_EVENT, sourceId: undefined, externalUid: undefined };

    const meetingIds = ['2027-01-14', '2027-01-21', '2027-01-14'].map((occurrenceDate) =>
      app.dispatch(takeMinutes(series, { ...INTERVAL, occurrenceDate })),
    );

    expect(meetingIds[1]).not.toBe(meetingIds[0]);
    expect(meetingIds[2]).toBe(meetingIds[0]);
  });

  test('on the feed copy of a Pauta meeting opens that meeting', async () => {
    const meeting = await createStoredMeeting();
    const app = await workspace.launchOffline();
    const event = { ...FEED_EVENT, externalUid: (await meeting.read()).icsUid };

    expect(app.dispatch(takeMinutes(event, OCCURRENCE))).toBe(meeting.id);
  });
});

test('agreements that were added, moved and deleted offline reach the server in order', async () => {
  const app = await workspace.launchOffline();
  const meetingId = app.dispatch(createMeeting({ title: 'Review', ...INTERVAL }));
  for (const text of ['First', 'Second', 'Third'])
    app.dispatch(addEntry(meetingId, 'agreements', { text }));
  const [, second, third] = listAgreements(app.getDocument('meetings', meetingId));

  app.dispatch(moveEntry(meetingId, 'agreements', third, 0));
  app.dispatch(deleteEntry(meetingId, 'agreements', second));
  await app.synchronize();

  const meeting = await workspace.readDocument('meetings', meetingId);
  expect(listTexts(listAgreements(meeting))).toEqual(['Third', 'First']);
});

test('removing an invitee unassigns their action items', async () => {
  const app = await workspace.launchOffline();
  const meetingId = app.dispatch(createMeeting({ title: 'Review', ...INTERVAL }));
  app.dispatch(addInvitees(meetingId, [{ email: 'jon@example.com', memberId: 'jon' }]));
  app.dispatch(addEntry(meetingId, 'actionItems', { text: 'Call', assigneeId: 'jon' }));

  app.dispatch(removeInvitee(meetingId, 'jon'));

  expect(listActionItems(app.getDocument('meetings', meetingId))).toMatchObject([
    { text: 'Call', assigneeId: null },
  ]);
});

test('an offline edit of minutes that were closed elsewhere is refused, and its text is kept', async () => {
  const meeting = await createStoredMeeting({ minutesMd: 'Closed text' });
  const app = await workspace.launchOffline();
  app.dispatch(updateDocument('meetings', meeting.id, { minutesMd: 'Late edit' }));
  await meeting.close();

  await app.synchronize();

  expect((await meeting.read()).minutesMd).toBe('Closed text');
  expect(JSON.stringify(selectRefusedEntries(app.getState()))).toContain('Late edit');
});
