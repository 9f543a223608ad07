import { getDropIndex } from './getDropIndex';

test.each([
  ['not moved', 0, 1],
  ['short of the middle of the next row', 49, 1],
  ['past the middle of the next row', 51, 2],
  ['past the middle of the previous row', -26, 0],
  ['beyond the last row', 900, 3],
  ['beyond the first row', -900, 0],
])('a row that is %s', (_, offsetY, expectedIndex) => {
  expect(getDropIndex([50, 50, 100, 50], 1, offsetY)).toBe(expectedIndex);
});
