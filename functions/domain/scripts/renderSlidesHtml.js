import escapeHtml from 'escape-html';
import { formatSlideCaption, LABELS_BY_LOCALE } from './documentLabels.js';
import { getItemMarker } from './parseBlocks.js';
import {
  BLOCK_GAP_EM,
  CELL_PADDING_EM,
  COLORS,
  fitBlocks,
  FONT_SCALES,
  getColumnFractions,
  getIndentEm,
  getMarkerWidthEm,
  INDENT_EM,
  LINE_HEIGHT_EM,
  SLIDE_MARGIN_X,
  SLIDE_WIDTH,
} from './slideLayout.js';

const TAG_BY_STYLE = { bold: 'strong', italic: 'em', strike: 's', code: 'code' };
const TAG_BY_BLOCK_TYPE = { title: 'h1', heading: 'h2', quote: 'blockquote' };

/** Container query units make a slide scale with its element, with no script. */
const toSlideUnits = (points) => `${((points * 100) / SLIDE_WIDTH).toFixed(3)}cqw`;

const SLIDE_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: Inter, -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
.slide { container-type: inline-size; aspect-ratio: 16 / 9; display: flex; align-items: center; overflow: hidden; color: #${COLORS.white}; background: linear-gradient(135deg, #${COLORS.gradientStart}, #${COLORS.gradientEnd}); }
.content { width: 100%; padding: 0 ${toSlideUnits(SLIDE_MARGIN_X)}; line-height: ${LINE_HEIGHT_EM}; white-space: pre-wrap; }
.content > :not(:last-child) { margin-bottom: ${BLOCK_GAP_EM}em; }
${Object.entries(FONT_SCALES)
  .map(([type, scale]) => `.${type} { font-size: ${scale}em; }`)
  .join('\n')}
.title { font-weight: 700; letter-spacing: -0.02em; }
.heading, .sentence { font-weight: 600; }
.marker { display: inline-block; white-space: nowrap; }
.quote { padding-left: ${INDENT_EM - 0.15}em; border-left: 0.15em solid #${COLORS.accent}; font-style: italic; }
.table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING_EM}em; text-align: left; vertical-align: top; }
th { color: #${COLORS.gradientEnd}; background: #${COLORS.primaryContainer}; }
tr:nth-child(even) { background: rgba(0, 0, 0, 0.16); }
code { font-family: ui-monospace, Menlo, 'Liberation Mono', monospace; line-height: 1; }`;

const PRESENTATION_CSS = `
body { height: 100vh; display: flex; align-items: center; justify-content: center; overflow: hidden; background: #000; -webkit-user-select: none; user-select: none; }
.slide { width: min(100vw, 100vh * 16 / 9); }`;

const PRINT_CSS = `
@page { size: A4; margin: 18mm; }
body { color: #${COLORS.text}; }
section + section { break-before: page; }
header { display: flex; justify-content: space-between; gap: 16pt; margin-bottom: 10pt; font-size: 10pt; color: #${COLORS.secondaryText}; }
header strong { color: #${COLORS.primary}; }
header span { white-space: nowrap; }
.slide { border-radius: 12pt; break-inside: avoid; }
h3 { margin: 22pt 0 8pt; padding-bottom: 6pt; border-bottom: 1pt solid #${COLORS.outline}; font-size: 10pt; color: #${COLORS.secondaryText}; }
section > p { margin-bottom: 10pt; font-size: 13pt; line-height: 1.55; white-space: pre-line; }`;

// A link renders as its text, so a tap cannot navigate the presentation away.
function renderRun(run) {
  return Object.entries(TAG_BY_STYLE).reduce(
    (html, [style, tag]) => (run[style] ? `<${tag}>${html}</${tag}>` : html),
    escapeHtml(run.text),
  );
}

const renderRuns = (runs) => runs.map(renderRun).join('');

function renderTable({ rows: [headerRow, ...bodyRows], rows }) {
  const headerCells = getColumnFractions(rows).map(
    (fraction, index) =>
      `<th style="width:${(fraction * 100).toFixed(2)}%">${renderRuns(headerRow[index])}</th>`,
  );
  const bodyCells = bodyRows.map((row) => row.map((runs) => `<td>${renderRuns(runs)}</td>`));
  const rowsHtml = [headerCells, ...bodyCells].map((cells) => `<tr>${cells.join('')}</tr>`);
  return `<table class="table">${rowsHtml.join('')}</table>`;
}

function renderItem(item) {
  const width = `${getMarkerWidthEm(item)}em`;
  const marker = `<span class="marker" style="width:${width};margin-left:-${width}">${getItemMarker(item)}</span>`;
  return `<p class="item" style="padding-left:${getIndentEm(item)}em">${marker}${renderRuns(item.runs)}</p>`;
}

function renderBlock(block) {
  if (block.type === 'table') return renderTable(block);
  if (block.type === 'item') return renderItem(block);
  const tag = TAG_BY_BLOCK_TYPE[block.type] ?? 'p';
  return `<${tag} class="${block.type}">${renderRuns(block.runs)}</${tag}>`;
}

function renderSlide({ content }) {
  const fontSize = toSlideUnits(fitBlocks(content).baseFontSize);
  return `<div class="slide"><div class="content" style="font-size:${fontSize}">${content.map(renderBlock).join('')}</div></div>`;
}

function renderDocument({ title, locale, css, body }) {
  return `<!doctype html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${SLIDE_CSS}${css}</style>
</head>
<body>${body}</body>
</html>`;
}

/** Returns an HTML document that shows one slide as large as the viewport allows. */
export function renderSlideHtml(slide, { locale }) {
  const body = renderSlide(slide);
  return renderDocument({ title: slide.title, locale, css: PRESENTATION_CSS, body });
}

/** Returns the HTML of the PDF export: an A4 page per slide, with its speaker text below. */
export function renderPrintHtml(slides, { title, locale }) {
  const sections = slides.map((slide, index) => {
    const header = `<header><strong>${escapeHtml(title)}</strong><span>${formatSlideCaption(slide, index, locale)}</span></header>`;
    const heading = slide.speakerText ? `<h3>${LABELS_BY_LOCALE[locale].speakerText}</h3>` : '';
    const paragraphs = slide.blocks
      .filter((block) => block.type === 'paragraph')
      .map((block) => `<p>${renderRuns(block.runs)}</p>`);
    return `<section>${header}${renderSlide(slide)}${heading}${paragraphs.join('')}</section>`;
  });
  return renderDocument({ title, locale, css: PRINT_CSS, body: sections.join('\n') });
}
