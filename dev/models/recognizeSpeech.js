import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const PROGRAM_NAME = 'pocketsphinx_continuous';

/** Resolves to PocketSphinx's text for the English `wav`, or to null if it is not installed. */
export async function recognizeSpeech(wav) {
  if (!(await which(PROGRAM_NAME, { nothrow: true }))) return null;
  const directory = await mkdtemp(path.join(tmpdir(), 'pauta-speech-'));
  try {
    const wavPath = path.join(directory, 'audio.wav');
    await writeFile(wavPath, wav);
    const options = ['-infile', wavPath, '-logfn', devNull];
    return (await promisify(execFile)(PROGRAM_NAME, options)).stdout.trim();
  } finally {
    await rm(directory, { recursive: true });
  }
}
