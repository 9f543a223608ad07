import writeExcelFile from 'write-excel-file/universal-single-thread';
import { LABELS_BY_LOCALE } from '../../../domain/scripts/documentLabels.js';
import { COLORS } from '../../../domain/scripts/slideLayout.js';
import { sumBy } from '../../../domain/sums.js';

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
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;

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

/** LibreOffice does not fit these rows to their wrapped text on load. `width` is in characters. */
function estimateRowHeight(texts) {
  const lineCounts = texts.map((text, index) => {
    const { width } = COLUMNS[index + 1];
    return sumBy(text.split('\n'), (line) => Math.ceil((line.length + 1) / width));
  });
  return Math.min((Math.max(...lineCounts) + 0.5) * LINE_HEIGHT, MAX_ROW_HEIGHT);
}

/** Text too long for its cell continues in cells after the last column. */
function createRow(slide, slideIndex) {
  const texts = [slide.title, slide.contentText, slide.speakerText];
  const chunksByCell = texts.map(splitCellText);
  return [
    { ...createNumberCell(slideIndex + 1), height: estimateRowHeight(texts) },
    ...chunksByCell.map((chunks) => createTextCell(chunks[0])),
    createNumberCell(slide.seconds),
    ...chunksByCell.flatMap((chunks) => chunks.slice(1)).map(createTextCell),
  ];
}

export async function exportXlsx(slides, { locale }) {
  const labels = LABELS_BY_LOCALE[locale];
  const headerRow = COLUMNS.map(({ label }) => ({ ...HEADER_STYLE, value: labels[label] }));
  const blob = await writeExcelFile(
    [headerRow, ...slides.map(createRow)],
    {
      sheet: labels.slides,
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      orientation: 'landscape',
    },
    { fontFamily: 'Arial', fontSize: 11 },
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
