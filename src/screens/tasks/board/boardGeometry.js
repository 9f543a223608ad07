/**
 * Drag geometry, as worklets. `x` and `y` are relative to the board. A column is measured as
 * `{ scrollOffset, maxScrollOffset, frames }`, where a frame is `{ taskId, top, height }` in the
 * coordinates of the column's content.
 */
export const BOARD_MARGIN = 16;
export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 10;
export const COLUMN_HEADER_HEIGHT = 52;
export const CARD_GAP = 8;
export const DOCK_HEIGHT = 112;

const COLUMN_COUNT = 5;
const NEXT_COLUMN_PEEK = 40;
const MAX_COLUMN_WIDTH = 360;
const SIDE_EDGE_WIDTH = 40;
const VERTICAL_EDGE_HEIGHT = 72;

export function getBoardLayout({ width, height, bottomInset }) {
  const columnWidth = Math.min(
    width - BOARD_MARGIN - COLUMN_GAP - NEXT_COLUMN_PEEK,
    MAX_COLUMN_WIDTH,
  );
  return {
    width,
    columnWidth,
    columnStride: columnWidth + COLUMN_GAP,
    dockTop: height - bottomInset - DOCK_HEIGHT,
  };
}

export function clampColumnIndex(index) {
  'worklet';
  return Math.min(Math.max(index, 0), COLUMN_COUNT - 1);
}

export function getColumnIndex(layout, x, scrollX) {
  'worklet';
  return clampColumnIndex(
    Math.floor((x + scrollX - BOARD_MARGIN + COLUMN_GAP / 2) / layout.columnStride),
  );
}

export function getContentY(column, y) {
  'worklet';
  return y - COLUMN_HEADER_HEIGHT + column.scrollOffset;
}

export function findFrame(column, y) {
  const contentY = getContentY(column, y);
  if (y < COLUMN_HEADER_HEIGHT) return undefined;
  return column.frames.find(({ top, height }) => contentY >= top && contentY < top + height);
}

/**
 * Returns `{ columnIndex, isDock }` for the pointer `{ x, y, windowY }`. Outside the dock it adds
 * `afterTaskId`, the visible card above the drop point or null, and `lineY`, where to mark it.
 */
export function findDropTarget({ layout, columns, scrollX, pointer, taskId }) {
  'worklet';
  if (pointer.windowY >= layout.dockTop) {
    return {
      isDock: true,
      columnIndex: clampColumnIndex(Math.floor((pointer.x / layout.width) * COLUMN_COUNT)),
    };
  }
  const columnIndex = getColumnIndex(layout, pointer.x, scrollX);
  const column = columns[columnIndex];
  const contentY = getContentY(column, pointer.y);
  const framesAbove = column.frames.filter((frame) => frame.top + frame.height / 2 < contentY);
  const otherFramesAbove = framesAbove.filter((frame) => frame.taskId !== taskId);
  const lastFrame = framesAbove[framesAbove.length - 1];
  const lineContentY = lastFrame ? lastFrame.top + lastFrame.height - CARD_GAP / 2 : 0;
  return {
    isDock: false,
    columnIndex,
    afterTaskId: otherFramesAbove[otherFramesAbove.length - 1]?.taskId ?? null,
    lineY: lineContentY + COLUMN_HEADER_HEIGHT - column.scrollOffset,
  };
}

/** Returns `{ horizontal, vertical }`, each from -1 to 1, for a pointer near an edge of the board. */
export function getEdgeDirection(layout, { x, y, windowY }) {
  'worklet';
  if (windowY >= layout.dockTop) return { horizontal: 0, vertical: 0 };
  const getDepth = (distance) => Math.min(Math.max(1 - distance / VERTICAL_EDGE_HEIGHT, 0), 1);
  return {
    horizontal: Number(x > layout.width - SIDE_EDGE_WIDTH) - Number(x < SIDE_EDGE_WIDTH),
    vertical: getDepth(layout.dockTop - windowY) - getDepth(y - COLUMN_HEADER_HEIGHT),
  };
}
