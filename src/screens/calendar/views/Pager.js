import { useDeferredValue, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../constants/layout';

const ACTIVATION_DISTANCE = 16;
/** A swipe turns the page if it would pass this share of the width, coasting for this long. */
const TURN_THRESHOLD = 0.3;
const COAST_SECONDS = 0.2;
const TIMING = { duration: MOTION_DURATION_MS };

/**
 * Pages without end. Returns the swipe `gesture`, and the `paging` prop of any number of
 * `PageStrip`s. A swipe calls `onMove` with 1 or -1.
 */
export function usePaging(pageIndex, onMove) {
  const { width } = useWindowDimensions();
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - pageIndex) <= 1;
    position.set(isAdjacent ? withTiming(pageIndex, TIMING) : pageIndex);
  }, [position, pageIndex]);

  const gesture = Gesture.Pan()
    .withTestId('calendar-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(pageIndex - translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * COAST_SECONDS) / width;
      const step = isCompleted && Math.abs(distance) > TURN_THRESHOLD ? Math.sign(distance) : 0;
      position.set(withTiming(pageIndex + step, TIMING));
      if (step !== 0) scheduleOnRN(onMove, step);
    });

  return { gesture, paging: { pageIndex, position } };
}

function Page({ index, position, isCurrent, setsHeight, children }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(index - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!setsHeight && StyleSheet.absoluteFill, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Renders the current page and one on each side. The current one sets the height, unless `fillsParent`. */
export function PageStrip({ paging: { pageIndex, position }, renderPage, fillsParent = false }) {
  // The first frame has only the current page.
  const hasAdjacentPages = useDeferredValue(true, false);
  const indexes = hasAdjacentPages ? [pageIndex - 1, pageIndex, pageIndex + 1] : [pageIndex];
  return (
    <View style={[styles.strip, fillsParent && styles.fill]}>
      {indexes.map((index) => (
        <Page
          key={index}
          index={index}
          position={position}
          isCurrent={index === pageIndex}
          setsHeight={fillsParent ? false : index === pageIndex}
        >
          {renderPage(index)}
        </Page>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  fill: { flex: 1 },
});
