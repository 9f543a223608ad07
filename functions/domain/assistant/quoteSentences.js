import { selectKeySentences } from '../text/selectKeySentences.js';
import { getChunkText } from './getChunkText.js';
import { scoreText } from './rankChunks.js';

const MAX_QUOTE_COUNT = 3;

/** A further quote needs this share of the best chunk's score and of the best sentence's. */
const MIN_SCORE_SHARE = 0.6;

/** A term that the title already holds says less about which sentence answers. */
const TITLE_TERM_WEIGHT = 0.3;

const isLeadIn = ({ text, isHeading }) => isHeading || /[?:]$/.test(text);

/** A heading, a question or a line that ends in a colon is quoted with the sentence after it. */
function buildQuote(chunk, index) {
  const sentences = chunk.sentences.slice(
    index,
    index + (isLeadIn(chunk.sentences[index]) ? 2 : 1),
  );
  const separator = sentences[0].isHeading ? ': ' : ' ';
  return {
    chunk,
    text: sentences.map(({ text }) => text).join(separator),
    startS: sentences[0].startS,
  };
}

/** Returns the chunk's quotes, best first. Without a shared term, that is its key sentence. */
export function listQuotes(chunk, terms) {
  const adjustedTerms = terms.map((term) =>
    scoreText(chunk.title, [term]) ? { ...term, weight: term.weight * TITLE_TERM_WEIGHT } : term,
  );
  const quotes = chunk.sentences
    .map(({ text }, index) => ({
      ...buildQuote(chunk, index),
      score: scoreText(text, adjustedTerms),
    }))
    .sort((first, second) => second.score - first.score);
  if (quotes[0].score > 0) return quotes;
  const [keySentence] = selectKeySentences(getChunkText(chunk), { maxCount: 1 });
  const keyQuote = quotes.find(({ text }) => text.startsWith(keySentence)) ?? quotes[0];
  return [keyQuote, ...quotes.filter((quote) => quote !== keyQuote)];
}

/**
 * The built-in engine. Returns `[{ chunk, text, startS }]`: the sentences of the ranked `chunks`
 * that best answer the weighted `terms`. Sentences that occur in `excludedText` are skipped.
 */
export function quoteSentences(chunks, terms, excludedText = '') {
  const quoteLists = chunks
    .filter((chunk) => chunk.isSupporting)
    .filter((chunk, index, [best]) => chunk.score >= best.score * MIN_SCORE_SHARE)
    .map((chunk) => listQuotes(chunk, terms).filter(({ text }) => !excludedText.includes(text)))
    .filter((quotes) => quotes.length > 0);
  if (quoteLists.length === 0) return [];

  const [[best, runnerUp], ...otherLists] = quoteLists;
  const isCloseRunnerUp = runnerUp?.score >= best.score * MIN_SCORE_SHARE;
  const candidates = [
    best,
    ...(isCloseRunnerUp ? [runnerUp] : []),
    ...otherLists.map(([quote]) => quote),
  ];
  return candidates
    .filter(
      ({ text }, index) => !candidates.slice(0, index).some((other) => other.text.includes(text)),
    )
    .slice(0, MAX_QUOTE_COUNT);
}
