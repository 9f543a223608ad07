/** Makes the summary and the proposals of a ready voice note again, from its corrected transcript. */
import { logger } from 'firebase-functions/logger';
import { isSummaryOutdated, hashCorrections } from '../../domain/voice/summaryState.js';
import { listSegments } from '../../domain/voice/transcript.js';
import { createCallableError } from '../callables/createCallableError.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import {
  buildSummaryFields,
  summarizeWithModel,
  summarizeWithRules,
} from './summarizeTranscript.js';

const toTranscript = (voiceNote) => ({ segments: listSegments(voiceNote), lang: voiceNote.lang });

/** Stores the summary that `getSummary(voiceNote)` returns for the stored note, if that is outdated. */
function replaceOutdatedSummary(context, noteReference, getSummary) {
  return context.db.runTransaction(async (transaction) => {
    const voiceNote = { ...(await transaction.get(noteReference)).data(), id: noteReference.id };
    const summary = isSummaryOutdated(voiceNote) && getSummary(voiceNote);
    if (!summary) return;
    transaction.update(noteReference, buildUpdate(context, buildSummaryFields(voiceNote, summary)));
  });
}

export const updateKeySentences = (context, noteReference) =>
  replaceOutdatedSummary(
    context,
    noteReference,
    (voiceNote) =>
      voiceNote.summarySource === 'key_sentences' && summarizeWithRules(toTranscript(voiceNote)),
  );

/**
 * `correctionsHash` identifies the corrections that the caller sees. If the chat model fails, or
 * the transcript changes before it answers, the note keeps its summary.
 */
export async function summarizeAgain(context, { noteKey, noteReference }, { correctionsHash }) {
  const voiceNote = (await noteReference.get()).data();
  if (!voiceNote) throw createCallableError('voice_note_missing', { status: 'not-found' });
  if (hashCorrections(voiceNote) !== correctionsHash)
    throw createCallableError('corrections_syncing');
  if (!isSummaryOutdated(voiceNote)) return;

  const transcript = { ...toTranscript(voiceNote), uid: noteKey.uid };
  const summary = context.modelClient.hasChat
    ? await summarizeWithModel(context, transcript).catch((error) => {
        logger.warn('Summarizing again failed', { code: error.code ?? error.name });
        throw createCallableError('summary_failed');
      })
    : summarizeWithRules(transcript);
  await replaceOutdatedSummary(
    context,
    noteReference,
    (storedNote) => hashCorrections(storedNote) === correctionsHash && summary,
  );
}
