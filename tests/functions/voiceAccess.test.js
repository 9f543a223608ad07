import { MAX_AUDIO_BYTE_COUNT } from '../../functions/domain/voice/collections.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';
import { setUpVoicePipeline } from '../support/voicePipeline.js';

const server = setUpServer();
const { uploadNote } = setUpVoicePipeline(server);

test.each([
  ['createAudioPlaybackUrl', {}, 'audio_missing'],
  ['createAudioUploadUrl', { byteCount: 1 }, 'voice_note_missing'],
  ['transcribeAgain', { lang: 'en' }, 'audio_missing'],
  ['summarizeAgain', { correctionsHash: null }, 'voice_note_missing'],
])('%s does not reach another member’s note', async (name, data, reason) => {
  const note = await uploadNote();
  const otherMember = await createMember(server.context);

  await expect(
    server.callFunction(name, { ...data, voiceNoteId: note.id }, otherMember),
  ).rejects.toMatchObject(buildRejection(reason));
});

test('refuses a file over the size limit', async () => {
  const note = await uploadNote();

  await expect(
    note.call('createAudioUploadUrl', { byteCount: MAX_AUDIO_BYTE_COUNT + 1 }),
  ).rejects.toMatchObject(buildRejection('invalid_input'));
});

test('gives no upload URL once the audio has arrived', async () => {
  const note = await uploadNote();

  expect(await note.call('createAudioUploadUrl', { byteCount: 1 })).toEqual({ url: null });
});
