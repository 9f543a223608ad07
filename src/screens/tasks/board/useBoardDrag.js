import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../hooks/useServices';
import {
  BOARD_MARGIN,
  COLUMN_PADDING,
  findDropTarget,
  findFrame,
  getColumnIndex,
  getContentY,
} from './boardGeometry';
import { useEdgeScroll } from './useEdgeScroll';

const LONG_PRESS_MS = 300;
const MIN_DRAG_DISTANCE = 8;

function toPointer({ x, y, absoluteY }) {
  'worklet';
  return { x, y, windowY: absoluteY };
}

/**
 * One long-press gesture for the whole board, because a list recycles the card under the finger.
 * Following the finger runs on the UI thread; React renders only when a drag starts and ends.
 * `onDrop(taskId, target)` gets a target of `findDropTarget`. A press with no movement calls `onHold(taskId)`.
 */
export function useBoardDrag({ layout, boardRef, scrollX, onDrop, onHold }) {
  const { haptics } = useServices();
  const [drag, setDrag] = useState(null);
  const columnHandlesRef = useRef([]);
  const draggedTaskIdRef = useRef(null);
  const draggedTaskId = useSharedValue(null);
  const hasMoved = useSharedValue(false);
  const pointer = useSharedValue({ x: 0, y: 0, windowY: 0 });
  const columns = useSharedValue([]);

  const dropTarget = useDerivedValue(() => {
    const taskId = draggedTaskId.get();
    if (taskId === null || !hasMoved.get()) return null;
    return findDropTarget({
      layout,
      columns: columns.get(),
      scrollX: scrollX.get(),
      pointer: pointer.get(),
      taskId,
    });
  });
  useEdgeScroll({
    isDragging: drag !== null,
    layout,
    boardRef,
    scrollX,
    pointer,
    columns,
    hasMoved,
  });

  const measureColumns = () => columnHandlesRef.current.map((handle) => handle.measureColumn());

  function startDrag(startPointer, startScrollX) {
    const measuredColumns = measureColumns();
    const columnIndex = getColumnIndex(layout, startPointer.x, startScrollX);
    const frame = findFrame(measuredColumns[columnIndex], startPointer.y);
    if (!frame) return;
    const cardLeft =
      BOARD_MARGIN + columnIndex * layout.columnStride + COLUMN_PADDING - startScrollX;
    const grabOffset = {
      x: startPointer.x - cardLeft,
      y: getContentY(measuredColumns[columnIndex], startPointer.y) - frame.top,
    };
    columns.set(measuredColumns);
    draggedTaskId.set(frame.taskId);
    draggedTaskIdRef.current = frame.taskId;
    setDrag({ taskId: frame.taskId, grabOffset });
    haptics.playImpact();
  }

  function endDrag({ endPointer, endScrollX, isMove, isCancelled }) {
    const taskId = draggedTaskIdRef.current;
    draggedTaskIdRef.current = null;
    draggedTaskId.set(null);
    setDrag(null);
    if (taskId === null || isCancelled) return;
    if (!isMove) {
      onHold(taskId);
      return;
    }
    haptics.playImpact();
    onDrop(
      taskId,
      findDropTarget({
        layout,
        columns: measureColumns(),
        scrollX: endScrollX,
        pointer: endPointer,
        taskId,
      }),
    );
  }

  /** Edge scrolling brings new cards into view, whose frames the UI thread then needs. */
  function refreshFrames(columnIndex) {
    if (draggedTaskIdRef.current === null) return;
    const { frames, maxScrollOffset } = columnHandlesRef.current[columnIndex].measureColumn();
    columns.modify((currentColumns) => {
      'worklet';
      return currentColumns.map((column, index) =>
        index === columnIndex ? { ...column, frames, maxScrollOffset } : column,
      );
    });
  }

  /* eslint-disable react-hooks/refs -- The gesture calls these worklets on touch events, not during render. */
  const gesture = Gesture.Pan()
    .withTestId('board-drag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      pointer.set(toPointer(event));
      hasMoved.set(false);
      scheduleOnRN(startDrag, toPointer(event), scrollX.get());
    })
    .onUpdate((event) => {
      pointer.set(toPointer(event));
      if (Math.hypot(event.translationX, event.translationY) > MIN_DRAG_DISTANCE)
        hasMoved.set(true);
    })
    .onEnd((event, isSuccess) => {
      scheduleOnRN(endDrag, {
        endPointer: toPointer(event),
        endScrollX: scrollX.get(),
        isMove: hasMoved.get(),
        isCancelled: !isSuccess,
      });
    });
  /* eslint-enable react-hooks/refs */

  return { gesture, drag, pointer, columns, dropTarget, columnHandlesRef, refreshFrames };
}
