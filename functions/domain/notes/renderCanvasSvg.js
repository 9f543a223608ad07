import { buildStrokePath, getBounds } from './strokeGeometry.js';
import { listStrokes } from './strokes.js';

/** A stroke stores a colour's name, so a drawing is legible on both backgrounds. */
const INK_COLORS = {
  black: { light: '#1A1A1A', dark: '#E8E8E8' },
  blue: { light: '#1976D2', dark: '#64B5F6' },
  green: { light: '#2E7D32', dark: '#81C784' },
  yellow: { light: '#F9C80E', dark: '#FFE066' },
  orange: { light: '#F57C00', dark: '#FFB74D' },
  red: { light: '#C62828', dark: '#F28B82' },
};
const HIGHLIGHTER_OPACITY = 0.35;
const MARGIN = 16;

export const INK_COLOR_NAMES = Object.keys(INK_COLORS);

export function getInkColor(colorName, isDark) {
  const { light, dark } = INK_COLORS[INK_COLOR_NAMES.includes(colorName) ? colorName : 'black'];
  return isDark ? dark : light;
}

export const getInkOpacity = (tool) => (tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1);

/** Returns a standalone SVG document of a canvas's `strokes` map, cropped to the drawing. */
export function renderCanvasSvg(encodedStrokes, { isDark = false } = {}) {
  const strokes = listStrokes(encodedStrokes);
  const { left, top, right, bottom } = getBounds(
    strokes.length > 0 ? strokes : [{ points: [0, 0], width: 0 }],
  );
  const [x, y, width, height] = [
    left - MARGIN,
    top - MARGIN,
    right - left + 2 * MARGIN,
    bottom - top + 2 * MARGIN,
  ].map(Math.round);
  const paths = strokes.map(
    (stroke) =>
      `<path d="${buildStrokePath(stroke.points)}" stroke="${getInkColor(stroke.color, isDark)}" stroke-width="${stroke.width}" stroke-opacity="${getInkOpacity(stroke.tool)}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}
