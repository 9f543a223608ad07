import fc from 'fast-check';
import { MAX_SLIDE_COUNT } from '../../domain/scripts/limits.js';
import { parseSlides } from '../../domain/scripts/parseSlides.js';
import { joinSlides } from '../../domain/scripts/splitSlides.js';
import { convertDocumentToMarkdown } from './convertDocumentToMarkdown.js';
import { exportScript } from './exportScript.js';

const SLIDE_SOURCES = [
  '# Reunión\n\nTexto del **año** con un [enlace](https://example.com/a).',
  '# One\n\n# Two top headings',
  'Only a paragraph,\non two lines.',
  '1. One\n   - Nested\n2. Two',
  '| a | b |\n| --- | --- |\n| 1 |  |',
  '> A quote',
  '```\nfirst\n---\n  last\n```',
];

const exportDocx = (markdown) =>
  exportScript({ title: 'Guion', markdown }, { format: 'docx', locale: 'es' });
const exportAndImport = async (markdown) =>
  convertDocumentToMarkdown(await exportDocx(markdown), { fileName: 'a.docx' });

test('export to DOCX then import returns the same slides', async () => {
  const sourceLists = fc.array(fc.constantFrom(...SLIDE_SOURCES), { minLength: 1 });
  const property = fc.asyncProperty(sourceLists, async (sources) => {
    expect(await exportAndImport(joinSlides(sources))).toBe(joinSlides(sources));
  });
  await fc.assert(property, { seed: 1, numRuns: 10, examples: [[SLIDE_SOURCES]] });
});

test.each(['#', '-', '***', '![](a.png)'])(
  'export then import keeps the slide %j, which has no text',
  async (source) => {
    expect(parseSlides(await exportAndImport(joinSlides(['A', source, 'B'])))).toHaveLength(3);
  },
);

test.each([
  ['no_text', ' \n---\n'],
  ['too_many_slides', 'a\n---\n'.repeat(MAX_SLIDE_COUNT + 1)],
])('export is refused with %s', async (code, markdown) => {
  await expect(exportDocx(markdown)).rejects.toMatchObject({ code });
});
