import { useEffect, useEffectEvent } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

const DRAG_THRESHOLD = 10;

/**
 * Scrolls a text past the reading line in `durationMs`, on the UI thread, then calls `onEnd`. The
 * position is a fraction of the text's height, so it survives a change of font size or orientation.
 */
export function usePrompterScroll({ isScrolling, durationMs, onEnd }) {
  const progress = useSharedValue(0);
  const textHeight = useSharedValue(0);

  function scrollToEnd() {
    'worklet';
    const config = {
      duration: (1 - progress.get()) * durationMs,
      easing: Easing.linear,
      // Scrolling is the purpose of a teleprompter, and would otherwise jump to the end.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, config, (isFinished) => {
        if (isFinished) scheduleOnRN(onEnd);
      }),
    );
  }

  // One UI task, so that the duration comes from the position after the last cancellation.
  const startScrolling = useEffectEvent(() =>
    scheduleOnUI(() => {
      if (progress.get() === 1) progress.set(0);
      scrollToEnd();
    }),
  );
  useEffect(() => {
    if (!isScrolling) return;
    startScrolling();
    return () => cancelAnimation(progress);
  }, [isScrolling, durationMs, progress]);

  const dragGesture = Gesture.Pan()
    .withTestId('prompter-drag')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => cancelAnimation(progress))
    .onChange(({ changeY }) => {
      progress.set(clamp(progress.get() - changeY / Math.max(textHeight.get(), 1), 0, 1));
    })
    .onEnd(() => {
      if (isScrolling) scrollToEnd();
    });

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * textHeight.get() }],
  }));
  const handleTextLayout = ({ nativeEvent }) => textHeight.set(nativeEvent.layout.height);

  return { dragGesture, scrollStyle, handleTextLayout };
}
