import { createParser, splitLines } from '../markdown/createParser.js';
import { getTitleKey } from './titles.js';
import { parseWikilink, WIKILINK_SOURCE } from './wikilinkSyntax.js';

/** Matches a backslash escape, a run of backticks or a wikilink, whichever starts first. */
const INLINE_TOKEN_SOURCE = `\\\\.|\`+|${WIKILINK_SOURCE}`;
const CODE_HINT_PATTERN = /`|~~~| {4}|\t/;

let blockParser;

/** Returns the `{ start, end }` offsets of each paragraph, heading and table row. */
function listProseRanges(markdown) {
  if (!CODE_HINT_PATTERN.test(markdown)) return [{ start: 0, end: markdown.length }];
  blockParser ??= createParser().disable(['inline', 'linkify']);
  const lineOffsets = [0];
  for (const line of splitLines(markdown)) lineOffsets.push(lineOffsets.at(-1) + line.length);
  return blockParser
    .parse(markdown, {})
    .filter(({ type, map }) => map && (type === 'inline' || type === 'tr_open'))
    .map(({ map }) => ({ start: lineOffsets[map[0]], end: lineOffsets[map[1]] }));
}

/** Returns the offset after the code span that `backticks` opens, or `offset` if it never closes. */
function skipCodeSpan(prose, backticks, offset) {
  const runPattern = /`+/g;
  runPattern.lastIndex = offset;
  for (let match; (match = runPattern.exec(prose));) {
    if (match[0] === backticks) return runPattern.lastIndex;
  }
  return offset;
}

function listProseLinks(prose, proseOffset) {
  const links = [];
  const pattern = new RegExp(INLINE_TOKEN_SOURCE, 'g');
  for (let match; (match = pattern.exec(prose));) {
    const [source, content] = match;
    if (source[0] === '`') pattern.lastIndex = skipCodeSpan(prose, source, pattern.lastIndex);
    if (content === undefined) continue;
    const start = proseOffset + match.index;
    const link = parseWikilink(content);
    links.push({ ...link, key: getTitleKey(link.title), start, end: start + source.length });
  }
  return links;
}

/** Returns `{ title, key, heading, label, titleLength, start, end }` of each link outside code. */
export function listWikilinks(markdown) {
  if (!markdown.includes('[[')) return [];
  return listProseRanges(markdown).flatMap(({ start, end }) =>
    listProseLinks(markdown.slice(start, end), start),
  );
}

/** Points each link to `previousTitle` at `title`. Its heading and alias stay. */
export function rewriteWikilinks(markdown, previousTitle, title) {
  const previousKey = getTitleKey(previousTitle);
  let result = '';
  let offset = 0;
  for (const link of listWikilinks(markdown)) {
    if (link.key !== previousKey) continue;
    const titleStart = link.start + '[['.length;
    result += markdown.slice(offset, titleStart) + title;
    offset = titleStart + link.titleLength;
  }
  return result + markdown.slice(offset);
}
