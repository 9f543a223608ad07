/** Returns `ranges` of `oldText` as ranges of `newText`, without those that the edit touched. */
export function shiftRanges(ranges, oldText, newText) {
  const lengthChange = newText.length - oldText.length;
  return ranges.flatMap(({ start, end }) => {
    if (newText.startsWith(oldText.slice(0, end))) return [{ start, end }];
    return newText.endsWith(oldText.slice(start))
      ? [{ start: start + lengthChange, end: end + lengthChange }]
      : [];
  });
}
