import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_DURATION_S } from '../../../../functions/domain/voice/collections';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { discardRecording, WARNING_TIME_S } from '../../../store/voice/recorderThunks';
import { selectIsCapturing } from '../../../store/voice/selectors';
import { selectRecorder } from '../../../store/voice/voiceSlice';
import { LargeRecordButton } from '../LargeRecordButton';
import { LiveWaveform } from './LiveWaveform';
import { PhasePill } from './PhasePill';

export function RecorderPanel({ onStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { recorder } = useServices();
  const { phase, durationS } = useSelector(selectRecorder);
  const isCapturing = useSelector(selectIsCapturing);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isPaused = isCapturing && phase !== 'recording';
  const remainingS = MAX_DURATION_S - durationS;
  const sideButtonStyle = [styles.sideButton, { backgroundColor: colors.surfaceVariant }];

  function renderBanner() {
    if (phase === 'interrupted')
      return <Banner tone="warning" icon="phone-paused" message={t('voice.interruptedMessage')} />;
    if (durationS < WARNING_TIME_S) return null;
    return <Banner tone="warning" icon="timer-sand" message={t('voice.notices.warning.body')} />;
  }

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    dispatch(discardRecording());
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.status}>
        <PhasePill phase={phase} label={t(`voice.phases.${phase}`)} />
        <Text role="timer" isTabular maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatTimestamp(durationS)}
        </Text>
        <Text color="onSurfaceVariant">
          {t('voice.minutesLeft', { count: Math.ceil(remainingS / 60) })}
        </Text>
      </View>
      <LiveWaveform height={130} />
      {renderBanner() ?? (
        <View style={styles.assurance}>
          <Icon name="cellphone-check" size={16} />
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.assuranceText}>
            {t('voice.savedOnPhone')}
          </Text>
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="trash-can-outline"
          label={t('voice.discard')}
          disabled={!isCapturing}
          onPress={() => setIsConfirmingDiscard(true)}
          style={sideButtonStyle}
        />
        <LargeRecordButton
          icon="stop"
          label={t('voice.stop')}
          disabled={!isCapturing}
          onPress={onStop}
        />
        <IconButton
          icon={isPaused ? 'microphone' : 'pause'}
          label={isPaused ? t('voice.resume') : t('voice.pause')}
          disabled={!isCapturing}
          onPress={() => (isPaused ? recorder.resume() : recorder.pause())}
          style={sideButtonStyle}
        />
      </View>
      {isConfirmingDiscard ? (
        <ConfirmDialog
          title={t('voice.discardTitle')}
          message={t('voice.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={handleDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-around', gap: SPACE.lg, padding: SPACE.lg },
  status: { alignItems: 'center', gap: SPACE.md },
  timer: { fontSize: 68, lineHeight: 80, letterSpacing: -1 },
  assurance: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  assuranceText: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.xxl,
  },
  sideButton: { width: 60, height: 60, borderRadius: RADIUS.pill },
});
