import fc from 'fast-check';
import { comparePositions, planInsertion } from './positions.js';

const buildSiblings = (...positions) =>
  positions.map((position, index) => ({ id: `item-${index}`, position }));

test('an item between two neighbours takes their midpoint', () => {
  expect(planInsertion(buildSiblings(10, 20), 1)).toEqual({ position: 15, renumberedSiblings: [] });
});

test('a gap below 1e-6 renumbers the siblings around the item', () => {
  expect(planInsertion(buildSiblings(1, 1.000001), 1)).toEqual({
    position: 2048,
    renumberedSiblings: buildSiblings(1024, 3072),
  });
});

test('any sequence of insertions sorts in the order of insertion indexes', () => {
  const indexes = fc.array(fc.nat(2), { minLength: 80, maxLength: 120 });
  const property = fc.property(indexes, (insertionIndexes) => {
    let items = [];
    const expectedIds = [];
    insertionIndexes.forEach((requestedIndex, step) => {
      const index = Math.min(Math.max(requestedIndex, step % 20 ? 1 : 0), items.length);
      const { position, renumberedSiblings } = planInsertion(items, index);
      const siblings = renumberedSiblings.length > 0 ? renumberedSiblings : items;
      items = [...siblings, { id: `item-${step}`, position }].sort(comparePositions);
      expectedIds.splice(index, 0, `item-${step}`);
    });
    expect(items.map((item) => item.id)).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
