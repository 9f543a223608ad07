import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useDocument } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';

/** Links a task to the meeting whose action item it came from, while the member can see it. */
export function SourceMeetingLink({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meeting = useDocument('meetings', task.sourceMeetingId);
  if (!meeting) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="account-group-outline" tone="success" />}
        title={meeting.title}
        subtitle={t('meetings.taskSource')}
        hasChevron
        onPress={() =>
          navigation.navigate('MeetingDetail', { meetingId: meeting.id, tab: 'actionItems' })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.md } });
