import { mergeText } from '../sync/mergeText.js';
import { createUndoHistory } from './createUndoHistory.js';
import { continueList } from './formatting.js';
import { getSegmentOffset, isSplittable, locateSelection, realignSegments } from './segments.js';
import { createCaret, findChange, mapOffset, replaceRange } from './textChanges.js';

/** Typing after a pause this long starts a new undo step. */
const UNDO_PAUSE_MS = 1000;

/** Android can report a Backspace key after the change that it made. */
const LATE_KEY_PRESS_MS = 100;

/** A keystroke can reach JavaScript this long after its input's text was replaced. */
const LATE_CHANGE_MS = 1000;

function getChangeLength(previousText, text) {
  const { start, previousEnd, end } = findChange(previousText, text);
  return previousEnd + end - 2 * start;
}

function buildLayout(previousSegments, text, selection) {
  const segments = realignSegments(previousSegments, text);
  return { text, segments, ...locateSelection(segments, selection) };
}

/**
 * The state of a Markdown editor, as an external store. `selection` is within the segment at
 * `activeIndex`. `isSelectionPending` asks that segment's input to take the focus and apply it.
 * A listener receives `{ text, partBefore, partAfter }` after a local edit, and otherwise nothing.
 */
export function createEditor({ text: initialText, clock }) {
  const history = createUndoHistory();
  const listeners = new Set();
  const inactiveSelections = new Map();
  let lastTypingTime = -Infinity;
  let replacedSegment = { text: '', time: -Infinity };
  let state = {
    ...buildLayout([], initialText, createCaret(initialText.length)),
    ...history.getAvailability(),
    isFocused: false,
    isSelectionPending: false,
  };

  function updateState(changes, edit) {
    state = { ...state, ...changes, ...history.getAvailability() };
    listeners.forEach((listener) => listener(edit));
  }

  function getTextSelection({ segments, activeIndex, selection }) {
    const offset = getSegmentOffset(segments, activeIndex);
    return { start: offset + selection.start, end: offset + selection.end };
  }

  function editSegment(activeIndex, draft, { isSelectionPending, extendsLastStep = false }) {
    const segments = [...state.segments];
    segments[activeIndex] = draft.text;
    const text = segments.join('\n');
    const changes = { text, segments, activeIndex, selection: draft.selection, isSelectionPending };
    if (isSplittable(draft.text)) {
      Object.assign(changes, buildLayout(segments, text, getTextSelection(changes)));
      changes.isSelectionPending = true;
    }
    const partBefore = state.segments[activeIndex];
    if (partBefore === draft.text) {
      updateState(changes);
      return;
    }
    history.recordEdit({ textBefore: state.text, textAfter: text, extendsLastStep });
    updateState(changes, { text, partBefore, partAfter: draft.text });
  }

  function replaceText(text, caretOffset = findChange(state.text, text).end) {
    lastTypingTime = -Infinity;
    updateState(
      { ...buildLayout(state.segments, text, createCaret(caretOffset)), isSelectionPending: true },
      { text, partBefore: state.text, partAfter: text },
    );
  }

  /** A keystroke made before `receiveText` reached the input would otherwise revert what it received. */
  function mergeLateChange(currentText, typedText) {
    const { text: baseText, time } = replacedSegment;
    const isLate =
      clock.now() - time < LATE_CHANGE_MS &&
      getChangeLength(baseText, typedText) < getChangeLength(currentText, typedText);
    if (!isLate) return typedText;
    replacedSegment = { text: typedText, time };
    return mergeText({ baseText, preferredText: typedText, otherText: currentText }).text;
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    typeText(segmentIndex, typedText) {
      const previousText = state.segments[segmentIndex];
      const text = mergeLateChange(previousText, typedText);
      const lengthDelta = Math.min(text.length - previousText.length, 0);
      const hintOffset = Math.max(state.selection.start + lengthDelta, 0);
      const change = findChange(previousText, text, hintOffset);
      const draft = { text, selection: createCaret(change.end) };
      const isNewline = change.end === change.start + 1 && text[change.start] === '\n';
      const listDraft = isNewline ? continueList(draft) : null;
      const extendsLastStep = !isNewline && clock.now() - lastTypingTime < UNDO_PAUSE_MS;
      lastTypingTime = clock.now();
      editSegment(segmentIndex, listDraft ?? draft, {
        isSelectionPending: listDraft !== null || text !== typedText,
        extendsLastStep,
      });
    },

    /** At the start of a segment, deletes the newline before it and returns true. */
    pressBackspace(segmentIndex) {
      const isAtBoundary =
        segmentIndex > 0 && segmentIndex === state.activeIndex && state.selection.end === 0;
      if (!isAtBoundary || clock.now() - lastTypingTime < LATE_KEY_PRESS_MS) return false;
      const end = getSegmentOffset(state.segments, segmentIndex);
      const text = replaceRange(state.text, { start: end - 1, end }, '');
      history.recordEdit({ textBefore: state.text, textAfter: text });
      replaceText(text, end - 1);
      return true;
    },

    /** Applies `command(draft)`, as in formatting.js, to the active segment. */
    runCommand(command) {
      const { segments, activeIndex, selection } = state;
      lastTypingTime = -Infinity;
      editSegment(activeIndex, command({ text: segments[activeIndex], selection }), {
        isSelectionPending: true,
      });
    },

    undo: () => state.canUndo && replaceText(history.undo(state.text)),
    redo: () => state.canRedo && replaceText(history.redo(state.text)),

    /** Shows `text` from another source, with the selection on the same words. */
    receiveText(text) {
      if (text === state.text) return;
      const { start, end } = getTextSelection(state);
      const selection = {
        start: mapOffset(state.text, text, start),
        end: mapOffset(state.text, text, end),
      };
      replacedSegment = { text: state.segments[state.activeIndex], time: clock.now() };
      updateState({
        ...buildLayout(state.segments, text, selection),
        isSelectionPending: state.isFocused,
      });
    },

    /**
     * An input can report its selection before its focus event, and also when its text is set
     * while it has no focus. The selection of an inactive one is kept until it takes the focus.
     */
    changeSelection(segmentIndex, selection) {
      if (segmentIndex !== state.activeIndex) inactiveSelections.set(segmentIndex, selection);
      else if (!state.isSelectionPending) updateState({ selection });
    },

    focusSegment(activeIndex) {
      inactiveSelections.set(state.activeIndex, state.selection);
      const selection =
        inactiveSelections.get(activeIndex) ?? createCaret(state.segments[activeIndex].length);
      updateState({ activeIndex, selection, isFocused: true });
    },

    blurSegment(segmentIndex) {
      if (segmentIndex === state.activeIndex) updateState({ isFocused: false });
    },

    requestFocus: () => updateState({ isSelectionPending: true }),
    confirmSelection: () => updateState({ isSelectionPending: false }),
  };
}
