import { useDispatch, useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectStatus } from '../../store/voice/selectors';
import { retryVoiceNote } from '../../store/voice/voiceNoteThunks';
import { selectUploads } from '../../store/voice/voiceSlice';

const APPEARANCES = {
  recorded: { icon: 'cloud-upload-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  transcribing: { icon: 'text-recognition', tone: 'assistant' },
  summarizing: { icon: 'creation', tone: 'assistant' },
  ready: { icon: 'play', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** Returns the note's `status` with its `icon`, `tone`, short `label` and `message`, and `retry`. */
export function useVoiceNoteStatus(voiceNote) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector((state) => selectStatus(state, voiceNote));
  const progress = useSelector((state) => selectUploads(state)[voiceNote.id]?.progress);
  const { run: retry } = useRequest(() => dispatch(retryVoiceNote(voiceNote)));

  const failureReason = voiceNote.status === 'failed' ? voiceNote.failureReason : 'upload_failed';
  const textKey =
    status === 'failed' ? `voice.failures.${failureReason}` : `voice.statuses.${status}`;
  const hasProgress = status === 'uploading' && progress > 0;
  return {
    ...APPEARANCES[status],
    status,
    label: hasProgress
      ? t('voice.uploadProgress', { percent: Math.round(progress * 100) })
      : t(`${textKey}.label`),
    message: t(`${textKey}.message`),
    retry: () => retry(),
  };
}
