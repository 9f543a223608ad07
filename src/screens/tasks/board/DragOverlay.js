import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TASK_STATUSES } from '../../../../functions/domain/tasks/collections';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { STATUS_APPEARANCE } from '../taskAppearance';
import { BOARD_MARGIN, COLUMN_PADDING, DOCK_HEIGHT } from './boardGeometry';
import { TaskCard } from './TaskCard';

function DockTarget({ status, columnIndex, dropTarget }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { icon, color, tone } = STATUS_APPEARANCE[status];
  const activeStyle = { backgroundColor: tones[tone].background, borderColor: colors[color] };
  const idleStyle = { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };
  const highlightStyle = useAnimatedStyle(() => {
    const target = dropTarget.get();
    return target?.isDock && target.columnIndex === columnIndex ? activeStyle : idleStyle;
  });
  return (
    <Animated.View style={[styles.dockTarget, highlightStyle]}>
      <Icon name={icon} color={tones[tone].foreground} />
      <Text
        variant="labelSmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {t(`tasks.statuses.${status}`)}
      </Text>
    </Animated.View>
  );
}

/** The lifted card, the line that marks where it would land, and the dock, in window coordinates. */
export function DragOverlay({
  drag: { taskId, grabOffset },
  layout,
  pointer,
  scrollX,
  dropTarget,
}) {
  const { colors } = useTheme();
  const task = useDocument('tasks', taskId);
  const width = layout.columnWidth - 2 * COLUMN_PADDING;

  const cardStyle = useAnimatedStyle(() => {
    const { x, windowY } = pointer.get();
    // Over the dock the card stays above it, so that the targets remain visible.
    const maxTop = layout.dockTop - DOCK_HEIGHT;
    const top = dropTarget.get()?.isDock ? maxTop : windowY - grabOffset.y;
    return {
      transform: [{ translateX: x - grabOffset.x }, { translateY: top }, { rotate: '2deg' }],
    };
  });
  const lineStyle = useAnimatedStyle(() => {
    const target = dropTarget.get();
    if (!target || target.isDock) return { opacity: 0 };
    const { y, windowY } = pointer.get();
    const left =
      BOARD_MARGIN + COLUMN_PADDING + target.columnIndex * layout.columnStride - scrollX.get();
    return {
      opacity: 1,
      transform: [{ translateX: left }, { translateY: windowY - y + target.lineY }],
    };
  });

  return (
    <Portal>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Animated.View
          style={[styles.line, { width, backgroundColor: colors.primary }, lineStyle]}
        />
        <View style={[styles.dock, { top: layout.dockTop, backgroundColor: colors.surface }]}>
          {TASK_STATUSES.map((status, index) => (
            <DockTarget key={status} status={status} columnIndex={index} dropTarget={dropTarget} />
          ))}
        </View>
        <Animated.View style={[styles.card, { width }, cardStyle]}>
          {task ? <TaskCard task={task} /> : null}
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  line: { position: 'absolute', top: -1.5, height: 3, borderRadius: RADIUS.pill },
  card: {
    position: 'absolute',
    borderRadius: RADIUS.tile,
    boxShadow: '0 12px 28px rgba(0, 0, 0, 0.22)',
  },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingTop: 14,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.12)',
  },
  dockTarget: {
    flex: 1,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
