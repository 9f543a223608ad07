import { getTitleKey } from './titles.js';

/** Matches `[[title#heading|alias]]`, and captures the text between the brackets. */
export const WIKILINK_SOURCE = '\\[\\[([^[\\]\\n]+)\\]\\]';

const WIKILINK_PATTERN = new RegExp(WIKILINK_SOURCE, 'g');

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

/** Returns the title key of everything in `markdown` that has a wikilink's form, code included. */
export function listCandidateLinkKeys(markdown) {
  if (!markdown.includes('[[')) return [];
  return (markdown.match(WIKILINK_PATTERN) ?? []).map((source) => {
    const content = source.slice(2, -2);
    return getTitleKey(content.slice(0, content.search(TARGET_END_PATTERN)));
  });
}
