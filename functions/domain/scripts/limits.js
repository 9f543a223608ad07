/** A script is one Firestore document. */
export const MAX_SCRIPT_LENGTH = 300_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
/** Applies to the pages of an imported PDF and to the slides of an Office export. */
export const MAX_SLIDE_COUNT = 1000;
