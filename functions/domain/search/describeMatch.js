import { foldText, toSourceRange } from './foldText.js';
import { joinPassages } from './rankEntries.js';
import { getItemTitle } from './searchableKinds.js';
import { findTerm, getMatchEnd, isWordCode, joinTerms } from './terms.js';

const LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 160;

const LINE_MARKUP_PATTERN = /^(?:[ \t>]|(?:#+|[-*+]|\d+[.)]|\[[ xX]\])(?=\s))+|^[-|: ]{3,}$/gm;
const HEADING_LINK_PATTERN = /(\[\[[^[\]#|\n]+)#/g;
const INLINE_MARKUP_PATTERN = /\*+|~~|`+|\[\[|\]\]/g;

/** A line that ends with no punctuation, such as a list item, gets a separator. */
const removeMarkup = (markdown) =>
  markdown
    .replace(LINE_MARKUP_PATTERN, '')
    .replace(HEADING_LINK_PATTERN, '$1 › ')
    .replace(INLINE_MARKUP_PATTERN, '')
    .trim()
    .replace(/([^\s.,:;!?…|])[\s|]*\n/g, '$1 · ')
    .replace(/[\s|]+/g, ' ')
    .trim();

function listRanges(text, terms) {
  const foldedText = foldText(text);
  const ranges = [];
  for (const term of terms) {
    for (let start = findTerm(foldedText, term); start !== -1;) {
      const end = getMatchEnd(foldedText, term, start);
      ranges.push(toSourceRange(text, { start, end }));
      start = findTerm(foldedText, term, end);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Splits `text` into `{ text, isMatch }` spans. Matches with only a space between them are one. */
function highlightTerms(text, terms) {
  const spans = [];
  let offset = 0;
  for (const { start, end } of listRanges(text, terms)) {
    if (end <= offset) continue;
    const gap = text.slice(offset, start);
    if (offset > 0 && gap.trim() === '') spans.at(-1).text += text.slice(offset, end);
    else spans.push({ text: gap, isMatch: false }, { text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  return [...spans, { text: text.slice(offset), isMatch: false }].filter((span) => span.text);
}

/** Prefers the terms side by side, then a term that the title lacks. Returns -1 if none matches. */
function findBestMatch({ title, body }, terms) {
  const joinedStart = body.indexOf(joinTerms(terms));
  const isAdjacent = joinedStart !== -1 && !isWordCode(body.charCodeAt(joinedStart - 1));
  if (terms.length > 1 && isAdjacent) return joinedStart;
  const starts = [...terms.filter((term) => findTerm(title, term) === -1), ...terms].map((term) =>
    findTerm(body, term),
  );
  return starts.find((start) => start !== -1) ?? -1;
}

/** Starts at the line of `matchOffset` when that is near, and otherwise a few words before it. */
function cutSnippet(body, matchOffset) {
  const leadStart = Math.max(0, matchOffset - LEAD_LENGTH);
  const lead = body.slice(leadStart, matchOffset);
  const isLineStart = leadStart === 0 || lead.includes('\n');
  const start = isLineStart
    ? leadStart + lead.lastIndexOf('\n') + 1
    : matchOffset - lead.replace(/^\S*/, '').length;
  const text = body.slice(start, start + SNIPPET_LENGTH);
  const isCut = start + SNIPPET_LENGTH < body.length;
  const snippet = removeMarkup(isCut ? text.replace(/\s\S{0,24}$/, '') : text);
  return `${isLineStart ? '' : '…'}${snippet}${isCut ? '…' : ''}`;
}

function findPassage(passages, offset) {
  let end = 0;
  return passages.find((passage) => (end += passage.text.length + 1) > offset);
}

/**
 * Returns the highlighted `titleSpans` and `snippetSpans` of a matching entry. `startSeconds` is
 * the time of the passage that the snippet shows, when the match is in a recording.
 */
export function describeMatch(entry, passages, terms) {
  const body = joinPassages(passages);
  const start = findBestMatch(entry, terms);
  const matchOffset = start === -1 ? 0 : toSourceRange(body, { start, end: start + 1 }).start;
  return {
    titleSpans: highlightTerms(getItemTitle(entry.document), terms),
    snippetSpans: highlightTerms(cutSnippet(body, matchOffset), terms),
    startSeconds: start === -1 ? undefined : findPassage(passages, matchOffset).startSeconds,
  };
}
