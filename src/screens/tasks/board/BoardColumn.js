import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { scrollTo, useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { STATUS_APPEARANCE } from '../taskAppearance';
import { BoardCard } from './BoardCard';
import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING, DOCK_HEIGHT } from './boardGeometry';

/** Cards measured beyond the visible ones, so that edge scrolling stays ahead of the finger. */
const EXTRA_FRAME_COUNT = 4;

function measureList(list, tasks) {
  if (tasks.length === 0) return { frames: [], scrollOffset: 0, maxScrollOffset: 0 };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstIndex = Math.max(startIndex - EXTRA_FRAME_COUNT, 0);
  const frames = tasks.slice(firstIndex, endIndex + EXTRA_FRAME_COUNT + 1).map((task, offset) => {
    const { y, height } = list.getLayout(firstIndex + offset);
    return { taskId: task.id, top: y, height };
  });
  const overflowHeight =
    list.getChildContainerDimensions().height + DOCK_HEIGHT - list.getWindowSize().height;
  return {
    frames,
    scrollOffset: list.getAbsoluteLastScrollOffset(),
    maxScrollOffset: Math.max(overflowHeight, 0),
  };
}

export function BoardColumn({
  ref,
  status,
  columnIndex,
  width,
  tasks,
  isLoading,
  isDeferred,
  draggedTaskId,
  dragColumns,
  onScroll,
  onAdd,
  onOpen,
  onMove,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useAnimatedRef();
  const statusLabel = t(`tasks.statuses.${status}`);

  useImperativeHandle(ref, () => ({ measureColumn: () => measureList(listRef.current, tasks) }));
  useAnimatedReaction(
    () => dragColumns.get()[columnIndex]?.scrollOffset,
    (scrollOffset, previousOffset) => {
      if (scrollOffset !== undefined && scrollOffset !== previousOffset)
        scrollTo(listRef, 0, scrollOffset, false);
    },
  );

  const emptyContent = (
    <View style={styles.empty}>
      <Text color="onSurfaceVariant">{t('board.emptyColumn')}</Text>
      <Button
        variant="text"
        isCompact
        icon="plus"
        label={t('board.addTask')}
        onPress={() => onAdd(status)}
      />
    </View>
  );

  return (
    <View
      testID={`column-${status}`}
      style={[styles.column, { width, backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: colors[STATUS_APPEARANCE[status].color] }]} />
        <Text role="heading" variant="titleSmall">
          {statusLabel}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.count}>
          {isLoading ? null : tasks.length}
        </Text>
        <IconButton
          icon="plus"
          color="onSurfaceVariant"
          label={t('board.addTo', { status: statusLabel })}
          onPress={() => onAdd(status)}
        />
      </View>
      <List
        ref={listRef}
        data={isDeferred ? null : tasks}
        renderItem={({ item }) => (
          <BoardCard
            task={item}
            isDragged={item.id === draggedTaskId}
            onOpen={onOpen}
            onMove={onMove}
          />
        )}
        ListEmptyComponent={isLoading || isDeferred ? <Skeleton rowCount={3} /> : emptyContent}
        onScroll={() => onScroll(columnIndex)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: RADIUS.card, overflow: 'hidden' },
  header: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  count: { flex: 1 },
  cards: { paddingHorizontal: COLUMN_PADDING, paddingBottom: DOCK_HEIGHT },
  empty: { alignItems: 'center', paddingTop: SPACE.xxl },
});
