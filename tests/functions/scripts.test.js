import { MAX_IMPORT_BYTES, MAX_SLIDE_COUNT } from '../../functions/domain/scripts/limits.js';
import { joinSlides } from '../../functions/domain/scripts/splitSlides.js';
import { i18n } from '../../src/i18n/index.js';
import { describeError } from '../../src/utils/describeError.js';
import { createPdf } from '../support/documents/createPdf.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

jest.mock('unpdf', () =>
  require('../support/documents/requireNatively.js').requireNatively('unpdf'),
);

const server = setUpServer();
const EXPORT_REQUEST = { title: 'Guion', bodyMd: '# Año', format: 'docx', locale: 'es' };

async function callAsMember(name, data) {
  const { uid } = await createMember(server.context);
  return server.callFunction(name, data, { uid });
}

async function getRefusalMessage(name, data) {
  const { reason, values } = await callAsMember(name, data).catch(describeError);
  return i18n.t(`errors.${reason}`, { ...values, locale: 'en' });
}

test('an exported DOCX imports as the same slides', async () => {
  const bodyMd = '# Reunión\n\n- Año nuevo\n\nBuenos días.\n\n---\n\n# Cierre';
  const { base64 } = await callAsMember('exportScript', { ...EXPORT_REQUEST, bodyMd });

  expect(await callAsMember('importScript', { fileName: 'a.docx', base64 })).toEqual({ bodyMd });
});

test.each([
  ['scan.pdf', createPdf([[]]), 'has no text'],
  ['locked.pdf', createPdf([[]], { isEncrypted: true }), 'has a password'],
  ['large.pdf', Buffer.alloc(MAX_IMPORT_BYTES + 1), 'is over 20 MB'],
  ['cut.docx', Buffer.from('PK\x03\x04'), 'is damaged'],
  ['photo.png', Buffer.from('PNG'), 'isn’t a Word (.docx) or PDF file'],
  ['long.pdf', createPdf(Array(MAX_SLIDE_COUNT + 1).fill([])), '1000 pages and 300,000 characters'],
])('the refusal of %s names its cause', async (fileName, buffer, expectedCause) => {
  const request = { fileName, base64: buffer.toString('base64') };

  expect(await getRefusalMessage('importScript', request)).toContain(expectedCause);
});

test('the refusal of too many slides names the limit', async () => {
  const bodyMd = joinSlides(Array(MAX_SLIDE_COUNT + 1).fill('# A'));

  expect(await getRefusalMessage('exportScript', { ...EXPORT_REQUEST, bodyMd })).toContain(
    'up to 1000 slides',
  );
});

test('an unknown export format is refused', async () => {
  await expect(
    callAsMember('exportScript', { ...EXPORT_REQUEST, format: 'constructor' }),
  ).rejects.toMatchObject(buildRejection('invalid_input'));
});
