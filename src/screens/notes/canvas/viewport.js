/** A viewport `{ x, y, scale }` shows the canvas point `p` at the screen point `p * scale + (x, y)`. */
import { getBounds } from '../../../../functions/domain/notes/strokeGeometry';

const MIN_SCALE = 0.1;
const MAX_SCALE = 6;
const FIT_MARGIN = 24;

export const INITIAL_VIEWPORT = { x: 0, y: 0, scale: 1 };

/** Multiplies the scale by `factor`. The canvas point under `focalX, focalY` stays there. */
export function zoomViewport({ x, y, scale }, factor, focalX, focalY) {
  'worklet';
  const newScale = Math.min(Math.max(scale * factor, MIN_SCALE), MAX_SCALE);
  return {
    x: focalX - ((focalX - x) * newScale) / scale,
    y: focalY - ((focalY - y) * newScale) / scale,
    scale: newScale,
  };
}

/** Returns the viewport that centres `strokes` in `size`, at no more than 100%. */
export function fitViewport(strokes, size) {
  if (strokes.length === 0) return INITIAL_VIEWPORT;
  const { left, top, right, bottom } = getBounds(strokes);
  const fittingScale = Math.min(
    (size.width - 2 * FIT_MARGIN) / (right - left),
    (size.height - 2 * FIT_MARGIN) / (bottom - top),
  );
  const scale = Math.min(Math.max(fittingScale, MIN_SCALE), 1);
  return {
    x: (size.width - (left + right) * scale) / 2,
    y: (size.height - (top + bottom) * scale) / 2,
    scale,
  };
}
