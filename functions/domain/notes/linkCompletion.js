import { MAX_TITLE_LENGTH } from '../fields.js';
import { insertText } from '../markdown/formatting.js';
import { createCaret } from '../markdown/textChanges.js';
import { foldText, toSourceRange } from '../search/foldText.js';

const MAX_QUERY_LENGTH = 2 * MAX_TITLE_LENGTH;

/** Returns the text between an open `[[` and the caret of `draft`, or null outside a link's target. */
export function getLinkQuery({ text, selection: { start, end } }) {
  if (start !== end) return null;
  const textBefore = text.slice(Math.max(0, start - MAX_QUERY_LENGTH), start);
  return textBefore.match(/\[\[([^[\]|\n]*)$/)?.[1] ?? null;
}

/** Wraps the selection in `[[` and `]]`, with the caret inside them. */
export function openWikilink(draft) {
  const selectedText = draft.text.slice(draft.selection.start, draft.selection.end);
  const { text, selection } = insertText(draft, `[[${selectedText}]]`);
  return { text, selection: createCaret(selection.end - ']]'.length) };
}

/** Replaces the target of the link at the caret, keeps any alias, and moves the caret past the link. */
export function completeWikilink(draft, target) {
  const query = getLinkQuery(draft);
  if (query === null) return draft;
  const { text, selection } = draft;
  const [remainder = '', alias = ''] =
    text.slice(selection.end).match(/^[^[\]|\n]*?(\\?\|[^[\]\n]*)?\]\]/) ?? [];
  const range = { start: selection.end - query.length, end: selection.end + remainder.length };
  return insertText({ text, selection: range }, `${target}${alias}]]`);
}

/** Returns the `#` headings of `markdown` that a wikilink can name. */
export const listHeadings = (markdown) =>
  [...markdown.matchAll(/^#{1,6} +([^[\]|\n]+)$/gm)].map((match) =>
    match[1].replace(/[*`]/g, '').trim(),
  );

const foldedTitles = new WeakMap();

function getFoldedTitle(item) {
  if (!foldedTitles.has(item)) foldedTitles.set(item, foldText(item.title));
  return foldedTitles.get(item);
}

/**
 * Returns up to `maxCount` of `{ item, range }` for the `items` whose `title` contains `query`,
 * ignoring case and accents. An equal title comes first, then those that start with `query`.
 * Otherwise the order is that of `items`. `range` is the match in the title.
 */
export function matchTitles(items, query, { maxCount, isEligible = () => true }) {
  const foldedQuery = foldText(query.trimStart());
  const matchesByRank = [[], [], []];
  for (const item of items) {
    const foldedTitle = getFoldedTitle(item);
    const start = foldedTitle.indexOf(foldedQuery);
    if (start === -1) continue;
    const prefixRank = foldedTitle.length === foldedQuery.length ? 0 : 1;
    const matches = matchesByRank[start === 0 ? prefixRank : 2];
    if (matches.length < maxCount && isEligible(item)) matches.push({ item, start });
  }
  return matchesByRank
    .flat()
    .slice(0, maxCount)
    .map(({ item, start }) => ({
      item,
      range: toSourceRange(item.title, { start, end: start + foldedQuery.length }),
    }));
}
