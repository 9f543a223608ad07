import { randomUUID } from 'node:crypto';
import { buildDocument } from '../../../functions/src/sync/syncedWrites.js';
import { buildReadyVoiceNote } from '../../seed/seedVoiceNotes.js';

function addVoiceNote({ context, account }, fields, voiceNoteId = randomUUID()) {
  const document = buildDocument(context, 'voiceNotes', {
    lang: account.locale,
    durationS: 240,
    ...fields,
  });
  return context.db.doc(`users/${account.uid}/voiceNotes/${voiceNoteId}`).set(document);
}

async function openVoiceNotes({ t, openTab, pressText }) {
  await openTab('more');
  await pressText(t('voice.title'));
}

const MEETING_LINES = [
  ['The new office has room for thirty desks.', 'La nueva oficina tiene sitio para treinta mesas.'],
  [
    'We agreed to move in the first week of April.',
    'Hemos acordado mudarnos la primera semana de abril.',
  ],
  [
    'Jon will ask three movers for a quote by Friday.',
    'Jon pedirá presupuesto a tres empresas el viernes.',
  ],
  [
    'We need to tell our clients the new address.',
    'Hay que comunicar la nueva dirección a los clientes.',
  ],
];

function buildMeetingNote({ context, account, localize }, voiceNoteId) {
  const texts = MEETING_LINES.map((line) => localize(...line));
  return buildReadyVoiceNote(context, {
    uid: account.uid,
    voiceNoteId,
    lang: account.locale,
    texts,
  });
}

async function addMeetingRecording(app, title) {
  const { context, account } = app;
  const { docs } = await context.db
    .collection('meetings')
    .where('organizerId', '==', account.uid)
    .get();
  const meetingId = docs.find((snapshot) => snapshot.get('title') === title).id;
  const voiceNoteId = randomUUID();
  const fields = await buildMeetingNote(app, voiceNoteId);
  await addVoiceNote(app, { ...fields, title, meetingId }, voiceNoteId);
}

export const SCENES = {
  voiceMeeting: {
    async run(app) {
      const { t, localize, capture, openTab, pressLabel, pressText, goBack } = app;
      const title = localize('Office move kickoff', 'Arranque de la mudanza');
      await openTab('meetings');
      await pressText(title);
      await capture('before');
      await pressText(t('voice.brief.title'));
      await capture('brief');
      await goBack();
      await pressLabel(t('voice.meeting.record'));
      await capture('consent');
      await pressText(t('common.cancel'));
      await addMeetingRecording(app, title);
      await pressText(t('voice.meeting.reviewHint'));
      await capture('proposals');
      await goBack();
      await capture('recorded');
    },
  },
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
  voiceInterruption: {
    workspace: 'empty',
    async run({ t, page, capture, findText, pressLabel }) {
      await page.evaluate(() => {
        const { start } = MediaRecorder.prototype;
        MediaRecorder.prototype.start = function startUntilCall(...parameters) {
          start.apply(this, parameters);
          setTimeout(() => this.pause(), 4000);
        };
      });
      await pressLabel(t('voice.record'));
      await findText(t('voice.interruptedMessage')).waitFor();
      await capture('paused');
    },
  },
  voiceCorrection: {
    workspace: 'empty',
    async run(app) {
      const { localize, capture, pressText } = app;
      const title = localize('Office move', 'Mudanza');
      const voiceNoteId = randomUUID();
      const correction = localize('There is room for forty desks.', 'Caben cuarenta mesas.');
      await addVoiceNote(
        app,
        {
          ...(await buildMeetingNote(app, voiceNoteId)),
          title,
          summarySource: 'model',
          corrections: { 0: correction },
        },
        voiceNoteId,
      );
      await openVoiceNotes(app);
      await pressText(title);
      await capture('outdated');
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
