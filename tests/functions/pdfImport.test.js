import { MAX_SLIDE_COUNT } from '../../functions/domain/scripts/limits.js';
import { convertDocumentToMarkdown } from '../../functions/src/scripts/convertDocumentToMarkdown.js';
import { MAX_PDF_EXPANDED_BYTES } from '../../functions/src/scripts/importers/importLimits.js';
import { createPdf } from '../support/documents/createPdf.js';

jest.mock('unpdf', () =>
  require('../support/documents/requireNatively.js').requireNatively('unpdf'),
);

const LONG_LINE = 'La reunión de este año se celebra en la sede que la empresa tiene en';

const convertPdf = (buffer) => convertDocumentToMarkdown(buffer, { fileName: 'a.pdf' });
const convertPages = (...pages) => convertPdf(createPdf(pages));
const stackLines = (texts, { y = 100, spacing = 14, ...options } = {}) =>
  texts.map((text, index) => ({ text, y: y + index * spacing, ...options }));

test('accents and ligatures stay whole', async () => {
  const markdown = await convertPages(stackLines(['reunión, año, oﬁcina, raz´on']));
  expect(markdown).toBe('reunión, año, oficina, razón');
});

test('wrapped lines are rejoined, and a gap starts a paragraph', async () => {
  const page = [...stackLines([LONG_LINE, 'Lisboa.']), { text: 'Otro párrafo.', y: 142 }];
  expect(await convertPages(page)).toBe(`${LONG_LINE} Lisboa.\n\nOtro párrafo.`);
});

test('double-spaced lines are rejoined', async () => {
  const page = stackLines([LONG_LINE, 'el centro.'], { spacing: 26 });
  expect(await convertPages(page)).toBe(`${LONG_LINE} el centro.`);
});

test('a line-end hyphen stays only in a word that has it elsewhere', async () => {
  const page = stackLines(['An e-mail is a mes-', 'sage, and so is this e-', 'mail.']);
  expect(await convertPages(page)).toBe('An e-mail is a message, and so is this e-mail.');
});

test('a sentence continues in the next column', async () => {
  const page = [
    ...stackLines(['One two', 'three four']),
    ...stackLines(['five', 'six.'], { x: 320 }),
  ];
  expect(await convertPages(page)).toBe('One two three four five six.');
});

test('a sentence that a page break divides stays on its first slide', async () => {
  const secondPage = [
    { text: 'el centro.', y: 100 },
    { text: 'Fin.', y: 140 },
  ];
  const markdown = await convertPages(stackLines([LONG_LINE]), secondPage);
  expect(markdown).toBe(`${LONG_LINE} el centro.\n\n---\n\nFin.`);
});

test('larger text and a bold line become headings', async () => {
  const page = [
    { text: '1. Plan', y: 100, size: 20 },
    { text: 'Costes', y: 140, isBold: true },
    { text: `${LONG_LINE} Lisboa.`, y: 154 },
  ];
  expect(await convertPages(page)).toBe(`# 1. Plan\n\n## Costes\n\n${LONG_LINE} Lisboa.`);
});

test('a sentence slightly larger than the body text stays speaker text', async () => {
  const page = [
    { text: 'Buenos días.', y: 100, size: 13 },
    { text: LONG_LINE, y: 140 },
  ];
  expect(await convertPages(page)).toBe(`Buenos días.\n\n${LONG_LINE}`);
});

test('lists keep their numbers, nesting and wrapped lines', async () => {
  const page = [
    { text: '1.', y: 100 },
    { text: 'Firmar el', x: 100, y: 100 },
    { text: 'Contrato', x: 100, y: 114 },
    { text: '• Fianza', x: 100, y: 128 },
    { text: '2. Abrir', y: 142 },
  ];
  expect(await convertPages(page)).toBe('1. Firmar el Contrato\n    - Fianza\n2. Abrir');
});

test('a table keeps wrapped and empty cells in their columns', async () => {
  const page = [
    ...['Ciudad', 'Precio', 'Nota'].map((text, index) => ({ text, x: 72 + 120 * index, y: 100 })),
    ...stackLines(['Oporto', 'Norte'], { y: 122 }),
    ...stackLines(['Menos', 'vuelos'], { x: 312, y: 122 }),
  ];
  expect(await convertPages(page)).toBe(
    '| Ciudad | Precio | Nota |\n| --- | --- | --- |\n| Oporto Norte |  | Menos vuelos |',
  );
});

test('a footnote number does not join the number before it', async () => {
  const page = [
    { text: '450', y: 100 },
    { text: '2', x: 90.4, y: 96, size: 7 },
  ];
  expect(await convertPages(page)).toBe('450²');
});

test('pages become slides without running headers and page numbers', async () => {
  const pages = ['Uno.', 'Dos.'].map((text, index) => [
    { text: 'Informe anual', y: 40 },
    { text, y: 100 },
    { text: `Página ${index + 1} de 2`, y: 760 },
  ]);
  expect(await convertPages(...pages)).toBe('Uno.\n\n---\n\nDos.');
});

test.each([
  ['no_text', 'no text layer', () => createPdf([[]])],
  ['password_protected', 'a password', () => createPdf([[]], { isEncrypted: true })],
  ['damaged_file', 'its end missing', () => createPdf([[]]).subarray(0, 60)],
  ['expanded_too_large', 'too many pages', () => createPdf(Array(MAX_SLIDE_COUNT + 1).fill([]))],
  [
    'expanded_too_large',
    'streams that inflate past the limit',
    () => createPdf([[], []], { paddingLength: MAX_PDF_EXPANDED_BYTES * 0.6 }),
  ],
])('%s for a PDF with %s', async (code, _, createFile) => {
  await expect(convertPdf(createFile())).rejects.toMatchObject({ code });
});
