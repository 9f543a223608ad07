import { toLocalDateTime } from '../../../../functions/domain/dates';
import { toFileName } from '../../../../functions/domain/toFileName';
import { renderVoiceNoteHtml } from '../../../../functions/domain/voice/renderVoiceNoteHtml';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { formatDuration } from '../useVoiceNoteCaption';

/** Returns the `useRequest` that prints `voiceNote` and opens the share sheet. */
export function useExportPdf(voiceNote) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { timeZone, formatDate } = useDateFormat();
  return useRequest(() => {
    const { date, time } = toLocalDateTime(voiceNote.createdAt, timeZone);
    const html = renderVoiceNoteHtml(voiceNote, {
      caption: `${formatDate(date, 'withYear')}, ${time} · ${formatDuration(t, voiceNote.durationS)}`,
      summary: t(`voice.summaryTitles.${voiceNote.summarySource}`),
      transcript: t('voice.transcript'),
    });
    return files.sharePdf({ fileName: toFileName(voiceNote.title, 'pdf'), html });
  });
}
