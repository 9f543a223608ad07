import {
  COLUMN_HEADER_HEIGHT,
  findDropTarget,
  getBoardLayout,
  getEdgeDirection,
} from './boardGeometry';

const layout = getBoardLayout({ width: 390, height: 844, bottomInset: 0 });
const frames = ['a', 'b', 'c'].map((taskId, index) => ({ taskId, top: index * 100, height: 100 }));

function findTarget({ x = 100, contentY, scrollX = 0, scrollOffset = 0, taskId = 'other' }) {
  const columns = Array(5).fill({ frames, scrollOffset });
  const y = contentY + COLUMN_HEADER_HEIGHT;
  return findDropTarget({ layout, columns, scrollX, taskId, pointer: { x, y, windowY: y + 100 } });
}

test.each([
  ['above the middle of the first card', { contentY: 40 }, null],
  ['below the middle of the second card', { contentY: 160 }, 'b'],
  ['in a scrolled column', { contentY: 60, scrollOffset: 200 }, 'c'],
  ['over the dragged card itself', { contentY: 160, taskId: 'b' }, 'a'],
])('a drop %s', (_, input, afterTaskId) => {
  expect(findTarget(input).afterTaskId).toBe(afterTaskId);
});

test('the column follows the horizontal scroll offset', () => {
  expect(findTarget({ contentY: 0, scrollX: 3 * layout.columnStride }).columnIndex).toBe(3);
});

test('the dock offers all five columns', () => {
  const targets = [10, 100, 195, 290, 380].map((x) => findTarget({ x, contentY: 640 }));

  expect(targets).toEqual([0, 1, 2, 3, 4].map((columnIndex) => ({ isDock: true, columnIndex })));
});

test.each([
  ['the centre', { x: 195, y: 300, windowY: 400 }, { horizontal: 0, vertical: 0 }],
  ['the right edge', { x: 380, y: 300, windowY: 400 }, { horizontal: 1, vertical: 0 }],
  ['the top left corner', { x: 5, y: 0, windowY: 100 }, { horizontal: -1, vertical: -1 }],
  ['the end of the dock', { x: 380, y: 700, windowY: 800 }, { horizontal: 0, vertical: 0 }],
])('edge scrolling at %s', (_, pointer, direction) => {
  expect(getEdgeDirection(layout, pointer)).toEqual(direction);
});
