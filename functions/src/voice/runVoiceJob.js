import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { logger } from 'firebase-functions/logger';
import { MINUTE_MS } from '../../domain/durations.js';
import { MAX_DURATION_S } from '../../domain/voice/collections.js';
import { claimLease } from '../jobs/claimLease.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import { decodeAudio, remuxAudio } from './ffmpeg.js';
import { getReferences, removeOrphanedAudio } from './references.js';
import { measureAudio } from './splitAudio.js';
import { buildSummaryFields, summarizeTranscript } from './summarizeTranscript.js';
import { runInTemporaryDirectory, transcribeAudio } from './transcribeAudio.js';

/** A run starts no request after this duration, so it ends within the 9-minute function timeout. */
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;
const LEASE_MS = 10 * MINUTE_MS;
const CHECKPOINT_INTERVAL_MS = 20_000;
const RETRY_DELAY_MS = MINUTE_MS;

/** Counts consecutive runs that save no progress. */
const MAX_ATTEMPT_COUNT = 3;

const PERMANENT_FAILURE_REASONS = {
  unreadable_audio: 'unreadable_audio',
  unsupported: 'language_unavailable',
  rejected: 'transcription_failed',
};

class LeaseLostError extends Error {}

/**
 * Updates the job and the note together. A null `jobChanges` deletes the job. Throws
 * `LeaseLostError` if the note was deleted or another run has taken the job.
 */
function saveRun({ context, noteReference, jobReference, job }, jobChanges, noteChanges) {
  return context.db.runTransaction(async (transaction) => {
    const [storedJob, note] = await transaction.getAll(jobReference, noteReference, {
      fieldMask: ['runAt'],
    });
    if (!note.exists || storedJob.get('runAt') !== job.runAt) throw new LeaseLostError();
    if (jobChanges) transaction.update(jobReference, jobChanges);
    else transaction.delete(jobReference);
    if (noteChanges) transaction.update(noteReference, buildUpdate(context, noteChanges));
  });
}

const failRun = (run, failureReason) =>
  saveRun(run, { ...run.progress, runAt: null }, { status: 'failed', failureReason });

/** Downloads the audio and resolves to its path. The first run also stores it in its playable form. */
async function prepareAudio(run, directory) {
  const { context, audioKey, job } = run;
  const downloadPath = path.join(directory, 'download');
  await pipeline(
    await context.objectStorage.getObjectStream(audioKey),
    createWriteStream(downloadPath),
  );
  if (job.isAudioPrepared) return downloadPath;

  const audioPath = path.join(directory, 'audio.m4a');
  await remuxAudio(downloadPath, audioPath);
  const { durationS, waveform } = await measureAudio(decodeAudio(audioPath));
  await context.objectStorage.putObject(audioKey, createReadStream(audioPath), {
    contentType: 'audio/mp4',
  });
  await saveRun(
    run,
    { isAudioPrepared: true },
    { durationS: Math.min(durationS, MAX_DURATION_S), waveform },
  );
  return audioPath;
}

/** Extends `run.progress`. Resolves to whether the audio ended before `run.deadline`. */
async function transcribeUntilDeadline(run, audioPath) {
  const { context, uid, job, progress, deadline } = run;
  let checkpointAt = context.clock.now() + CHECKPOINT_INTERVAL_MS;
  const audio = { uid, audioPath, lang: job.lang, fromS: progress.doneS };
  for await (const segment of transcribeAudio(context, audio)) {
    if (segment.text) progress.segments.push(segment);
    Object.assign(progress, { doneS: segment.endS, attemptCount: 1 });
    if (context.clock.now() >= deadline) return false;
    if (context.clock.now() >= checkpointAt) {
      await saveRun(run, progress);
      checkpointAt = context.clock.now() + CHECKPOINT_INTERVAL_MS;
    }
  }
  return true;
}

async function processAudio(run) {
  const { context, uid, noteReference, job, progress } = run;
  const isComplete = await runInTemporaryDirectory(async (directory) =>
    transcribeUntilDeadline(run, await prepareAudio(run, directory)),
  );
  if (!isComplete)
    return saveRun(run, { ...progress, runAt: context.clock.now(), attemptCount: 0 });

  await saveRun(run, progress, { status: 'summarizing' });
  const { segments } = progress;
  const summary = await summarizeTranscript(context, { uid, segments, lang: job.lang });
  const changes = { segments, corrections: {}, status: 'ready' };
  const voiceNote = { ...(await noteReference.get()).data(), ...changes, id: noteReference.id };
  return saveRun(run, null, { ...changes, ...buildSummaryFields(voiceNote, summary) });
}

function handleFailure(run, error) {
  if (error instanceof LeaseLostError) throw error;
  logger.error('Transcription failed', {
    path: run.noteReference.path,
    code: error.code ?? error.name,
  });
  const permanentReason = PERMANENT_FAILURE_REASONS[error.code];
  if (permanentReason || run.progress.attemptCount >= MAX_ATTEMPT_COUNT) {
    return failRun(run, permanentReason ?? 'transcription_failed');
  }
  return saveRun(run, { ...run.progress, runAt: run.context.clock.now() + RETRY_DELAY_MS });
}

/** Advances the job of the voice note `{ uid, voiceNoteId }`, if it is due. */
export async function runVoiceJob(context, noteKey) {
  const references = getReferences(context, noteKey);
  const job = await claimLease(context, references.jobReference, LEASE_MS);
  if (!job) return;
  const { segments, doneS, attemptCount } = job;
  const run = {
    ...noteKey,
    ...references,
    context,
    job,
    progress: { segments, doneS, attemptCount },
    deadline: context.clock.now() + MAX_RUN_DURATION_MS,
  };
  try {
    if (attemptCount > MAX_ATTEMPT_COUNT) await failRun(run, 'transcription_failed');
    else await processAudio(run).catch((error) => handleFailure(run, error));
  } catch (error) {
    if (!(error instanceof LeaseLostError)) throw error;
    await removeOrphanedAudio(context, noteKey);
  }
}
