/** Letters that have no Unicode decomposition, as they are typed on a keyboard that lacks them. */
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Replaced first: most Spanish text is then ASCII, which Hermes converts and scans faster. */
const FREQUENT_CHARACTERS = ['\u0301', '\u0303', '¿'];

const NON_ASCII_PATTERN = /[^\0-\x7f]/;
/** Lower-case Greek and Cyrillic letters never change, and would match at every index. */
const REPLACEABLE_PATTERN = /[^\0-\x7fα-ρσ-ωа-я]/g;
const NON_ASCII_CODE_POINT_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7f]/g;

function memoize(computeValue) {
  const values = new Map();
  return (key) => values.get(key) ?? values.set(key, computeValue(key)).get(key);
}

const getReplacement = memoize((character) => {
  if (/[\u0300-\u036f\u00ad]/.test(character)) return '';
  return LETTER_REPLACEMENTS[character] ?? character.replace(/[^\p{L}\p{N}\p{M}]/u, ' ');
});

/**
 * Returns `text` in lower case, without accents or ligatures. Punctuation and symbols outside ASCII
 * become spaces. On Hermes, one `replaceAll` per distinct character is faster than a global pattern.
 */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  let folded = text.normalize('NFKD');
  for (const character of FREQUENT_CHARACTERS) {
    if (folded.includes(character))
      folded = folded.replaceAll(character, getReplacement(character));
  }
  if (!NON_ASCII_PATTERN.test(folded)) return folded.toLowerCase();
  folded = folded.toLowerCase();
  REPLACEABLE_PATTERN.lastIndex = 0;
  for (let match; (match = REPLACEABLE_PATTERN.exec(folded));) {
    const replacement = getReplacement(match[0]);
    if (replacement === match[0]) continue;
    folded = folded.replaceAll(match[0], replacement);
    REPLACEABLE_PATTERN.lastIndex = match.index;
  }
  return folded;
}

const getFoldedLength = memoize((character) => foldText(character).length);

/**
 * Converts the range `{ start, end }` of `foldText(text)` to a range of `text`. The result covers
 * whole characters, with their combining marks.
 */
export function toSourceRange(text, { start, end }) {
  const range = { start, end };
  let lengthDelta = 0;
  NON_ASCII_CODE_POINT_PATTERN.lastIndex = 0;
  for (let match; (match = NON_ASCII_CODE_POINT_PATTERN.exec(text));) {
    const foldedStart = match.index - lengthDelta;
    const foldedLength = getFoldedLength(match[0]);
    if (foldedStart > end || (foldedStart === end && foldedLength > 0)) break;
    lengthDelta += match[0].length - foldedLength;
    if (foldedStart <= start) {
      range.start = start < foldedStart + foldedLength ? match.index : start + lengthDelta;
    }
    range.end = Math.max(end + lengthDelta, match.index + match[0].length);
  }
  return range;
}
