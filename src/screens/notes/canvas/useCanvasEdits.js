import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findTouchedStrokes } from '../../../../functions/domain/notes/strokeGeometry';
import { encodeStroke, listStrokes } from '../../../../functions/domain/notes/strokes';
import { useServices } from '../../../hooks/useServices';
import { updateDocument } from '../../../store/documents/edits';

/**
 * Saves each stroke and erasure of `canvas` at once. A history step is `{ before, after }`: the
 * values of the stroke IDs that it changed, so undoing it leaves other devices' strokes alone.
 */
export function useCanvasEdits(canvas) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const [knownStrokes] = useState(() => new Map());
  const strokes = useMemo(
    () => listStrokes(canvas.strokes, knownStrokes),
    [canvas.strokes, knownStrokes],
  );
  const [{ undoSteps, redoSteps }, setHistory] = useState({ undoSteps: [], redoSteps: [] });

  const saveStrokes = (changes) =>
    dispatch(updateDocument('canvases', canvas.id, { strokes: changes }));

  function applyStep(pairs) {
    if (pairs.length === 0) return;
    const before = Object.fromEntries(pairs.map(([id]) => [id, canvas.strokes[id] ?? null]));
    const after = Object.fromEntries(pairs);
    saveStrokes(after);
    setHistory((history) => ({
      undoSteps: [...history.undoSteps, { before, after }],
      redoSteps: [],
    }));
  }

  return {
    strokes,
    canUndo: undoSteps.length > 0,
    canRedo: redoSteps.length > 0,

    addStroke(stroke) {
      const order = (strokes.at(-1)?.order ?? 0) + 1;
      applyStep([[createId(), encodeStroke({ ...stroke, order })]]);
    },

    eraseStrokes: (eraser) =>
      applyStep(findTouchedStrokes(strokes, eraser).map(({ id }) => [id, null])),

    undo() {
      const step = undoSteps.at(-1);
      saveStrokes(step.before);
      setHistory({ undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, step] });
    },

    redo() {
      const step = redoSteps.at(-1);
      saveStrokes(step.after);
      setHistory({ undoSteps: [...undoSteps, step], redoSteps: redoSteps.slice(0, -1) });
    },
  };
}
