const POSITION_STEP = 1024;
const MIN_POSITION_GAP = 1e-6;

export const comparePositions = (first, second) =>
  first.position - second.position || (first.id < second.id ? -1 : 1);

function getPositionBetween(previous, next) {
  if (previous && next) return (previous.position + next.position) / 2;
  if (previous) return previous.position + POSITION_STEP;
  return next ? next.position - POSITION_STEP : POSITION_STEP;
}

export const getFirstPosition = (siblings) => getPositionBetween(undefined, siblings[0]);

export const getLastPosition = (siblings) => getPositionBetween(siblings.at(-1), undefined);

/**
 * Inserts an item at `index` of the sorted `siblings`, which exclude the item. Returns its
 * `position`, and `renumberedSiblings` as `{ id, position }` when the gap became too small.
 */
export function planInsertion(siblings, index) {
  const [previous, next] = [siblings[index - 1], siblings[index]];
  const position = getPositionBetween(previous, next);
  if (!previous || position - previous.position >= MIN_POSITION_GAP) {
    return { position, renumberedSiblings: [] };
  }
  return {
    position: (index + 1) * POSITION_STEP,
    renumberedSiblings: siblings.map(({ id }, siblingIndex) => ({
      id,
      position: (siblingIndex + (siblingIndex < index ? 1 : 2)) * POSITION_STEP,
    })),
  };
}
