import { randomUUID } from 'node:crypto';
import { runCallable } from '../../functions/src/callables/runCallable.js';
import { buildDocument } from '../../functions/src/sync/syncedWrites.js';
import { VOICE_CALLABLES } from '../../functions/src/voice/callables.js';
import { getReferences } from '../../functions/src/voice/references.js';

/** Creates a voice note and uploads `audio` as a device does. Its job is then due. */
export async function uploadVoiceNote(context, { uid, audio, lang }) {
  const id = randomUUID();
  const references = getReferences(context, { uid, voiceNoteId: id });
  const callFunction = (name, fields) =>
    runCallable(
      context,
      { ...VOICE_CALLABLES[name], name },
      { data: { ...fields, voiceNoteId: id }, auth: { uid } },
    );
  await references.noteReference.set(
    buildDocument(context, 'voiceNotes', { title: 'Site visit', durationS: 0, lang }),
  );
  const { url } = await callFunction('createAudioUploadUrl', { byteCount: audio.length });
  await fetch(url, { method: 'PUT', body: audio });
  await callFunction('confirmAudioUpload');
  return {
    ...references,
    id,
    call: callFunction,
    read: async () => (await references.noteReference.get()).data(),
  };
}
