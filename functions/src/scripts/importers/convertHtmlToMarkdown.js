import TurndownService from 'turndown';
import { collapseWhitespace } from '../../../domain/text/collapseWhitespace.js';
import { escapeMarkdown, formatHeading, formatTable } from './formatMarkdown.js';

const HEADING_LEVELS = [1, 2, 3, 4, 5, 6];
const HEADING_TAGS = HEADING_LEVELS.map((level) => `h${level}`);
const DELIMITER_BY_TAG = { STRONG: '**', EM: '*', S: '~~' };
const NOTE_ID_PATTERN = /^(foot|end)note-/;
const BACKLINK_PATTERN = /^#(foot|end)note-ref-/;
const MAX_COLUMN_SPAN = 63;

const formatBlock = (markdown) => `\n\n${markdown}\n\n`;
const listChildren = (node) => Array.from(node.children);
const isWordCharacter = (character = '') => /[\p{L}\p{N}]/u.test(character);

/** The top level that repeats, so a lone title above its sections does not make one long slide. */
function findSlideHeadingLevel(html) {
  const counts = HEADING_TAGS.map((tag) => html.split(`<${tag}>`).length - 1);
  const repeatedIndex = counts.findIndex((count) => count > 1);
  return 1 + (repeatedIndex >= 0 ? repeatedIndex : counts.indexOf(1));
}

/** Markdown cannot open or close emphasis between a word character and punctuation. */
function formatEmphasis(content, node) {
  const isBlocked =
    (isWordCharacter(node.previousSibling?.textContent.at(-1)) &&
      !node.flankingWhitespace.leading &&
      !isWordCharacter(content[0])) ||
    (isWordCharacter(node.nextSibling?.textContent[0]) &&
      !node.flankingWhitespace.trailing &&
      !isWordCharacter(content.at(-1)));
  if (isBlocked || /^H\d$/.test(node.parentNode.nodeName)) return content;
  const delimiter = DELIMITER_BY_TAG[node.nodeName];
  return content.replace(/\S(?:.*\S)?/g, (line) => delimiter + line + delimiter);
}

function formatLink(content, node) {
  const url = node.getAttribute('href') ?? '';
  if (BACKLINK_PATTERN.test(url)) return '';
  if (!content.trim() || !/^(https?|mailto):/i.test(url)) return content;
  return `[${content}](${url.replace(/[()]/g, '\\$&').replace(/\s/g, '%20')})`;
}

function formatListItem(content, node, itemCountByList) {
  const number = (itemCountByList.get(node.parentNode) ?? 0) + 1;
  itemCountByList.set(node.parentNode, number);
  // A note is speaker text: as a list item it would show on the last slide.
  if (NOTE_ID_PATTERN.test(node.id)) return formatBlock(`\\[${number}\\] ${content.trim()}`);
  const marker = node.parentNode.nodeName === 'OL' ? `${number}. ` : '- ';
  return `${marker}${content.trim().replace(/\n+/g, `\n${' '.repeat(marker.length)}`)}\n`;
}

function formatCode(_, node) {
  for (const lineBreak of Array.from(node.querySelectorAll('br'))) lineBreak.replaceWith('\n');
  const backtickRuns = node.textContent.match(/`{3,}/g) ?? [];
  const fence = `${backtickRuns.reduce((longest, run) => (run.length > longest.length ? run : longest), '``')}\``;
  return formatBlock(`${fence}\n${node.textContent}\n${fence}`);
}

/** Expands merged cells into empty ones, so that every value stays in its column. */
function readTableGrid(table, markdownByCell) {
  const tableRows = listChildren(table).flatMap(listChildren);
  const grid = tableRows.map(() => []);
  tableRows.forEach((tableRow, rowIndex) => {
    let columnIndex = 0;
    for (const cell of listChildren(tableRow)) {
      while (grid[rowIndex][columnIndex] !== undefined) columnIndex += 1;
      const columnSpan = Math.min(cell.colSpan, MAX_COLUMN_SPAN);
      for (const row of grid.slice(rowIndex, rowIndex + cell.rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset += 1) row[columnIndex + offset] = '';
      }
      grid[rowIndex][columnIndex] = markdownByCell.get(cell) ?? '';
    }
  });
  return grid;
}

/** A slide with no text gets an empty heading, since a blank slide would be dropped. */
function formatSlideCaption(_, node) {
  let next = node.nextElementSibling;
  while (next && !next.textContent.trim()) next = next.nextElementSibling;
  return formatBlock(!next || next.nodeName === 'HEADER' ? '---\n\n#' : '---');
}

function isInTable(node) {
  return Boolean(node.parentNode.closest('table'));
}

/** Converts mammoth's HTML. Page breaks and top headings start slides, unless slide captions do. */
export function convertHtmlToMarkdown(html) {
  const hasSlideCaptions = html.includes('<header>');
  const slideHeadingLevel = hasSlideCaptions ? 0 : findSlideHeadingLevel(html);
  const markdownByCell = new Map();
  const itemCountByList = new Map();

  function formatHeadingElement(content, node) {
    const text = collapseWhitespace(content);
    if (!text || isInTable(node)) return formatBlock(text);
    const level = Number(node.nodeName[1]);
    const separator = level <= slideHeadingLevel ? '---\n\n' : '';
    return formatBlock(separator + formatHeading(level, text));
  }

  function recordCell(content, node) {
    markdownByCell.set(node, content);
    return formatBlock(content);
  }

  function formatTableElement(content, node) {
    const grid = readTableGrid(node, markdownByCell);
    // A nested table has no Markdown form, and a table of one cell is a text frame.
    return formatBlock(isInTable(node) || grid.flat().length === 1 ? content : formatTable(grid));
  }

  const service = new TurndownService();
  service.escape = escapeMarkdown;
  const rules = [
    [HEADING_TAGS, formatHeadingElement],
    ['header', formatSlideCaption],
    ['hr', () => formatBlock(hasSlideCaptions ? '' : '---')],
    ['br', () => '\n'],
    ['img', () => ''],
    [['strong', 'em', 's'], formatEmphasis],
    ['a', formatLink],
    ['li', (content, node) => formatListItem(content, node, itemCountByList)],
    ['pre', formatCode],
    [['th', 'td'], recordCell],
    ['table', formatTableElement],
  ];
  for (const [filter, replacement] of rules)
    service.addRule(String(filter), { filter, replacement });
  return service.turndown(html);
}
