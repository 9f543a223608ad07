import fc from 'fast-check';
import { mergeText } from './mergeText.js';

test.each([
  ['different paragraphs', 'a\n\nb', 'A\n\nb', 'a\n\nB', 'A\n\nB'],
  ['adjacent lines', 'a\nb', 'A\nb', 'a\nB', 'A\nB'],
  ['lines appended on both sides', 'a', 'a\nc', 'a\nb', 'a\nb\nc'],
  ['text typed into an empty field on both sides', '', 'b', 'a', 'a\nb'],
  ['a deletion and a distant edit', 'a\nb\nc', 'b\nc', 'a\nb\nC', 'b\nC'],
  [
    'an edited line and a line added below it',
    '- [ ] a',
    '- [x] a',
    '- [ ] a\n- [ ] b',
    '- [x] a\n- [ ] b',
  ],
  ['the same edit on both sides', 'a', 'A', 'A', 'A'],
])('merges %s without a conflict', (_, baseText, preferredText, otherText, text) => {
  expect(mergeText({ baseText, preferredText, otherText })).toEqual({ text, hasConflict: false });
});

test('a conflict keeps the preferred line and the other edits of both sides', () => {
  const result = mergeText({ baseText: 'a\n\nb', preferredText: 'x\n\nb', otherText: 'y\n\nB' });

  expect(result).toEqual({ text: 'x\n\nB', hasConflict: true });
});

test('a merge drops no line that either side still holds, unless the other side removed it', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(6), fc.nat(1), fc.boolean()), { maxLength: 4 });
  function editLines(baseLines, edits, sideName) {
    const lines = [...baseLines];
    edits.forEach(([index, removalCount, isInserted], editIndex) =>
      lines.splice(index, removalCount, ...(isInserted ? [`${sideName}${editIndex}`] : [])),
    );
    return lines;
  }
  const baseLines = ['a', 'b', 'c', 'd', 'e'];

  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, (preferredEdits, otherEdits) => {
      const preferredLines = editLines(baseLines, preferredEdits, 'preferred');
      const otherLines = editLines(baseLines, otherEdits, 'other');

      const { text, hasConflict } = mergeText({
        baseText: baseLines.join('\n'),
        preferredText: preferredLines.join('\n'),
        otherText: otherLines.join('\n'),
      });

      const reachableLines = [...text.split('\n'), ...(hasConflict ? otherLines : [])];
      const expectedLines = [...preferredLines, ...otherLines].filter(
        (line) =>
          !baseLines.includes(line) || (preferredLines.includes(line) && otherLines.includes(line)),
      );
      expect(reachableLines).toEqual(expect.arrayContaining(expectedLines));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
