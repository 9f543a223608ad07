/**
 * A stroke is `{ tool, color, width, order, points }`. `points` is `[x0, y0, x1, y1…]` in canvas
 * units, which are screen points at 100% zoom. Strokes are painted in ascending `order`.
 */
import { sumBy } from '../sums.js';
import { MAX_CANVAS_LENGTH, MAX_STROKE_COUNT } from './collections.js';

const STEPS_PER_UNIT = 10;

/** Firestore refuses nested arrays, so a stroke is a string. Points are stored as integer deltas. */
export function encodeStroke({ tool, color, width, order, points }) {
  const steps = points.map((value) => Math.round(value * STEPS_PER_UNIT));
  const deltas = steps.map((step, index) => step - (steps[index - 2] ?? 0));
  return [tool, color, width, order, ...deltas].join(' ');
}

function decodeStroke(id, encodedStroke) {
  const [tool, color, ...numerals] = String(encodedStroke).split(' ');
  const [width, order, ...steps] = numerals.map(Number);
  for (let index = 2; index < steps.length; index += 1) steps[index] += steps[index - 2];
  return { id, tool, color, width, order, points: steps.map((step) => step / STEPS_PER_UNIT) };
}

const isValidStroke = ({ width, order, points }) =>
  points.length > 0 && points.length % 2 === 0 && [width, order, ...points].every(Number.isFinite);

const compareStrokes = (first, second) =>
  first.order - second.order || (first.id < second.id ? -1 : 1);

/**
 * Returns the strokes of a canvas's `strokes` map in painting order. A stroke never changes, so
 * those in `knownStrokes`, a Map by ID, are reused, and new ones are added to it.
 */
export function listStrokes(encodedStrokes, knownStrokes = new Map()) {
  for (const [id, encodedStroke] of Object.entries(encodedStrokes)) {
    if (knownStrokes.has(id)) continue;
    const stroke = decodeStroke(id, encodedStroke);
    knownStrokes.set(id, isValidStroke(stroke) ? stroke : null);
  }
  return Object.keys(encodedStrokes)
    .map((id) => knownStrokes.get(id))
    .filter(Boolean)
    .sort(compareStrokes);
}

export function isCanvasFull(encodedStrokes) {
  const values = Object.values(encodedStrokes);
  const length = sumBy(values, (encodedStroke) => encodedStroke.length);
  return values.length >= MAX_STROKE_COUNT || length >= MAX_CANVAS_LENGTH;
}
