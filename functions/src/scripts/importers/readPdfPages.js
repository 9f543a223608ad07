import { constants, inflateSync } from 'node:zlib';
import { getDocumentProxy } from 'unpdf';
import { MAX_SLIDE_COUNT } from '../../../domain/scripts/limits.js';
import { sumBy } from '../../../domain/sums.js';
import { DocumentError } from '../DocumentError.js';
import { assertScriptLength, createLimitError, MAX_PDF_EXPANDED_BYTES } from './importLimits.js';

const MAX_DICTIONARY_LENGTH = 2048;
const ICON_OR_BLANK_PATTERN = /^[\s\u{f0000}-\u{10ffff}]*$/u;
const UNREAD_STREAM_PATTERN = /\/Subtype\s*\/Image\b|\/Type\s*\/EmbeddedFile\b/;

/** Counts the bytes of each layer of deflate compression in `data`, up to about `maxLength`. */
function measureInflatedLength(data, maxLength) {
  let byteCount = 0;
  try {
    for (let layer = data; layer.length > 0 && byteCount <= maxLength; byteCount += layer.length) {
      layer = inflateSync(layer, {
        maxOutputLength: maxLength + 1,
        finishFlush: constants.Z_SYNC_FLUSH,
      });
    }
  } catch (error) {
    // Any other error means that `layer` is not compressed.
    if (error.code === 'ERR_BUFFER_TOO_LARGE') return Infinity;
  }
  return byteCount;
}

/** PDF.js inflates streams with no limit. Text extraction never reads images or attachments. */
function assertExpandedSize(buffer) {
  const text = buffer.toString('latin1');
  let remainingBytes = MAX_PDF_EXPANDED_BYTES;
  for (const match of text.matchAll(/(?<!end)stream\r?\n([^]*?)(?:endstream|$)/dg)) {
    const header = text.slice(Math.max(0, match.index - MAX_DICTIONARY_LENGTH), match.index);
    if (UNREAD_STREAM_PATTERN.test(header.split('obj').at(-1))) continue;
    remainingBytes -= measureInflatedLength(buffer.subarray(...match.indices[1]), remainingBytes);
    if (remainingBytes < 0) throw createLimitError(MAX_PDF_EXPANDED_BYTES, 'bytes');
  }
}

async function openPdf(buffer) {
  try {
    return await getDocumentProxy(new Uint8Array(buffer), { verbosity: 0 });
  } catch (error) {
    if (error.name !== 'PasswordException') throw error;
    throw new DocumentError('password_protected', 'The PDF requires a password.');
  }
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const spans = items
    .filter((item) => !ICON_OR_BLANK_PATTERN.test(item.str))
    .map(({ str: text, transform: [, , skewX, scaleY, x, y], width, fontName }) => {
      const [left, baseline] = viewport.convertToViewportPoint(x, y);
      const fontSize = Math.round(Math.hypot(skewX, scaleY) * 2) / 2;
      return { text, left, right: left + width, baseline, fontSize, fontName };
    });
  return { width: viewport.width, height: viewport.height, spans };
}

/**
 * Returns `{ width, height, spans }` for each page. Spans are in drawing order, as
 * `{ text, left, right, baseline, fontSize, fontName }` in points from the top left corner.
 */
export async function readPdfPages(buffer) {
  assertExpandedSize(buffer);
  const pdf = await openPdf(buffer);
  try {
    if (pdf.numPages > MAX_SLIDE_COUNT) throw createLimitError(MAX_SLIDE_COUNT, 'pages');
    const pages = [];
    let characterCount = 0;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await readPage(await pdf.getPage(pageNumber));
      characterCount += sumBy(page.spans, (span) => span.text.length);
      assertScriptLength(characterCount);
      pages.push(page);
    }
    return pages;
  } finally {
    await pdf.destroy();
  }
}
