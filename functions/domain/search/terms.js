/** A term is `{ words, longestWord, isPrefix }`: consecutive words, the last of them maybe a prefix. */
import { foldText } from './foldText.js';

const QUOTE_PATTERN = /["“”„«»]/;
// A trailing + or # belongs to the word, as in C++ and C#.
const WORD_PATTERN = /[a-z0-9\u0080-\uffff]+(?:[+#]+(?![a-z0-9\u0080-\uffff]))?/g;

/** In folded text, every character outside ASCII is a letter or a digit. */
export const isWordCode = (code) =>
  code > 127 || (code >= 97 && code <= 122) || (code >= 48 && code <= 57);

const compareByLength = (first, second) => second.length - first.length;

function parseTerm(text, isPrefix) {
  const words = foldText(text).match(WORD_PATTERN);
  return words ? [{ words, longestWord: [...words].sort(compareByLength)[0], isPrefix }] : [];
}

/**
 * Returns the terms of `query`. Text in quotes is one term of whole words, and is still a prefix
 * while its closing quote is missing. Outside quotes, whitespace separates terms.
 */
export function parseQuery(query) {
  const parts = query.split(QUOTE_PATTERN);
  return parts.flatMap((part, index) =>
    index % 2 === 1
      ? parseTerm(part, index === parts.length - 1)
      : part.split(/\s+/).flatMap((text) => parseTerm(text, true)),
  );
}

/** Returns the end of the match of `term` whose first word is at `start`, or -1. */
export function getMatchEnd(foldedText, { words, isPrefix }, start) {
  let end = start + words[0].length;
  for (let index = 1; index < words.length; index += 1) {
    const previousEnd = end;
    while (end < foldedText.length && !isWordCode(foldedText.charCodeAt(end))) end += 1;
    if (end === previousEnd || !foldedText.startsWith(words[index], end)) return -1;
    end += words[index].length;
  }
  return isPrefix || !isWordCode(foldedText.charCodeAt(end)) ? end : -1;
}

/** Returns the index of the first match of `term` at or after `fromIndex`, or -1. */
export function findTerm(foldedText, term, fromIndex = 0) {
  const firstWord = term.words[0];
  if (term.longestWord !== firstWord && !foldedText.includes(term.longestWord)) return -1;
  let start = foldedText.indexOf(firstWord, fromIndex);
  while (start !== -1) {
    const isWordStart = !isWordCode(foldedText.charCodeAt(start - 1));
    if (isWordStart && getMatchEnd(foldedText, term, start) !== -1) break;
    start = foldedText.indexOf(firstWord, start + 1);
  }
  return start;
}

/** Returns the words of `terms` as they would read in a sentence. */
export const joinTerms = (terms) => terms.flatMap((term) => term.words).join(' ');
