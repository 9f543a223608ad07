import { convert as convertHtmlToText } from 'html-to-text';
import { simpleParser } from 'mailparser';
import { createCalendarError } from '../../icalendar/limits.js';

/** Bounds the work for one file, since each attached message is parsed again. */
const MAX_MESSAGE_COUNT = 20;
/** Parsing takes memory for each line. A file of 20 MB in Base64 has 280,000. */
const MAX_LINE_COUNT = 500_000;
const MAX_HTML_LENGTH = 500_000;
/** Conversion time grows with the square of the nesting depth. */
const MAX_HTML_TAG_COUNT = 30_000;

const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

const MESSAGE_HEADER_NAMES = ['from', 'to', 'subject', 'date', 'message-id', 'content-type'];
const CALENDAR_CONTENT_TYPES = ['text/calendar', 'application/ics', 'text/x-vcalendar'];
const PARSER_OPTIONS = {
  skipImageLinks: true,
  skipTextLinks: true,
  skipTextToHtml: true,
  // mailparser would wrap lines and capitalize headings. It sets `textConversionError` instead.
  maxHtmlLengthToParse: 0,
};
const HTML_TO_TEXT_OPTIONS = {
  wordwrap: false,
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['tr', 'td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
};

const isCalendarPart = ({ contentType, filename = '', content }) =>
  content.length > 0 && (CALENDAR_CONTENT_TYPES.includes(contentType) || /\.ics$/i.test(filename));

const isMessagePart = ({ contentType, filename = '' }) =>
  contentType === 'message/rfc822' || /\.eml$/i.test(filename);

const isMessage = ({ headers }) => MESSAGE_HEADER_NAMES.some((name) => headers.has(name));

/** mailparser ends a line only at LF, and would read a file with CR line endings as one header. */
function normalizeLineEndings(buffer) {
  if (buffer.includes('\n')) return buffer;
  return buffer.map((byte) => (byte === CARRIAGE_RETURN ? LINE_FEED : byte));
}

function assertLineCount(buffer) {
  let offset = -1;
  for (let lineCount = 0; lineCount < MAX_LINE_COUNT; lineCount += 1) {
    offset = buffer.indexOf(LINE_FEED, offset + 1);
    if (offset === -1) return;
  }
  throw createCalendarError('email_too_long', `Line count exceeds ${MAX_LINE_COUNT}`);
}

/** A byte order mark or an empty line before the first header would hide the headers. */
function parseMessage(buffer) {
  const [prefix] = /^\s*/.exec(buffer.toString('utf8', 0, 1024));
  const source = normalizeLineEndings(buffer.subarray(Buffer.byteLength(prefix)));
  assertLineCount(source);
  return simpleParser(source, PARSER_OPTIONS);
}

/** Returns the HTML that no plain text part repeats, without its inline images. */
function getUnconvertedHtml({ text = '', html, textConversionError }) {
  const isUnconverted = html && (textConversionError || !text.trim());
  return isUnconverted ? html.replace(/;base64,[\w+/=]+/g, '') : '';
}

/** Returns the start of `html` that fits in `share`, from 0 to 1, of the HTML limits. */
const truncateHtml = (html, share) =>
  html
    .slice(0, MAX_HTML_LENGTH * share)
    .split('<', MAX_HTML_TAG_COUNT * share + 1)
    .join('<');

/** Returns `{ body, isTruncated }`. The newest message of a thread is at the start, which is kept. */
function readBody(messages) {
  const htmlTexts = messages.map(getUnconvertedHtml);
  const share = 1 / (htmlTexts.filter(Boolean).length || 1);
  const keptHtmlTexts = htmlTexts.map((html) => truncateHtml(html, share));
  const body = messages
    .flatMap(({ text = '' }, index) => [
      text.trim(),
      convertHtmlToText(keptHtmlTexts[index], HTML_TO_TEXT_OPTIONS).trim(),
    ])
    .filter(Boolean)
    .join('\n\n');
  return { body, isTruncated: keptHtmlTexts.some((html, index) => html !== htmlTexts[index]) };
}

/**
 * Returns the `calendarParts` of the email in `buffer` and of the messages attached to it, outermost
 * first, each as `{ content, charset }`. With none, the result also has `title`, `body` and `isTruncated`.
 */
export async function readEmail(buffer) {
  const messages = [await parseMessage(buffer)];
  if (!isMessage(messages[0])) throw new Error('File has no email header');
  for (const { attachments } of messages) {
    for (const { content } of attachments.filter(isMessagePart)) {
      if (messages.length === MAX_MESSAGE_COUNT) {
        throw createCalendarError('email_too_long', `Message count exceeds ${MAX_MESSAGE_COUNT}`);
      }
      messages.push(await parseMessage(content));
    }
  }

  const calendarParts = messages
    .flatMap(({ attachments }) => attachments.filter(isCalendarPart))
    .map(({ content, headers }) => ({
      content,
      charset: headers.get('content-type')?.params.charset,
    }));
  if (calendarParts.length > 0) return { calendarParts };
  const title = messages.map(({ subject }) => subject?.trim()).find(Boolean) ?? null;
  return { calendarParts, title, ...readBody(messages) };
}
