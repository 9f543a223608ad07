import { DAY_MS } from '../../functions/domain/durations.js';
import { toMeeting } from '../../functions/src/meetings/meetingTransactions.js';
import { createColleagues, createTestMeeting, deliverQueuedMail } from '../support/meetings.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
let marta, jon;

beforeEach(async () => {
  [marta, jon] = await createColleagues(server.context, ['Marta', 'Jon']);
});

function buildIcs({ method = 'REQUEST', ...overrides } = {}) {
  const properties = {
    UID: 'review@supplier.example',
    SEQUENCE: 1,
    SUMMARY: 'Reunión de diseño',
    DESCRIPTION: 'Precios',
    DTSTART: '20270120T090000Z',
    DURATION: 'PT1H',
    ORGANIZER: 'mailto:ana@supplier.example',
    ...overrides,
  };
  return [
    'BEGIN:VCALENDAR',
    `METHOD:${method}`,
    'BEGIN:VEVENT',
    ...Object.entries(properties).map((property) => property.join(':')),
    ...[marta, jon].map(({ email }) => `ATTENDEE:mailto:${email}`),
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

const toBase64 = (text) => Buffer.from(text).toString('base64');

const previewFile = (text, fileName = 'invite.ics', member = marta) =>
  server.callFunction(
    'previewInvitation',
    { fileName, base64: toBase64(text), timeZone: 'Europe/Madrid' },
    member,
  );

async function importFile(text, fileName, member = marta) {
  const { invitation } = await previewFile(text, fileName, member);
  return server.callFunction('importInvitation', invitation, member);
}

const listMeetings = async () =>
  (await server.context.db.collection('meetings').get()).docs.map(toMeeting);

test.each(['text/calendar', 'application/ics', 'application/octet-stream; name="invite.ics"'])(
  'a base64 %s part imports as one meeting',
  async (contentType) => {
    const email = [
      'From: ana@supplier.example',
      'Content-Type: multipart/mixed; boundary=part',
      '',
      '--part',
      `Content-Type: ${contentType}`,
      'Content-Transfer-Encoding: base64',
      '',
      toBase64(buildIcs()),
      '--part--',
    ].join('\r\n');

    await importFile(email, 'invite.eml');

    expect(await listMeetings()).toMatchObject([
      { title: 'Reunión de diseño', startAt: '2027-01-20T09:00:00.000Z' },
    ]);
  },
);

test('a preview saves nothing', async () => {
  expect(await previewFile(buildIcs())).toMatchObject({ outcome: 'create' });
  expect(await listMeetings()).toEqual([]);
});

test('importing sends no email and shares nothing', async () => {
  await importFile(buildIcs());

  expect(await deliverQueuedMail(server)).toEqual([]);
  expect(await listMeetings()).toMatchObject([{ status: 'draft', attendeeIds: [marta.uid] }]);
});

test.each([
  ['a higher SEQUENCE updates in place', { SEQUENCE: 2, SUMMARY: 'New' }, { title: 'New' }],
  ['a lower one is ignored', { SEQUENCE: 0, SUMMARY: 'Old' }, { title: 'Reunión de diseño' }],
  [
    'a reply is ignored',
    { method: 'REPLY', SEQUENCE: 2, SUMMARY: 'Yes' },
    { source: { sequence: 1 } },
  ],
  ['CANCEL cancels the same meeting', { method: 'CANCEL' }, { status: 'cancelled' }],
  ['an older CANCEL is ignored', { method: 'CANCEL', SEQUENCE: 0 }, { status: 'draft' }],
  [
    'the CANCEL of another occurrence is ignored',
    { method: 'CANCEL', 'RECURRENCE-ID': '20270127T090000Z' },
    { status: 'draft' },
  ],
])('%s', async (_, overrides, expected) => {
  const { meetingId } = await importFile(buildIcs());
  await importFile(buildIcs(overrides));
  expect(await listMeetings()).toMatchObject([{ id: meetingId, ...expected }]);
});

test('an update keeps an edited agenda, and offers the new one as a conflict copy', async () => {
  const { db } = server.context;
  const { meetingId } = await importFile(buildIcs());
  await db.doc(`meetings/${meetingId}`).update({ agendaMd: 'My questions' });

  await importFile(buildIcs({ SEQUENCE: 2, DESCRIPTION: 'Plazos' }));

  const copies = await db.collection(`users/${marta.uid}/conflictCopies`).get();
  expect(await listMeetings()).toMatchObject([{ agendaMd: 'My questions' }]);
  expect(copies.docs.map((copy) => copy.get('text'))).toEqual(['Plazos']);
});

test('an update leaves closed minutes alone', async () => {
  const meeting = await createTestMeeting(server, {
    organizer: marta,
    icsUid: 'review@supplier.example',
    startAt: '2027-01-20T09:00:00.000Z',
  });
  await meeting.close();
  expect(await importFile(buildIcs())).toEqual({ outcome: 'closed', meetingId: meeting.id });
});

test('sharing and cancelling an imported meeting send no ICS, and reach only colleagues', async () => {
  const { meetingId } = await importFile(buildIcs());

  await server.callFunction('sendInvitations', { meetingId, recipientIds: [jon.uid] }, marta);
  await server.callFunction('cancelMeeting', { meetingId }, marta);

  const messages = await deliverQueuedMail(server);
  expect(messages.map(({ to, icalEvent }) => [to, icalEvent])).toEqual(
    Array(2).fill([jon.email, undefined]),
  );
  expect(await listMeetings()).toMatchObject([{ attendeeIds: [marta.uid, jon.uid] }]);
});

test('an invitation that Pauta sent is not imported again', async () => {
  const meeting = await createTestMeeting(server, { organizer: marta, people: [jon] });
  await meeting.send();
  const [{ icalEvent }] = await deliverQueuedMail(server);

  expect(await importFile(icalEvent.content, 'invite.ics', jon)).toEqual({
    outcome: 'unchanged',
    meetingId: meeting.id,
  });
});

test('an email with no calendar part previews as a draft', async () => {
  const email = 'Subject: Kickoff\r\nContent-Type: text/html\r\n\r\n<p>Scope &amp; dates</p>';
  expect(await previewFile(email, 'mail.eml')).toEqual({
    draft: { title: 'Kickoff', agendaMd: 'Scope & dates' },
    isTruncated: false,
  });
});

test('the preview reports text that is over a limit', async () => {
  const { invitation, isTruncated } = await previewFile(buildIcs({ SUMMARY: 'x'.repeat(201) }));
  expect([invitation.title.length, isTruncated]).toEqual([200, true]);
});

test('an unreadable file is refused', async () => {
  await expect(previewFile('Not a calendar')).rejects.toMatchObject(
    buildRejection('unreadable_invitation'),
  );
});

test('a forwarded email and a forwarded invitation lose their prefixes', async () => {
  const { draft } = await previewFile('Subject: RV: Re: Kickoff\r\n\r\nScope', 'mail.eml');
  const { invitation } = await previewFile(buildIcs({ SUMMARY: 'FW: Kickoff' }));
  expect([draft.title, invitation.title]).toEqual(['Kickoff', 'Kickoff']);
});

test.each([
  ['characters', `<p style="${'margin:0;'.repeat(100)}"></p>`.repeat(1000)],
  ['tags', '<span></span>'.repeat(20_000)],
])('an HTML thread over the limit of %s keeps its start', async (_, quotedHtml) => {
  const html = `<p>Monday at 9</p>${quotedHtml}<p>First message</p>`;
  expect(
    await previewFile(`Subject: Plan\r\nContent-Type: text/html\r\n\r\n${html}`, 'mail.eml'),
  ).toEqual({ draft: { title: 'Plan', agendaMd: 'Monday at 9' }, isTruncated: true });
});

describe('a repeating invitation', () => {
  // The server's clock stands at Wednesday 2027-01-13.
  const SERIES = { DTSTART: '20261005T090000Z', RRULE: 'FREQ=WEEKLY' };
  const NEXT_START = '2027-01-18T09:00:00.000Z';
  const listSchedules = async () =>
    (await listMeetings()).map(({ startAt, status }) => `${startAt} ${status}`).sort();

  beforeEach(() => importFile(buildIcs(SERIES)));

  test('imports as its next occurrence, once', async () => {
    await importFile(buildIcs(SERIES));
    expect(await listSchedules()).toEqual([`${NEXT_START} draft`]);
  });

  test('moves that occurrence when the series moves', async () => {
    await importFile(buildIcs({ ...SERIES, SEQUENCE: 2, DTSTART: '20261006T090000Z' }));
    expect(await listSchedules()).toEqual(['2027-01-19T09:00:00.000Z draft']);
  });

  test('is cancelled by the CANCEL of that occurrence', async () => {
    await importFile(buildIcs({ method: 'CANCEL', 'RECURRENCE-ID': '20270118T090000Z' }));
    expect(await listSchedules()).toEqual([`${NEXT_START} cancelled`]);
  });

  test('keeps an occurrence that has ended when the series is cancelled', async () => {
    server.advanceClock(7 * DAY_MS);
    const { outcome } = await previewFile(
      buildIcs({ ...SERIES, method: 'CANCEL', STATUS: 'CANCELLED', SEQUENCE: 2 }),
    );
    expect(outcome).toBe('unmatched');
  });

  test('is cancelled with its series', async () => {
    await importFile(buildIcs({ ...SERIES, method: 'CANCEL', STATUS: 'CANCELLED', SEQUENCE: 2 }));
    expect(await listSchedules()).toEqual([`${NEXT_START} cancelled`]);
  });

  test('adds the following occurrence later, and a CANCEL then spares the past one', async () => {
    server.advanceClock(7 * DAY_MS);
    await importFile(buildIcs(SERIES));
    await importFile(buildIcs({ method: 'CANCEL' }));
    expect(await listSchedules()).toEqual([
      `${NEXT_START} draft`,
      '2027-01-25T09:00:00.000Z cancelled',
    ]);
  });
});
