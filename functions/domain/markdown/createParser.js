import MarkdownIt from 'markdown-it';
import { matchWikilink, parseWikilink } from '../notes/wikilinkSyntax.js';

const CHECKBOX_PATTERN = /^\[([ xX])\](?:\s+|$)/;

function readWikilink(state, isSilent) {
  const match = state.src[state.pos] === '[' && matchWikilink(state.src, state.pos);
  if (!match || state.pos + match[0].length > state.posMax) return false;
  const link = parseWikilink(match[1]);
  if (!link.title && !link.heading) return false;
  if (!isSilent) Object.assign(state.push('wikilink', '', 0), { meta: link, content: match[0] });
  state.pos += match[0].length;
  return true;
}

/** Moves the `[ ]` or `[x]` that starts a list item into the `meta` of its opening token. */
function readCheckboxes({ tokens }) {
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open' || tokens[index + 1].type !== 'paragraph_open') return;
    const inlineToken = tokens[index + 2];
    const match = inlineToken.content.match(CHECKBOX_PATTERN);
    if (!match) return;
    inlineToken.content = inlineToken.content.slice(match[0].length);
    token.meta = {
      isChecked: match[1] !== ' ',
      lineIndex: inlineToken.map[0],
      label: inlineToken.content,
    };
  });
}

/** Returns a parser of Markdown with checkboxes and wikilinks. HTML in the source is text. */
export function createParser() {
  const parser = new MarkdownIt({ html: false, linkify: true, breaks: true });
  parser.inline.ruler.before('link', 'wikilink', readWikilink);
  parser.core.ruler.after('block', 'checkboxes', readCheckboxes);
  return parser;
}

/** Splits `markdown` where the parser counts a new line. Each line keeps its terminator. */
export const splitLines = (markdown) => markdown.match(/[^\r\n]*(?:\r\n?|\n|$)/g);
