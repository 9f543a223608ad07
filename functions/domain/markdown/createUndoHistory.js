import { mergeText } from '../sync/mergeText.js';

const MAX_STEP_COUNT = 50;

/** Undo and redo of one device's edits. A step is reverted by a merge, so remote edits stay. */
export function createUndoHistory() {
  const undoSteps = [];
  const redoSteps = [];

  function revertStep(sourceSteps, targetSteps, currentText) {
    const { textBefore, textAfter } = sourceSteps.pop();
    const { text } = mergeText({
      baseText: textAfter,
      preferredText: currentText,
      otherText: textBefore,
    });
    targetSteps.push({ textBefore: currentText, textAfter: text });
    return text;
  }

  return {
    getAvailability: () => ({ canUndo: undoSteps.length > 0, canRedo: redoSteps.length > 0 }),

    /** With `extendsLastStep`, the edit joins the last step unless a remote edit came between. */
    recordEdit({ textBefore, textAfter, extendsLastStep }) {
      const lastStep = undoSteps.at(-1);
      if (extendsLastStep && lastStep?.textAfter === textBefore) lastStep.textAfter = textAfter;
      else undoSteps.push({ textBefore, textAfter });
      if (undoSteps.length > MAX_STEP_COUNT) undoSteps.shift();
      redoSteps.length = 0;
    },

    undo: (currentText) => revertStep(undoSteps, redoSteps, currentText),
    redo: (currentText) => revertStep(redoSteps, undoSteps, currentText),
  };
}
