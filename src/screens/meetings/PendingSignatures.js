import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useStartupDocuments } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMeetingsToSign } from '../../store/meetings/selectors';

const MAX_ROW_COUNT = 3;

/** The minutes that wait for the member's signature, oldest first. */
export function PendingSignatures() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meetings = useSelector(selectMeetingsToSign).slice(0, MAX_ROW_COUNT);
  useStartupDocuments(
    'meetings',
    meetings.map(({ id }) => id),
  );
  if (meetings.length === 0) return null;
  return (
    <RowGroup style={styles.group}>
      {meetings.map((meeting) => (
        <ListRow
          key={meeting.id}
          leading={<IconTile icon="signature-freehand" tone="warning" />}
          title={meeting.title}
          subtitle={t('meetings.signing.awaiting')}
          hasChevron
          onPress={() => navigation.navigate('SignMinutes', { meetingId: meeting.id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ group: { marginBottom: SPACE.md } });
