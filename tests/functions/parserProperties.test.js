/** Properties of the parsers of files from other programs. */
import fc from 'fast-check';
import { parseParagraphs } from '../../functions/domain/assistant/parseParagraphs.js';
import { importedInvitationSchema } from '../../functions/domain/meetings/schemas.js';
import { collapseWhitespace } from '../../functions/domain/text/collapseWhitespace.js';
import { expandCalendarFeed } from '../../functions/src/calendar/expandCalendarFeed.js';
import { decodeCalendar } from '../../functions/src/icalendar/decodeCalendar.js';
import {
  parseDateTime,
  parseDuration,
  parseUtcOffset,
} from '../../functions/src/icalendar/values.js';
import { normalizeInvitation } from '../../functions/src/meetings/normalizeInvitation.js';
import { parseInvitation } from '../../functions/src/meetings/parseInvitation.js';
import { convertDocumentToMarkdown } from '../../functions/src/scripts/convertDocumentToMarkdown.js';
import { convertHtmlToMarkdown } from '../../functions/src/scripts/importers/convertHtmlToMarkdown.js';
import { createPdf } from '../support/documents/createPdf.js';

jest.mock('unpdf', () =>
  require('../support/documents/requireNatively.js').requireNatively('unpdf'),
);

const SETTINGS = { seed: 1, numRuns: 300 };
const TIME_ZONE = 'Europe/Madrid';
const FEED_OPTIONS = {
  windowStart: new Date('2027-01-01'),
  windowEnd: new Date('2027-05-01'),
  timeZone: TIME_ZONE,
};

const joinParts = (...partLists) =>
  fc.tuple(...partLists.map((parts) => fc.constantFrom(...parts))).map((parts) => parts.join(''));

/** Each property comes in its valid, extreme and malformed forms. */
const buildDateLine = (...names) =>
  joinParts(
    names,
    [':', ';VALUE=DATE:', ';TZID=Europe/Madrid:', ';TZID=Romance Standard Time:', ';TZID=None:'],
    ['20270328', '20270131', '20270404', '20270230', '00000101', '99991231', ''],
    ['', 'T023000', 'T090000Z', 'T240000', 'T9'],
  );
const eventLine = fc.oneof(
  buildDateLine('DTEND', 'EXDATE', 'RDATE', 'RECURRENCE-ID'),
  joinParts(['DURATION:'], ['PT1H', 'P2D', '-PT1H', 'P99999W', 'P', 'x']),
  joinParts(
    ['RRULE:FREQ='],
    ['WEEKLY', 'MONTHLY', 'YEARLY', 'x'],
    ['', ';COUNT=3', ';COUNT=0', ';UNTIL=20270401', ';INTERVAL=999999999'],
    ['', ';BYDAY=-1FR,SU', ';BYMONTHDAY=31', ';BYSETPOS=0', ';BYDAY=x'],
  ),
  joinParts(['ATTENDEE', 'ORGANIZER'], [':', ';CN="Ana":', ';CN=:'], ['mailto:A@example.com', 'x']),
  joinParts(['UID:', 'SEQUENCE:', 'SUMMARY:', 'STATUS:'], ['', '1', '1e999', ' ', 'CANCELLED']),
  fc.string(),
);
const event = fc.tuple(buildDateLine('DTSTART'), fc.array(eventLine, { maxLength: 6 }));
const calendarText = fc
  .array(event, { minLength: 1, maxLength: 3 })
  .map((events) => events.map((lines) => ['BEGIN:VEVENT', ...lines.flat(), 'END:VEVENT']))
  .map((events) => ['BEGIN:VCALENDAR', ...events.flat(), 'END:VCALENDAR'].join('\r\n'));

test('parseDateTime reads any UTC time to the second', () => {
  const seconds = fc.integer({ min: -2e9, max: 2e10 });
  const property = fc.property(seconds, (epochS) => {
    const text = new Date(epochS * 1000).toISOString().replace(/[-:]|\.000/g, '');
    expect(parseDateTime(text)).toEqual({ wallMs: epochS * 1000, isDate: false, isUtc: true });
  });
  fc.assert(property, SETTINGS);
});

test('parseDuration reads any days, hours and minutes', () => {
  const property = fc.property(fc.nat(999), fc.nat(999), fc.nat(999), (days, hours, minutes) => {
    expect(parseDuration(`P${days}DT${hours}H${minutes}M`)).toEqual({
      nominalMs: days * 86_400_000,
      exactMs: (hours * 60 + minutes) * 60_000,
    });
  });
  fc.assert(property, SETTINGS);
});

test('parseUtcOffset reads any offset, with or without a colon', () => {
  const parts = [fc.integer({ min: 1, max: 1439 }), fc.boolean(), fc.constantFrom('', ':')];
  const property = fc.property(...parts, (minutes, isWest, separator) => {
    const time = new Date(minutes * 60_000).toISOString().slice(11, 16).replace(':', separator);
    expect(parseUtcOffset(`${isWest ? '-' : '+'}${time}`)).toBe(minutes * (isWest ? -6e4 : 6e4));
  });
  fc.assert(property, SETTINGS);
});

test('decodeCalendar joins a line that is folded at any byte', () => {
  const line = fc.string({ unit: fc.constantFrom(...'añ€😀:'), minLength: 1 });
  const property = fc.property(line, fc.nat(), (text, position) => {
    const bytes = Buffer.from(text);
    const offset = position % bytes.length;
    const parts = [bytes.subarray(0, offset), Buffer.from('\r\n '), bytes.subarray(offset)];
    expect(decodeCalendar(Buffer.concat(parts))).toBe(text);
  });
  fc.assert(property, SETTINGS);
});

test('an email gives the same draft with any line ends, prefix and encoding', async () => {
  const email = fc.record({
    body: fc.string({ unit: fc.constantFrom(...'añ€😀=:'), minLength: 1 }),
    prefix: fc.constantFrom('', '\ufeff', '\n'),
    lineEnd: fc.constantFrom('\r\n', '\n', '\r'),
    contentType: fc.constantFrom('text/plain', 'text/html'),
    isBase64: fc.boolean(),
  });
  const property = fc.asyncProperty(email, async ({ body, prefix, lineEnd, ...format }) => {
    const text = [
      `${prefix}Subject: Plan`,
      `Content-Type: ${format.contentType}; charset=utf-8`,
      `Content-Transfer-Encoding: ${format.isBase64 ? 'base64' : '8bit'}`,
      '',
      format.isBase64 ? Buffer.from(body).toString('base64') : body,
    ].join(lineEnd);
    const file = { fileName: 'a.eml', timeZone: TIME_ZONE };
    expect(await parseInvitation(Buffer.from(text), file)).toMatchObject({ title: 'Plan', body });
  });
  await fc.assert(property, { ...SETTINGS, numRuns: 100 });
});

test('the occurrences of any feed have unique keys and storable intervals', () => {
  const storableDate = expect.stringMatching(/^\d{4}-\d\d-\d\d/);
  const property = fc.property(calendarText, (text) => {
    const occurrences = expandCalendarFeed(text, FEED_OPTIONS);
    const keys = new Set(occurrences.map(({ occurrenceKey }) => occurrenceKey));
    expect(keys.size).toBe(occurrences.length);
    for (const { start, end } of occurrences)
      expect([start, end, start <= end]).toEqual([storableDate, storableDate, true]);
  });
  fc.assert(property, SETTINGS);
});

test('line folding and line ends do not change a feed', () => {
  const property = fc.property(calendarText, fc.integer({ min: 1, max: 40 }), (text, width) => {
    const foldedText = text
      .replace(new RegExp(`.{${width}}(?=.)`, 'g'), '$&\r\n\t')
      .replaceAll('\r\n', '\n');
    expect(expandCalendarFeed(foldedText, FEED_OPTIONS)).toEqual(
      expandCalendarFeed(text, FEED_OPTIONS),
    );
  });
  fc.assert(property, SETTINGS);
});

test('any invitation that can be previewed can be imported', async () => {
  const options = { member: { email: 'marta@example.com', locale: 'en' }, timeZone: TIME_ZONE };
  const property = fc.asyncProperty(calendarText, async (text) => {
    const file = { fileName: 'a.ics', timeZone: TIME_ZONE };
    const parsedInvitation = await parseInvitation(Buffer.from(text), file).catch(() => null);
    fc.pre(parsedInvitation !== null);
    const { invitation } = normalizeInvitation(parsedInvitation, options);
    expect(importedInvitationSchema.safeParse(invitation).error).toBeUndefined();
  });
  await fc.assert(property, SETTINGS);
});

test('a paragraph of a DOCX file reads the same after its conversion to Markdown', () => {
  const paragraph = fc
    .string({ unit: fc.constantFrom(...'*_`[]()#>-+=~\\!. 1aé'), minLength: 1 })
    .map((text) => collapseWhitespace(`${text} end`));
  const property = fc.property(paragraph, (text) => {
    fc.pre(!/\[\[|^\[ \]/.test(text));
    const markdown = convertHtmlToMarkdown(`<p>${text}</p>`);
    expect(parseParagraphs(markdown)).toEqual([{ text, isHeading: false }]);
  });
  fc.assert(property, SETTINGS);
});

test('a PDF page keeps each word, whatever its layout', async () => {
  const span = fc.record({
    x: fc.constantFrom(72, 90, 220, 380),
    y: fc.integer({ min: 8, max: 20 }).map((row) => row * 14),
    size: fc.constantFrom(9, 11, 11, 20),
    isBold: fc.boolean(),
    marker: fc.constantFrom('', '', '• ', '1. '),
  });
  const page = fc.uniqueArray(span, {
    minLength: 1,
    maxLength: 20,
    selector: ({ x, y }) => `${x} ${y}`,
  });
  const property = fc.asyncProperty(page, async (spans) => {
    const words = spans.map((_, index) => `word${index}x`);
    const texts = spans.map((entry, index) => ({ ...entry, text: entry.marker + words[index] }));
    const markdown = await convertDocumentToMarkdown(createPdf([texts]), { fileName: 'a.pdf' });
    expect(markdown.match(/word\d+x/g).sort()).toEqual(words.sort());
  });
  await fc.assert(property, { ...SETTINGS, numRuns: 100 });
});
