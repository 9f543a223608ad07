import { z } from 'zod';
import { HOUR_MS } from '../../domain/durations.js';
import { idSchema } from '../../domain/fields.js';
import { languageSchema, MAX_AUDIO_BYTE_COUNT } from '../../domain/voice/collections.js';
import { createCallableError } from '../callables/createCallableError.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import { getReferences, removeOrphanedAudio } from './references.js';

const UPLOAD_URL_LIFETIME_S = 15 * 60;

/** Outlasts the longest recording, played with pauses. */
const PLAYBACK_URL_LIFETIME_S = 3 * 60 * 60;

const MODEL_RATE_LIMITS = [{ maxCount: 120, windowMs: HOUR_MS }];

/** `handle(context, target, data)` gets the references of the caller's own voice note. */
function defineCallable({ fields, handle, ...options }) {
  return {
    ...options,
    access: 'active',
    schema: z.object({ voiceNoteId: idSchema, ...fields }),
    handle(context, { data, member }) {
      const noteKey = { uid: member.id, voiceNoteId: data.voiceNoteId };
      return handle(context, { noteKey, ...getReferences(context, noteKey) }, data);
    },
  };
}

async function readNote(transaction, noteReference) {
  const note = (await transaction.get(noteReference)).data();
  if (!note) throw createCallableError('voice_note_missing', { status: 'not-found' });
  return note;
}

/** Resolves to `{ url }`. It is null when the audio has already arrived. */
async function createAudioUploadUrl(context, { noteReference, audioKey }, { byteCount }) {
  const needsAudio = await context.db.runTransaction(async (transaction) => {
    const { status } = await readNote(transaction, noteReference);
    if (!status) transaction.update(noteReference, buildUpdate(context, { status: 'uploading' }));
    return !status || status === 'uploading';
  });
  const options = { byteCount, expiresInS: UPLOAD_URL_LIFETIME_S };
  return {
    url: needsAudio ? await context.objectStorage.createUploadUrl(audioKey, options) : null,
  };
}

async function assertAudioExists({ objectStorage }, audioKey) {
  if (!(await objectStorage.hasObject(audioKey))) throw createCallableError('audio_missing');
}

/** Queues the job if the note has one of `fromStatuses`. A failed job in the same language resumes. */
async function queueJob(
  context,
  { noteReference, jobReference, audioKey },
  { fromStatuses, lang },
) {
  await assertAudioExists(context, audioKey);
  await context.db.runTransaction(async (transaction) => {
    const note = await readNote(transaction, noteReference);
    if (!fromStatuses.includes(note.status)) return;
    const jobLang = lang ?? note.lang;
    const failedJob = (await transaction.get(jobReference)).data();
    transaction.set(jobReference, {
      lang: jobLang,
      segments: [],
      doneS: 0,
      ...(failedJob?.lang === jobLang && failedJob),
      isAudioPrepared: Boolean(note.waveform),
      runAt: context.clock.now(),
      attemptCount: 0,
    });
    transaction.update(
      noteReference,
      buildUpdate(context, { status: 'transcribing', failureReason: null, lang: jobLang }),
    );
  });
}

export const VOICE_CALLABLES = {
  createAudioUploadUrl: defineCallable({
    fields: { byteCount: z.int().min(0).max(MAX_AUDIO_BYTE_COUNT) },
    handle: createAudioUploadUrl,
  }),
  confirmAudioUpload: defineCallable({
    rateLimits: MODEL_RATE_LIMITS,
    handle: (context, target) => queueJob(context, target, { fromStatuses: ['uploading'] }),
  }),
  transcribeAgain: defineCallable({
    fields: { lang: languageSchema },
    rateLimits: MODEL_RATE_LIMITS,
    handle: (context, target, { lang }) =>
      queueJob(context, target, { fromStatuses: ['failed', 'ready'], lang }),
  }),
  summarizeAgain: defineCallable({
    fields: { correctionsHash: z.uuid().nullable() },
    rateLimits: MODEL_RATE_LIMITS,
    options: { timeoutSeconds: 150 },
    handle: async (...parameters) =>
      (await import('./updateSummary.js')).summarizeAgain(...parameters),
  }),
  createAudioPlaybackUrl: defineCallable({
    async handle(context, { audioKey }) {
      await assertAudioExists(context, audioKey);
      const options = { expiresInS: PLAYBACK_URL_LIFETIME_S };
      return { url: await context.objectStorage.createDownloadUrl(audioKey, options) };
    },
  }),
  removeOrphanedAudio: defineCallable({
    handle: (context, { noteKey }) => removeOrphanedAudio(context, noteKey),
  }),
};
