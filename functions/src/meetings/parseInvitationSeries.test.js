import { parseInvitation } from './parseInvitation.js';

const buildFile = (lines) =>
  Buffer.from(
    ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', 'UID:a', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join(
      '\r\n',
    ),
  );

const WEEKLY = ['DTSTART;TZID=Europe/Madrid:20260907T100000', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY'];
const OVERRIDE = ['END:VEVENT', 'BEGIN:VEVENT', 'UID:a', 'RECURRENCE-ID:20270118T090000Z'];
const OPTIONS = {
  fileName: 'a.ics',
  timeZone: 'Europe/Madrid',
  nowMs: Date.parse('2027-01-13T08:00Z'),
};

test.each([
  ['its next occurrence, at its local time', WEEKLY, { start: '2027-01-18T09:00:00.000Z' }],
  [
    'no excluded occurrence',
    [...WEEKLY, 'EXDATE:20270118T090000Z'],
    { start: '2027-01-25T09:00:00.000Z' },
  ],
  [
    'a moved occurrence, with its original start',
    [...WEEKLY, 'SUMMARY:Weekly', ...OVERRIDE, 'DTSTART:20270119T150000Z', 'LOCATION:Room 2'],
    {
      title: 'Weekly',
      location: 'Room 2',
      start: '2027-01-19T15:00:00.000Z',
      seriesOccurrenceAt: '2027-01-18T09:00:00.000Z',
    },
  ],
  [
    'today’s all-day occurrence',
    ['DTSTART;VALUE=DATE:20260101', 'RRULE:FREQ=DAILY'],
    { start: '2027-01-13' },
  ],
  [
    'its last occurrence once it has ended',
    ['DTSTART:20200106T090000Z', 'RRULE:FREQ=WEEKLY;COUNT=3'],
    { start: '2020-01-20T09:00:00.000Z' },
  ],
])('a series gives %s', async (_, lines, expected) => {
  const file = buildFile(lines);
  expect(await parseInvitation(file, OPTIONS)).toMatchObject(expected);
});

test('a series that repeats every second is refused', async () => {
  const file = buildFile(['DTSTART:20270113T090000Z', 'RRULE:FREQ=SECONDLY']);
  await expect(parseInvitation(file, OPTIONS)).rejects.toMatchObject({
    code: 'unreadable_invitation',
  });
});
