import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { usePrompterScroll } from './usePrompterScroll';

const LINE_HEIGHT_EM = 1.4;
const READING_LINE_TOP = '28%';
const FADE_LOCATIONS = [0, 0.26, 0.6, 1];

/** Scrolls `text` past a reading line. A tap pauses or resumes, and a drag repositions it. */
export function Teleprompter({ text, durationMs, fontSize, isMirrored, playback, onEnd }) {
  const { scrim } = useTheme().colors;
  const { dragGesture, scrollStyle, handleTextLayout } = usePrompterScroll({
    isScrolling: playback.isScrolling,
    durationMs,
    onEnd,
  });
  const tapGesture = Gesture.Tap()
    .withTestId('prompter-tap')
    .maxDistance(SPACE.sm)
    .runOnJS(true)
    .onStart(playback.toggle);
  const lineHeight = fontSize * LINE_HEIGHT_EM;

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View collapsable={false} style={styles.viewport}>
        <View testID="prompter" style={[styles.fill, isMirrored && styles.mirrored]}>
          <Animated.View
            testID="prompter-text"
            onLayout={handleTextLayout}
            style={[styles.text, { gap: lineHeight / 2 }, scrollStyle]}
          >
            {text.split('\n\n').map((paragraph, index) => (
              <Text
                key={index}
                variant="titleMedium"
                allowFontScaling={false}
                style={{ fontSize, lineHeight }}
              >
                {paragraph}
              </Text>
            ))}
          </Animated.View>
          <LinearGradient
            colors={[scrim, `${scrim}00`, `${scrim}00`, scrim]}
            locations={FADE_LOCATIONS}
            style={styles.overlay}
          />
          <View style={[styles.marker, { height: lineHeight }]}>
            <Icon name="menu-right" size={28} color="primary" />
          </View>
          {playback.countdown ? (
            <View style={[styles.overlay, styles.countdown, { backgroundColor: `${scrim}B3` }]}>
              <Text variant="headlineLarge" aria-live="assertive" style={styles.countdownText}>
                {playback.countdown}
              </Text>
            </View>
          ) : null}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { position: 'absolute', top: READING_LINE_TOP, left: SPACE.lg, right: 0 },
  marker: { position: 'absolute', top: READING_LINE_TOP, left: -10, justifyContent: 'center' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  countdown: { alignItems: 'center', justifyContent: 'center' },
  countdownText: { fontSize: 96, lineHeight: 116 },
});
