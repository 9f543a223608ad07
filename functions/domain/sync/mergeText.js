import { diff3Merge } from 'node-diff3';

/** If `extendedLines` only adds lines around `baseLines`, returns it with `editedLines` in their position. */
function mergeAdjacentInsertion(baseLines, extendedLines, editedLines) {
  const start = [0, extendedLines.length - baseLines.length].find((offset) =>
    baseLines.every((line, index) => line === extendedLines[offset + index]),
  );
  if (start === undefined) return null;
  return [
    ...extendedLines.slice(0, start),
    ...editedLines,
    ...extendedLines.slice(start + baseLines.length),
  ];
}

/** Merges one conflict region line by line. Returns null when both sides changed the same line. */
function mergeRegion({ a: preferredLines, o: baseLines, b: otherLines }) {
  const isInsertion = baseLines.every((line) => line === '');
  if (isInsertion) return [...otherLines, ...preferredLines];
  if (preferredLines.length !== baseLines.length || otherLines.length !== baseLines.length) {
    return (
      mergeAdjacentInsertion(baseLines, preferredLines, otherLines) ??
      mergeAdjacentInsertion(baseLines, otherLines, preferredLines)
    );
  }
  const mergedLines = baseLines.map((baseLine, index) => {
    const [preferredLine, otherLine] = [preferredLines[index], otherLines[index]];
    if (preferredLine === baseLine) return otherLine;
    return otherLine === baseLine || otherLine === preferredLine ? preferredLine : null;
  });
  return mergedLines.includes(null) ? null : mergedLines;
}

/**
 * Three-way merge by line. Where both sides changed the same lines, the result holds those of
 * `preferredText` and `hasConflict` is true.
 */
export function mergeText({ baseText, preferredText, otherText }) {
  if (otherText === baseText || otherText === preferredText) {
    return { text: preferredText, hasConflict: false };
  }
  if (preferredText === baseText) return { text: otherText, hasConflict: false };

  let hasConflict = false;
  const regions = diff3Merge(
    preferredText.split('\n'),
    baseText.split('\n'),
    otherText.split('\n'),
  );
  const lines = regions.flatMap(({ ok, conflict }) => {
    if (ok) return ok;
    const mergedLines = mergeRegion(conflict);
    hasConflict ||= mergedLines === null;
    return mergedLines ?? conflict.a;
  });
  return { text: lines.join('\n'), hasConflict };
}
