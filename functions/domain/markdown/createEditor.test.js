import fc from 'fast-check';
import { createEditor } from './createEditor.js';
import { getSegmentOffset, realignSegments, splitIntoSegments } from './segments.js';
import { createCaret, replaceRange } from './textChanges.js';

const LONG_TEXT = Array.from({ length: 2000 }, (_, index) => `Line ${index} of a long note`).join(
  '\n',
);

/** Opens an editor with the caret at the `‸` of `markedText`. */
function openEditor(markedText) {
  const clock = { time: 0, now: () => clock.time };
  const editor = createEditor({ text: markedText.replace('‸', ''), clock });
  const { segments } = editor.getState();
  const caretOffset = markedText.indexOf('‸');
  const segmentIndex = segments.findLastIndex(
    (_, index) => getSegmentOffset(segments, index) <= caretOffset,
  );
  editor.focusSegment(segmentIndex);
  editor.changeSelection(
    segmentIndex,
    createCaret(caretOffset - getSegmentOffset(segments, segmentIndex)),
  );
  return {
    ...editor,
    clock,
    insertText(text) {
      const state = editor.getState();
      editor.typeText(
        state.activeIndex,
        replaceRange(state.segments[state.activeIndex], state.selection, text),
      );
    },
    getMarkedText() {
      const state = editor.getState();
      const offset = getSegmentOffset(state.segments, state.activeIndex) + state.selection.end;
      return replaceRange(state.text, createCaret(offset), '‸');
    },
  };
}

test.each([
  ['- a‸', '- a\n- ‸'],
  ['- a‸\n\nb', '- a\n- ‸\n\nb'],
  ['- a\n‸', '- a\n\n‸'],
  ['  * a‸b', '  * a\n  * ‸b'],
  ['9. a‸', '9. a\n10. ‸'],
  ['- [x] a‸', '- [x] a\n- [ ] ‸'],
  ['- a\n- ‸', '- a\n\n‸'],
  ['- [ ] a\n- [ ] ‸\nb', '- [ ] a\n\n‸\nb'],
  ['-5 degrees‸', '-5 degrees\n‸'],
  ['‸- a', '\n‸- a'],
])('Return in %j gives %j', (markedText, expectedText) => {
  const editor = openEditor(markedText);
  editor.insertText('\n');
  expect(editor.getMarkedText()).toBe(expectedText);
});

describe('undo', () => {
  test('reverts the typing since the last pause', () => {
    const editor = openEditor('‸');
    editor.insertText('one');
    editor.clock.time += 2000;
    editor.insertText(' tw');
    editor.insertText('o');
    editor.undo();
    expect(editor.getMarkedText()).toBe('one‸');
  });

  test('is reverted by redo', () => {
    const editor = openEditor('a‸');
    editor.insertText('b');
    editor.undo();
    editor.redo();
    expect(editor.getMarkedText()).toBe('ab‸');
  });

  test('keeps an edit from another device', () => {
    const editor = openEditor('first\n\nsecond‸');
    editor.insertText(' local');
    editor.receiveText('first remote\n\nsecond local');
    editor.undo();
    expect(editor.getState().text).toBe('first remote\n\nsecond');
  });
});

describe('text from another source', () => {
  test.each([
    ['new\none\ntw‸o\nthree'],
    ['one\ntw‸o\nthree and more'],
    ['new\none\ntw‸o\nthree and more'],
  ])('keeps the caret on its word in %j', (expectedText) => {
    const editor = openEditor('one\ntw‸o\nthree');
    editor.receiveText(expectedText.replace('‸', ''));
    expect(editor.getMarkedText()).toBe(expectedText);
  });

  test('changes nothing when it is the echo of a local edit', () => {
    const editor = openEditor('a‸c');
    editor.insertText('b');
    const state = editor.getState();
    editor.receiveText('abc');
    expect(editor.getState()).toBe(state);
  });

  test('is kept by keystrokes that were made before it reached the input', () => {
    const editor = openEditor('one\n\ntwo‸');
    editor.receiveText('one remote\n\ntwo');
    editor.typeText(0, 'one\n\ntwo!');
    editor.typeText(0, 'one\n\ntwo!?');
    expect(editor.getMarkedText()).toBe('one remote\n\ntwo!?‸');
  });

  test('is not merged twice by a keystroke made after it reached the input', () => {
    const editor = openEditor('one\n\ntwo‸');
    editor.receiveText('one remote\n\ntwo');
    editor.insertText('!');
    expect(editor.getMarkedText()).toBe('one remote\n\ntwo!‸');
  });

  test('is not reported as a local edit', () => {
    const editor = openEditor('a‸');
    const listener = jest.fn();
    editor.subscribe(listener);
    editor.receiveText('b');
    expect(listener.mock.calls).toEqual([[undefined]]);
  });
});

describe('a long text', () => {
  test('equals its joined segments, whichever segments it had before', () => {
    const lineLengths = fc.array(fc.oneof(fc.nat(3), fc.nat(4000)), { maxLength: 40, size: 'max' });
    const longText = lineLengths.map((lengths) =>
      lengths.map((length) => 'x'.repeat(length)).join('\n'),
    );
    fc.assert(
      fc.property(longText, longText, (previousText, text) => {
        expect(realignSegments(splitIntoSegments(previousText), text).join('\n')).toBe(text);
      }),
      { seed: 1 },
    );
  });

  test('changes one short segment on a keystroke', () => {
    const editor = openEditor(LONG_TEXT.replace('Line 900 ', 'Line 900‸ '));
    const { segments } = editor.getState();
    editor.insertText('!');
    const changedSegments = editor.getState().segments.filter((text) => !segments.includes(text));
    expect(changedSegments).toEqual([expect.stringContaining('Line 900! ')]);
    expect(changedSegments[0].length).toBeLessThan(2000);
  });

  test('keeps its other segments when a remote edit changes two', () => {
    const editor = openEditor(LONG_TEXT.replace('Line 900 ', 'Line 900‸ '));
    const { segments } = editor.getState();
    editor.receiveText(`${'New line\n'.repeat(100)}${LONG_TEXT} and more`);
    expect(editor.getState().segments.slice(1, -1)).toEqual(segments.slice(1, -1));
  });

  test('is split when pasted, with the caret after it', () => {
    const editor = openEditor('start ‸ end');
    editor.insertText(LONG_TEXT);
    expect(editor.getState().segments.length).toBeGreaterThan(20);
    expect(editor.getMarkedText()).toBe(`start ${LONG_TEXT}‸ end`);
  });

  test('joins two lines on Backspace at the start of a segment', () => {
    const [firstSegment, ...otherSegments] = splitIntoSegments(LONG_TEXT);
    const editor = openEditor(`${firstSegment}\n‸${otherSegments.join('\n')}`);
    editor.pressBackspace(1);
    expect(editor.getMarkedText()).toBe(`${firstSegment}‸${otherSegments.join('\n')}`);
  });

  test('ignores a Backspace that is reported after its own change', () => {
    const [firstSegment, ...otherSegments] = splitIntoSegments(LONG_TEXT);
    const editor = openEditor(`${firstSegment}\nL‸${otherSegments.join('\n').slice(1)}`);
    editor.typeText(1, editor.getState().segments[1].slice(1));
    editor.pressBackspace(1);
    expect(editor.getState().text).toHaveLength(LONG_TEXT.length - 1);
  });
});
