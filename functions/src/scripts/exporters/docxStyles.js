import { COLORS } from '../../../domain/scripts/slideLayout.js';
import { DOCX_STYLE_NAMES } from '../docxStyleNames.js';

// Font sizes are in half points, border widths in eighths of a point, and other lengths in twips.
const HEADING_SIZES = [36, 28, 24, 22, 22, 22];
const LIST_INDENT = 400;
export const LIST_LEVEL_COUNT = 9;
export const CODE_FONT = 'Courier New';
export const THIN_BORDER = { style: 'single', size: 6, color: COLORS.outline };

const createStyle = (id, run, paragraph, basedOn = 'Normal') => ({
  id,
  name: DOCX_STYLE_NAMES[id],
  basedOn,
  next: 'Normal',
  run,
  paragraph,
});

const createHeadingStyle = (size, index) => [
  `heading${index + 1}`,
  {
    run: { size, bold: true, color: index === 0 ? COLORS.gradientEnd : COLORS.primary },
    paragraph: { keepNext: true, outlineLevel: index, spacing: { before: 120, after: 120 } },
  },
];

export function createStyles(languageTag) {
  const secondaryRun = { size: 18, color: COLORS.secondaryText };
  return {
    default: {
      document: {
        run: { font: 'Arial', size: 22, color: COLORS.text, language: { value: languageTag } },
        paragraph: { spacing: { after: 140, line: 288, lineRule: 'auto' } },
      },
      title: { run: { size: 52, bold: true }, paragraph: { spacing: { after: 60 } } },
      listParagraph: { paragraph: { spacing: { after: 80 } } },
      ...Object.fromEntries(HEADING_SIZES.map(createHeadingStyle)),
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      { id: 'Footer', name: 'footer', run: secondaryRun, paragraph: { alignment: 'right' } },
      { id: 'TableText', name: 'Table Text', paragraph: { spacing: { after: 0 } } },
      { id: 'TableHeading', name: 'Table Heading', basedOn: 'TableText', run: { bold: true } },
      createStyle('scriptTitle', {}, {}, 'Title'),
      createStyle('scriptSummary', { color: COLORS.secondaryText }, {}),
      createStyle('slideCaption', secondaryRun, {
        keepNext: true,
        spacing: { before: 400, after: 60 },
        border: { top: { ...THIN_BORDER, space: 10 } },
      }),
      createStyle(
        'quote',
        { italics: true },
        {
          indent: { left: 280 },
          border: { left: { style: 'single', size: 24, color: COLORS.accent, space: 10 } },
        },
      ),
      createStyle(
        'code',
        { font: CODE_FONT, size: 19 },
        { shading: { type: 'clear', fill: COLORS.primaryContainer } },
      ),
    ],
  };
}

export function createListLevels(startNumber) {
  return Array.from({ length: LIST_LEVEL_COUNT }, (_, level) => ({
    level,
    ...(startNumber === null
      ? { format: 'bullet', text: '•' }
      : { format: 'decimal', text: `%${level + 1}.`, start: startNumber }),
    style: { paragraph: { indent: { left: LIST_INDENT * (level + 1), hanging: LIST_INDENT } } },
  }));
}
