import { newStemmer } from 'snowball-stemmers';
import { listWords } from '../text/listWords.js';
import { STOP_WORDS } from './stopWords.js';

const MAX_WORD_LENGTH = 40;
const MIN_SECOND_STEM_LENGTH = 4;
const MAX_CACHE_SIZE = 50_000;

const spanishStemmer = newStemmer('spanish');
const englishStemmer = newStemmer('english');
const termsByWord = new Map();

/** The Spanish stemmer expects accents. Without the final vowels, `decidio` still meets `decidir`. */
function removeSuffixes(word) {
  const stem = englishStemmer.stem(spanishStemmer.stem(word.replace(/cion$/, 'ción')));
  return stem.replace('ó', 'o').replace(/^(.{3,}?)[aeiou]+$/, '$1');
}

/**
 * A question is too short to reveal its language and a workspace mixes both, so each word passes
 * through both stemmers. A second pass removes what the first uncovered (`suppliers`, `supplier`).
 * The last rules join `planned` with `plan`, `cuesta` with `costar` and `empieza` with `empezar`.
 */
function stemWord(word) {
  const firstStem = removeSuffixes(word);
  const secondStem = removeSuffixes(firstStem);
  return (secondStem.length >= MIN_SECOND_STEM_LENGTH ? secondStem : firstStem)
    .replace(/(?<=.)(.)\1$/, '$1')
    .replace(/ue(?=[^aeiou]+$)/, 'o')
    .replace(/ie(?=[^aeiou]+$)/, 'e');
}

/** Returns the index term of a folded word. */
export function toTerm(word) {
  if (!termsByWord.has(word)) {
    if (termsByWord.size >= MAX_CACHE_SIZE) termsByWord.clear();
    termsByWord.set(word, /^[a-z]+$/.test(word) ? stemWord(word) : word);
  }
  return termsByWord.get(word);
}

export const listContentWords = (text) =>
  listWords(text).filter((word) => word.length <= MAX_WORD_LENGTH && !STOP_WORDS.has(word));

/** Returns the index terms of `text`, in order and with repeats. */
export const listTerms = (text) => listContentWords(text).map(toTerm);
