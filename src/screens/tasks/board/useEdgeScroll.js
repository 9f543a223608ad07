import { useEffect } from 'react';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { clampColumnIndex, getColumnIndex, getEdgeDirection } from './boardGeometry';

const PAGE_DWELL_MS = 550;
const MAX_POINTS_PER_MS = 0.7;

/** While a card is held near an edge, pages the board sideways or scrolls the column, on the UI thread. */
export function useEdgeScroll({
  isDragging,
  layout,
  boardRef,
  scrollX,
  pointer,
  columns,
  hasMoved,
}) {
  const dwellMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!hasMoved.get()) return;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const { horizontal, vertical } = getEdgeDirection(layout, pointer.get());

    dwellMs.set(horizontal === 0 ? 0 : dwellMs.get() + elapsedMs);
    if (dwellMs.get() >= PAGE_DWELL_MS) {
      dwellMs.set(0);
      const nextIndex = clampColumnIndex(
        Math.round(scrollX.get() / layout.columnStride) + horizontal,
      );
      scrollTo(boardRef, nextIndex * layout.columnStride, 0, true);
    }

    if (vertical === 0) return;
    const columnIndex = getColumnIndex(layout, pointer.get().x, scrollX.get());
    const scrollColumn = (column) => {
      const scrollOffset = column.scrollOffset + vertical * MAX_POINTS_PER_MS * elapsedMs;
      return {
        ...column,
        scrollOffset: Math.min(Math.max(scrollOffset, 0), column.maxScrollOffset),
      };
    };
    columns.set(
      columns.get().map((column, index) => (index === columnIndex ? scrollColumn(column) : column)),
    );
  }, false);

  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}
