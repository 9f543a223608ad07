/** Predicates on the neighbours of a span, which tell a date or a time from other text. */
import { CLOSING_PUNCTUATION } from './tokenize.js';
import {
  AMBIGUOUS_WEEKDAYS,
  CONNECTING_WORDS,
  DATE_WORDS,
  MONTHS,
  QUALIFYING_WORDS,
  REFERENCE_WORDS,
  UNIT_WORDS,
  WEEKDAYS,
} from './vocabulary.js';

const TIME_START_PATTERN = /^(\d|(a|at|por|de|from|morning|afternoon|evening|night)$)/;

export const getPreviousToken = ({ tokens, startIndex }) => tokens[startIndex - 1];
export const getNextToken = ({ tokens, endIndex }) => tokens[endIndex];

const isCapitalized = ({ text }) => /^[A-ZÀ-Þ][^A-Z]/.test(text);

const isDateWord = ({ key }) => DATE_WORDS.has(key) || WEEKDAYS.has(key);
const isPlural = ({ key }) => /^[a-z]{2,}[^s]s$/.test(key);

export function isAfterPhrase(span) {
  const previous = getPreviousToken(span);
  const token = previous?.key === ',' ? span.tokens[span.startIndex - 2] : previous;
  return ['date', 'time', 'recurrence'].includes(token?.matchKind);
}

export function isBesideDate(span) {
  const next = getNextToken(span);
  const isBeforeDate = next && (isDateWord(next) || next.key === 'el' || next.key === 'on');
  return Boolean(isBeforeDate) || isAfterPhrase(span);
}

/** True when the next token cannot be a noun that the span modifies. */
export function isAtClauseEnd(span) {
  const next = getNextToken(span);
  if (!next || CLOSING_PUNCTUATION.has(next.key) || /^[#!\d]/.test(next.key)) return true;
  if (next.key === 'each') return span.endIndex + 1 < span.tokens.length;
  return CONNECTING_WORDS.has(next.key) || isDateWord(next);
}

/** True for `5 euros`, `3 options` and `3 March`. */
export function isBeforeUnit(span) {
  if (isAtClauseEnd(span)) return false;
  const next = getNextToken(span);
  const isNoun = UNIT_WORDS.has(next.key) || MONTHS.has(next.key);
  return isNoun || (isPlural(next) && !isCapitalized(next));
}

/** The strictest guard: true for `call at 5` and `at 5 call`, false for `at 5 Main Street`. */
export function isDetached(span) {
  const startIndex = span.context.phraseStartIndex;
  const startsClause = startIndex === 0 || isAfterPhrase({ ...span, startIndex });
  return isAtClauseEnd(span) || (startsClause && !isBeforeUnit(span));
}

export function isAfterReference(span) {
  const key = getPreviousToken(span)?.key ?? '';
  return [key.replace(/s$/, ''), key.replace(/es$/, '')].some((word) => REFERENCE_WORDS.has(word));
}

/** True for `el acta del lunes` and `llamar a Domingo`, false for `plan A tomorrow`. */
export function isQualified(span) {
  const previous = getPreviousToken(span);
  if (!previous || previous.matchKind || previous.text === 'A') return false;
  return QUALIFYING_WORDS.has(previous.key);
}

/** `Domingo`, `mar` and `sat` are weekdays only after a preposition or before a time. */
export function isWeekdayInContext(span) {
  const token = span.tokens[span.startIndex];
  const language = AMBIGUOUS_WEEKDAYS.get(token.key);
  if (!language) return true;
  const isAbbreviation = token.key !== 'domingo';
  if (isAbbreviation && language !== span.context.language) return false;
  const previousKey = getPreviousToken(span)?.key;
  if (['el', 'on', 'by'].includes(previousKey)) return token.key !== 'mar';
  const mayBeName =
    language === 'es' && span.startIndex > 0 && (isCapitalized(token) || previousKey === 'para');
  if (mayBeName) return false;
  const isBeforeTime = TIME_START_PATTERN.test(getNextToken(span)?.key ?? '');
  return isBeforeTime || (!isAbbreviation && !isCapitalized(token));
}
