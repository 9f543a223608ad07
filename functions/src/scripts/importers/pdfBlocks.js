import { sumBy } from '../../../domain/sums.js';
import { findBodyFont, LIST_MARKER_PATTERN } from './pdfLines.js';
import { findTables } from './pdfTables.js';

const SENTENCE_END_PATTERN = /[.:!?…]["'”’»)]?$/;
const HEADING_SIZE_RATIO = 1.08;
const SENTENCE_HEADING_SIZE_RATIO = 1.5;
const MAX_HEADING_LENGTH = 160;
const MAX_BODY_SIZE_HEADING_LENGTH = 80;
const MIN_WRAPPED_LINE_LENGTH = 35;
const LINE_SPACING_TOLERANCE = 1.2;
const DEFAULT_LINE_SPACING_EM = 1.3;

const endsSentence = (line) => SENTENCE_END_PATTERN.test(line.text);
const startsInLowercase = (line) => /^\p{Ll}(?![.)] )/u.test(line.text);
const continuesSentence = (previous, line) => !endsSentence(previous) && startsInLowercase(line);
const getSpacingEm = (previous, line) => (line.baseline - previous.baseline) / line.fontSize;

/** The median spacing of lines that clearly wrap, so that double-spaced text is rejoined too. */
function findLineSpacingEm(lines) {
  const spacings = lines
    .slice(1)
    .flatMap((line, index) =>
      continuesSentence(lines[index], line) ? getSpacingEm(lines[index], line) : [],
    )
    .filter((spacing) => spacing > 0.8 && spacing < 2.6)
    .sort((first, second) => first - second);
  return spacings[Math.floor(spacings.length / 2)] ?? DEFAULT_LINE_SPACING_EM;
}

/** Whether the last of `lines` ended because the first word of `line` did not fit on it. */
function isLastLineFull(lines, line, rightMargin) {
  const previous = lines.at(-1);
  const isJustified = [lines.at(-2), line].some(
    (other) => Math.abs(other?.right - previous.right) < 0.5,
  );
  const isLong = previous.text.length >= MIN_WRAPPED_LINE_LENGTH;
  const characterWidth = (line.right - line.left) / line.text.length;
  const firstWordWidth = (line.text.split(' ', 1)[0].length + 2) * characterWidth;
  return (
    previous.right + firstWordWidth > rightMargin ||
    (isLong && (isJustified || !endsSentence(previous)))
  );
}

function continuesBlock(block, line, { lineSpacingEm, rightMargin, body }) {
  const previous = block.lines.at(-1);
  if (Math.abs(previous.fontSize - line.fontSize) > 0.5) return false;
  const isLarge = line.fontSize >= body.fontSize * HEADING_SIZE_RATIO;
  const spacingEm = getSpacingEm(previous, line);
  const isNextColumn = spacingEm < 0;
  if (isNextColumn) return continuesSentence(previous, line);
  if (spacingEm > Math.max(lineSpacingEm, 1.2) * LINE_SPACING_TOLERANCE) return false;

  const isFull = isLastLineFull(block.lines, line, rightMargin);
  if (LIST_MARKER_PATTERN.test(line.text)) {
    // A wrapped sentence can put a dash or "12." at the start of a line.
    const isAmbiguous = /^(?:[-–]|\d{2})/.test(line.text);
    return isAmbiguous && block.type === 'paragraph' && isFull && !endsSentence(previous);
  }
  if (block.type === 'item') {
    return line.left > block.lines[0].left + 1 || (isFull && continuesSentence(previous, line));
  }
  if (line.left > previous.left + 0.8 * line.fontSize && endsSentence(previous)) return false;
  if (continuesSentence(previous, line)) return true;
  if (isLarge) return !endsSentence(previous) || isFull;
  const isAfterHeading =
    previous.fontName && previous.fontName !== body.fontName && line.fontName === body.fontName;
  return isFull && !(isAfterHeading && block.lines.length === 1);
}

/** A heading is short, and either larger than the body text or alone in a font of its own. */
function isHeading({ type, lines }, body) {
  const [{ text, fontSize, fontName }] = lines;
  const length = sumBy(lines, (line) => line.text.length);
  if (type === 'item' && !/^\d/.test(text)) return false;
  const isSentence = lines.at(-1).text.endsWith('.');
  if (isSentence && fontSize < body.fontSize * SENTENCE_HEADING_SIZE_RATIO) return false;
  if (fontSize >= body.fontSize * HEADING_SIZE_RATIO) return length <= MAX_HEADING_LENGTH;
  return (
    type === 'paragraph' &&
    fontSize >= body.fontSize &&
    ![null, body.fontName].includes(fontName) &&
    length <= MAX_BODY_SIZE_HEADING_LENGTH &&
    /^[\p{Lu}\d¿¡].*[^.,;:]$/u.test(lines.map((line) => line.text).join(' '))
  );
}

function groupPageBlocks(elements, layout) {
  const blocks = [];
  for (const element of elements) {
    const block = blocks.at(-1);
    if (element.rows) {
      blocks.push({ type: 'table', rows: element.rows });
    } else if (block?.lines && continuesBlock(block, element, layout)) {
      block.lines.push(element);
    } else {
      const type = LIST_MARKER_PATTERN.test(element.text) ? 'item' : 'paragraph';
      blocks.push({ type, lines: [element] });
    }
  }
  return blocks.map((block) =>
    block.lines && isHeading(block, layout.body) ? { ...block, type: 'heading' } : block,
  );
}

/** Moves the rest of a sentence that a page break divides to the page where it starts. */
function rejoinAcrossPages(blocksByPage) {
  let lastBlock;
  for (const blocks of blocksByPage) {
    const isDivided =
      ['paragraph', 'item'].includes(lastBlock?.type) &&
      blocks[0]?.type === 'paragraph' &&
      continuesSentence(lastBlock.lines.at(-1), blocks[0].lines[0]);
    if (isDivided) lastBlock.lines.push(...blocks.shift().lines);
    lastBlock = blocks.at(-1) ?? lastBlock;
  }
  return blocksByPage;
}

/** In a slide deck, the text below a page's title can be larger than the document's body text. */
function findPageBodyFont(spans, documentBody) {
  const pageBody = findBodyFont(spans);
  const hasTitle = spans.some((span) => span.fontSize > pageBody.fontSize);
  return hasTitle && pageBody.fontSize > documentBody.fontSize ? pageBody : documentBody;
}

/**
 * Returns the blocks of each page: `table { rows }`, and `heading`, `item` and `paragraph` with
 * `lines`. `body` is the `{ fontSize, fontName }` of the body text.
 */
export function groupBlocks(pages, body) {
  const elementsByPage = pages.map((page) => findTables(page.phrases));
  const lineSpacingEm = findLineSpacingEm(elementsByPage.flat().filter((element) => !element.rows));
  const blocksByPage = pages.map(({ width, spans, phrases }, index) => {
    const leftMargin = phrases.reduce((min, phrase) => Math.min(min, phrase.left), width / 4);
    const layout = {
      lineSpacingEm,
      rightMargin: width - leftMargin,
      body: findPageBodyFont(spans, body),
    };
    return groupPageBlocks(elementsByPage[index], layout);
  });
  return rejoinAcrossPages(blocksByPage);
}
