import { StyleSheet, View } from 'react-native';
import { WORKING_HOURS } from '../../../functions/domain/assistant/listFreeDays';
import { addDays } from '../../../functions/domain/dates';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';

function getEmptyKey({
  scope = 'tasks',
  isCompleted,
  subject,
  priorities,
  statuses,
  isUndatedOnly,
  detail,
}) {
  if (subject || priorities || statuses || isUndatedOnly || detail) return 'filtered';
  return isCompleted ? `completed.${scope}` : scope;
}

function FreeTime({ days }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <View style={styles.freeTime}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t('assistant.schedule.freeTime', WORKING_HOURS)}
      </Text>
      {days.map(({ date, intervals }) => (
        <Text key={date}>
          {days.length > 1 ? `${formatDate(date, 'weekday')}: ` : null}
          {intervals.map(({ startTime, endTime }) => `${startTime}–${endTime}`).join(', ') ||
            t('assistant.schedule.noFreeTime')}
        </Text>
      ))}
    </View>
  );
}

/** Says which days a schedule answer covers, and what it found. Dates are absolute, since the thread is kept. */
export function ScheduleHeading({ schedule, intent, shownCount }) {
  const { period, counts, hasMore, freeDays = [] } = schedule;
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const countEntries = ['meetings', 'events', 'tasks', 'overdue', 'completed']
    .map((name) => [name, counts[name]])
    .filter(([, count]) => count > 0);
  const totalCount = countEntries.reduce((sum, [, count]) => sum + count, 0);

  function getTitle() {
    if (intent.isNextOnly) return t('assistant.schedule.next');
    if (intent.isOverdueOnly) return t('assistant.schedule.overdueTitle');
    if (!period) return t('assistant.schedule.openTitle');
    const lastDate = addDays(period.endDate, -1);
    if (lastDate === period.startDate) return formatDate(lastDate, 'long');
    return [period.startDate, lastDate].map((date) => formatDate(date, 'short')).join(' – ');
  }

  function getSummary() {
    if (totalCount === 0) return t(`assistant.schedule.empty.${getEmptyKey(intent)}`);
    const parts = countEntries.map(([name, count]) =>
      t(`assistant.schedule.counts.${name}`, { count }),
    );
    const last = parts.pop();
    const list =
      parts.length > 0 ? t('assistant.schedule.list', { first: parts.join(', '), last }) : last;
    return t(hasMore ? 'assistant.schedule.atLeast' : 'assistant.schedule.total', { list });
  }

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="titleSmall">
        {getTitle()}
      </Text>
      {freeDays.length > 0 ? <FreeTime days={freeDays} /> : null}
      {intent.isNextOnly && totalCount > 0 ? null : <Text>{getSummary()}</Text>}
      {hasMore || totalCount > shownCount ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('assistant.schedule.partial')}
        </Text>
      ) : null}
    </View>
  );
}

export function ListHeading({ message: { intent, citations, isPartial } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      {citations.length > 0 ? (
        <Text role="heading" variant="titleSmall">
          {t(`assistant.lists.${intent.name}.title`)}
        </Text>
      ) : (
        <Text>{t(`assistant.lists.${intent.name}.empty`)}</Text>
      )}
      {isPartial ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('assistant.lists.partial')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs / 2 },
  freeTime: { gap: SPACE.xs / 2, marginBottom: SPACE.sm },
});
