import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../constants/layout';
import { SlideView } from './SlideView';

const SWIPE_THRESHOLD = 20;
const MIN_SWIPE_DISTANCE = 48;

/** The slide with the teleprompter, `children`, below or beside it. A swipe calls `onStep(-1 or 1)`. */
export function Stage({ slide, isLandscape, onStep, children }) {
  const swipeGesture = Gesture.Pan()
    .withTestId('slide-swipe')
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .runOnJS(true)
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onStep(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={[styles.stage, isLandscape && styles.row]}>
        <SlideView slide={slide} fillsParent={isLandscape || !children} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  row: { flexDirection: 'row' },
});
