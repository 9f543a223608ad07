import { StyleSheet, View } from 'react-native';
import { toFileName } from '../../../../functions/domain/toFileName';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { useParticipants } from '../useParticipants';
import { buildMinutesHtml } from './buildMinutesHtml';

export function ExportMinutesButton({ meeting }) {
  const { t, locale } = useTranslation();
  const { files } = useServices();
  const dateFormat = useDateFormat();
  const participants = useParticipants(meeting);
  const exporting = useRequest(() =>
    files.sharePdf({
      fileName: toFileName(`${t('meetings.sections.minutes')} - ${meeting.title}`, 'pdf'),
      html: buildMinutesHtml(meeting, { t, locale, participants, dateFormat }),
    }),
  );
  return (
    <View style={styles.stack}>
      {exporting.errorMessage ? <Banner message={exporting.errorMessage} /> : null}
      <Button
        variant="tonal"
        icon="file-pdf-box"
        label={t('meetings.pdf.action')}
        isPending={exporting.isPending}
        onPress={() => exporting.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
