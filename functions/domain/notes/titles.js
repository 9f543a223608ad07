import { MAX_TITLE_LENGTH, titleSchema } from '../fields.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';
import { truncateText } from '../text/truncateText.js';

/** These characters delimit the parts of a wikilink. */
const RESERVED_CHARACTERS = /[[\]|#]/g;

/** Titles with one key are the same title. Case and Unicode form are ignored, and accents are not. */
export const getTitleKey = (title) => collapseWhitespace(title).normalize('NFC').toLowerCase();

export const noteTitleSchema = titleSchema
  .overwrite(collapseWhitespace)
  .refine((title) => title.search(RESERVED_CHARACTERS) === -1, {
    params: { messageKey: 'notes.reservedCharacters' },
  });

const truncateTitle = (text, maxLength) => truncateText(text, maxLength).trimEnd();

/** Returns `text` as a title that `noteTitleSchema` accepts, or an empty string. */
export const toNoteTitle = (text) =>
  truncateTitle(collapseWhitespace(text.replace(RESERVED_CHARACTERS, ' ')), MAX_TITLE_LENGTH);

/** Returns the first of `title`, `title (2)`, `title (3)`… for which `isTaken` is false. */
export function findUniqueTitle(title, isTaken) {
  let candidate = title;
  for (let number = 2; isTaken(candidate); number += 1) {
    const suffix = ` (${number})`;
    candidate = truncateTitle(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
