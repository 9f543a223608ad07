import {
  Document,
  ExternalHyperlink,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import {
  formatSlideCaption,
  formatSpeakingTime,
  LABELS_BY_LOCALE,
} from '../../../domain/scripts/documentLabels.js';
import { getTotalSeconds } from '../../../domain/scripts/parseSlides.js';
import { COLORS, getColumnFractions } from '../../../domain/scripts/slideLayout.js';
import {
  CODE_FONT,
  createListLevels,
  createStyles,
  LIST_LEVEL_COUNT,
  THIN_BORDER,
} from './docxStyles.js';

/** An A4 page less its default margins, in twips. */
const TEXT_WIDTH = 9026;
const TABLE_BORDER_SIDES = ['top', 'bottom', 'left', 'right', 'insideHorizontal', 'insideVertical'];

function createRun({ text, bold, italic, strike, code, url }) {
  if (text === '\n') return new TextRun({ break: 1 });
  const options = { text, bold, italics: italic, strike, font: code && CODE_FONT };
  if (!/^(https?|mailto):/i.test(url)) return new TextRun(options);
  const children = [new TextRun({ ...options, style: 'Hyperlink' })];
  return new ExternalHyperlink({ link: url, children });
}

const createParagraph = (runs, options) =>
  new Paragraph({ ...options, children: runs.map(createRun) });

function createTable(rows) {
  const createCell = (runs, isHeader) =>
    new TableCell({
      children: [createParagraph(runs, { style: isHeader ? 'TableHeading' : 'TableText' })],
      shading: isHeader ? { type: 'clear', fill: COLORS.primaryContainer } : undefined,
    });
  const table = new Table({
    layout: 'fixed',
    width: { size: TEXT_WIDTH, type: 'dxa' },
    columnWidths: getColumnFractions(rows).map((fraction) => Math.floor(fraction * TEXT_WIDTH)),
    margins: { top: 70, bottom: 50, left: 110, right: 110 },
    borders: Object.fromEntries(TABLE_BORDER_SIDES.map((side) => [side, THIN_BORDER])),
    rows: rows.map((row, index) => {
      const children = row.map((runs) => createCell(runs, index === 0));
      return new TableRow({ children, tableHeader: index === 0 || undefined });
    }),
  });
  // Word merges two tables that have no paragraph between them.
  return [table, new Paragraph({ spacing: { after: 0, line: 160 } })];
}

/** Word numbers each list instance on its own, so every numbered list takes a new one. */
function createNumbering() {
  const configByReference = new Map();
  const openLists = [];
  let instanceCount = 0;

  function getNumbering({ depth, number }) {
    const list = openLists[depth];
    if (!list || number !== (list.number === null ? null : list.number + 1)) {
      const reference = `list${number ?? ''}`;
      configByReference.set(reference, { reference, levels: createListLevels(number) });
      if (number !== null) instanceCount += 1;
      openLists[depth] = { reference, instance: number === null ? 0 : instanceCount };
    }
    openLists.length = depth + 1;
    openLists[depth].number = number;
    const { reference, instance } = openLists[depth];
    return { reference, instance, level: Math.min(depth, LIST_LEVEL_COUNT - 1) };
  }

  return { getNumbering, closeLists: () => openLists.splice(0), configByReference };
}

function createBlock(block, numbering) {
  if (block.type === 'item') {
    return createParagraph(block.runs, { numbering: numbering.getNumbering(block) });
  }
  numbering.closeLists();
  if (block.type === 'table') return createTable(block.rows);
  if (block.type === 'heading') {
    return createParagraph(block.runs, { heading: `Heading${block.level}` });
  }
  return createParagraph(block.runs, { style: block.type === 'paragraph' ? 'Normal' : block.type });
}

/** Each slide starts with a caption, whose style tells the import where the slides divide. */
export function exportDocx(slides, { title, locale }) {
  const labels = LABELS_BY_LOCALE[locale];
  const numbering = createNumbering();
  const speakingTime = formatSpeakingTime(getTotalSeconds(slides));
  const summary = `${labels.slides}: ${slides.length} · ${labels.speakingTime}: ${speakingTime}`;
  const children = [
    new Paragraph({ style: 'scriptTitle', text: title }),
    new Paragraph({ style: 'scriptSummary', text: summary }),
    ...slides.flatMap((slide, index) => {
      numbering.closeLists();
      return [
        new Paragraph({ style: 'slideCaption', text: formatSlideCaption(slide, index, locale) }),
        ...slide.blocks.flatMap((block) => createBlock(block, numbering)),
      ];
    }),
  ];
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT] });
  const footer = new Footer({
    children: [new Paragraph({ style: 'Footer', children: [pageNumber] })],
  });
  return Packer.toBuffer(
    new Document({
      title,
      creator: 'Pauta',
      lastModifiedBy: 'Pauta',
      styles: createStyles(labels.languageTag),
      numbering: { config: [...numbering.configByReference.values()] },
      sections: [{ footers: { default: footer }, children }],
    }),
  );
}
