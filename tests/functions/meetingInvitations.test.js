import ICAL from 'ical.js';
import { DAY_MS } from '../../functions/domain/durations.js';
import { buildInvitees } from '../../functions/domain/meetings/buildDraft.js';
import { getParticipantId } from '../../functions/domain/meetings/participants.js';
import {
  buildActionItem,
  createColleagues,
  createTestMeeting,
  deliverQueuedMail,
} from '../support/meetings.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const GUEST = { email: 'guest@supplier.example', name: 'Łukasz Dvořák' };
const GUEST_ID = getParticipantId(GUEST);
let marta, jon, eva;

beforeEach(async () => {
  [marta, jon, eva] = await createColleagues(server.context, ['Marta Muñoz', 'Jon', 'Eva']);
});

const createMeeting = (fields) =>
  createTestMeeting(server, { organizer: marta, people: [jon, GUEST], ...fields });

async function createSentMeeting(fields) {
  const meeting = await createMeeting(fields);
  await meeting.send();
  return { meeting, messages: await deliverQueuedMail(server) };
}

function parseIcs({ icalEvent }) {
  const calendar = new ICAL.Component(ICAL.parse(icalEvent.content));
  const components = calendar.getAllSubcomponents('vevent');
  expect(components).toHaveLength(1);
  return {
    method: calendar.getFirstPropertyValue('method'),
    event: new ICAL.Event(components[0]),
  };
}

const listAddresses = (messages) => messages.map(({ to }) => to).sort();
const findMessage = (messages, { email }) => messages.find(({ to }) => to === email);

describe('sending', () => {
  test('emails each attendee and the organizer, and gives members access', async () => {
    const { meeting, messages } = await createSentMeeting();

    expect(listAddresses(messages)).toEqual([marta.email, jon.email, GUEST.email].sort());
    expect(findMessage(messages, GUEST).replyTo.address).toBe(marta.email);
    expect(await meeting.read()).toMatchObject({
      status: 'invited',
      attendeeIds: [marta.uid, jon.uid],
    });
  });

  test('an independent parser reads the times, agenda and people of the ICS', async () => {
    const agendaMd = '1. Año; precios, plazos\n2. C:\\ruta';
    const { messages } = await createSentMeeting({
      agendaMd,
      startAt: '2027-03-29T07:00:00.000Z',
      endAt: '2027-03-29T07:45:00.000Z',
    });

    const message = findMessage(messages, GUEST);
    const { method, event } = parseIcs(message);

    expect(method).toBe('REQUEST');
    expect(event.startDate.toJSDate().toISOString()).toBe('2027-03-29T07:00:00.000Z');
    expect(event.endDate.toJSDate().toISOString()).toBe('2027-03-29T07:45:00.000Z');
    expect(event.description).toBe(agendaMd);
    expect(event.organizer).toBe(`mailto:${marta.email}`);
    expect(event.attendees.map((attendee) => attendee.getParameter('cn'))).toEqual([
      'Jon',
      GUEST.name,
    ]);
    expect(message.text).toMatch(/29 March 2027.+09:00.+09:45 \(Europe\/Madrid\)/);
  });

  test('an all-day meeting keeps its dates in the ICS', async () => {
    const { messages } = await createSentMeeting({
      startAt: '2027-12-29',
      endAt: '2027-12-30',
      timeZone: 'Pacific/Auckland',
    });
    const { event } = parseIcs(messages[0]);
    expect([event.startDate, event.endDate].map(String)).toEqual(['2027-12-29', '2027-12-30']);
  });

  test('typed text stays text in the ICS', async () => {
    const text = 'A";B\r\nEND:VEVENT\r\nBEGIN:VEVENT';
    const { messages } = await createSentMeeting({
      title: text,
      location: text,
      people: [{ ...GUEST, name: text }],
    });
    const { event } = parseIcs(messages[0]);
    expect(event.summary).toBe(text.replaceAll('\r', ''));
    expect(event.attendees.map((attendee) => attendee.getFirstValue().toLowerCase())).toEqual([
      `mailto:${GUEST.email}`,
    ]);
  });

  test('a member of another org gets only the email', async () => {
    const outsider = await createMember(server.context);
    const { meeting, messages } = await createSentMeeting({ people: [outsider] });

    expect(parseIcs(findMessage(messages, outsider)).method).toBe('REQUEST');
    expect((await meeting.read()).attendeeIds).toEqual([marta.uid]);
  });

  test('a colleague whose address was typed gets access', async () => {
    const { meeting } = await createSentMeeting({ people: [{ email: eva.email }] });
    expect((await meeting.read()).attendeeIds).toEqual([marta.uid, eva.uid]);
  });

  test('a repeated call sends nothing more', async () => {
    const { meeting } = await createSentMeeting();
    await meeting.call('sendInvitations', { recipientIds: [jon.uid, GUEST_ID] });
    expect(await deliverQueuedMail(server)).toEqual([]);
  });

  test('is refused when the recipients differ from those confirmed', async () => {
    const meeting = await createMeeting();
    await expect(
      meeting.call('sendInvitations', { recipientIds: [jon.uid] }),
    ).rejects.toMatchObject(buildRejection('meeting_changed'));
  });

  test('a queued invitation does not carry a later edit', async () => {
    const meeting = await createMeeting();
    await meeting.send();
    await meeting.edit({ title: 'Edited after sending' });
    expect((await deliverQueuedMail(server))[0].subject).toBe('Invitation: Supplier review');
  });

  test('a 101st attendee is refused, and stays an invitee', async () => {
    const people = Array.from({ length: 100 }, (_, index) => ({ email: `a${index}@example.com` }));
    const meeting = await createMeeting({ people });
    await meeting.send();
    await meeting.edit({ invitees: buildInvitees([GUEST]) });

    await expect(meeting.send()).rejects.toMatchObject(buildRejection('too_many_attendees'));
    expect(Object.keys((await meeting.read()).invitees)).toEqual([GUEST_ID]);
  });

  test('a day has a limit of 500 recipients', async () => {
    const meeting = await createMeeting({ people: [] });
    const sendToMany = (length) =>
      meeting.call('sendInvitations', { recipientIds: Array.from({ length }, () => 'id') });
    for (const length of [200, 200, 100]) await sendToMany(length);

    await expect(sendToMany(1)).rejects.toMatchObject(buildRejection('rate_limited'));
  });

  test('the end time passing sets held', async () => {
    const { meeting } = await createSentMeeting();
    await server.runJob('markHeldMeetings');
    expect((await meeting.read()).status).toBe('invited');

    server.advanceClock(2 * DAY_MS);
    await server.runJob('markHeldMeetings');

    expect((await meeting.read()).status).toBe('held');
  });
});

describe('changes after sending', () => {
  test('an update has the same UID and a higher SEQUENCE, and asks again about a new time', async () => {
    const { meeting, messages } = await createSentMeeting();
    await meeting.call('recordResponse', { attendeeId: jon.uid, response: 'accepted' }, jon);
    await meeting.edit({ startAt: '2027-01-14T08:00:00.000Z' });

    await meeting.send();

    const updates = await deliverQueuedMail(server);
    expect(listAddresses(updates)).toEqual(listAddresses(messages));
    const [first, second] = [messages[0], updates[0]].map((message) => parseIcs(message).event);
    expect([second.uid, second.sequence]).toEqual([first.uid, first.sequence + 1]);
    expect((await meeting.read()).attendees[jon.uid].response).toBe('pending');
  });

  test('adding a person does not email the other attendees', async () => {
    const { meeting } = await createSentMeeting();
    await meeting.edit({ invitees: buildInvitees([{ email: eva.email }]) });
    await meeting.send();
    expect(listAddresses(await deliverQueuedMail(server))).toEqual([eva.email, marta.email].sort());
  });

  test('a revoked attendee gets no update', async () => {
    const { meeting } = await createSentMeeting();
    await server.context.db.doc(`users/${jon.uid}`).update({ status: 'revoked' });
    await meeting.edit({ agendaMd: 'Confidential' });
    await meeting.send();
    expect(listAddresses(await deliverQueuedMail(server))).not.toContain(jon.email);
  });

  test('cancelling sends CANCEL under the same UID', async () => {
    const { meeting, messages } = await createSentMeeting();

    await meeting.call('cancelMeeting');

    const cancellations = await deliverQueuedMail(server);
    const { method, event } = parseIcs(cancellations[0]);
    expect(listAddresses(cancellations)).toEqual(listAddresses(messages));
    expect([method, event.uid, event.sequence]).toEqual([
      'CANCEL',
      parseIcs(messages[0]).event.uid,
      1,
    ]);
    expect((await meeting.read()).status).toBe('cancelled');
  });

  test('a removed attendee loses access and their action items, and alone is told', async () => {
    const actionItems = { item: buildActionItem({ assigneeId: jon.uid }) };
    const { meeting } = await createSentMeeting({ actionItems });

    await meeting.call('removeAttendee', { attendeeId: jon.uid });

    expect(await meeting.read()).toMatchObject({
      attendeeIds: [marta.uid],
      actionItems: { item: { assigneeId: null } },
    });
    const tombstone = server.context.db.doc(`users/${jon.uid}/tombstones/meetings_${meeting.id}`);
    expect((await tombstone.get()).exists).toBe(true);
    expect(listAddresses(await deliverQueuedMail(server))).toEqual([jon.email]);
  });

  test('removing an absent attendee after the meeting sends nothing', async () => {
    const { meeting } = await createSentMeeting();
    server.advanceClock(2 * DAY_MS);
    await meeting.call('removeAttendee', { attendeeId: jon.uid });
    expect(await deliverQueuedMail(server)).toEqual([]);
  });
});

describe('who may act', () => {
  test('the organizer records the answer of a guest', async () => {
    const { meeting } = await createSentMeeting();
    await meeting.call('recordResponse', { attendeeId: GUEST_ID, response: 'tentative' });
    expect((await meeting.read()).attendees[GUEST_ID].response).toBe('tentative');
  });

  test('the organizer cannot answer for a member', async () => {
    const { meeting } = await createSentMeeting();
    await expect(
      meeting.call('recordResponse', { attendeeId: jon.uid, response: 'accepted' }),
    ).rejects.toMatchObject(buildRejection('permission_denied'));
  });

  test.each([
    ['sendInvitations', { recipientIds: [] }],
    ['cancelMeeting', {}],
    ['removeAttendee', { attendeeId: GUEST_ID }],
    ['recordResponse', { attendeeId: GUEST_ID, response: 'declined' }],
    ['closeMinutes', { contentDigest: 'digest' }],
    ['reopenMinutes', {}],
    ['remindSigners', {}],
  ])('%s refuses an attendee, and hides the meeting from others', async (name, data) => {
    const { meeting } = await createSentMeeting();
    await expect(meeting.call(name, data, jon)).rejects.toMatchObject(
      buildRejection('permission_denied'),
    );
    await expect(meeting.call(name, data, eva)).rejects.toMatchObject(
      buildRejection('meeting_not_found'),
    );
  });
});
