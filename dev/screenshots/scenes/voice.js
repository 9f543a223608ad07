import { randomUUID } from 'node:crypto';
import { buildDocument } from '../../../functions/src/sync/syncedWrites.js';

function addVoiceNote({ context, account }, fields) {
  const document = buildDocument(context, 'voiceNotes', {
    lang: account.locale,
    durationS: 240,
    ...fields,
  });
  return context.db.doc(`users/${account.uid}/voiceNotes/${randomUUID()}`).set(document);
}

async function openVoiceNotes({ t, openTab, pressText }) {
  await openTab('more');
  await pressText(t('voice.title'));
}

export const SCENES = {
  voiceRecorder: {
    workspace: 'empty',
    async run(app) {
      const { t, page, capture, findText, pressLabel, pressText, setOffline, goBack } = app;
      await openVoiceNotes(app);
      await findText(t('voice.emptyTitle')).waitFor();
      await capture('empty');
      await pressLabel(t('voice.record'));
      await findText('00:04').waitFor();
      await capture('recording');
      await pressLabel(t('voice.pause'));
      await capture('paused');
      await pressLabel(t('voice.minimize'));
      await capture('minimized');
      await page.reload();
      await findText(t('voice.recoveryTitle')).waitFor();
      await capture('recovered');
      await setOffline(true);
      await pressText(t('voice.keep'));
      await pressLabel(t('voice.record'));
      await findText('00:02').waitFor();
      await pressLabel(t('voice.stop'));
      await findText(t('voice.statuses.recorded.message')).waitFor();
      await capture('waiting');
      await setOffline(false);
      await findText(t('voice.statuses.recorded.message')).waitFor({ state: 'hidden' });
      await goBack();
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Denied'));
      });
      await pressLabel(t('voice.record'));
      await findText(t('voice.deniedTitle')).waitFor();
      await capture('denied');
    },
  },
  voiceNotes: {
    async run(app) {
      const { t, localize, capture, findText, pressLabel, pressText, closeSheet, goBack } = app;
      const failedTitle = localize('Site visit', 'Visita de obra');
      const readyTitle = localize('Call with the landlord', 'Llamada con el casero');
      await addVoiceNote(app, {
        title: localize('Hiring plan', 'Plan de contratación'),
        status: 'transcribing',
      });
      await addVoiceNote(app, {
        title: failedTitle,
        status: 'failed',
        failureReason: 'transcription_failed',
      });
      await addVoiceNote(app, {
        title: localize('Ideas on the train', 'Ideas en el tren'),
        durationS: 30,
      });
      await openVoiceNotes(app);
      await findText(failedTitle).waitFor();
      await capture('list');
      await pressText(failedTitle);
      await capture('failed');
      await goBack();
      await pressText(readyTitle);
      await capture('ready');
      await pressText('00:20');
      await findText('00:22').waitFor();
      await capture('playing');
      await pressLabel(t('voice.correctAt', { timestamp: '00:20' }));
      await capture('correction');
      await closeSheet();
      await pressLabel(t('common.optionsFor', { name: readyTitle }));
      await capture('menu');
    },
  },
};
