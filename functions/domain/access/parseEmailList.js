import { emailSchema } from '../fields.js';

const TOKEN_SEPARATOR = /[\s,;<>()[\]"“”]+/;
const TOKEN_AFFIXES = /^(?:mailto:|')+|[.']$/gi;
/** Three labels or more, as in an address typed with a dot for its `@`. */
const DOTTED_TOKEN = /^[\w-]{2,}(\.[\w-]{2,}){2,}$/;
/** One invalid entry refuses the list, and each costs an Error. */
const MAX_INVALID_ENTRY_COUNT = 100;

const listCandidates = (line) =>
  line
    .split(TOKEN_SEPARATOR)
    .map((token) => token.replace(TOKEN_AFFIXES, ''))
    .filter((token) => token.includes('@') || DOTTED_TOKEN.test(token));

/**
 * Reads addresses as typed, or as copied from a mail's header or a spreadsheet. Returns the distinct
 * `emails` and the `invalidEntries`. The first of several lines may be a heading with no address.
 */
export function parseEmailList(text) {
  const lines = text
    .replace(/\p{Cf}/gu, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => /[^\s,;]/.test(line));
  const entries = lines.flatMap((line, lineIndex) => {
    const candidates = listCandidates(line);
    const canBeHeading = lineIndex === 0 && lines.length > 1;
    return candidates.length > 0 || canBeHeading ? candidates : [line];
  });

  const emails = new Set();
  const invalidEntries = [];
  for (const entry of entries) {
    const { success, data: email } = emailSchema.safeParse(entry);
    if (success) emails.add(email);
    else invalidEntries.push(entry);
    if (invalidEntries.length === MAX_INVALID_ENTRY_COUNT) break;
  }
  return { emails: [...emails], invalidEntries };
}
