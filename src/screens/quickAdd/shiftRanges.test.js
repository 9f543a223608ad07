import { shiftRanges } from './shiftRanges';

test.each([
  ['stays when text is typed after it', 'plan Monday report', [{ start: 5, end: 11 }]],
  ['moves when text is typed before it', 'to plan Monday', [{ start: 8, end: 14 }]],
  ['is dropped when it is edited', 'plan Friday', []],
])('a range %s', (_, newText, expectedRanges) => {
  expect(shiftRanges([{ start: 5, end: 11 }], 'plan Monday', newText)).toEqual(expectedRanges);
});
