import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { selectStatusCount } from '../../store/voice/selectors';
import { MoreRow } from '../more/MoreRow';

export function VoiceNotesRow() {
  const { t } = useTranslation();
  const count = useSelector(
    (state) => selectStatusCount(state, 'transcribing') + selectStatusCount(state, 'summarizing'),
  );
  return (
    <MoreRow
      icon="microphone-outline"
      tone="error"
      title={t('voice.title')}
      subtitle={count > 0 ? t('voice.transcribingCount', { count }) : undefined}
      routeName="VoiceNotes"
    />
  );
}
