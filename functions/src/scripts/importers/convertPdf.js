import { joinSlides } from '../../../domain/scripts/splitSlides.js';
import { collapseWhitespace } from '../../../domain/text/collapseWhitespace.js';
import { escapeMarkdown, formatHeading, formatTable } from './formatMarkdown.js';
import { groupBlocks } from './pdfBlocks.js';
import { findBodyFont, LIST_MARKER_PATTERN, mergePhrases, removeRunningText } from './pdfLines.js';
import { readPdfPages } from './readPdfPages.js';

const MAX_HEADING_LEVEL = 3;
const COMPOUND_WORD_PATTERN = /(?<!\p{L})\p{L}+-\p{L}+/gu;
// TeX draws an accent as a separate glyph before its letter.
const COMBINING_MARK_BY_ACCENT = { '´': '\u0301', '˜': '\u0303', '¨': '\u0308', ˆ: '\u0302' };

/** Drops a line-end hyphen, unless the document spells the same word with one elsewhere. */
function joinLines(lines, compoundWords) {
  return lines
    .map((line) => line.text)
    .join('\n')
    .replace(/(?<!\p{L})(\p{L}+)-\n(?=(\p{Ll}+))/gu, (_, head, tail) =>
      compoundWords.has(`${head}-${tail}`.toLowerCase()) ? `${head}-` : head,
    )
    .replace(/(?<=[\p{L}\d]-)\n|\u00ad\n/gu, '');
}

function formatText(text) {
  const composedText = text
    .replace(/([´˜¨ˆ])([aeiıoun])/gi, (_, accent, letter) =>
      letter.replace('ı', 'i').concat(COMBINING_MARK_BY_ACCENT[accent]),
    )
    // Private use and control characters are glyphs that have no text.
    .replace(/(?!\s)[\p{Co}\p{Cc}]/gu, '');
  return escapeMarkdown(collapseWhitespace(composedText));
}

/** `listIndents` holds the left edge of each open list level, and is updated for this item. */
function formatItem(text, { left, fontSize }, listIndents) {
  while (listIndents.at(-1) > left - fontSize * 0.75) listIndents.pop();
  const indent = '    '.repeat(listIndents.length);
  listIndents.push(left);
  const [marker, number] = LIST_MARKER_PATTERN.exec(text);
  return `${indent}${number ? `${number}.` : '-'} ${formatText(text.slice(marker.length))}`;
}

function formatPage(blocks, { headingSizes, compoundWords }) {
  const listIndents = [];

  function formatBlock({ type, lines, rows }) {
    if (type !== 'item') listIndents.length = 0;
    if (type === 'table') {
      const formatCell = (phrases) => formatText(joinLines(phrases, compoundWords));
      return formatTable(rows.map((row) => row.map(formatCell)));
    }
    const text = joinLines(lines, compoundWords);
    if (type === 'item') return formatItem(text, lines[0], listIndents);
    if (type === 'paragraph') return formatText(text);
    const level = Math.min(headingSizes.indexOf(lines[0].fontSize) + 1, MAX_HEADING_LEVEL);
    return formatHeading(level, formatText(text));
  }

  return blocks
    .map((block, index) => {
      const isInList = block.type === 'item' && blocks[index - 1]?.type === 'item';
      return (isInList ? '\n' : '\n\n') + formatBlock(block);
    })
    .join('');
}

/** Converts each page to a slide. A PDF holds only positioned text, so structure is inferred. */
export async function convertPdf(buffer) {
  const rawPages = await readPdfPages(buffer);
  const spans = rawPages.flatMap((page) => page.spans);
  const body = findBodyFont(spans);

  const pages = rawPages.map((page) => ({ ...page, phrases: mergePhrases(page.spans) }));
  const blocksByPage = groupBlocks(removeRunningText(pages, body.fontSize), body);
  const headings = blocksByPage.flat().filter((block) => block.type === 'heading');
  const headingSizes = [...new Set(headings.map((block) => block.lines[0].fontSize))];
  headingSizes.sort((first, second) => second - first);
  const compoundWords = new Set(
    spans.flatMap((span) => span.text.toLowerCase().match(COMPOUND_WORD_PATTERN) ?? []),
  );
  return joinSlides(
    blocksByPage.map((blocks) => formatPage(blocks, { headingSizes, compoundWords })),
  );
}
