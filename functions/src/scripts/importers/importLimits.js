import { MAX_SCRIPT_LENGTH } from '../../../domain/scripts/limits.js';
import { DocumentError } from '../DocumentError.js';

/** Decompressed bytes, images excluded. Parsing XML takes many times its size in memory. */
export const MAX_DOCX_EXPANDED_BYTES = 16 * 1024 * 1024;
/** A parsed element takes about 1 KB, however few bytes it has in the file. */
export const MAX_DOCX_ELEMENT_COUNT = 300_000;
export const MAX_PDF_EXPANDED_BYTES = 64 * 1024 * 1024;

export function createLimitError(limit, unit) {
  return new DocumentError('expanded_too_large', `The file expands past ${limit} ${unit}.`);
}

export function assertScriptLength(characterCount) {
  if (characterCount > MAX_SCRIPT_LENGTH) throw createLimitError(MAX_SCRIPT_LENGTH, 'characters');
}
