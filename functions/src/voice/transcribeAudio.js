import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace.js';
import { decodeAudio } from './ffmpeg.js';
import { splitAudio } from './splitAudio.js';

/** Whisper describes a sound in brackets: "[BLANK_AUDIO]", "(música)". */
const SOUND_DESCRIPTION = /\[[^\]]*\]|^\s*\([^)]*\)\s*$/g;

/** Nobody says this much in one clip. A model that repeats itself could overflow the document. */
const MAX_TEXT_LENGTH = 700;

/** Resolves to the result of `processFiles(directory)`, and removes the directory. */
export async function runInTemporaryDirectory(processFiles) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pauta-audio-'));
  try {
    return await processFiles(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Yields `{ startS, endS, text }` for each clip of the file `audioPath` that ends after `fromS`.
 * `text` is empty when the model heard no words.
 */
export async function* transcribeAudio({ modelClient }, { uid, audioPath, lang, fromS = 0 }) {
  for await (const { wav, startS, endS } of splitAudio(decodeAudio(audioPath))) {
    if (endS <= fromS) continue;
    const text = await modelClient.transcribe({ uid, wav, lang });
    const spokenText = collapseWhitespace(text.replace(SOUND_DESCRIPTION, ' '));
    yield { startS, endS, text: spokenText.slice(0, MAX_TEXT_LENGTH) };
  }
}
