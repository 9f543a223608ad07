import { Readable } from 'node:stream';
import JSZip from 'jszip';
import mammoth from 'mammoth';
import { sumBy } from '../../../domain/sums.js';
import { DocumentError } from '../DocumentError.js';
import { DOCX_STYLE_NAMES } from '../docxStyleNames.js';
import { convertHtmlToMarkdown } from './convertHtmlToMarkdown.js';
import {
  assertScriptLength,
  createLimitError,
  MAX_DOCX_ELEMENT_COUNT,
  MAX_DOCX_EXPANDED_BYTES,
} from './importLimits.js';

const HEADING_STYLE_PREFIXES = ['Título', 'Titulo', 'Encabezado', 'Titre', 'Titolo', 'Überschrift'];
const QUOTE_STYLE_NAMES = [
  DOCX_STYLE_NAMES.quote,
  'Intense Quote',
  'Block Quotation',
  'Quotations',
  'Cita',
  'Cita destacada',
];
const PAGE_BREAK_PARAGRAPH = { type: 'paragraph', styleName: 'Pauta Page Break', children: [] };

const mapStyle = (styleName, htmlPath) => `p[style-name='${styleName}'] => ${htmlPath}`;

const STYLE_MAP = [
  ...['Title', 'Título', 'Titulo'].map((name) => mapStyle(name, 'h1:fresh')),
  ...HEADING_STYLE_PREFIXES.flatMap((prefix) =>
    [1, 2, 3, 4, 5, 6].map((level) => mapStyle(`${prefix} ${level}`, `h${level}:fresh`)),
  ),
  ...QUOTE_STYLE_NAMES.map((name) => mapStyle(name, 'blockquote > p:fresh')),
  mapStyle(DOCX_STYLE_NAMES.code, "pre:separator('\\n')"),
  mapStyle(DOCX_STYLE_NAMES.scriptTitle, '!'),
  mapStyle(DOCX_STYLE_NAMES.scriptSummary, '!'),
  mapStyle(DOCX_STYLE_NAMES.slideCaption, 'header:fresh'),
  mapStyle(PAGE_BREAK_PARAGRAPH.styleName, 'hr:fresh'),
  "br[type='page'] => br",
  "br[type='column'] => br",
];

/** Copies the XML parts to a new archive. It counts real bytes, since declared sizes can be false. */
async function extractXmlParts(buffer) {
  const archive = await JSZip.loadAsync(buffer);
  if (archive.file(/^word\//).length === 0) {
    throw new DocumentError('unsupported_file', 'The ZIP archive has no word/ directory.');
  }
  const xmlArchive = new JSZip();
  let byteCount = 0;
  let elementCount = 0;
  for (const part of archive.file(/\.(xml|rels)$/i)) {
    const chunks = [];
    for await (const chunk of new Readable().wrap(part.nodeStream())) {
      byteCount += chunk.length;
      if (byteCount > MAX_DOCX_EXPANDED_BYTES) {
        throw createLimitError(MAX_DOCX_EXPANDED_BYTES, 'bytes');
      }
      chunks.push(chunk);
    }
    const xml = Buffer.concat(chunks);
    elementCount += xml.toString('latin1').match(/<(?!\/)/g)?.length ?? 0;
    if (elementCount > MAX_DOCX_ELEMENT_COUNT) {
      throw createLimitError(MAX_DOCX_ELEMENT_COUNT, 'XML elements');
    }
    xmlArchive.file(part.name, xml);
  }
  return xmlArchive;
}

/** mammoth ignores `gridBefore`, so a row that starts late would shift its cells to the left. */
async function padLateRows(archive) {
  for (const part of archive.file(/^word\/document\d*\.xml$/)) {
    const xml = (await part.async('string')).replace(
      /<w:gridBefore w:val="([1-9]\d?)"[^]{0,1000}?<\/w:trPr>/g,
      '$&<w:tc><w:tcPr><w:gridSpan w:val="$1"/></w:tcPr><w:p/></w:tc>',
    );
    archive.file(part.name, xml);
  }
}

/** Maps a template's own heading styles: those with an outline level or based on a heading. */
async function mapCustomHeadingStyles(archive) {
  const xml = (await archive.file('word/styles.xml')?.async('string')) ?? '';
  return xml.split('</w:style>').flatMap((style) => {
    const name = /<w:name w:val="([^"'\\]+)"/.exec(style)?.[1];
    const outlineLevel = /<w:outlineLvl w:val="(\d)"/.exec(style)?.[1];
    const baseLevel = /<w:basedOn w:val="(?:Heading|Ttulo)(\d)"/.exec(style)?.[1];
    const level = outlineLevel ? Number(outlineLevel) + 1 : Number(baseLevel);
    return name && level <= 6 ? mapStyle(name, `h${level}:fresh`) : [];
  });
}

const listLeaves = (element) => element.children?.flatMap(listLeaves) ?? [element];

/** A page break sits inside a paragraph, but a slide can only end before or after one. */
function hoistPageBreak(element) {
  if (element.type !== 'paragraph') return [element];
  const leaves = listLeaves(element).filter((leaf) => leaf.value || leaf.breakType === 'page');
  const breakIndex = leaves.findIndex((leaf) => leaf.breakType === 'page');
  if (breakIndex < 0) return [element];
  return breakIndex === 0 ? [PAGE_BREAK_PARAGRAPH, element] : [element, PAGE_BREAK_PARAGRAPH];
}

function transformDocument(document) {
  assertScriptLength(sumBy(listLeaves(document), (leaf) => leaf.value?.length ?? 0));
  return { ...document, children: document.children.flatMap(hoistPageBreak) };
}

export async function convertDocx(buffer) {
  const archive = await extractXmlParts(buffer);
  await padLateRows(archive);
  const { value: html } = await mammoth.convertToHtml(
    { buffer: await archive.generateAsync({ type: 'nodebuffer' }) },
    {
      styleMap: [...STYLE_MAP, ...(await mapCustomHeadingStyles(archive))],
      includeEmbeddedStyleMap: false,
      transformDocument,
      convertImage: mammoth.images.imgElement(() => ({})),
    },
  );
  return convertHtmlToMarkdown(html);
}
