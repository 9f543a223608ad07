import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from 'playwright-core';
import { parseSlides } from '../../functions/domain/scripts/parseSlides.js';
import {
  renderPrintHtml,
  renderSlideHtml,
} from '../../functions/domain/scripts/renderSlidesHtml.js';
import { joinSlides } from '../../functions/domain/scripts/splitSlides.js';
import { exportScript } from '../../functions/src/scripts/exportScript.js';

jest.mock('pptxgenjs', () =>
  require('../support/documents/requireNatively.js').requireNatively('pptxgenjs'),
);

const TITLE = 'Lisboa & Oporto';
const SPEAKER_TEXTS = ['Buenos días, Łukasz & <Dvořák>.', '=1+1', 'Solo texto. Nada más.'];
const MARKDOWN = joinSlides([
  `# Reunión\v del año\n\n- Renta **baja** aquí\n- Cerca\n\n${SPEAKER_TEXTS[0]}`,
  `## Costes\n\n| Ciudad | Precio |\n|-|-|\n| Lisboa | 4.200 € |\n\n1. Firmar\n\n${SPEAKER_TEXTS[1]}`,
  SPEAKER_TEXTS[2],
]);
const DENSE_MARKDOWN = joinSlides([
  `# ${'Título muy largo '.repeat(12)}\n\n${'- Un punto con bastantes palabras\n'.repeat(30)}`,
  `# Tabla\n\n|A|B|C|\n|-|-|-|\n${`|${'COMPROMISO MÁXIMO '.repeat(4)}|1|texto normal|\n`.repeat(9)}`,
  `> ${'Una cita que no termina nunca. '.repeat(40)}\n\n1. ${'W'.repeat(200)}`,
]);

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'pauta-exports-'));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const runProgram = (name, args) =>
  execFileSync(name, args, { cwd: outputDirectory, encoding: 'utf8', stdio: 'pipe' });

/** Exports `markdown`, converts the file with LibreOffice and returns the path of the result. */
async function convertExport(markdown, format, targetFormat) {
  const buffer = await exportScript({ title: TITLE, markdown }, { format, locale: 'es' });
  writeFileSync(path.join(outputDirectory, `script.${format}`), buffer);
  const profile = `-env:UserInstallation=${pathToFileURL(path.join(outputDirectory, 'profile'))}`;
  runProgram('soffice', [profile, '--headless', '--convert-to', targetFormat, `script.${format}`]);
  return path.join(outputDirectory, `script.${targetFormat.split(':')[0]}`);
}

const readExport = async (...args) => readFileSync(await convertExport(...args), 'utf8');

const getParagraphs = (xml) =>
  [...xml.matchAll(/<text:p\b[^>]*(?<!\/)>(.*?)<\/text:p>/g)].map(([, content]) =>
    content
      .replace(/<[^>]+>/g, '')
      .replace(/&(lt|gt|amp);/g, (_, name) => ({ lt: '<', gt: '>', amp: '&' })[name]),
  );

describe('PPTX in LibreOffice Impress', () => {
  let slides;

  beforeAll(async () => {
    const xml = await readExport(MARKDOWN, 'pptx', 'fodp');
    slides = xml.match(/<draw:page [^]*?<\/draw:page>/g).map((page) => {
      const [content, notes] = page.split('<presentation:notes');
      return { content, notes };
    });
  });

  test('every slide has its speaker notes', () => {
    expect(slides.map(({ notes }) => getParagraphs(notes)[0])).toEqual(SPEAKER_TEXTS);
  });

  test('slide content is text', () => {
    expect(slides.map(({ content }) => getParagraphs(content))).toEqual([
      expect.arrayContaining(['Reunión del año', 'Renta baja aquí', 'Cerca']),
      expect.arrayContaining(['Costes', 'Ciudad', '4.200 €', 'Firmar']),
      expect.arrayContaining(['Solo texto.']),
    ]);
  });

  test('an item with mixed formatting is still a list item', () => {
    expect(slides[0].content.match(/<text:list-item>/g)).toHaveLength(2);
  });

  test('the words of dense slides are all inside the margins', async () => {
    const pdfPath = await convertExport(DENSE_MARKDOWN, 'pptx', 'pdf');
    const xml = runProgram('pdftotext', ['-bbox', pdfPath, '-']);
    const words = [...xml.matchAll(/yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(\D+?)</g)];
    const overflowingWords = words.filter(
      ([, top, right, bottom]) => Number(top) < 20 || Number(right) > 900 || Number(bottom) > 500,
    );
    expect(words.filter((word) => word[4] === 'palabras')).toHaveLength(30);
    expect(overflowingWords.map((word) => word[4])).toEqual([]);
  });
});

describe('DOCX in LibreOffice Writer', () => {
  let body;

  beforeAll(async () => {
    [, body] = (await readExport(MARKDOWN, 'docx', 'fodt')).split('<office:body>');
  });

  test('headings have heading styles', () => {
    expect(body).toMatch(/<text:h text:style-name="Heading_20_1" text:outline-level="1">Reunión/);
    expect(body).toMatch(/<text:h text:style-name="Heading_20_2" text:outline-level="2">Costes/);
  });

  test('items are list items', () => {
    const items = body.match(/<text:list-item[^]*?<\/text:list-item>/g);
    expect(items.flatMap(getParagraphs)).toEqual(['Renta baja aquí', 'Cerca', 'Firmar']);
  });

  test('the title, captions and speaker text are there', () => {
    expect(getParagraphs(body)).toEqual(
      expect.arrayContaining([TITLE, 'Diapositiva 2 · 1 s', '4.200 €', ...SPEAKER_TEXTS]),
    );
  });
});

describe('XLSX in LibreOffice Calc', () => {
  // Comma, double quote, UTF-8, from row 1, and quotes around text cells only.
  const CSV_FORMAT = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,true';

  test('each slide is a row, and a formula stays text', async () => {
    expect((await readExport(MARKDOWN, 'xlsx', CSV_FORMAT)).trim()).toBe(
      [
        '"Diapositiva","Título","Contenido","Texto del orador","Segundos"',
        `1,"Reunión  del año","• Renta baja aquí\n• Cerca","${SPEAKER_TEXTS[0]}",2`,
        '2,"Costes","Ciudad | Precio\nLisboa | 4.200 €\n1. Firmar","=1+1",1',
        '3,"Solo texto.",,"Solo texto. Nada más.",2',
      ].join('\n'),
    );
  });

  test('text past the cell limit of Excel continues in further cells', async () => {
    const csv = await readExport(`# A\n\n${'z'.repeat(40_000)}`, 'xlsx', CSV_FORMAT);
    expect(csv.match(/z+/g).map((text) => text.length)).toEqual([16_000, 16_000, 8000]);
  });
});

describe('HTML in Chromium', () => {
  let browser;
  let page;

  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: runProgram('which', ['chromium']).trim() });
    page = await browser.newPage({ viewport: { width: 360, height: 203 } });
  });

  afterAll(() => browser.close());

  test('the PDF has a page per slide, with its speaker text', async () => {
    await page.setContent(renderPrintHtml(parseSlides(MARKDOWN), { title: TITLE, locale: 'es' }));
    await page.pdf({ path: path.join(outputDirectory, 'print.pdf'), preferCSSPageSize: true });
    const pageTexts = runProgram('pdftotext', ['print.pdf', '-']).split('\f').slice(0, -1);
    expect(pageTexts).toEqual(SPEAKER_TEXTS.map((text) => expect.stringContaining(text)));
  });

  test.each([0, 1, 2])('the content of dense slide %i fits its frame', async (index) => {
    await page.setContent(renderSlideHtml(parseSlides(DENSE_MARKDOWN)[index], { locale: 'es' }));
    const { height } = await page.locator('.content').boundingBox();
    expect(height).toBeGreaterThan(100);
    expect(height).toBeLessThan(185);
  });
});
