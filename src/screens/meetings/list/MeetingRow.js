import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { toLocalDateTime } from '../../../../functions/domain/dates';
import { findAttendee } from '../../../../functions/domain/meetings/participants';
import { getDisplayStatus, isImported } from '../../../../functions/domain/meetings/status';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectNow } from '../../../store/device/deviceSlice';
import { selectUid } from '../../../store/session/sessionSlice';

const STATUS_TONES = {
  invited: 'primary',
  minutes_closed: 'assistant',
  signed: 'success',
  final: 'success',
  cancelled: 'error',
};

/** What the member has to do comes before the status. */
function getBadge(meeting, status, uid) {
  const attendee = findAttendee(meeting, uid);
  if (attendee?.signStatus === 'requested') return { key: 'badges.toSign', tone: 'warning' };
  if (isImported(meeting) && ['draft', 'invited'].includes(status))
    return { key: status === 'draft' ? 'badges.private' : 'badges.shared' };
  if (status === 'invited' && attendee) {
    return attendee.response === 'pending'
      ? { key: 'badges.toAnswer', tone: 'warning' }
      : { key: `responses.${attendee.response}`, tone: 'primary' };
  }
  return { key: `statuses.${status}`, tone: STATUS_TONES[status] };
}

function DateTile({ date }) {
  const { today, formatDate } = useDateFormat();
  const { foreground, background } = useTheme().tones[date === today ? 'primary' : 'neutral'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <Text variant="labelSmall" color={foreground} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'meetingMonth')}
      </Text>
      <Text variant="titleMedium" color={foreground} isTabular maxFontSizeMultiplier={1.2}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

export function MeetingRow({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatDateTime } = useDateFormat();
  const uid = useSelector(selectUid);
  const status = useSelector((state) => getDisplayStatus(meeting, selectNow(state)));
  const badge = getBadge(meeting, status, uid);
  return (
    <Touchable
      onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
      style={styles.row}
    >
      <DateTile date={toLocalDateTime(meeting.startAt, timeZone).date} />
      <View style={styles.text}>
        <Text
          variant="labelLarge"
          numberOfLines={2}
          style={status === 'cancelled' ? styles.cancelled : null}
        >
          {meeting.title}
        </Text>
        <View style={styles.details}>
          <Text variant="bodySmall" color="onSurfaceVariant" isTabular>
            {formatDateTime(meeting.startAt)}
          </Text>
          <Badge label={t(`meetings.${badge.key}`)} tone={badge.tone} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  tile: {
    width: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.xs,
    alignItems: 'center',
    borderRadius: RADIUS.tile,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
