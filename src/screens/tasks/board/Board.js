import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { TASK_STATUSES } from '../../../../functions/domain/tasks/collections';
import { SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { moveTask } from '../../../store/tasks/taskThunks';
import { useSetTaskStatus } from '../useSetTaskStatus';
import { BoardColumn } from './BoardColumn';
import { BOARD_MARGIN, COLUMN_GAP, getBoardLayout } from './boardGeometry';
import { ColumnTabs } from './ColumnTabs';
import { DragOverlay } from './DragOverlay';
import { MoveMenu } from './MoveMenu';
import { useBoardDrag } from './useBoardDrag';

const TODO_INDEX = TASK_STATUSES.indexOf('todo');

/** The board opens on To do, or on the first column with tasks when To do has none. */
function getInitialIndex(columns) {
  const firstFilledIndex = columns.findIndex((tasks) => tasks.length > 0);
  return columns[TODO_INDEX].length > 0 || firstFilledIndex < 0 ? TODO_INDEX : firstFilledIndex;
}

/** `columns` holds the visible tasks of each status. */
export function Board({ columns, onAdd }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const setTaskStatus = useSetTaskStatus();
  const isLoading = useIsLoading('tasks');
  const layout = getBoardLayout({ ...useSafeAreaFrame(), bottomInset: useSafeAreaInsets().bottom });
  const boardRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const hasOpenedRef = useRef(false);
  const [menuTaskId, setMenuTaskId] = useState(null);
  // The first render has only the cards of the column that the board opens on.
  const hasRendered = useDeferredValue(true, false);
  const isDeferred = (index) => !hasRendered && index !== getInitialIndex(columns);

  function handleDrop(taskId, { isDock, columnIndex, afterTaskId }) {
    const status = TASK_STATUSES[columnIndex];
    if (isDock) setTaskStatus(taskId, status);
    else dispatch(moveTask({ taskId, status, afterTaskId }));
  }

  const { gesture, drag, columnHandlesRef, refreshFrames, ...dragValues } = useBoardDrag({
    layout,
    boardRef,
    scrollX,
    onDrop: handleDrop,
    onHold: setMenuTaskId,
  });
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const handleOpen = useCallback(
    (taskId) => navigation.navigate('TaskDetail', { taskId }),
    [navigation],
  );
  const scrollToColumn = (index, animated = true) =>
    boardRef.current.scrollTo({ x: index * layout.columnStride, animated });

  function handleContentSizeChange() {
    if (!hasOpenedRef.current) scrollToColumn(getInitialIndex(columns), false);
    hasOpenedRef.current = true;
  }

  return (
    <>
      <ColumnTabs
        isLoading={isLoading}
        columns={columns}
        columnStride={layout.columnStride}
        scrollX={scrollX}
        onSelect={scrollToColumn}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          <Animated.ScrollView
            ref={boardRef}
            horizontal
            snapToInterval={layout.columnStride}
            decelerationRate="fast"
            disableIntervalMomentum
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            onContentSizeChange={handleContentSizeChange}
            contentContainerStyle={[
              styles.columns,
              { paddingRight: layout.width - layout.columnWidth - BOARD_MARGIN },
            ]}
          >
            {TASK_STATUSES.map((status, index) => (
              <BoardColumn
                key={status}
                ref={(handle) => {
                  columnHandlesRef.current[index] = handle;
                }}
                status={status}
                columnIndex={index}
                width={layout.columnWidth}
                tasks={columns[index]}
                isLoading={isLoading}
                isDeferred={isDeferred(index)}
                draggedTaskId={drag?.taskId}
                dragColumns={dragValues.columns}
                onScroll={refreshFrames}
                onAdd={onAdd}
                onOpen={handleOpen}
                onMove={setMenuTaskId}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      {drag ? (
        <DragOverlay
          drag={drag}
          layout={layout}
          scrollX={scrollX}
          pointer={dragValues.pointer}
          dropTarget={dragValues.dropTarget}
        />
      ) : null}
      {menuTaskId ? (
        <MoveMenu taskId={menuTaskId} columns={columns} onClose={() => setMenuTaskId(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, paddingBottom: SPACE.md },
  columns: { gap: COLUMN_GAP, paddingLeft: BOARD_MARGIN },
});
