import { sumBy } from '../sums.js';
import { getChunkText } from './getChunkText.js';
import { FRAMING_WORDS } from './stopWords.js';
import { listContentWords, listTerms, toTerm } from './terms.js';

const MAX_QUERY_TERM_COUNT = 16;

/** The usual BM25 parameters. */
const K1 = 1.2;
const B = 0.75;

/** The shares of a term's weight that are added for its exact form, and for being near another term. */
const EXACT_FORM_WEIGHT = 0.25;
const SENTENCE_WEIGHT = 0.5;
const FRAMING_WEIGHT = 0.3;
const SEMANTIC_WEIGHT = 0.3;

/** A chunk supports an answer when it holds half the weight of the terms, or is related in meaning. */
const MIN_COVERAGE = 0.5;
export const MIN_RELATEDNESS = 0.3;

/** The words by which people ask for a section of a meeting. */
const SECTION_KEYWORDS = {
  agenda: 'meeting agenda attendees reunión asistentes',
  minutes: 'meeting minutes reunión acta',
  agreements: 'meeting minutes agreement agreed decided decision reunión acta acuerdo decidir',
  actionItems: 'meeting minutes action reunión acta acción',
};

const listChunkWords = (chunk) =>
  listContentWords([chunk.title, SECTION_KEYWORDS[chunk.section], getChunkText(chunk)].join('\n'));

/** Returns the distinct terms under which `{ title, section, sentences }` is indexed. */
export const listChunkTerms = (chunk) => [...new Set(listChunkWords(chunk).map(toTerm))];

/** Returns the distinct `{ term, word, isFraming }` of `text`. */
export function listQueryTerms(text) {
  const entries = listContentWords(text).map((word) => [
    toTerm(word),
    { term: toTerm(word), word, isFraming: FRAMING_WORDS.has(word) },
  ]);
  return [...new Map(entries).values()].slice(0, MAX_QUERY_TERM_COUNT);
}

/** Adds the inverse document frequency, as `weight`, to query terms that have a `chunkCount`. */
export function weighTerms(terms, chunkCount) {
  return terms.map((term) => {
    // An unknown word weighs as much as the rarest known one.
    const frequency = Math.max(term.chunkCount, 1);
    const idf = Math.log(1 + (Math.max(chunkCount - frequency, 0) + 0.5) / (frequency + 0.5));
    return { ...term, weight: term.isFraming ? idf * FRAMING_WEIGHT : idf };
  });
}

/** Returns the total weight of the `terms` that occur in `text`. */
export function scoreText(text, terms) {
  const textTerms = new Set(listTerms(text));
  return sumBy(terms, ({ term, weight }) => (textTerms.has(term) ? weight : 0));
}

function scoreChunk({ chunk, words }, terms, averageLength) {
  const chunkTerms = words.map(toTerm);
  const saturation = K1 * (1 - B + (B * words.length) / averageLength);
  const matchedTerms = terms.filter(({ term }) => chunkTerms.includes(term));
  const bm25 = sumBy(matchedTerms, ({ term, word, weight }) => {
    const frequency = chunkTerms.filter((chunkTerm) => chunkTerm === term).length;
    const exactFormBonus = words.includes(word) ? EXACT_FORM_WEIGHT : 0;
    return weight * ((frequency * (K1 + 1)) / (frequency + saturation) + exactFormBonus);
  });
  const sentenceScores = chunk.sentences.map(({ text }) => scoreText(text, matchedTerms));
  const getRequiredWeight = (term) => (term.isFraming ? 0 : term.weight);
  const requiredWeight = sumBy(terms, getRequiredWeight);
  return {
    lexicalScore: bm25 + SENTENCE_WEIGHT * Math.max(...sentenceScores),
    coverage: requiredWeight
      ? sumBy(matchedTerms, getRequiredWeight) / requiredWeight
      : Math.sign(matchedTerms.length),
  };
}

export const compareScores = (first, second) => second.score - first.score;

/**
 * Sorts `chunks` for the weighted `terms`, and adds `score`, `coverage` and `isSupporting` to each. A chunk from
 * the vector search has a `relatedness`: 0 for unrelated text and 1 for the same meaning.
 */
export function rankChunks(chunks, terms) {
  const entries = chunks.map((chunk) => ({ chunk, words: listChunkWords(chunk) }));
  const averageLength = sumBy(entries, ({ words }) => words.length) / entries.length || 1;
  // The score of a chunk of average length that has each term once, in one sentence.
  const fullScore =
    sumBy(terms, ({ weight }) => weight) * (1 + EXACT_FORM_WEIGHT + SENTENCE_WEIGHT) || 1;
  return entries
    .map((entry) => {
      const { lexicalScore, coverage } = scoreChunk(entry, terms, averageLength);
      const { relatedness = 0 } = entry.chunk;
      return {
        ...entry.chunk,
        score: ((1 - SEMANTIC_WEIGHT) * lexicalScore) / fullScore + SEMANTIC_WEIGHT * relatedness,
        coverage,
        isSupporting: coverage >= MIN_COVERAGE || relatedness >= MIN_RELATEDNESS,
      };
    })
    .sort(compareScores);
}
