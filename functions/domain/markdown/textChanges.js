/** Returns the `{ start, end }` offsets of the lines that `selection` touches, without the last newline. */
export function getLineRange(text, { start, end }) {
  const newlineOffset = text.indexOf('\n', end);
  return {
    start: start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1,
    end: newlineOffset === -1 ? text.length : newlineOffset,
  };
}

export const createCaret = (offset) => ({ start: offset, end: offset });

export const replaceRange = (text, { start, end }, replacement) =>
  text.slice(0, start) + replacement + text.slice(end);

/**
 * Returns the smallest change from `previousText` to `text`: `[start, previousEnd)` became
 * `[start, end)`. Inside a run of equal characters, `start` is the candidate nearest `hintOffset`.
 */
export function findChange(previousText, text, hintOffset = Infinity) {
  const commonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  const maxSuffixLength = commonLength - Math.min(prefixLength, hintOffset);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previousText[previousText.length - 1 - suffixLength] === text[text.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return {
    start: Math.min(prefixLength, commonLength - suffixLength),
    previousEnd: previousText.length - suffixLength,
    end: text.length - suffixLength,
  };
}

/** Returns the offset in `text` that corresponds to `offset` in `previousText`. */
export function mapOffset(previousText, text, offset) {
  const { start, previousEnd, end } = findChange(previousText, text);
  if (offset <= start) return offset;
  if (offset >= previousEnd) return offset + end - previousEnd;

  // There are changes on both sides of `offset`, so look for its line between them.
  const lineRange = getLineRange(previousText, createCaret(offset));
  const line = previousText.slice(lineRange.start, lineRange.end);
  const [nearestStart] = [
    text.indexOf(line, lineRange.start),
    text.lastIndexOf(line, lineRange.start),
  ]
    .filter((lineStart) => lineStart !== -1)
    .sort(
      (first, second) => Math.abs(first - lineRange.start) - Math.abs(second - lineRange.start),
    );
  return nearestStart === undefined
    ? Math.min(offset, end)
    : nearestStart + offset - lineRange.start;
}
