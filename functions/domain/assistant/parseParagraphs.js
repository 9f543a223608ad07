import MarkdownIt from 'markdown-it';
import { replaceWikilinksWithLabels } from '../notes/wikilinkSyntax.js';

const CHECKBOX_PATTERN = /^\[[ xX]\] /;
const CELL_SEPARATOR = ' · ';

const markdownIt = new MarkdownIt();

function renderInline({ children }) {
  const text = children
    .filter((token) => token.type !== 'image')
    .map((token) => (token.type.endsWith('break') ? '\n' : token.content))
    .join('')
    .replace(/\n(?=\p{Ll})/gu, ' ')
    .replace(CHECKBOX_PATTERN, '');
  return replaceWikilinksWithLabels(text);
}

/**
 * Returns the plain text of `markdown` as `[{ text, isHeading }]`. A list item and a table row are
 * one paragraph each. A line that starts in lower case continues the line before it.
 */
export function parseParagraphs(markdown) {
  const paragraphs = [];
  const tokens = markdownIt.parse(markdown, {});
  tokens.forEach((token, index) => {
    if (token.type === 'code_block' || token.type === 'fence')
      paragraphs.push({ text: token.content });
    if (token.type !== 'inline') return;
    const text = renderInline(token);
    const isLaterCell = ['td_close', 'th_close'].includes(tokens[index - 2]?.type);
    if (isLaterCell) paragraphs.at(-1).text += CELL_SEPARATOR + text;
    else paragraphs.push({ text, isHeading: tokens[index - 1].type === 'heading_open' });
  });
  return paragraphs;
}
