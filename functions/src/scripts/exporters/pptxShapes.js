import { splitLines } from '../../../domain/scripts/parseBlocks.js';
import {
  BLOCK_GAP_EM,
  CELL_PADDING_EM,
  COLORS,
  CONTENT_WIDTH,
  getColumnFractions,
  getIndentEm,
  getMarkerWidthEm,
  SLIDE_MARGIN_X,
} from '../../../domain/scripts/slideLayout.js';
import { sumBy, sumValues } from '../../../domain/sums.js';

const BOLD_BLOCK_TYPES = ['title', 'heading', 'sentence'];
const STANDALONE_BLOCK_TYPES = ['table', 'quote'];
const MAX_INDENT_LEVEL = 8;
const MAX_AUTO_NUMBER = 32_767;
const QUOTE_BAR_WIDTH = 5;

const toInches = (points) => points / 72;
// PowerPoint refuses a font size below 1 point.
const roundFontSize = (fontSize) => Math.max(1, Math.floor(fontSize * 2) / 2);

export function getFrame(top, height, indent = 0) {
  return {
    x: toInches(SLIDE_MARGIN_X + indent),
    y: toInches(top),
    w: toInches(CONTENT_WIDTH - indent),
    h: toInches(height),
    margin: 0,
  };
}

function createRuns(runs, { bold, italic, ...options }) {
  return splitLines(runs).flatMap((line, lineIndex) =>
    (line.length > 0 ? line : [{ text: ' ' }]).map((run, runIndex) => ({
      text: run.text,
      options: {
        ...options,
        bold: bold || run.bold,
        italic: italic || run.italic,
        strike: run.strike && 'sngStrike',
        fontFace: run.code && 'Courier New',
        softBreakBefore: lineIndex > 0 && runIndex === 0,
      },
    })),
  );
}

function getListOptions({ block, fontSize, startNumber, markerWidthEm }) {
  const indent = markerWidthEm * fontSize;
  const numberStartAt = Math.min(startNumber, MAX_AUTO_NUMBER);
  return {
    indentLevel: Math.min(block.depth, MAX_INDENT_LEVEL),
    bullet: block.number === null ? { indent } : { indent, type: 'number', numberStartAt },
  };
}

export function createParagraph(box, languageTag) {
  const { block, fontSize } = box;
  const runs = createRuns(block.runs, {
    lang: languageTag,
    color: COLORS.white,
    fontSize: roundFontSize(fontSize),
    bold: BOLD_BLOCK_TYPES.includes(block.type),
    italic: block.type === 'quote',
    paraSpaceAfter: BLOCK_GAP_EM * fontSize,
  });
  if (block.type === 'item') Object.assign(runs[0].options, getListOptions(box));
  runs.at(-1).options.breakLine = true;
  return runs;
}

function addTable(slide, { block, fontSize, rowHeights }, { top, languageTag }) {
  const rows = block.rows.map((row, rowIndex) => {
    const isHeader = rowIndex === 0;
    const textOptions = {
      lang: languageTag,
      fontSize: roundFontSize(fontSize),
      bold: isHeader,
      color: isHeader ? COLORS.gradientEnd : COLORS.white,
    };
    const bodyFill = rowIndex % 2 === 1 ? { color: '000000', transparency: 84 } : undefined;
    const fill = isHeader ? { color: COLORS.primaryContainer } : bodyFill;
    return row.map((runs) => ({
      text: createRuns(runs, textOptions),
      options: { fill, fontSize: textOptions.fontSize, valign: 'middle' },
    }));
  });
  slide.addTable(rows, {
    ...getFrame(top, sumValues(rowHeights)),
    colW: getColumnFractions(block.rows).map((fraction) => toInches(fraction * CONTENT_WIDTH)),
    rowH: rowHeights.map(toInches),
    margin: toInches(CELL_PADDING_EM * fontSize),
  });
}

function addQuote(slide, box, { top, languageTag }) {
  const [height] = box.rowHeights;
  const fill = { color: COLORS.accent };
  slide.addShape('rect', { ...getFrame(top, height), w: toInches(QUOTE_BAR_WIDTH), fill });
  const frame = getFrame(top, height, getIndentEm(box.block) * box.fontSize);
  slide.addText(createParagraph(box, languageTag), { ...frame, valign: 'middle', fit: 'shrink' });
}

/**
 * PowerPoint counts up through consecutive paragraphs that share a `startNumber`. A nested item is
 * indented by a multiple of its `markerWidthEm`, so that is never less than its parent's.
 */
function addListProperties(boxes) {
  const openItems = [];
  return boxes.map((box) => {
    const { type, depth, number } = box.block;
    const previous = openItems[depth];
    openItems.length = type === 'item' ? depth : 0;
    if (type !== 'item') return box;
    const isConsecutive = previous?.startNumber && previous.number + 1 === number;
    const startNumber = isConsecutive ? previous.startNumber : number;
    const parentWidthEm = openItems.at(-1)?.markerWidthEm ?? 0;
    const markerWidthEm = Math.max(getMarkerWidthEm(box.block), parentWidthEm);
    openItems.push({ number, startNumber, markerWidthEm });
    return { ...box, startNumber, markerWidthEm };
  });
}

/** Consecutive headings, list items and code share one text box, so that they edit as one text. */
function groupBoxes(boxes) {
  const isText = (box) => !STANDALONE_BLOCK_TYPES.includes(box.block.type);
  const groups = [];
  for (const box of boxes) {
    const group = groups.at(-1);
    if (group && isText(group[0]) && isText(box)) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

/** Stacks the `boxes` of `fitBlocks` on `slide`, from `top` down. */
export function addBoxes(slide, boxes, { top: firstTop, languageTag }) {
  let top = firstTop;
  for (const group of groupBoxes(boxes)) {
    const height = sumBy(group, (box) => box.height);
    const { type } = group[0].block;
    if (type === 'table') {
      addTable(slide, group[0], { top, languageTag });
    } else if (type === 'quote') {
      addQuote(slide, group[0], { top, languageTag });
    } else {
      const runs = addListProperties(group).flatMap((box) => createParagraph(box, languageTag));
      slide.addText(runs, { ...getFrame(top, height), valign: 'top', fit: 'shrink' });
    }
    top += height;
  }
}
