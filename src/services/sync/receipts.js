/**
 * A receipt records which entries of one stream the server has applied: those up to `lastSequence`,
 * except for `skippedSequences`, which were refused.
 */
export const EMPTY_RECEIPT = { lastSequence: 0, skippedSequences: [] };

export function isApplied({ lastSequence, skippedSequences }, sequence) {
  return sequence <= lastSequence && !skippedSequences.includes(sequence);
}

/** Returns `receipt` after the entries with `sequences` were applied. */
export function recordSequences(receipt, sequences) {
  const lastSequence = Math.max(receipt.lastSequence, ...sequences);
  const coveredSequences = Array.from(
    { length: lastSequence - receipt.lastSequence },
    (_, index) => receipt.lastSequence + index + 1,
  );
  const skippedSequences = [...receipt.skippedSequences, ...coveredSequences].filter(
    (sequence) => !sequences.includes(sequence),
  );
  return { lastSequence, skippedSequences };
}
