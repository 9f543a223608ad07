import { deriveId } from '../deriveId.js';
import { listTerms } from '../text/selectKeySentences.js';

const MIN_SAME_SEGMENT_SIMILARITY = 0.35;
const MIN_OTHER_SEGMENT_SIMILARITY = 0.7;
const MAX_FORMER_PROPOSAL_COUNT = 200;

/** A misheard word shares trigrams with the right one. */
function addTrigrams(proposal) {
  const terms = ` ${listTerms(proposal.text).join(' ') || proposal.text} `;
  const trigrams = Array.from(terms.slice(2), (_, index) => terms.slice(index, index + 3));
  return { ...proposal, trigrams: new Set(trigrams) };
}

/** Returns the Dice coefficient of two sets, from 0 to 1. */
const computeSimilarity = (first, second) =>
  (2 * [...first].filter((item) => second.has(item)).length) / (first.size + second.size);

/** Returns `[{ index, id }]` for each draft and each known proposal that it may reword, best first. */
function listMatches(drafts, knownProposals) {
  const candidates = knownProposals.map(addTrigrams);
  return drafts
    .map(addTrigrams)
    .flatMap((draft, index) =>
      candidates
        .filter(({ kind }) => kind === draft.kind)
        .map(({ id, startS, trigrams }) => ({
          index,
          id,
          similarity: computeSimilarity(draft.trigrams, trigrams),
          minSimilarity:
            startS === draft.startS ? MIN_SAME_SEGMENT_SIMILARITY : MIN_OTHER_SEGMENT_SIMILARITY,
        })),
    )
    .filter(({ similarity, minSimilarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity);
}

/**
 * Returns the `proposals` and `formerProposals` of `voiceNote` with `drafts` as its new proposals.
 * A proposal's ID becomes the ID of what is made from it, so a draft that rewords an earlier
 * proposal keeps that ID and cannot be accepted twice.
 */
export function assignProposalIds(voiceNote, drafts) {
  const knownProposals = [...(voiceNote.proposals ?? []), ...(voiceNote.formerProposals ?? [])];
  const idsByIndex = new Map();
  for (const { index, id } of listMatches(drafts, knownProposals)) {
    if (!idsByIndex.has(index) && ![...idsByIndex.values()].includes(id)) idsByIndex.set(index, id);
  }
  const proposals = drafts.map((draft, index) => ({
    ...draft,
    // The count separates a new proposal from a reworded one that once had the same text.
    id:
      idsByIndex.get(index) ??
      deriveId('proposal', voiceNote.id, draft.kind, draft.text, knownProposals.length),
  }));
  const formerProposals = knownProposals
    .filter((known) => !proposals.some(({ id, text }) => id === known.id && text === known.text))
    .slice(0, MAX_FORMER_PROPOSAL_COUNT);
  return { proposals, formerProposals };
}
