import { randomUUID } from 'node:crypto';
import { synthesizeAudio } from '../../../dev/seed/synthesizeAudio';
import { getAudioKey } from '../../../functions/domain/voice/audioKey';
import { proposeItems } from '../../../functions/domain/voice/proposeItems';
import { server } from './launchApp';

const SEGMENT_TEXTS = [
  'We looked at the five-year lease.',
  'We agreed on a break clause.',
  'I need to send the floor plan tomorrow.',
];

/** Adds a transcribed note whose segments start every ten seconds, and resolves to its ID. */
export async function addReadyVoiceNote(member, { texts = SEGMENT_TEXTS, ...fields } = {}) {
  const id = randomUUID();
  const segments = texts.map((text, index) => ({ startS: index * 10, endS: index * 10 + 8, text }));
  await server.context.objectStorage.putObject(getAudioKey(member.uid, id), synthesizeAudio(5), {
    contentType: 'audio/aac',
  });
  const readyFields = {
    title: 'Call with the landlord',
    lang: 'en',
    durationS: texts.length * 10,
    status: 'ready',
    segments,
    summary: 'The landlord accepts an early exit.',
    summarySource: 'model',
    proposals: proposeItems(segments, 'en').map((proposal) => ({ ...proposal, id: randomUUID() })),
  };
  return server.addDocument(member, 'voiceNotes', { ...readyFields, ...fields }, id);
}

export async function openVoiceNotes(app) {
  await app.openTab('More');
  await app.pressText('Voice notes');
}

export async function openVoiceNote(app, title = 'Call with the landlord') {
  await openVoiceNotes(app);
  await app.pressText(title);
  await app.findByLabelText('Playback position');
}

/** Taps the record button and speaks for `durationS`. */
export async function startSpeaking(app, durationS) {
  await app.pressLabel('Record a voice note');
  await app.findByText('Recording');
  app.device.microphone.speak(durationS);
}
