import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDropIndex } from './getDropIndex';

/** A shorter press on the handle scrolls the screen. */
const LONG_PRESS_MS = 150;
const SHIFT_DURATION_MS = 150;

/** `drag` holds `{ fromIndex, toIndex, offsetY, height }`, or null. */
function SortableRow({ item, index, itemIds, heightsById, drag, renderRow, onMove }) {
  const itemId = item.id;
  const { surface, primaryContainer } = useTheme().colors;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_MS)
        .onUpdate(({ translationY }) => {
          const heights = itemIds.map((id) => heightsById.get()[id]);
          const toIndex = getDropIndex(heights, index, translationY);
          drag.set({ fromIndex: index, toIndex, offsetY: translationY, height: heights[index] });
        })
        .onEnd((event, isCompleted) => {
          const toIndex = drag.get()?.toIndex ?? index;
          if (isCompleted && toIndex !== index) scheduleOnRN(onMove, itemId, toIndex);
          else drag.set(null);
        }),
    [itemId, index, itemIds, heightsById, drag, onMove],
  );

  const style = useAnimatedStyle(() => {
    if (drag.get() === null) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, offsetY, height } = drag.get();
    if (index === fromIndex) return { zIndex: 1, transform: [{ translateY: offsetY }] };
    const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
    const shift = isPassed ? Math.sign(fromIndex - index) * height : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, { duration: SHIFT_DURATION_MS }) }],
    };
  });

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: drag.get()?.fromIndex === index ? primaryContainer : surface,
  }));

  function handleLayout({ nativeEvent }) {
    const { height } = nativeEvent.layout;
    heightsById.modify((heights) => {
      'worklet';
      return { ...heights, [itemId]: height };
    });
  }

  return (
    <Animated.View style={[style, fillStyle]} onLayout={handleLayout}>
      {renderRow(item, gesture)}
    </Animated.View>
  );
}

/** `renderRow(item, gesture)` attaches the gesture to its handle. A drop calls `onMove(itemId, toIndex)`. */
export function SortableRows({ items, renderRow, onMove }) {
  const heightsById = useSharedValue({});
  const drag = useSharedValue(null);
  const itemIds = useMemo(() => items.map((item) => item.id), [items]);
  // The dropped row stays under the finger's last position until the new order renders.
  useEffect(() => drag.set(null), [drag, itemIds]);

  return items.map((item, index) => (
    <SortableRow
      key={item.id}
      item={item}
      index={index}
      itemIds={itemIds}
      heightsById={heightsById}
      drag={drag}
      renderRow={renderRow}
      onMove={onMove}
    />
  ));
}
