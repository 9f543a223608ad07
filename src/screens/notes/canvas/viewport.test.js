import { fitViewport, INITIAL_VIEWPORT, zoomViewport } from './viewport';

test('zooming keeps the point under the fingers in its position', () => {
  expect(zoomViewport(INITIAL_VIEWPORT, 2, 100, 50)).toEqual({ x: -100, y: -50, scale: 2 });
});

test('zooming stops at the largest scale', () => {
  const viewport = zoomViewport(INITIAL_VIEWPORT, 100, 10, 10);
  expect(zoomViewport(viewport, 2, 200, 200)).toEqual(viewport);
});

test('a drawing wider than the screen is reduced and centred', () => {
  const strokes = [{ points: [0, 0, 600, 100], width: 0 }];
  expect(fitViewport(strokes, { width: 348, height: 650 })).toEqual({ x: 24, y: 300, scale: 0.5 });
});
