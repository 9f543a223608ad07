import { getAudioKey } from '../../domain/voice/audioKey.js';
import { getDocumentReference } from '../sync/syncedWrites.js';

/**
 * The server-only job is `{ lang, segments, doneS, isAudioPrepared, runAt, attemptCount }`. A failed
 * job stays, with a null `runAt`, so that Retry resumes after `doneS`.
 */
export function getReferences(context, { uid, voiceNoteId }) {
  return {
    noteReference: getDocumentReference(context, {
      uid,
      collection: 'voiceNotes',
      documentId: voiceNoteId,
    }),
    jobReference: context.db.doc(`users/${uid}/voiceJobs/${voiceNoteId}`),
    audioKey: getAudioKey(uid, voiceNoteId),
  };
}

/** Removes the audio and the job of a deleted voice note. Resolves to false if the note exists. */
export async function removeOrphanedAudio(context, noteKey) {
  const { noteReference, jobReference, audioKey } = getReferences(context, noteKey);
  if ((await noteReference.get()).exists) return false;
  await context.objectStorage.removeObject(audioKey);
  await jobReference.delete();
  return true;
}
