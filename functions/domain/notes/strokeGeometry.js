/** Returns the SVG path of `points`: quadratic curves that meet at the midpoints between them. */
export function buildStrokePath(points) {
  'worklet';
  if (points.length === 0) return 'M0 0';
  const roundValue = (value) => Math.round(value * 100) / 100;
  let path = `M${roundValue(points[0])} ${roundValue(points[1])}`;
  for (let index = 2; index < points.length - 2; index += 2) {
    const x = points[index];
    const y = points[index + 1];
    const midpoint = `${roundValue((x + points[index + 2]) / 2)} ${roundValue((y + points[index + 3]) / 2)}`;
    path += `Q${roundValue(x)} ${roundValue(y)} ${midpoint}`;
  }
  // The small offset gives a single point a length, so that its round cap is drawn as a dot.
  const lastX = points[points.length - 2] + 0.01;
  return `${path}L${roundValue(lastX)} ${roundValue(points[points.length - 1])}`;
}

/** Returns `{ left, top, right, bottom }` around `strokes`, with their widths. */
export function getBounds(strokes) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { points, width } of strokes) {
    for (let index = 0; index < points.length; index += 2) {
      bounds.left = Math.min(bounds.left, points[index] - width / 2);
      bounds.right = Math.max(bounds.right, points[index] + width / 2);
      bounds.top = Math.min(bounds.top, points[index + 1] - width / 2);
      bounds.bottom = Math.max(bounds.bottom, points[index + 1] + width / 2);
    }
  }
  return bounds;
}

/** Returns the line segments `[x1, y1, x2, y2]` of `points`. A single point is one of length 0. */
function listSegments(points) {
  if (points.length === 2) return [[...points, ...points]];
  return Array.from({ length: points.length / 2 - 1 }, (_, index) =>
    points.slice(2 * index, 2 * index + 4),
  );
}

function getPointDistance(x, y, [x1, y1, x2, y2]) {
  const [deltaX, deltaY] = [x2 - x1, y2 - y1];
  const projection = ((x - x1) * deltaX + (y - y1) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(x - x1 - fraction * deltaX, y - y1 - fraction * deltaY);
}

const getSide = (x, y, [x1, y1, x2, y2]) => (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);

const straddlesLine = ([x1, y1, x2, y2], line) => getSide(x1, y1, line) * getSide(x2, y2, line) < 0;

const hasEndWithin = ([x1, y1, x2, y2], segment, distance) =>
  getPointDistance(x1, y1, segment) <= distance || getPointDistance(x2, y2, segment) <= distance;

const areSegmentsWithin = (first, second, distance) =>
  hasEndWithin(first, second, distance) ||
  hasEndWithin(second, first, distance) ||
  (straddlesLine(first, second) && straddlesLine(second, first));

const doBoundsOverlap = (first, second) =>
  first.left <= second.right &&
  second.left <= first.right &&
  first.top <= second.bottom &&
  second.top <= first.bottom;

function listSegmentsInBounds({ points, width }, bounds) {
  return listSegments(points).filter((segment) =>
    doBoundsOverlap(getBounds([{ points: segment, width }]), bounds),
  );
}

/** Returns the `strokes` that `eraser`, a `{ points, width }`, touches. */
export function findTouchedStrokes(strokes, eraser) {
  const eraserBounds = getBounds([eraser]);
  return strokes.filter((stroke) => {
    const strokeBounds = getBounds([stroke]);
    if (!doBoundsOverlap(strokeBounds, eraserBounds)) return false;
    const distance = (stroke.width + eraser.width) / 2;
    const eraserSegments = listSegmentsInBounds(eraser, strokeBounds);
    return listSegmentsInBounds(stroke, eraserBounds).some((segment) =>
      eraserSegments.some((eraserSegment) => areSegmentsWithin(segment, eraserSegment, distance)),
    );
  });
}
