import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useStartupDocuments } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNextItem } from '../../store/calendar/homeSelectors';
import { selectNow } from '../../store/device/deviceSlice';
import { selectToday } from '../../store/session/selectors';
import { RecordMeetingButton } from '../voice/meeting/RecordMeetingButton';
import { countAttendees, formatItemTimes, getItemRoute } from './itemAppearance';

/** The same in both themes. White text has a contrast of 4.6:1 on the lighter end. */
const GRADIENT_COLORS = ['#1976D2', '#0D47A1'];
const CONTENT_COLOR = '#FFFFFF';

function useCountdownLabel(item) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const waitMinutes = Math.ceil((Date.parse(item.startAt) - useSelector(selectNow)) / MINUTE_MS);
  if (waitMinutes <= 0) return t('nextEvent.now');
  if (waitMinutes < 60) return t('nextEvent.inMinutes', { count: waitMinutes });
  if (item.firstDate > today) return t('nextEvent.tomorrow');
  return t('nextEvent.inHours', { count: Math.round(waitMinutes / 60) });
}

function Detail({ icon, label }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color={CONTENT_COLOR} />
      <Text variant="labelMedium" color={CONTENT_COLOR} numberOfLines={1} style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

function ActionPill({ icon, label, ...props }) {
  return (
    <Touchable {...props} style={styles.pill}>
      <Detail icon={icon} label={label} />
    </Touchable>
  );
}

function RecordPill({ label, ...props }) {
  const { t } = useTranslation();
  return <ActionPill {...props} label={t('nextEvent.record')} accessibilityLabel={label} />;
}

function MeetingActions({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attendeeCount = countAttendees(meeting);
  return (
    <View style={[styles.row, styles.actions]}>
      <ActionPill
        icon="format-list-bulleted"
        label={t('nextEvent.agenda')}
        onPress={() =>
          navigation.navigate('MeetingDetail', { meetingId: meeting.id, tab: 'agenda' })
        }
      />
      <RecordMeetingButton meeting={meeting} ButtonComponent={RecordPill} />
      {attendeeCount > 0 ? (
        <View
          accessible
          accessibilityLabel={t('calendar.attendeeCount', { count: attendeeCount })}
          style={styles.attendees}
        >
          <Detail icon="account-multiple-outline" label={attendeeCount} />
        </View>
      ) : null}
    </View>
  );
}

function NextItem({ item }) {
  const navigation = useNavigation();
  const { document, source } = item;
  const openItem = () => navigation.navigate(...getItemRoute(item));
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable onPress={openItem} style={styles.summary}>
        <View style={styles.row}>
          <Text variant="labelMedium" color={CONTENT_COLOR} style={styles.fill}>
            {useCountdownLabel(item)}
          </Text>
          <Text variant="labelMedium" color={CONTENT_COLOR} isTabular>
            {formatItemTimes(item)}
          </Text>
        </View>
        <Text variant="titleLarge" color={CONTENT_COLOR} numberOfLines={2}>
          {item.title}
        </Text>
        {document.location ? <Detail icon="map-marker-outline" label={document.location} /> : null}
        {source && !document.location ? (
          <Detail icon="calendar-outline" label={source.name} />
        ) : null}
      </Touchable>
      {item.collection === 'meetings' ? <MeetingActions meeting={document} /> : null}
    </LinearGradient>
  );
}

export function NextEventCard() {
  const item = useSelector(selectNextItem);
  const meetingIds = item?.collection === 'meetings' ? [item.document.id] : [];
  useStartupDocuments('meetings', meetingIds, 'nextMeeting');
  return item ? <NextItem item={item} /> : null;
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, borderRadius: 20, overflow: 'hidden' },
  summary: { gap: 6, padding: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  actions: {
    flexWrap: 'wrap',
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  attendees: { marginLeft: 'auto' },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
