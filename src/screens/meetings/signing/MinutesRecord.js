import { StyleSheet, View } from 'react-native';
import { listActionItems, listAgreements } from '../../../../functions/domain/meetings/entries';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { MarkdownPreview } from '../../../components/MarkdownPreview';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { useParticipants } from '../useParticipants';
import { describeActionItem } from './recordFormat';

/** Everything that the hash covers, read-only. */
export function MinutesRecord({ meeting }) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const participants = useParticipants(meeting);
  const agreements = listAgreements(meeting);
  const actionItems = listActionItems(meeting);
  const renderHeading = (tab) => (
    <Text role="heading" variant="titleSmall">
      {t(`meetings.sections.${tab}`)}
    </Text>
  );
  const noneText = <Text color="onSurfaceVariant">{t('common.none')}</Text>;
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.badge}>
        <Badge
          icon="lock-outline"
          label={t('meetings.closedAt', { time: dateFormat.formatDateTime(meeting.closedAt) })}
        />
      </View>
      <Text role="heading" variant="titleMedium">
        {meeting.title}
      </Text>
      {meeting.minutesMd ? <MarkdownPreview markdown={meeting.minutesMd} /> : null}
      {renderHeading('agreements')}
      {agreements.map(({ id, text }, index) => (
        <Text key={id} variant="bodyLarge">{`${index + 1}. ${text}`}</Text>
      ))}
      {agreements.length === 0 ? noneText : null}
      {renderHeading('actionItems')}
      {actionItems.map((item) => (
        <View key={item.id}>
          <Text variant="bodyLarge">{item.text}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {describeActionItem(item, { t, participants, dateFormat })}
          </Text>
        </View>
      ))}
      {actionItems.length === 0 ? noneText : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm }, badge: { flexDirection: 'row' } });
