import { sumValues } from '../../domain/sums.js';
import { SAMPLE_RATE } from './ffmpeg.js';

const FRAMES_PER_SECOND = 50;
const BYTES_PER_SAMPLE = 2;
const FRAME_BYTE_COUNT = (SAMPLE_RATE / FRAMES_PER_SECOND) * BYTES_PER_SAMPLE;

const MIN_CLIP_FRAME_COUNT = 5 * FRAMES_PER_SECOND;
const MAX_CLIP_FRAME_COUNT = 20 * FRAMES_PER_SECOND;
const PAUSE_FRAME_COUNT = 24;
const MARGIN_FRAME_COUNT = 15;

/** Speech is above -55 dBFS and above the clip's noise floor, for at least 160 ms in all. */
const MIN_SPEECH_LEVEL = 58;
const MIN_NOISE_RATIO = 1.5;
const MIN_SPEECH_FRAME_COUNT = 8;

const WAVEFORM_BAR_COUNT = 48;

function measureLevel(pcm) {
  let squareSum = 0;
  for (let offset = 0; offset < pcm.length; offset += BYTES_PER_SAMPLE) {
    squareSum += pcm.readInt16LE(offset) ** 2;
  }
  return Math.sqrt(squareSum / (pcm.length / BYTES_PER_SAMPLE));
}

/** Yields one array of frames `{ pcm, level }` per chunk. `level` is the root mean square. */
async function* readFrames(pcmChunks) {
  let remainder = Buffer.alloc(0);
  for await (const chunk of pcmChunks) {
    const bytes = Buffer.concat([remainder, chunk]);
    const frameCount = Math.floor(bytes.length / FRAME_BYTE_COUNT);
    remainder = bytes.subarray(frameCount * FRAME_BYTE_COUNT);
    yield Array.from({ length: frameCount }, (_, index) => {
      const pcm = bytes.subarray(index * FRAME_BYTE_COUNT, (index + 1) * FRAME_BYTE_COUNT);
      return { pcm, level: measureLevel(pcm) };
    });
  }
}

/** Returns the index of the frame in the middle of the quietest stretch that can end a clip. */
function findPauseIndex(frames) {
  const levels = frames.slice(MIN_CLIP_FRAME_COUNT, MAX_CLIP_FRAME_COUNT).map(({ level }) => level);
  const windowLevels = levels
    .slice(PAUSE_FRAME_COUNT)
    .map((_, index) => sumValues(levels.slice(index, index + PAUSE_FRAME_COUNT)));
  return (
    MIN_CLIP_FRAME_COUNT + windowLevels.indexOf(Math.min(...windowLevels)) + PAUSE_FRAME_COUNT / 2
  );
}

function encodeWav(pcm) {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

/** Yields `frames` as a clip without the silence around it, or nothing if they hold no speech. */
function* buildClip(frames, firstFrameIndex) {
  const sortedLevels = Float64Array.from(frames, ({ level }) => level).sort();
  const noiseLevel = sortedLevels[Math.floor(frames.length / 20)];
  const isSpeech = ({ level }) => level > Math.max(MIN_SPEECH_LEVEL, noiseLevel * MIN_NOISE_RATIO);
  if (frames.filter(isSpeech).length < MIN_SPEECH_FRAME_COUNT) return;

  const startIndex = Math.max(frames.findIndex(isSpeech) - MARGIN_FRAME_COUNT, 0);
  const endIndex = Math.min(frames.findLastIndex(isSpeech) + MARGIN_FRAME_COUNT, frames.length);
  yield {
    startS: (firstFrameIndex + startIndex) / FRAMES_PER_SECOND,
    endS: (firstFrameIndex + endIndex) / FRAMES_PER_SECOND,
    wav: encodeWav(Buffer.concat(frames.slice(startIndex, endIndex).map(({ pcm }) => pcm))),
  };
}

/**
 * Yields clips `{ startS, endS, wav }` of at most 20 seconds, cut at pauses. Silence and steady
 * noise yield nothing, because speech models invent text for them. The same audio gives the same clips.
 */
export async function* splitAudio(pcmChunks) {
  const frames = [];
  let firstFrameIndex = 0;
  for await (const newFrames of readFrames(pcmChunks)) {
    frames.push(...newFrames);
    while (frames.length > MAX_CLIP_FRAME_COUNT) {
      const clipFrames = frames.splice(0, findPauseIndex(frames));
      yield* buildClip(clipFrames, firstFrameIndex);
      firstFrameIndex += clipFrames.length;
    }
  }
  yield* buildClip(frames, firstFrameIndex);
}

/** Resolves to `{ durationS, waveform }`. The loudest bar of `waveform` is 1. */
export async function measureAudio(pcmChunks) {
  const levels = [];
  for await (const frames of readFrames(pcmChunks))
    levels.push(...frames.map(({ level }) => level));
  const getBoundary = (barIndex) => Math.round((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
  const barLevels = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barFrames = levels.slice(getBoundary(index), getBoundary(index + 1));
    return sumValues(barFrames) / (barFrames.length || 1);
  });
  const peakLevel = Math.max(...barLevels, MIN_SPEECH_LEVEL);
  return {
    durationS: Math.round(levels.length / FRAMES_PER_SECOND),
    waveform: barLevels.map((level) => Math.round((level / peakLevel) * 100) / 100),
  };
}
