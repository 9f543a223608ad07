import { eng, spa } from 'stopword';
import { sumBy } from '../sums.js';
import { listWords } from './listWords.js';
import { splitSentences } from './splitSentences.js';

/** Inflections of a word mostly share this many leading letters, in both languages. */
const STEM_LENGTH = 6;

const SPOKEN_FILLERS = `
  yeah yes okay right well just really know mean think going gonna thanks thank hello morning
  everyone not will there bueno vale pues entonces claro venga hola gracias buenos dias vamos
  este esta esto eso muy hay pero como tambien todos`;

const STOP_WORDS = new Set(listWords([...eng, ...spa, SPOKEN_FILLERS].join(' ')));

/** Returns the distinct stems of `sentence`, without stop words. */
export function listTerms(sentence) {
  const words = listWords(sentence).filter((word) => word.length > 2 && !STOP_WORDS.has(word));
  return [...new Set(words.map((word) => word.slice(0, STEM_LENGTH)))];
}

/**
 * Returns the sentences of `text` that cover its most frequent terms, in their original order:
 * one in three, and at most `maxCount`. The terms of a selected sentence then weigh half, and a
 * sentence that adds no term is not selected.
 */
export function selectKeySentences(text, { maxCount = 5 } = {}) {
  const candidates = splitSentences(text).map((sentence) => ({
    sentence,
    terms: listTerms(sentence),
  }));
  const termCounts = new Map();
  for (const term of candidates.flatMap(({ terms }) => terms)) {
    termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
  }
  const coveredTerms = new Set();
  const getWeight = (term) => Math.log1p(termCounts.get(term)) / (coveredTerms.has(term) ? 2 : 1);
  const computeScore = ({ terms }) =>
    terms.every((term) => coveredTerms.has(term))
      ? 0
      : sumBy(terms, getWeight) / Math.sqrt(terms.length + 1);

  const selected = new Set();
  const selectionCount = Math.min(maxCount, Math.ceil(candidates.length / 3));
  while (selected.size < selectionCount) {
    const scores = candidates.map(computeScore);
    const bestScore = scores.reduce((first, second) => Math.max(first, second));
    if (bestScore === 0 && selected.size > 0) break;
    const best = candidates[scores.indexOf(bestScore)];
    selected.add(best);
    for (const term of best.terms) coveredTerms.add(term);
  }
  return candidates.filter((candidate) => selected.has(candidate)).map(({ sentence }) => sentence);
}
