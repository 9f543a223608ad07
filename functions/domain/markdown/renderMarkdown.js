import escapeHtml from 'escape-html';
import { parseCanvasUrl } from '../notes/canvasBlocks.js';
import { getTitleKey } from '../notes/titles.js';
import { createParser, splitLines } from './createParser.js';

/** The page's script posts the JSON in `data-action` when the element is pressed. */
const formatAction = (action) => `data-action="${escapeHtml(JSON.stringify(action))}"`;

const RENDER_RULES = {
  wikilink(tokens, index, options, { hasNote }) {
    const { meta, content } = tokens[index];
    if (!hasNote) return escapeHtml(content);
    const { title, heading, label } = meta;
    if (title === '') {
      const target = escapeHtml(getTitleKey(heading));
      return `<a href="#" class="wikilink" data-heading-target="${target}">${escapeHtml(label)}</a>`;
    }
    const className = hasNote(title) ? 'wikilink' : 'wikilink missing';
    const action = formatAction({ type: 'wikilink', title, heading });
    return `<a href="#" class="${className}" ${action}>${escapeHtml(label)}</a>`;
  },

  image(tokens, index, options, { labels, renderCanvas }) {
    const url = tokens[index].attrGet('src');
    const description = tokens[index].content;
    if (url.startsWith('data:')) {
      return `<img src="${escapeHtml(url)}" alt="${escapeHtml(description)}">`;
    }
    const canvasId = parseCanvasUrl(url);
    if (canvasId === null) {
      // Loading it would tell the image's host when and where the text was read.
      const label = escapeHtml(`${labels.image}: ${description || url}`);
      return `<a class="image" href="${escapeHtml(url)}">${label}</a>`;
    }
    if (!renderCanvas) return escapeHtml(description);
    const action = formatAction({ type: 'canvas', canvasId });
    const label = escapeHtml(labels.openCanvas);
    return `<button class="canvas" aria-label="${label}" ${action}>${renderCanvas(canvasId)}</button>`;
  },

  list_item_open(tokens, index, options, { canToggle }) {
    if (!tokens[index].meta) return '<li>';
    const { isChecked, lineIndex, label } = tokens[index].meta;
    const attributes = [
      `aria-label="${escapeHtml(label)}"`,
      isChecked && 'checked',
      canToggle ? formatAction({ type: 'checkbox', lineIndex }) : 'disabled',
    ];
    return `<li class="task"><input type="checkbox" ${attributes.filter(Boolean).join(' ')}>`;
  },

  heading_open(tokens, index) {
    const text = tokens[index + 1].children.map((token) => token.content).join('');
    return `<${tokens[index].tag} data-heading="${escapeHtml(getTitleKey(text))}">`;
  },
};

let parser;

/**
 * Returns the HTML of `markdown`. `options` holds `labels: { image, openCanvas }`, `canToggle`, and
 * for a note `hasNote(title)` and `renderCanvas(canvasId)`, which returns HTML.
 */
export function renderMarkdown(markdown, options) {
  if (!parser) {
    parser = createParser();
    Object.assign(parser.renderer.rules, RENDER_RULES);
  }
  return parser.render(markdown, { ...options });
}

/** Ticks or clears the checkbox of the list item that starts at `lineIndex`. */
export function toggleCheckbox(markdown, lineIndex) {
  const toggleLine = (line) =>
    line.replace(/\[[ xX]\]/, (checkbox) => (checkbox === '[ ]' ? '[x]' : '[ ]'));
  return splitLines(markdown)
    .map((line, index) => (index === lineIndex ? toggleLine(line) : line))
    .join('');
}
