import { getLineRange } from '../markdown/textChanges.js';
import { replaceWikilinksWithLabels } from './wikilinkSyntax.js';

const EXCERPT_SOURCE_LENGTH = 300;
const LEADING_CONTEXT_LENGTH = 24;

/** Approximate and fast, for one line of a list row. */
function removeMarkup(markdown) {
  return replaceWikilinksWithLabels(markdown)
    .replace(/!?\[([^[\]\n]*)\]\([^)\n]*\)?/g, '$1')
    .replace(/^[ \t>]*(?:#{1,6} |(?:[-*+]|\d+[.)]) +(?:\[[ xX]\])?)?/gm, '')
    .replace(/\*+|`+|~~+|-{3,}|\|/g, '')
    .replace(/\s+/g, ' ');
}

export const getExcerpt = (markdown) =>
  removeMarkup(markdown.slice(0, EXCERPT_SOURCE_LENGTH)).trim();

/** Returns `{ textBefore, label, textAfter }` from the line of `link`, an item of `listWikilinks`. */
export function getLinkContext(markdown, link) {
  const line = getLineRange(markdown, link);
  const start = Math.max(line.start, link.start - EXCERPT_SOURCE_LENGTH);
  const end = Math.min(line.end, link.end + EXCERPT_SOURCE_LENGTH);
  // The added character keeps the text after the link from being read as the start of a line.
  const textAfter = removeMarkup(`.${markdown.slice(link.end, end)}`).slice(1);
  const textBefore = removeMarkup(markdown.slice(start, link.start)).trimStart();
  return {
    textBefore:
      textBefore.length > LEADING_CONTEXT_LENGTH
        ? textBefore.slice(-LEADING_CONTEXT_LENGTH).replace(/^(\S* )?/, '…')
        : textBefore,
    label: link.label,
    textAfter: textAfter.trimEnd(),
  };
}
