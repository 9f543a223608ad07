import { foldText } from './foldText.js';
import { getItemTitle } from './searchableKinds.js';
import { findTerm, getMatchEnd, isWordCode, joinTerms } from './terms.js';

/** Each weight exceeds the sum of those below it, so they act as successive sort keys. */
const TITLE_TERM_WEIGHT = 16;
const EXACT_TITLE_WEIGHT = 8;
const TITLE_START_WEIGHT = 4;
const ADJACENT_TERMS_WEIGHT = 2;
const WHOLE_WORDS_WEIGHT = 1;

const NO_MATCH = -1;

/** `join` would copy the text of a single passage. */
export const joinPassages = (passages) =>
  passages.length === 1 ? passages[0].text : passages.map((passage) => passage.text).join('\n');

/** Returns the folded text of `document`, which a query scans. */
export const createEntry = (collection, document, passages) => ({
  collection,
  document,
  title: foldText(getItemTitle(document)),
  body: foldText(joinPassages(passages)),
});

function scoreEntry({ title, body }, terms, joinedTerms) {
  let score = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index];
    const titleStart = findTerm(title, term);
    const text = titleStart === -1 ? body : title;
    const start = titleStart === -1 ? findTerm(body, term) : titleStart;
    if (start === -1) return NO_MATCH;
    if (titleStart !== -1) score += TITLE_TERM_WEIGHT;
    if (!isWordCode(text.charCodeAt(getMatchEnd(text, term, start)))) {
      score += WHOLE_WORDS_WEIGHT / terms.length;
    }
  }
  if (score >= TITLE_TERM_WEIGHT && title.startsWith(joinedTerms)) {
    score += title === joinedTerms ? EXACT_TITLE_WEIGHT : TITLE_START_WEIGHT;
  }
  if (terms.length > 1 && (title.includes(joinedTerms) || body.includes(joinedTerms))) {
    score += ADJACENT_TERMS_WEIGHT;
  }
  return score;
}

const isBetter = (score, entry, other) =>
  score === other.score
    ? entry.document.updatedAt > other.entry.document.updatedAt
    : score > other.score;

/** Keeps `matches` sorted and at most `limit` long. Most entries cost one comparison. */
function insertMatch(matches, limit, score, entry) {
  let index = matches.length;
  if (index === limit && !isBetter(score, entry, matches[limit - 1])) return;
  while (index > 0 && isBetter(score, entry, matches[index - 1])) index -= 1;
  matches.splice(index, 0, { score, entry });
  if (matches.length > limit) matches.pop();
}

/**
 * Finds the entries that match every one of `terms` and `isVisible(entry)`. Returns their count by
 * collection, and the best `limit` of those in `collection`, or in any when it is null.
 */
export function rankEntries(entryLists, terms, { collection, limit, isVisible }) {
  const joinedTerms = joinTerms(terms);
  // A long word is usually rare, so it rejects an entry before the other terms are scanned.
  const sortedTerms = [...terms].sort(
    (first, second) => second.longestWord.length - first.longestWord.length,
  );
  const countByCollection = {};
  const matches = [];
  for (const entries of entryLists) {
    for (let index = 0; index < entries.length; index += 1) {
      const entry = entries[index];
      const score = scoreEntry(entry, sortedTerms, joinedTerms);
      if (score === NO_MATCH || !isVisible(entry)) continue;
      countByCollection[entry.collection] = (countByCollection[entry.collection] ?? 0) + 1;
      if (!collection || entry.collection === collection) insertMatch(matches, limit, score, entry);
    }
  }
  return { countByCollection, entries: matches.map((match) => match.entry) };
}
