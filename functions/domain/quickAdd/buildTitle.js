import { OPENING_PUNCTUATION } from './tokenize.js';

const SEPARATORS = new Set(';:-');
const TERMINATORS = new Set('.!…');

const isSeparator = (token) => token.key === ',' || (SEPARATORS.has(token.key) && token.isWordEnd);
const isPunctuation = (token) =>
  isSeparator(token) || (TERMINATORS.has(token.key) && token.isWordEnd);

/** Joins the tokens that no phrase matched, without the punctuation that only delimited a phrase. */
export function buildTitle(tokens) {
  const hasOpeningExclamation = tokens.some(({ key }) => key === '¡');
  const lastWordIndex = tokens.findLastIndex((token) => !isPunctuation(token));
  const endsWithPhrase = Boolean(tokens[lastWordIndex]?.matchKind);
  const keptTokens = [];
  let isAfterPhrase = false;

  const tokenCount = endsWithPhrase && !hasOpeningExclamation ? lastWordIndex : tokens.length;
  for (let index = 0; index < tokenCount; index += 1) {
    const token = tokens[index];
    const previous = keptTokens.at(-1);
    const separatesText = previous && !isPunctuation(previous) && !tokens[index + 1]?.matchKind;
    if (token.matchKind) {
      isAfterPhrase = true;
    } else if (!isAfterPhrase) {
      keptTokens.push(token);
    } else if (previous?.key === '(' && token.key === ')') {
      keptTokens.pop();
    } else if (!isPunctuation(token) || separatesText) {
      const hasSpaceBefore = token.hasSpaceBefore && !OPENING_PUNCTUATION.has(previous?.key);
      keptTokens.push({ ...token, hasSpaceBefore });
      isAfterPhrase = false;
    }
  }
  while (endsWithPhrase && keptTokens.length > 0 && isSeparator(keptTokens.at(-1)))
    keptTokens.pop();
  return keptTokens
    .map(({ text, hasSpaceBefore }, index) => (hasSpaceBefore && index > 0 ? ` ${text}` : text))
    .join('');
}
