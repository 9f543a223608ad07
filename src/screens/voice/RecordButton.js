import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';
import { useStartRecording } from './useStartRecording';

export function RecordButton() {
  const { t } = useTranslation();
  const startRecording = useStartRecording();
  return (
    <IconButton
      icon="microphone-outline"
      label={t('voice.record')}
      onPress={() => startRecording()}
    />
  );
}
