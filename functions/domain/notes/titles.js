import { MAX_TITLE_LENGTH, titleSchema } from '../fields.js';

/** These characters delimit the parts of a wikilink. */
const RESERVED_CHARACTERS = /[[\]|#]/g;

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/** Titles with one key are the same title. Case and Unicode form are ignored, and accents are not. */
export const getTitleKey = (title) => collapseWhitespace(title).normalize('NFC').toLowerCase();

export const noteTitleSchema = titleSchema
  .overwrite(collapseWhitespace)
  .refine((title) => title.search(RESERVED_CHARACTERS) === -1, {
    params: { messageKey: 'notes.reservedCharacters' },
  });

function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\s\ud800-\udbff]+$/, '');
}

/** Returns `text` as a title that `noteTitleSchema` accepts, or an empty string. */
export const toNoteTitle = (text) =>
  truncateText(collapseWhitespace(text.replace(RESERVED_CHARACTERS, ' ')), MAX_TITLE_LENGTH);

/** Returns the first of `title`, `title (2)`, `title (3)`… for which `isTaken` is false. */
export function findUniqueTitle(title, isTaken) {
  let candidate = title;
  for (let number = 2; isTaken(candidate); number += 1) {
    const suffix = ` (${number})`;
    candidate = truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
