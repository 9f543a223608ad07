import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

export function formatDuration(t, durationS) {
  return durationS < 60
    ? t('voice.seconds', { count: durationS })
    : t('voice.minutes', { count: Math.round(durationS / 60) });
}

/** Returns when a voice note was recorded, and its length. */
export function useVoiceNoteCaption({ createdAt, durationS }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return `${formatDateTime(createdAt)} · ${formatDuration(t, durationS)}`;
}
