import { mergeLines } from './pdfLines.js';

const MAX_CELL_LINE_SPACING_EM = 1.7;
const MAX_ROW_SPACING_EM = 4;
const MIN_GUTTER_EM = 0.6;

const createCell = (phrase) => ({ phrases: [phrase], left: phrase.left, right: phrase.right });
const getTop = (row) => row[0].phrases[0].baseline;
const getBottom = (row) =>
  row.reduce((max, cell) => Math.max(max, cell.phrases.at(-1).baseline), -Infinity);
const measureOverlap = (first, second) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left);

function extendCell(cell, phrase) {
  cell.phrases.push(phrase);
  cell.left = Math.min(cell.left, phrase.left);
  cell.right = Math.max(cell.right, phrase.right);
}

/** The lines of a wrapped first cell look like plain lines until `phrase` appears beside them. */
function mergeWrappedFirstCell(rows, phrase) {
  const isBeside = (row) =>
    row.length === 1 &&
    row[0].right < phrase.left &&
    getTop(row) > phrase.baseline - phrase.fontSize;
  const startIndex = rows.findLastIndex((row) => !isBeside(row)) + 1;
  if (startIndex === rows.length) return;
  for (const [cell] of rows.splice(startIndex + 1)) extendCell(rows.at(-1)[0], cell.phrases[0]);
}

/** Groups `phrases` into rows of cells. A plain line is a row of one cell. */
function groupRows(phrases) {
  const rows = [];
  for (const phrase of phrases) {
    const row = rows.at(-1) ?? [];
    const cell = row.at(-1);
    const dropEm = (phrase.baseline - cell?.phrases.at(-1).baseline) / phrase.fontSize;
    if (
      cell &&
      phrase.left > cell.right &&
      phrase.baseline < getBottom(row) + phrase.fontSize / 2
    ) {
      mergeWrappedFirstCell(rows, phrase);
      rows.at(-1).push(createCell(phrase));
    } else if (
      row.length > 1 &&
      phrase.left > row.at(-2).right &&
      dropEm >= 0 &&
      dropEm < MAX_CELL_LINE_SPACING_EM
    ) {
      extendCell(cell, phrase);
    } else {
      rows.push([createCell(phrase)]);
    }
  }
  return rows;
}

const listGutters = (row) =>
  row.slice(1).map((cell, index) => ({ left: row[index].right, right: cell.left }));

/** Wide word gaps in justified text do not line up from one row to the next; gutters do. */
function isNextTableRow(previousRow, row) {
  const { fontSize } = row[0].phrases[0];
  const spacing = getTop(row) - getBottom(previousRow);
  if (spacing <= 0 || spacing > MAX_ROW_SPACING_EM * fontSize) return false;
  const [fewerGutters, moreGutters] = [previousRow, row]
    .map(listGutters)
    .sort((first, second) => first.length - second.length);
  const isAligned = (gutter) =>
    moreGutters.some((other) => measureOverlap(gutter, other) > MIN_GUTTER_EM * fontSize);
  return fewerGutters.length > 0 && fewerGutters.every(isAligned);
}

/** Places each cell under the column of the fullest row that it overlaps most. */
function alignColumns(rows) {
  const columns = rows.reduce((fullest, row) => (row.length > fullest.length ? row : fullest));
  return rows.map((row) => {
    if (row.length === columns.length) return row.map((cell) => cell.phrases);
    const cells = columns.map(() => []);
    for (const cell of row) {
      const overlaps = columns.map((column) => measureOverlap(column, cell));
      cells[overlaps.indexOf(Math.max(...overlaps))].push(...cell.phrases);
    }
    return cells;
  });
}

/** Returns the page in order as lines and `{ rows }` tables, whose cells are lists of phrases. */
export function findTables(phrases) {
  const groups = [];
  for (const row of groupRows(phrases)) {
    const group = groups.at(-1);
    if (group && isNextTableRow(group.at(-1), row)) group.push(row);
    else groups.push([row]);
  }
  return groups.flatMap((rows) =>
    rows.length > 1
      ? { rows: alignColumns(rows) }
      : mergeLines(rows[0].flatMap((cell) => cell.phrases)),
  );
}
