import writeExcelFile from 'write-excel-file/node';
import { LABELS_BY_LOCALE } from '../../../domain/scripts/documentLabels.js';
import { COLORS } from '../../../domain/scripts/slideLayout.js';

const COLUMNS = [
  { label: 'slide', width: 12 },
  { label: 'title', width: 30 },
  { label: 'content', width: 46 },
  { label: 'speakerText', width: 70 },
  { label: 'seconds', width: 11 },
];
// Excel refuses a cell above 32,767 UTF-16 code units, and a code point takes up to two.
const MAX_CELL_LENGTH = 32_767;
const CELL_CHUNK_PATTERN = /[^]{1,16000}/gu;

const CELL_STYLE = { wrap: true, align: 'left', alignVertical: 'top' };
const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: `#${COLORS.white}`,
  backgroundColor: `#${COLORS.primary}`,
  alignVertical: 'center',
  height: 24,
};

const createNumberCell = (value) => ({ ...CELL_STYLE, type: Number, value });
// The text format keeps `=1+1` from becoming a formula when the cell is edited.
const createTextCell = (value) => ({ ...CELL_STYLE, type: String, format: '@', value });
const splitCellText = (text) =>
  text.length > MAX_CELL_LENGTH ? text.match(CELL_CHUNK_PATTERN) : [text];

/** Text too long for its cell continues in cells after the last column. */
function createRow(slide, slideIndex) {
  const texts = [slide.title, slide.contentText, slide.speakerText].map(splitCellText);
  return [
    createNumberCell(slideIndex + 1),
    ...texts.map((chunks) => createTextCell(chunks[0])),
    createNumberCell(slide.seconds),
    ...texts.flatMap((chunks) => chunks.slice(1)).map(createTextCell),
  ];
}

export function exportXlsx(slides, { locale }) {
  const labels = LABELS_BY_LOCALE[locale];
  const headerRow = COLUMNS.map(({ label }) => ({ ...HEADER_STYLE, value: labels[label] }));
  return writeExcelFile(
    [headerRow, ...slides.map(createRow)],
    {
      sheet: labels.slides,
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      orientation: 'landscape',
    },
    { fontFamily: 'Arial', fontSize: 11 },
  ).toBuffer();
}
