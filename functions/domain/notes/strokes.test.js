import fc from 'fast-check';
import { MAX_CANVAS_LENGTH, MAX_STROKE_COUNT } from './collections.js';
import { renderCanvasSvg } from './renderCanvasSvg.js';
import { findTouchedStrokes } from './strokeGeometry.js';
import { encodeStroke, isCanvasFull, listStrokes } from './strokes.js';

const STROKE = { tool: 'pen', color: 'blue', width: 2, order: 1, points: [0, 0, 100, 0] };

test('an encoded stroke keeps each point to a tenth of a unit', () => {
  const point = fc.tuple(...Array(2).fill(fc.double({ min: -1e5, max: 1e5, noNaN: true })));
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (pairs) => {
      const points = pairs.flat();
      const [stroke] = listStrokes({ id: encodeStroke({ ...STROKE, points }) });
      const errors = points.map((value, index) => Math.abs(value - stroke.points[index]));
      expect(Math.max(...errors)).toBeLessThan(0.051);
    }),
    { seed: 1 },
  );
});

test('strokes are painted by order, then by ID, whatever the order of the map', () => {
  const encodeOrder = (order) => encodeStroke({ ...STROKE, order });
  const strokes = listStrokes({ c: encodeOrder(2), b: encodeOrder(2), z: encodeOrder(1) });
  expect(strokes.map((stroke) => stroke.id)).toEqual(['z', 'b', 'c']);
});

test('a canvas is full at its stroke limit', () => {
  const isFullAt = (count) => isCanvasFull({ ...Array(count).fill('x') });
  expect([MAX_STROKE_COUNT - 1, MAX_STROKE_COUNT].map(isFullAt)).toEqual([false, true]);
});

test('a canvas is full at its length limit', () => {
  const isFullAt = (length) => isCanvasFull({ id: 'x'.repeat(length) });
  expect([MAX_CANVAS_LENGTH - 1, MAX_CANVAS_LENGTH].map(isFullAt)).toEqual([false, true]);
});

test.each([
  ['crosses it between two samples', [50, -80, 50, 80], true],
  ['taps beside it', [50, 5], true],
  ['passes outside its reach', [0, 7, 100, 7], false],
  ['passes beyond its end', [110, -80, 110, 80], false],
])('an eraser that %s', (_, points, isTouched) => {
  expect(findTouchedStrokes([STROKE], { points, width: 10 })).toEqual(isTouched ? [STROKE] : []);
});

describe('renderCanvasSvg', () => {
  test('crops to the drawing', () => {
    expect(renderCanvasSvg({ id: encodeStroke(STROKE) })).toContain('viewBox="-17 -17 134 34"');
  });

  test('renders an empty canvas as a blank image', () => {
    expect(renderCanvasSvg({})).toMatch(/viewBox="-16 -16 32 32"[^<]+<\/svg>$/);
  });

  test('copies no text from a malformed stroke', () => {
    const svg = renderCanvasSvg({ a: 'pen "><script> 2 1 0 0', b: 'pen red <script> 1 0 0', c: 5 });
    expect(svg.match(/<\w+/g)).toEqual(['<svg', '<path']);
  });
});
