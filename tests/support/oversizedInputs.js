/** Inputs past each stated limit. An entry is `description: [expected reason, createData]`. */
import { gzipSync } from 'node:zlib';
import JSZip from 'jszip';
import { CALLABLES } from '../../functions/src/features.js';
import { MAX_DOCX_ELEMENT_COUNT } from '../../functions/src/scripts/importers/importLimits.js';
import { buildFeed } from './calendar/buildFeed.js';
import { createResponder, startHttpServer } from './calendar/startHttpServer.js';
import { createPdf } from './documents/createPdf.js';

const MIB = 1024 * 1024;
const MEMBER = { id: 'member', locale: 'en', timeZone: 'Europe/Madrid' };
const START_AT = '2027-01-14T09:00:00Z';
/** It has no database, so an input that is not refused fails with another error. */
const CONTEXT = {
  clock: { now: () => Date.parse(START_AT) },
  secretKey: 'test',
  httpPolicy: { allowsLoopback: true, userAgent: 'Pauta' },
};

const toUpload = (fileName, content) => ({
  fileName,
  base64: Buffer.from(content).toString('base64'),
  timeZone: MEMBER.timeZone,
});

async function createDocx(bodyXml) {
  const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`;
  const archive = new JSZip().file('word/document.xml', xml);
  const options = { type: 'nodebuffer', compression: 'DEFLATE' };
  return toUpload('a.docx', await archive.generateAsync(options));
}

const createParagraphs = (count, text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`.repeat(count);
const createPages = (count) => Array(count).fill([{ text: 'Page', y: 100 }]);
const createScript = (bodyMd) => ({ title: 'Talk', bodyMd, format: 'pptx', locale: 'en' });
const createEvents = (count, lines) =>
  Array.from({ length: count }, (_, uid) => ({ uid, title: 'Visit', startAt: START_AT, lines }));

async function serveFeed(body, options) {
  const { url } = await startHttpServer(createResponder(body, options));
  return { kind: 'ics', url, name: '' };
}

const IMPORT_INPUTS = {
  'a document of 23 MB': ['document_file_too_large', () => toUpload('a.pdf', 'a'.repeat(23 * MIB))],
  'a DOCX that expands to 64 MB': [
    'document_expanded_too_large',
    () => createDocx(' '.repeat(64 * MIB)),
  ],
  'a DOCX of 400,000 short paragraphs': [
    'document_expanded_too_large',
    () => createDocx(createParagraphs(400_000, 'ab')),
  ],
  'a DOCX of 10 million characters, at the element limit': [
    'document_expanded_too_large',
    () => createDocx(createParagraphs(MAX_DOCX_ELEMENT_COUNT / 3 - 1, 'a'.repeat(100))),
  ],
  'a PDF that expands to 100 MB': [
    'document_expanded_too_large',
    () => toUpload('a.pdf', createPdf(createPages(10), { paddingLength: 10 * MIB })),
  ],
  'a PDF of 10,000 pages': [
    'document_expanded_too_large',
    () => toUpload('a.pdf', createPdf(createPages(10_000))),
  ],
};

const FEED_INPUTS = {
  'a feed that expands to 200 MB': [
    'sources.response_too_large',
    () => serveFeed(gzipSync(Buffer.alloc(200 * MIB)), { headers: { 'content-encoding': 'gzip' } }),
  ],
  'a feed of 100,000 events': [
    'sources.too_many_occurrences',
    () => serveFeed(buildFeed(createEvents(100_000))),
  ],
  'a feed that repeats every second': [
    'sources.too_many_occurrences',
    () => serveFeed(buildFeed(createEvents(1, ['RRULE:FREQ=SECONDLY']))),
  ],
  'a feed of 50,000 rules that never match': [
    'sources.feed_too_complex',
    () => serveFeed(buildFeed(createEvents(50_000, ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']))),
  ],
  'a feed that redirects forever': [
    'sources.too_many_redirects',
    () => serveFeed('', { status: 302, headers: { location: '/' } }),
  ],
};

const createEmail = (contentType, body) =>
  toUpload('a.eml', `Subject: Plan\r\nContent-Type: ${contentType}\r\n\r\n${body}`);

const INVITATION_INPUTS = {
  'an invitation of 23 MB': ['invitation_too_large', () => toUpload('a.ics', 'a'.repeat(23 * MIB))],
  'an invitation nested a million deep': [
    'unreadable_invitation',
    () => toUpload('a.ics', 'BEGIN:VALARM\n'.repeat(MIB)),
  ],
  'an email of 6 million lines': [
    'email_too_long',
    () => createEmail('text/plain', 'a \n'.repeat(6 * MIB)),
  ],
  'an email of 3 million nested HTML elements': [
    'unreadable_invitation',
    () => createEmail('text/html', '<div>'.repeat(3 * MIB)),
  ],
  'an email attached to itself 1,000 times': [
    'email_too_long',
    () => {
      const header = 'Content-Type: message/rfc822\nContent-Disposition: attachment\n\n';
      return toUpload('a.eml', `${header.repeat(1000)}Subject: Plan\n\nText`);
    },
  ],
};

const INPUTS_BY_CALLABLE = {
  importScript: IMPORT_INPUTS,
  addCalendarSource: FEED_INPUTS,
  exportScript: {
    'a script of 30 MB': ['invalid_input', () => createScript('a'.repeat(30 * MIB))],
    'a script of 30,000 slides': [
      'document_too_many_slides',
      () => createScript('a\n\n---\n\n'.repeat(30_000)),
    ],
  },
  previewInvitation: INVITATION_INPUTS,
  inviteMembers: {
    'a million addresses': [
      'invalid_input',
      () => ({ emails: Array(1_000_000).fill('ana@example.com'), locale: 'en' }),
    ],
  },
  sendInvitations: {
    'a million recipients': [
      'invalid_input',
      () => ({ meetingId: 'a', recipientIds: Array(1_000_000).fill('a') }),
    ],
  },
  requestCode: {
    'an address of 30 MB': ['invalid_input', () => ({ email: 'a.'.repeat(15 * MIB) })],
  },
  askAssistant: {
    'a message of 30 MB': [
      'invalid_input',
      () => ({ messageId: 'a', text: 'a '.repeat(15 * MIB), timeZone: MEMBER.timeZone }),
    ],
  },
  findRelatedItems: {
    'a query of 30 MB': ['invalid_input', () => ({ query: 'a '.repeat(15 * MIB) })],
  },
  transcribeDictation: {
    'a dictation of 30 MB': ['invalid_input', () => ({ base64: 'a'.repeat(30 * MIB), lang: 'en' })],
  },
  createAudioUploadUrl: {
    'a recording of 65 MiB': ['invalid_input', () => ({ voiceNoteId: 'a', byteCount: 65 * MIB })],
  },
};

/** Passes the result of `createData` to the callable `name`, and resolves to the reason of the refusal. */
async function getRefusalReason(name, createData) {
  const { schema, handle } = CALLABLES[name];
  const { success, data } = schema.safeParse(await createData());
  if (!success) return 'invalid_input';
  return handle(CONTEXT, { data, member: MEMBER }).then(
    () => 'accepted',
    (error) => error.details?.reason ?? error.message,
  );
}

export const OVERSIZED_INPUTS = Object.entries(INPUTS_BY_CALLABLE).flatMap(([name, inputs]) =>
  Object.entries(inputs).map(([description, [reason, createData]]) => ({
    name,
    description,
    reason,
    getRefusalReason: () => getRefusalReason(name, createData),
  })),
);
