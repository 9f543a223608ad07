import { deriveId } from '../deriveId.js';
import { getSegmentKey } from './transcript.js';

/** Returns a hash of the corrections that change the transcript, or null if none does. */
export function hashCorrections({ segments = [], corrections = {} }) {
  const changes = segments.flatMap((segment) => {
    const key = getSegmentKey(segment);
    return (corrections[key] ?? segment.text) === segment.text ? [] : [key, corrections[key]];
  });
  return changes.length > 0 ? deriveId('corrections', changes) : null;
}

/** Whether the transcript was corrected after the summary and the proposals were made. */
export const isSummaryOutdated = (voiceNote) =>
  voiceNote.status === 'ready' &&
  hashCorrections(voiceNote) !== (voiceNote.summaryCorrectionsHash ?? null);
