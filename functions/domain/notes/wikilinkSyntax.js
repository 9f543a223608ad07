import { getTitleKey } from './titles.js';

/** Matches `[[title#heading|alias]]`, and captures the text between the brackets. */
export const WIKILINK_SOURCE = '\\[\\[([^[\\]\\n]+)\\]\\]';

const WIKILINK_PATTERN = new RegExp(WIKILINK_SOURCE, 'y');
const GLOBAL_WIKILINK_PATTERN = new RegExp(WIKILINK_SOURCE, 'g');

/** In a table cell the alias separator is written `\|`. */
const TARGET_END_PATTERN = /#|\\?\||$/;

/**
 * Parses the text between a wikilink's brackets. `title` is empty in a link to a heading of the
 * same note. `titleLength` is the length of the title as written.
 */
export function parseWikilink(content) {
  const titleLength = content.search(TARGET_END_PATTERN);
  const [target, ...aliasParts] = content.split(/\\?\|/);
  const title = content.slice(0, titleLength).trim();
  const heading = target.slice(titleLength + 1).trim();
  const label = aliasParts.join('|').trim() || [title, heading].filter(Boolean).join(' › ');
  return { title, heading, label, titleLength };
}

export const replaceWikilinksWithLabels = (text) =>
  text.replace(GLOBAL_WIKILINK_PATTERN, (source, content) => parseWikilink(content).label);

/** Returns the match of `WIKILINK_SOURCE` that starts at `offset` of `text`, or null. */
export function matchWikilink(text, offset) {
  WIKILINK_PATTERN.lastIndex = offset;
  return WIKILINK_PATTERN.exec(text);
}

/**
 * Returns the title key of everything in `markdown` that has a wikilink's form, code included.
 * It runs on every note at launch, and on Hermes `indexOf` scans faster than a regular expression.
 */
export function listCandidateLinkKeys(markdown) {
  const keys = [];
  for (
    let start = markdown.indexOf('[[');
    start !== -1;
    start = markdown.indexOf('[[', start + 1)
  ) {
    const content = matchWikilink(markdown, start)?.[1];
    if (content) keys.push(getTitleKey(content.slice(0, content.search(TARGET_END_PATTERN))));
  }
  return keys;
}
