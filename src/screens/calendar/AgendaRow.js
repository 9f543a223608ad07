import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getTimesOnDate } from '../../../functions/domain/calendar/days';
import { isKnownTimeZone } from '../../../functions/domain/calendar/timeZones';
import { countDaysBetween, toLocalDateTime } from '../../../functions/domain/dates';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { getTimeZoneName } from '../../i18n/getTimeZoneName';
import { useProjectName } from '../tasks/useProjectName';
import { countAttendees, getItemColor, getItemIcon, getItemRoute } from './itemAppearance';

const TIME_COLUMN_WIDTH = 44;

/** Returns the start on the item's own wall clock, such as "14:00 Lisbon", when that differs. */
function describeOwnTime({ document, startAt, startTime }, memberTimeZone, locale) {
  const { timeZone } = document;
  if (startTime === null || timeZone === memberTimeZone || !isKnownTimeZone(timeZone)) return null;
  const { time } = toLocalDateTime(startAt, timeZone);
  return time === startTime ? null : `${time} ${getTimeZoneName(timeZone, locale)}`;
}

function useItemDetails(item, date) {
  const { t, locale } = useTranslation();
  const { timeZone } = useDateFormat();
  const { document, firstDate, lastDate } = item;
  const projectName = useProjectName(document?.projectId ?? '');
  if (item.isHoliday) return [t('holidays.name')];
  if (item.collection === 'tasks') return [t('items.tasks.name'), projectName];
  const attendeeCount = countAttendees(document);
  return [
    item.isLong &&
      firstDate !== lastDate &&
      t('calendar.dayOfSpan', {
        index: countDaysBetween(firstDate, date) + 1,
        total: countDaysBetween(firstDate, lastDate) + 1,
      }),
    describeOwnTime(item, timeZone, locale),
    item.source?.name,
    document.location,
    attendeeCount > 0 && t('calendar.attendeeCount', { count: attendeeCount }),
  ];
}

function TimeColumn({ item, date }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { startTime, endTime } = getTimesOnDate(item, date);
  const width = TIME_COLUMN_WIDTH * fontScale;
  if (!startTime && !endTime) {
    return (
      <Text variant="labelSmall" color="onSurfaceVariant" style={{ width }}>
        {t('schedule.allDay')}
      </Text>
    );
  }
  return (
    <View style={{ minWidth: width }}>
      <Text variant="labelMedium" isTabular>
        {startTime ?? '00:00'}
      </Text>
      {item.startAt === item.endAt ? null : (
        <Text variant="bodySmall" color="onSurfaceVariant" isTabular>
          {endTime ?? '24:00'}
        </Text>
      )}
    </View>
  );
}

/** An item of `listCalendarDays`, as it stands on `date`. */
export function AgendaRow({ item, date }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const icon = getItemIcon(item);
  return (
    <ListRow
      leading={
        <View style={styles.leading}>
          <TimeColumn item={item} date={date} />
          <View style={[styles.bar, { backgroundColor: getItemColor(item, colors) }]} />
        </View>
      }
      title={item.title}
      subtitle={useItemDetails(item, date).filter(Boolean).join(' · ')}
      trailing={icon ? <Icon name={icon} size={18} /> : null}
      onPress={() => navigation.navigate(...getItemRoute(item))}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6 },
  bar: { width: 4, minHeight: 36, alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
