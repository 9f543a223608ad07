import { sumBy, sumValues } from '../sums.js';
import { getPlainText } from './parseBlocks.js';

/** Lengths are in points on a 16:9 slide, unless the name ends in `EM`. */
export const SLIDE_WIDTH = 960;
export const SLIDE_HEIGHT = 540;
export const SLIDE_MARGIN_X = 64;
export const SLIDE_MARGIN_Y = 44;
export const CONTENT_WIDTH = SLIDE_WIDTH - 2 * SLIDE_MARGIN_X;
export const CONTENT_HEIGHT = SLIDE_HEIGHT - 2 * SLIDE_MARGIN_Y;
export const LINE_HEIGHT_EM = 1.25;
export const BLOCK_GAP_EM = 0.45;
export const INDENT_EM = 1.1;
const NUMBER_INDENT_EM = 1.9;
export const CELL_PADDING_EM = 0.35;

/** Font size of each block type relative to the slide's base font size. */
export const FONT_SCALES = {
  title: 1.7,
  sentence: 1.3,
  heading: 1.1,
  item: 1,
  quote: 1,
  table: 0.8,
  code: 0.75,
};

/** RGB in hexadecimal with no prefix, as Office files take it. */
export const COLORS = {
  gradientStart: '1976D2',
  gradientEnd: '0D47A1',
  primary: '1565C0',
  primaryContainer: 'E3F2FD',
  accent: '90CAF9',
  text: '1A1A1A',
  secondaryText: '5F6368',
  outline: 'E4E7EC',
  white: 'FFFFFF',
};

const MAX_FONT_SIZE = 38;
const MIN_FONT_SIZE = 1;
const MAX_COLUMN_WEIGHT_EM = 14;
const MONOSPACE_WIDTH_EM = 0.62;
const BOLD_WIDTH_RATIO = 1.06;

// Upper bounds for Inter, San Francisco, Roboto and Arial: the font depends on the device.
function getCharacterWidthEm(character) {
  if (" iíjlI.,:;'!|".includes(character)) return 0.3;
  if ('frt()'.includes(character)) return 0.4;
  if ('mwMW@%—…'.includes(character)) return 1;
  if (character > '\u2100') return 1.3;
  return character === character.toLowerCase() ? 0.62 : 0.76;
}

/** Returns the widths of the words of each line, in em, each with its trailing space. */
function measureWords(runs, isBold) {
  const ratio = isBold || runs.some((run) => run.bold) ? BOLD_WIDTH_RATIO : 1;
  const minWidth = runs.some((run) => run.code) ? MONOSPACE_WIDTH_EM : 0;
  const measureWord = (word) =>
    sumBy([...`${word} `], (char) => Math.max(minWidth, getCharacterWidthEm(char)));
  return getPlainText(runs)
    .split('\n')
    .map((line) => line.split(' ').map((word) => measureWord(word) * ratio));
}

function measureHeightEm(lines, widthEm) {
  const maxWidth = Math.max(widthEm, 1);
  let lineCount = lines.length;
  for (const wordWidths of lines) {
    let x = 0;
    for (const wordWidth of wordWidths) {
      if (x > 0 && x + wordWidth > maxWidth) {
        lineCount += 1;
        x = 0;
      }
      // A word wider than the line breaks inside.
      for (x += wordWidth; x > maxWidth; x -= maxWidth) lineCount += 1;
    }
  }
  return lineCount * LINE_HEIGHT_EM;
}

const findMax = (values) => values.reduce((max, value) => Math.max(max, value), 0);

/** Returns the fraction of the table's width that each column takes. */
export function getColumnFractions(rows) {
  const weights = rows[0].map((_, columnIndex) => {
    const width = findMax(rows.map((row) => sumValues(measureWords(row[columnIndex], true)[0])));
    return Math.min(width, MAX_COLUMN_WEIGHT_EM) + 2 * CELL_PADDING_EM;
  });
  const totalWeight = sumValues(weights);
  return weights.map((weight) => weight / totalWeight);
}

export const getMarkerWidthEm = (item) => (item.number === null ? INDENT_EM : NUMBER_INDENT_EM);

export function getIndentEm(block) {
  if (block.type === 'item') return getMarkerWidthEm(block) + block.depth * NUMBER_INDENT_EM;
  return block.type === 'quote' ? INDENT_EM : 0;
}

/** Returns a function from the available width to the height of each row of `block`, in em. */
function createRowMeasurer(block) {
  if (block.type !== 'table') {
    const lines = measureWords(block.runs, FONT_SCALES[block.type] > 1);
    return (widthEm) => [measureHeightEm(lines, widthEm - getIndentEm(block))];
  }
  const padding = 2 * CELL_PADDING_EM;
  const fractions = getColumnFractions(block.rows);
  const rows = block.rows.map((row, index) => row.map((runs) => measureWords(runs, index === 0)));
  return (widthEm) =>
    rows.map((row) => {
      const heights = row.map((lines, index) =>
        measureHeightEm(lines, widthEm * fractions[index] - padding),
      );
      return findMax(heights) + padding;
    });
}

/**
 * Finds the largest base font size at which `blocks` fit in `maxHeight`. Returns it with the total
 * `height` and one box per block, whose `height` includes the gap below it.
 */
export function fitBlocks(blocks, maxHeight = CONTENT_HEIGHT) {
  const measurers = blocks.map(createRowMeasurer);
  for (let baseFontSize = MAX_FONT_SIZE; ; baseFontSize *= 0.94) {
    const boxes = blocks.map((block, index) => {
      const fontSize = baseFontSize * FONT_SCALES[block.type];
      const rowHeights = measurers[index](CONTENT_WIDTH / fontSize).map((em) => em * fontSize);
      const height = sumValues(rowHeights) + BLOCK_GAP_EM * fontSize;
      return { block, fontSize, rowHeights, height };
    });
    const height = sumValues(boxes.map((box) => box.height));
    if (height <= maxHeight || baseFontSize <= MIN_FONT_SIZE) {
      return { baseFontSize, boxes, height };
    }
  }
}
