import JSZip from 'jszip';
import { MAX_IMPORT_BYTES, MAX_SCRIPT_LENGTH } from '../../domain/scripts/limits.js';
import { parseSlides } from '../../domain/scripts/parseSlides.js';
import { convertDocumentToMarkdown } from './convertDocumentToMarkdown.js';
import { MAX_DOCX_EXPANDED_BYTES } from './importers/importLimits.js';

const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const PAGE_BREAK = '<w:r><w:br w:type="page"/></w:r>';

const createRun = (text, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
const createParagraph = (text, styleId = 'Normal') =>
  `<w:p><w:pPr><w:pStyle w:val="${styleId}"/></w:pPr>${createRun(text)}</w:p>`;
const createCell = (text, properties = '') =>
  `<w:tc><w:tcPr>${properties}</w:tcPr>${createParagraph(text)}</w:tc>`;
const createStyle = (id, name, properties = '') =>
  `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/>${properties}</w:style>`;

function createArchive(contentByPath) {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) archive.file(path, content);
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

const createDocx = (body, styles = '') =>
  createArchive({
    'word/document.xml': `<w:document ${NAMESPACE}><w:body>${body}</w:body></w:document>`,
    'word/styles.xml': `<w:styles ${NAMESPACE}>${styles}</w:styles>`,
  });

const convertBody = async (body, styles) =>
  convertDocumentToMarkdown(await createDocx(body, styles), { fileName: 'a.docx' });

describe('DOCX', () => {
  test.each([
    ['Word in Spanish', createStyle('Ttulo2', 'heading 2'), 'Ttulo2'],
    ['LibreOffice', createStyle('Heading2', 'Heading 2'), 'Heading2'],
    ['a Spanish style name', createStyle('a', 'Título 2'), 'a'],
    ['an outline level', createStyle('a', 'Tema', '<w:pPr><w:outlineLvl w:val="1"/></w:pPr>'), 'a'],
    ['a derived style', createStyle('a', 'Tema', '<w:basedOn w:val="Heading2"/>'), 'a'],
  ])('a heading from %s survives', async (_, style, styleId) => {
    expect(await convertBody(createParagraph('Reunión', styleId), style)).toBe('## Reunión');
  });

  test('the top heading level that repeats starts slides', async () => {
    const body = [1, 2, 3, 2].map((level) => createParagraph('A', `Heading${level}`)).join('');
    expect(await convertBody(body)).toBe('# A\n\n---\n\n## A\n\n### A\n\n---\n\n## A');
  });

  test('a page break starts a slide and leaves a heading whole', async () => {
    const heading = createParagraph('Three', 'Heading1').replace('<w:r>', `${PAGE_BREAK}<w:r>`);
    const body = `<w:p>${createRun('One')}${PAGE_BREAK}</w:p>${createParagraph('Two')}${heading}`;
    expect(await convertBody(body)).toBe('One\n\n---\n\nTwo\n\n---\n\n# Three');
  });

  test('merged cells and late rows keep each value in its column', async () => {
    const rows = [
      createCell('a|b', '<w:gridSpan w:val="2"/>') + createCell('c'),
      `<w:trPr><w:gridBefore w:val="2"/></w:trPr>${createCell('d')}`,
    ];
    const table = `<w:tbl>${rows.map((row) => `<w:tr>${row}</w:tr>`).join('')}</w:tbl>`;
    expect(await convertBody(table)).toBe('| a\\|b |  | c |\n| --- | --- | --- |\n|  |  | d |');
  });

  test.each(['---', '# 1', '1) one', '- two', '> 3', '2 * 3 * 4', '_a_ b_c', '```', '[a](b)'])(
    'the text %j is not read as Markdown',
    async (text) => {
      const slides = parseSlides(await convertBody(createParagraph(text) + createParagraph('End')));
      expect(slides.map((slide) => slide.speakerText)).toEqual([`${text}\n\nEnd`]);
    },
  );

  test('bold that ends in punctuation before a letter leaves no asterisks', async () => {
    const body = `<w:p>${createRun('Nota:', '<w:b/>')}${createRun('texto')}</w:p>`;
    expect(parseSlides(await convertBody(body))[0].speakerText).toBe('Nota:texto');
  });

  test('decomposed accents are composed', async () => {
    expect(await convertBody(createParagraph('an\u0303o'))).toBe('año');
  });
});

describe('refusals', () => {
  const encryptedPackage = Buffer.from('EncryptedPackage', 'utf16le');

  test.each([
    ['file_too_large', 'large.pdf', () => Buffer.alloc(MAX_IMPORT_BYTES + 1)],
    ['password_protected', 'a.docx', () => Buffer.concat([COMPOUND_FILE_HEADER, encryptedPackage])],
    ['unsupported_file', 'word97.doc', () => COMPOUND_FILE_HEADER],
    ['unsupported_file', 'a.txt', () => Buffer.from('text')],
    ['unsupported_file', 'a.xlsx', () => createArchive({ 'xl/workbook.xml': '<a/>' })],
    ['damaged_file', 'empty.DOCX', () => Buffer.alloc(0)],
    ['damaged_file', 'truncated.docx', async () => (await createDocx('')).subarray(0, 200)],
    ['no_text', 'blank.docx', () => createDocx(createParagraph(' '))],
    ['expanded_too_large', 'padded.docx', () => createDocx(' '.repeat(MAX_DOCX_EXPANDED_BYTES))],
    [
      'expanded_too_large',
      'long.docx',
      () => createDocx(createParagraph('a'.repeat(MAX_SCRIPT_LENGTH + 1))),
    ],
  ])('%s for %s', async (code, fileName, createFile) => {
    const result = convertDocumentToMarkdown(await createFile(), { fileName });
    await expect(result).rejects.toMatchObject({ code });
  });
});
