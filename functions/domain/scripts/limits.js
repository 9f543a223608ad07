/** A script is one Firestore document. */
export const MAX_SCRIPT_LENGTH = 300_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
/** Applies to the pages of an imported PDF and to the slides of an Office export. */
export const MAX_SLIDE_COUNT = 1000;

/** The values that the message of each refusal, `errors.document_<code>`, can show. */
export const LIMIT_VALUES = {
  maxMegabytes: MAX_IMPORT_BYTES / 1024 / 1024,
  maxThousandCharacters: MAX_SCRIPT_LENGTH / 1000,
  maxSlideCount: MAX_SLIDE_COUNT,
};
