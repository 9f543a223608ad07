import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { listParticipants } from '../../functions/domain/meetings/participants.js';
import { createDateFormat } from '../../src/i18n/createDateFormat.js';
import { i18n } from '../../src/i18n/index.js';
import { buildMinutesHtml } from '../../src/screens/meetings/signing/buildMinutesHtml.js';

const SIGNER_NAMES = ['Ana Muñoz', 'Eva Dvořák', 'Łukasz Nowak'];
const MEETING = {
  title: 'Revisión <anual> & precios',
  location: 'Sala 2',
  startAt: '2027-01-14T09:00:00.000Z',
  closedAt: '2027-01-14T10:02:00.000Z',
  minutesMd: '# Contrato\n\nRevisamos el **borrador**.',
  minutesHash: '0123456789abcdef'.repeat(4),
  organizerId: 'marta',
  organizer: { name: 'Marta Ruiz' },
  agreements: { payment: { text: 'Pago a 45 días', position: 1 } },
  actionItems: {
    nda: {
      text: 'Enviar el NDA',
      position: 1,
      assigneeId: '1',
      dueAt: '2027-01-15',
      isDone: false,
    },
  },
  attendees: {
    ...SIGNER_NAMES.map((name) => ({
      name,
      signStatus: 'signed',
      signedAt: '2027-01-14T11:30:00.000Z',
    })),
  },
};

async function printToPdf(html) {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

test('pdftotext reads the minutes, and each signer with time and method, and the hash', async () => {
  const html = buildMinutesHtml(MEETING, {
    locale: 'es',
    t: (key, values) => i18n.t(key, { ...values, locale: 'es' }),
    participants: listParticipants(MEETING).map((person) => ({ ...person, label: person.name })),
    dateFormat: createDateFormat('es', 'Europe/Madrid', '2027-01-14'),
  });

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: await printToPdf(html),
    encoding: 'utf8',
  }).replace(/\s+/g, ' ');

  for (const expectedText of [
    MEETING.title,
    'Revisamos el borrador.',
    '1. Pago a 45 días',
    'Enviar el NDA Eva Dvořák · 15 ene 2027',
    ...SIGNER_NAMES.map((name) => `${name} Ha firmado 14 ene 2027, 12:30 Código por correo`),
    `SHA-256: ${MEETING.minutesHash}`,
  ])
    expect(text).toContain(expectedText);
});
