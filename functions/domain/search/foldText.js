/** Letters that have no Unicode decomposition, as they are typed on a keyboard that lacks them. */
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Matches each character that folding may change: not ASCII, nor unaccented Greek or Cyrillic. */
const FOLDABLE_PATTERN = /[^\0-\x7fα-ρσ-ωа-ик-я]/g;

const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const folded = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u00ad]/g, '')
      .replace(/./g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .replace(/[^\p{L}\p{N}\p{M}]/gu, ' ');
    foldedCharacters.set(character, folded);
  }
  return foldedCharacters.get(character);
}

/**
 * Returns `text` in lower case, without accents or ligatures. Punctuation and symbols outside ASCII
 * become spaces. One `replaceAll` per distinct character is about three times as fast on Hermes as
 * normalizing the text and removing its marks.
 */
export function foldText(text) {
  let folded = text.toLowerCase();
  FOLDABLE_PATTERN.lastIndex = 0;
  for (let match; (match = FOLDABLE_PATTERN.exec(folded));) {
    const replacement = foldCharacter(match[0]);
    if (replacement === match[0]) continue;
    folded = folded.replaceAll(match[0], replacement);
    FOLDABLE_PATTERN.lastIndex = match.index + replacement.length;
  }
  return folded;
}

/**
 * Converts the range `{ start, end }` of `foldText(text)` to a range of `text`. The result covers
 * whole characters, with their combining marks.
 */
export function toSourceRange(text, { start, end }) {
  const range = { start, end };
  let lengthDelta = 0;
  FOLDABLE_PATTERN.lastIndex = 0;
  for (let match; (match = FOLDABLE_PATTERN.exec(text));) {
    const foldedStart = match.index - lengthDelta;
    const foldedLength = foldCharacter(match[0]).length;
    if (foldedStart > end || (foldedStart === end && foldedLength > 0)) break;
    lengthDelta += 1 - foldedLength;
    if (foldedStart <= start) {
      range.start = start < foldedStart + foldedLength ? match.index : start + lengthDelta;
    }
    range.end = Math.max(end + lengthDelta, match.index + 1);
  }
  return range;
}
