import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { Touchable } from '../../../components/Touchable';
import { ACTION_BUTTON_CLEARANCE, MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectIsCapturing } from '../../../store/voice/selectors';
import { selectRecorder } from '../../../store/voice/voiceSlice';
import { PhasePill } from './PhasePill';

function RunningPill() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { phase, durationS } = useSelector(selectRecorder);
  const isRecorderOpen = useSyncExternalStore(
    (onChange) => navigation.addListener('state', onChange),
    () => navigation.getCurrentRoute()?.name === 'Recorder',
  );
  if (isRecorderOpen) return null;
  return (
    <Touchable
      accessibilityLabel={t('voice.returnToRecorder')}
      onPress={() => navigation.navigate('Recorder')}
      style={[styles.position, { bottom: insets.bottom + ACTION_BUTTON_CLEARANCE }]}
    >
      <PhasePill phase={phase} label={formatTimestamp(durationS)} style={styles.pill} />
    </Touchable>
  );
}

/** Floats over every other screen during a recording, and leads back to the recorder. */
export function RecordingPill() {
  return useSelector(selectIsCapturing) ? <RunningPill /> : null;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACE.lg },
  pill: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg, borderWidth: 1 },
});
