import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useTranslation } from '../../../hooks/useTranslation';
import { dismissEndedRecording } from '../../../store/voice/recorderThunks';
import { selectEndedRecording } from '../../../store/voice/voiceSlice';
import { useStartRecording } from '../useStartRecording';

export function EndedRecordingDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const startRecording = useStartRecording();
  const endedRecording = useSelector(selectEndedRecording);
  if (!endedRecording) return null;

  return (
    <ConfirmDialog
      title={t('voice.notices.ended.title')}
      message={endedRecording.isAtLimit ? t('voice.endedAtLimit') : t('voice.endedBySystem')}
      confirmLabel={t('voice.continueInNewNote')}
      cancelLabel={t('common.done')}
      isDestructive={false}
      onConfirm={() => startRecording({ meetingId: endedRecording.meetingId })}
      onClose={() => dispatch(dismissEndedRecording())}
    />
  );
}
