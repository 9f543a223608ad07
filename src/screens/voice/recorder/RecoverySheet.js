import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { recoverRecording, removeRecording } from '../../../store/voice/recordingThunks';
import { selectInterruptedRecording } from '../../../store/voice/selectors';

/** Offers a recording that a kill interrupted. Closing the sheet keeps it. */
export function RecoverySheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recording = useSelector(selectInterruptedRecording);
  if (!recording) return null;

  const handleKeep = () => dispatch(recoverRecording(recording));
  return (
    <Sheet key={recording.id} title={t('voice.recoveryTitle')} onClose={handleKeep}>
      <Text color="onSurfaceVariant" style={styles.message}>
        {t('voice.recoveryMessage', { title: recording.fields.title })}
      </Text>
      <Button label={t('voice.keep')} onPress={handleKeep} />
      <Button
        variant="dangerText"
        label={t('voice.discard')}
        onPress={() => dispatch(removeRecording(recording))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACE.sm } });
