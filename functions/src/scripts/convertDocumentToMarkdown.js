import { MAX_IMPORT_BYTES } from '../../domain/scripts/limits.js';
import { joinSlides, splitSlides } from '../../domain/scripts/splitSlides.js';
import { DocumentError } from './DocumentError.js';
import { assertScriptLength } from './importers/importLimits.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
const MAX_PDF_HEADER_OFFSET = 1024;

const hasSignature = (buffer, signature) => buffer.subarray(0, signature.length).equals(signature);

async function loadConverter(buffer, fileName) {
  if (hasSignature(buffer, ZIP_SIGNATURE)) {
    return (await import('./importers/convertDocx.js')).convertDocx;
  }
  if (buffer.subarray(0, MAX_PDF_HEADER_OFFSET).includes('%PDF-')) {
    return (await import('./importers/convertPdf.js')).convertPdf;
  }
  // Word 97-2003 documents and encrypted DOCX files are both compound files.
  if (hasSignature(buffer, COMPOUND_FILE_SIGNATURE)) {
    throw buffer.includes(ENCRYPTED_STREAM_NAME)
      ? new DocumentError('password_protected', 'The Office package is encrypted.')
      : new DocumentError('unsupported_file', 'The file is in a binary Office format.');
  }
  const code = /\.(docx|pdf)$/i.test(fileName) ? 'damaged_file' : 'unsupported_file';
  throw new DocumentError(code, 'The file has neither a DOCX nor a PDF signature.');
}

/**
 * Converts a DOCX or PDF file to the Markdown of a script. Throws a `DocumentError` whose `code` is
 * `no_text`, `password_protected`, `file_too_large`, `damaged_file`, `unsupported_file` or
 * `expanded_too_large`.
 */
export async function convertDocumentToMarkdown(buffer, { fileName }) {
  if (buffer.length > MAX_IMPORT_BYTES) {
    const message = `The file has ${buffer.length} bytes; the limit is ${MAX_IMPORT_BYTES}.`;
    throw new DocumentError('file_too_large', message);
  }
  const convertFile = await loadConverter(buffer, fileName);
  const rawMarkdown = await convertFile(buffer).catch((error) => {
    if (error instanceof DocumentError) throw error;
    throw new DocumentError('damaged_file', 'The file could not be parsed.', { cause: error });
  });
  const slides = splitSlides(rawMarkdown.replace(/\u00ad/g, '').normalize('NFC'));
  const markdown = joinSlides(slides.map((slide) => slide.source));
  if (!/[\p{L}\p{N}]/u.test(markdown)) throw new DocumentError('no_text', 'The file has no text.');
  assertScriptLength(markdown.length);
  return markdown;
}
