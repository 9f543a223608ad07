import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../functions/domain/dates.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/durations.js';
import { buildDraft } from '../../../functions/domain/meetings/buildDraft.js';
import { embedChunks } from '../../../functions/src/assistant/indexing/embedChunks.js';
import { indexItem } from '../../../functions/src/assistant/indexing/indexItem.js';
import { getChunkCollection } from '../../../functions/src/assistant/indexing/references.js';
import { buildDocument } from '../../../functions/src/sync/syncedWrites.js';
import { TEST_ORG } from '../../seed/accounts.js';

/** Adds signed minutes, and indexes them with the notes and recordings without waiting for the triggers. */
async function prepareIndex({ context, account, localize }) {
  const member = { id: account.uid, orgId: TEST_ORG.id };
  const meetingId = randomUUID();
  const startMs = Math.floor((context.clock.now() - 6 * DAY_MS) / HOUR_MS) * HOUR_MS;
  const text = localize(
    'No signature without a break clause.',
    'No se firma el contrato sin poder rescindirlo.',
  );
  const meeting = buildDraft(meetingId, member, {
    title: localize('Lease kick-off', 'Arranque del alquiler'),
    startAt: toInstant(startMs),
    endAt: toInstant(startMs + HOUR_MS),
    timeZone: 'UTC',
    agreements: { first: { text, position: 0 } },
  });
  await context.db
    .doc(`meetings/${meetingId}`)
    .set(buildDocument(context, 'meetings', { ...meeting, status: 'signed' }));
  await indexItem(context, member, { collection: 'meetings', id: meetingId });
  for (const collection of ['notes', 'voiceNotes']) {
    for (const { id } of await context.db
      .collection(`users/${member.id}/${collection}`)
      .listDocuments())
      await indexItem(context, member, { collection, id });
  }
}

async function waitForReply({ t, page }) {
  await page.waitForResponse(
    (response) =>
      response.url().endsWith('/askAssistant') && response.request().method() === 'POST',
  );
  await page.getByText(t('assistant.thinking')).waitFor({ state: 'detached' });
}

async function sendMessage(app, englishText, spanishText) {
  await app.fillField(app.t('assistant.placeholder'), app.localize(englishText, spanishText));
  await Promise.all([waitForReply(app), app.pressLabel(app.t('assistant.send'))]);
}

export const SCENES = {
  assistant: {
    async run(app) {
      const { t, capture, closeSheet, findText, pressLabel, pressText, setOffline } = app;
      await prepareIndex(app);
      await pressText(t('assistant.banner'));
      await findText(t('assistant.suggestions.due')).waitFor();
      await capture('suggestions');
      await sendMessage(app, 'Is there a break clause?', '¿Se puede rescindir el contrato?');
      await sendMessage(
        app,
        'Create task call supplier tomorrow',
        'Crea la tarea llamar al proveedor mañana',
      );
      await capture('answer-and-task');
      await pressText(t('common.edit'));
      await capture('edit-task');
      await closeSheet();
      await pressText(t('assistant.actions.confirm'));
      await sendMessage(
        app,
        'Schedule a meeting with Jon and Zoe tomorrow at 10 about the lease',
        'Programa una reunión con Jon y Zoe mañana a las 10 sobre el alquiler',
      );
      await findText('Jon Larrea').waitFor();
      await capture('meeting');
      await pressText(t('common.edit'));
      await capture('edit-meeting');
      await closeSheet();
      await pressText(t('common.dismiss'));
      await sendMessage(app, 'Summarize my day', 'Resume mi día');
      await capture('day');
      await sendMessage(app, 'What do I have to sign?', '¿Qué tengo que firmar?');
      await sendMessage(app, 'When am I free tomorrow?', '¿Cuándo estoy libre mañana?');
      await capture('list-and-free-time');
      await sendMessage(app, 'Summarize my last meeting', 'Resume mi última reunión');
      await sendMessage(app, 'What is the wifi password?', '¿Cuál es la clave del wifi?');
      await pressLabel(t('assistant.dictation.start'));
      await findText(t('assistant.dictation.listening')).waitFor();
      await capture('summary-dictating');
      await pressLabel(t('assistant.dictation.cancel'));
      await setOffline(true);
      await capture('offline');
    },
  },
  assistantSearch: {
    async run(app) {
      const { t, account, context, capture, fillField, findText, pressLabel } = app;
      // The local encoder knows only English.
      const note = {
        notebookId: 'general',
        title: 'Landlord',
        bodyMd: 'The lease runs for five years.',
      };
      await context.db
        .collection(`users/${account.uid}/notes`)
        .add(buildDocument(context, 'notes', note));
      await prepareIndex(app);
      await embedChunks(context, getChunkCollection(context, account.uid));
      await pressLabel(t('search.title'));
      await fillField(t('search.placeholder'), 'rental agreement');
      await findText(t('assistant.related')).waitFor();
      await capture('related');
    },
  },
};
