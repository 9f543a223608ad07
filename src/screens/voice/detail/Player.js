import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { Waveform } from '../Waveform';

const SKIP_S = 15;
const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

/** Shown until the server has measured the audio. */
const FLAT_WAVEFORM = Array(48).fill(0.1);

const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Player({ voiceNote: { durationS, waveform = FLAT_WAVEFORM }, playback }) {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [dragS, setDragS] = useState(null);
  const positionS = dragS ?? playback.positionS;
  const speedLabel = `${playback.speed.toLocaleString(locale)}×`;
  const skip = (direction) => playback.seek(positionS + direction * SKIP_S);

  const toTime = ({ x }) => Math.min(Math.max(x / width, 0), 1) * durationS;
  const seekGesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate((event) => setDragS(toTime(event)))
      .onEnd((event) => playback.seek(toTime(event)))
      .onFinalize(() => setDragS(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((event) => playback.seek(toTime(event))),
  );

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={seekGesture}>
        <View
          accessible
          role="slider"
          accessibilityLabel={t('voice.position')}
          aria-valuetext={`${formatTimestamp(positionS)} / ${formatTimestamp(durationS)}`}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            skip(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Waveform
            levels={waveform}
            activeCount={(positionS / durationS) * waveform.length}
            color="primary"
            height={MIN_TOUCH_SIZE}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <Text variant="bodySmall" color="onSurfaceVariant" isTabular style={styles.side}>
          {formatTimestamp(positionS)}
        </Text>
        <IconButton icon="rewind-15" label={t('voice.skipBack')} onPress={() => skip(-1)} />
        {playback.isOpening ? (
          <ActivityIndicator color={colors.primary} style={styles.playButton} />
        ) : (
          <IconButton
            icon={playback.isPlaying ? 'pause' : 'play'}
            label={playback.isPlaying ? t('voice.pause') : t('voice.play')}
            color="onPrimary"
            size={28}
            onPress={playback.isPlaying ? playback.pause : playback.play}
            style={[styles.playButton, { backgroundColor: colors.primary }]}
          />
        )}
        <IconButton icon="fast-forward-15" label={t('voice.skipForward')} onPress={() => skip(1)} />
        <Touchable
          accessibilityLabel={t('voice.speed', { speed: speedLabel })}
          onPress={() =>
            playback.setSpeed(SPEEDS[(SPEEDS.indexOf(playback.speed) + 1) % SPEEDS.length])
          }
          style={[styles.side, styles.speed]}
        >
          <View>
            <Badge label={speedLabel} />
          </View>
        </Touchable>
      </View>
      {playback.errorMessage ? <Banner message={playback.errorMessage} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { minWidth: 60 },
  speed: { minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  playButton: { width: 52, height: 52, borderRadius: RADIUS.pill },
});
