import { convert as convertHtmlToText } from 'html-to-text';
import { simpleParser } from 'mailparser';

/** Bounds the work for one file, since each attached message is parsed again. */
const MAX_MESSAGE_COUNT = 20;

const MESSAGE_HEADER_NAMES = ['from', 'to', 'subject', 'date', 'message-id', 'content-type'];
const CALENDAR_CONTENT_TYPES = ['text/calendar', 'application/ics', 'text/x-vcalendar'];
const PARSER_OPTIONS = { skipImageLinks: true, skipTextLinks: true, skipTextToHtml: true };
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
  return Buffer.from(buffer.toString('latin1').replaceAll('\r', '\n'), 'latin1');
}

/** A byte order mark or an empty line before the first header would hide the headers. */
function parseMessage(buffer) {
  const [prefix] = /^\s*/.exec(buffer.toString('utf8', 0, 1024));
  return simpleParser(
    normalizeLineEndings(buffer.subarray(Buffer.byteLength(prefix))),
    PARSER_OPTIONS,
  );
}

function getBodyText({ headers, text = '', html }) {
  // mailparser's own conversion of an HTML message wraps lines and capitalizes headings.
  const isHtmlOnly = html && (!text.trim() || headers.get('content-type')?.value === 'text/html');
  return (isHtmlOnly ? convertHtmlToText(html, HTML_TO_TEXT_OPTIONS) : text).trim();
}

/**
 * Returns `{ title, body, calendarParts }` for the email in `buffer` and the messages attached to
 * it, outermost first. A calendar part is `{ content, charset }`.
 */
export async function readEmail(buffer) {
  const messages = [await parseMessage(buffer)];
  if (!isMessage(messages[0])) throw new Error('File has no email header');
  for (const { attachments } of messages) {
    for (const { content } of attachments.filter(isMessagePart)) {
      if (messages.length === MAX_MESSAGE_COUNT) {
        throw new Error(`Message count exceeds ${MAX_MESSAGE_COUNT}`);
      }
      messages.push(await parseMessage(content));
    }
  }

  return {
    title: messages.map(({ subject }) => subject?.trim()).find(Boolean) ?? null,
    body: messages.map(getBodyText).filter(Boolean).join('\n\n'),
    calendarParts: messages
      .flatMap(({ attachments }) => attachments.filter(isCalendarPart))
      .map(({ content, headers }) => ({
        content,
        charset: headers.get('content-type')?.params.charset,
      })),
  };
}
