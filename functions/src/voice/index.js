import { isSummaryOutdated } from '../../domain/voice/summaryState.js';
import { forEachConcurrently } from '../jobs/forEachConcurrently.js';
import { VOICE_CALLABLES } from './callables.js';
import { getReferences, removeOrphanedAudio } from './references.js';

/** The temporary directory counts as memory, and holds two copies of each recording. */
const PIPELINE_OPTIONS = { timeoutSeconds: 540, memory: '1GiB', concurrency: 4 };
const MAX_RESUMED_JOB_COUNT = 4;

async function runJob(context, noteKey) {
  const { runVoiceJob } = await import('./runVoiceJob.js');
  await runVoiceJob(context, noteKey);
}

async function handleVoiceNoteChange(context, { params: noteKey, data: { before, after } }) {
  const isTranscribing = (snapshot) => snapshot.data()?.status === 'transcribing';
  if (!after.exists) await removeOrphanedAudio(context, noteKey);
  else if (isTranscribing(after) && !isTranscribing(before)) await runJob(context, noteKey);
  else if (after.data().summarySource === 'key_sentences' && isSummaryOutdated(after.data())) {
    const { updateKeySentences } = await import('./updateSummary.js');
    await updateKeySentences(context, getReferences(context, noteKey).noteReference);
  }
}

/** Runs them at the same time: each can take most of the function's timeout. */
async function resumeVoiceJobs(context) {
  const { docs } = await context.db
    .collectionGroup('voiceJobs')
    .where('runAt', '<=', context.clock.now())
    .select()
    .limit(MAX_RESUMED_JOB_COUNT)
    .get();
  await forEachConcurrently(
    docs,
    ({ ref }) => runJob(context, { uid: ref.parent.parent.id, voiceNoteId: ref.id }),
    MAX_RESUMED_JOB_COUNT,
  );
}

export const voiceFeature = {
  callables: VOICE_CALLABLES,
  triggers: {
    processVoiceNote: {
      event: 'written',
      document: 'users/{uid}/voiceNotes/{voiceNoteId}',
      options: PIPELINE_OPTIONS,
      handle: handleVoiceNoteChange,
    },
  },
  jobs: {
    resumeVoiceJobs: {
      intervalMinutes: 1,
      options: { ...PIPELINE_OPTIONS, concurrency: 1 },
      run: resumeVoiceJobs,
    },
  },
};
