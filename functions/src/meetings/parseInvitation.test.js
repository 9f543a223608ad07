import { parseInvitation } from './parseInvitation.js';

const joinLines = (...lines) => lines.join('\r\n');
const buildInvitation = (method, ...lines) =>
  joinLines(
    'BEGIN:VCALENDAR',
    `METHOD:${method}`,
    'BEGIN:VEVENT',
    'UID:a',
    ...lines,
    'END:VEVENT',
    'END:VCALENDAR',
  );
const buildPart = (contentType, content) =>
  joinLines(
    `Content-Type: ${contentType}`,
    'Content-Transfer-Encoding: base64',
    '',
    Buffer.from(content).toString('base64'),
  );
const buildEmail = (subject, ...parts) =>
  joinLines(
    `Subject: ${subject}`,
    'Content-Type: multipart/mixed; boundary=b',
    '',
    ...parts.flatMap((part) => ['--b', part]),
    '--b--',
  );
const parseFile = (fileName, content) =>
  parseInvitation(Buffer.from(content), { fileName, timeZone: 'Europe/Madrid' });

const INVITATION = buildInvitation(
  'REQUEST',
  'SEQUENCE:2',
  'SUMMARY:Reunión',
  'DESCRIPTION:1. Año\\n2. Cierre',
  'DTSTART;TZID=Romance Standard Time:20270329T090000',
  'DURATION:PT1H',
  'ORGANIZER;CN="Muñoz, Ana":MAILTO:Ana@example.com',
  'ATTENDEE;CN=Łukasz;EMAIL=lukasz@example.com:urn:uuid:1',
  'ATTENDEE;CN=eva@example.com:mailto:eva@example.com',
  'ATTENDEE:mailto:EVA@example.com',
  'ATTENDEE;CN=Room:invalid:nomail',
  'BEGIN:VALARM',
  'ATTENDEE:mailto:alarm@example.com',
  'END:VALARM',
);

describe('.ics', () => {
  test('a request has its schedule, text and participants', async () => {
    expect(await parseFile('a.ics', INVITATION)).toEqual({
      method: 'REQUEST',
      uid: 'a',
      sequence: 2,
      recurrenceId: null,
      seriesOccurrenceAt: null,
      isCancelled: false,
      title: 'Reunión',
      description: '1. Año\n2. Cierre',
      location: null,
      allDay: false,
      start: '2027-03-29T07:00:00.000Z',
      end: '2027-03-29T08:00:00.000Z',
      timeZone: 'Europe/Paris',
      organizerEmail: 'ana@example.com',
      organizerName: 'Muñoz, Ana',
      attendeeEmails: ['lukasz@example.com', 'eva@example.com'],
      attendees: [
        { email: 'lukasz@example.com', name: 'Łukasz' },
        { email: 'eva@example.com', name: null },
      ],
    });
  });

  test.each([
    'ATTENDEE;DELEGATED-TO="mailto:a@example.com","mailto:b@example.com":mailto:eva@example.com',
    'ATTENDEE:"mailto:eva@example.com"',
    'ATTENDEE:CN=Eva;CUTYPE=INDIVIDUAL:mailto:eva@example.com',
  ])('%s has one address', async (line) => {
    const { attendeeEmails } = await parseFile('a.ics', buildInvitation('CANCEL', line));
    expect(attendeeEmails).toEqual(['eva@example.com']);
  });

  test('a cancellation needs no dates', async () => {
    expect(await parseFile('a.ics', buildInvitation('CANCEL'))).toMatchObject({
      uid: 'a',
      isCancelled: true,
      start: null,
    });
  });

  test('the cancellation of one occurrence names it', async () => {
    const content = buildInvitation('CANCEL', 'RECURRENCE-ID;TZID=Europe/Madrid:20270329T090000');
    expect((await parseFile('a.ics', content)).recurrenceId).toBe('2027-03-29T07:00:00.000Z');
  });

  test('a fold inside a multi-byte character keeps the character', async () => {
    const bytes = Buffer.from(INVITATION);
    const index = bytes.indexOf('ó') + 1;
    const content = Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from('\r\n '),
      bytes.subarray(index),
    ]);
    expect((await parseFile('a.ics', content)).title).toBe('Reunión');
  });
});

describe('.eml', () => {
  const calendarPart = buildPart('text/calendar', INVITATION);

  test.each([
    ['an unnamed text/calendar part', [calendarPart]],
    ['an application/ics part', [buildPart('application/ics', INVITATION)]],
    ['an octet-stream .ics', [buildPart('application/octet-stream; name=invite.ICS', INVITATION)]],
    [
      'a Latin-1 part',
      [buildPart('text/calendar; charset=iso-8859-1', Buffer.from(INVITATION, 'latin1'))],
    ],
    [
      'a damaged part before an intact one',
      [buildPart('text/calendar', 'BEGIN:VCALENDAR'), calendarPart],
    ],
    ['an attached message', [buildPart('message/rfc822', buildEmail('Invitation', calendarPart))]],
  ])('%s imports as one meeting', async (_, parts) => {
    expect(await parseFile('a.eml', buildEmail('Invitation', ...parts))).toMatchObject({
      uid: 'a',
      title: 'Reunión',
    });
  });

  test.each(['\n', '\r'])(
    'a message with the line ending %j keeps its invitation',
    async (lineEnding) => {
      const email = buildEmail('Invitation', buildPart('text/calendar', INVITATION));

      expect(await parseFile('invite.eml', email.replaceAll('\r\n', lineEnding))).toEqual(
        await parseFile('invite.ics', INVITATION),
      );
    },
  );

  test('HTML-only mail becomes a draft with unwrapped text', async () => {
    const paragraph = 'Revisión del año. '.repeat(10).trim();
    const htmlPart = buildPart('text/html; charset=utf-8', `<h1>Agenda</h1><p>${paragraph}</p>`);
    expect(
      await parseFile('a.eml', joinLines('Subject: =?utf-8?Q?Reuni=C3=B3n?=', htmlPart)),
    ).toEqual({
      draft: true,
      title: 'Reunión',
      body: `Agenda\n\n${paragraph}`,
      isTruncated: false,
    });
  });

  test('a draft keeps a plain part and an HTML part with a large inline image', async () => {
    const html = `<img src="data:image/png;base64,${'A'.repeat(600_000)}"><p>Monday at 9</p>`;
    const email = buildEmail(
      'Plan',
      buildPart('text/plain', 'Hello'),
      buildPart('text/html', html),
    );
    expect((await parseFile('a.eml', email)).body).toBe('Hello\n\nMonday at 9');
  });

  test('a forward as an attachment keeps both bodies', async () => {
    const attachedPart = buildPart(
      'message/rfc822',
      joinLines('Subject: Budget', '', 'Monday at 9'),
    );
    const email = buildEmail('Fwd: Budget', buildPart('text/plain', 'See below'), attachedPart);
    expect(await parseFile('a.eml', email)).toEqual({
      draft: true,
      title: 'Fwd: Budget',
      body: 'See below\n\nMonday at 9',
      isTruncated: false,
    });
  });

  test('an inline forward keeps the quoted message', async () => {
    const body = 'See below\n\n---------- Forwarded message ----------\nFrom: Ana\n\nMonday at 9';
    expect((await parseFile('a.eml', joinLines('Subject: Fwd: Budget', '', body))).body).toBe(body);
  });
});

test.each([
  ['an empty file', 'a.eml', ''],
  ['binary data', 'a.eml', [0x89, 0x50, 0x4e, 0x47, 0, 1]],
  ['a truncated calendar', 'a.ics', INVITATION.slice(0, 100)],
  ['a calendar with no event', 'a.ics', joinLines('BEGIN:VCALENDAR', 'END:VCALENDAR')],
  ['an invalid DTSTART', 'a.ics', buildInvitation('REQUEST', 'DTSTART:tomorrow')],
  ['a calendar that is not UTF-8', 'a.ics', Buffer.from(INVITATION, 'latin1')],
])('%s is unreadable', async (_, fileName, content) => {
  await expect(parseFile(fileName, content)).rejects.toMatchObject({
    code: 'unreadable_invitation',
  });
});

test('a file above 20 MB is refused', async () => {
  await expect(parseFile('a.eml', Buffer.alloc(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
    code: 'file_too_large',
  });
});
