/** Returns the index at which the row from `fromIndex` lands after a drag of `offsetY`, given each row's height. */
export function getDropIndex(heights, fromIndex, offsetY) {
  'worklet';
  const direction = Math.sign(offsetY);
  let index = fromIndex;
  let remainingOffset = Math.abs(offsetY);
  while (remainingOffset > heights[index + direction] / 2) {
    index += direction;
    remainingOffset -= heights[index];
  }
  return index;
}
