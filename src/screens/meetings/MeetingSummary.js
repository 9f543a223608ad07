import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useIntervalLabels } from '../../hooks/useIntervalLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { selectUid } from '../../store/session/sessionSlice';
import { getPersonName } from './getPersonName';

function DetailLine({ icon, text }) {
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} />
      <Text selectable color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The title, time and place of a meeting, or of an invitation that is not saved yet. */
export function MeetingSummary({ meeting }) {
  const { t } = useTranslation();
  const { label, otherZoneLabel } = useIntervalLabels(meeting);
  const uid = useSelector(selectUid);
  const organizer = meeting.externalOrganizer ?? (meeting.organizerId !== uid && meeting.organizer);
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {meeting.title}
      </Text>
      <DetailLine icon="clock-outline" text={label} />
      <DetailLine icon="earth" text={otherZoneLabel} />
      <DetailLine icon="map-marker-outline" text={meeting.location} />
      {organizer ? (
        <DetailLine
          icon="account-outline"
          text={t('meetings.organizedBy', { name: getPersonName(t, organizer) })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  title: { marginBottom: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
