import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_DICTATION_DURATION_S } from '../../domain/assistant/collections.js';
import { createCallableError } from '../callables/createCallableError.js';
import { runInTemporaryDirectory, transcribeAudio } from '../voice/transcribeAudio.js';
import { logFailure } from './logFailure.js';

async function transcribeFile(context, options) {
  const texts = [];
  for await (const { text, endS } of transcribeAudio(context, options)) {
    texts.push(text);
    if (endS >= MAX_DICTATION_DURATION_S) break;
  }
  return texts.filter(Boolean).join(' ');
}

/** Resolves to `{ text }`. The audio exists only in a temporary file, for the duration of the call. */
export async function transcribeDictation(context, { data: { base64, lang }, member }) {
  const text = await runInTemporaryDirectory(async (directory) => {
    const audioPath = path.join(directory, 'dictation');
    await writeFile(audioPath, base64, 'base64');
    return transcribeFile(context, { uid: member.id, audioPath, lang });
  }).catch((error) => {
    logFailure('Dictation', error);
    throw createCallableError(error.code === 'unreadable_audio' ? 'no_speech' : 'dictation_failed');
  });
  if (!text) throw createCallableError('no_speech');
  return { text };
}
