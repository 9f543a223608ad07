import { isSignedSection } from '../../../domain/assistant/citations.js';
import {
  compareScores,
  listQueryTerms,
  rankChunks,
  scoreText,
} from '../../../domain/assistant/rankChunks.js';
import { findItemChunks, findLexicalChunks, findSemanticChunks } from './findChunks.js';

const MAX_RESULT_COUNT = 8;

const SIGNED_BOOST = 1.5;
const CONTEXT_BOOST = 2;

/**
 * Adds its `document` to each chunk, and leaves out the chunks of items that are not available now.
 * The index follows a change after a delay, so it never decides what a member may read.
 */
export async function attachDocuments(reader, chunks) {
  const documents = await Promise.all(
    chunks.map(({ collection, itemId }) => reader.getItem({ collection, id: itemId })),
  );
  return chunks
    .map((chunk, index) => ({ ...chunk, document: documents[index] }))
    .filter(({ document }) => document);
}

const boostChunks = (chunks, getFactor) =>
  chunks.map((chunk) => ({ ...chunk, score: chunk.score * getFactor(chunk) })).sort(compareScores);

/** Returns 1 for a chunk that is unrelated to `topic`, and `CONTEXT_BOOST` for one of its items. */
function getContextFactor(chunk, topic) {
  if (topic.itemKeys.includes(chunk.itemKey)) return CONTEXT_BOOST;
  const terms = listQueryTerms(topic.text).map((term) => ({ ...term, weight: 1 }));
  const text = [chunk.title, ...chunk.sentences.map((sentence) => sentence.text)].join('\n');
  return 1 + ((CONTEXT_BOOST - 1) * scoreText(text, terms)) / (terms.length || 1);
}

/**
 * Resolves to `{ chunks, terms }`: the best available chunks of `member` for `text`,
 * and its weighted terms. A follow-up passes the `topic` of the conversation, `{ text, itemKeys }`.
 * `adjustScore(chunk, terms)` is an optional factor of a chunk's score.
 */
export async function retrieveChunks(
  context,
  { member, reader, text, topic = { text: '', itemKeys: [] }, adjustScore = () => 1 },
) {
  const [lexical, semanticChunks, topicChunks] = await Promise.all([
    findLexicalChunks(context, member.id, listQueryTerms(text)),
    findSemanticChunks(context, member.id, text),
    findItemChunks(context, member.id, topic.itemKeys),
  ]);
  const { terms } = lexical;
  const candidates = new Map(
    [...topicChunks, ...lexical.chunks, ...semanticChunks].map((chunk) => [chunk.id, chunk]),
  );
  const rankedChunks = boostChunks(
    rankChunks([...candidates.values()], terms),
    (chunk) => getContextFactor(chunk, topic) * adjustScore(chunk, terms),
  );
  // Partial matches must not crowd out a chunk that supports an answer by its meaning.
  rankedChunks.sort((first, second) => second.isSupporting - first.isSupporting);
  const chunks = boostChunks(
    await attachDocuments(reader, rankedChunks.slice(0, MAX_RESULT_COUNT)),
    ({ document, section }) => (isSignedSection(document, section) ? SIGNED_BOOST : 1),
  );
  return { chunks, terms };
}
