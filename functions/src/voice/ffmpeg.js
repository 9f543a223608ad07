import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { MAX_DURATION_S } from '../../domain/voice/collections.js';

export const SAMPLE_RATE = 16_000;

/** A playlist names other files and URLs, so only the containers that recorders write are opened. */
const INPUT_OPTIONS = ['-protocol_whitelist', 'file', '-format_whitelist', 'aac,mov,matroska'];

/** A recorder stops a moment after the limit. */
const MAX_OUTPUT_DURATION_S = MAX_DURATION_S + 60;

/** Yields ffmpeg's standard output. Throws with the code `unreadable_audio` if it fails. */
async function* runFfmpeg(inputPath, outputArguments) {
  const child = spawn(
    'ffmpeg',
    [
      ...INPUT_OPTIONS,
      '-i',
      inputPath,
      '-map',
      '0:a:0',
      '-t',
      String(MAX_OUTPUT_DURATION_S),
      ...outputArguments,
    ],
    { stdio: ['ignore', 'pipe', 'ignore'] },
  );
  await once(child, 'spawn');
  const closing = once(child, 'close');
  try {
    yield* child.stdout;
    const [exitStatus] = await closing;
    if (exitStatus === 0) return;
    throw Object.assign(new Error(`ffmpeg exited with status ${exitStatus}`), {
      code: 'unreadable_audio',
    });
  } finally {
    child.kill('SIGKILL');
  }
}

/** Yields the audio of `inputPath` as buffers of 16-bit mono PCM at `SAMPLE_RATE`. */
export const decodeAudio = (inputPath) =>
  runFfmpeg(inputPath, ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', 'pipe:1']);

/** Copies the audio into an MP4 file. Phones record ADTS, which survives a kill but has no seek index. */
export async function remuxAudio(inputPath, outputPath) {
  await runFfmpeg(inputPath, [
    '-c',
    'copy',
    '-movflags',
    '+faststart',
    '-f',
    'mp4',
    outputPath,
  ]).next();
}
