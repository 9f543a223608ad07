import isEqual from 'fast-deep-equal';
import { addDays, getStartOfWeek } from '../../functions/domain/dates';
import { parseRecurrenceRule, WORKDAY_INDEXES } from '../../functions/domain/recurrence/rule';
import { useDateFormat } from './useDateFormat';
import { useTranslation } from './useTranslation';

export function useRecurrenceLabel() {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const getWeekdayName = (weekdayIndex) =>
    formatDate(addDays(getStartOfWeek(today), weekdayIndex), 'weekdayName');

  function describeFrequency({ frequency, interval, weekdayIndexes }) {
    if (interval === 1 && isEqual(weekdayIndexes, WORKDAY_INDEXES)) return t('repeat.weekdays');
    const rule = t(`repeat.every.${frequency}`, { count: interval });
    if (weekdayIndexes.length === 0) return rule;
    return t('repeat.onDays', { rule, days: weekdayIndexes.map(getWeekdayName).join(', ') });
  }

  function getRecurrenceLabel(recurrenceRule) {
    const parts = recurrenceRule && parseRecurrenceRule(recurrenceRule);
    if (!parts) return t('repeat.never');
    const rule = describeFrequency(parts);
    return parts.untilDate
      ? t('repeat.untilDate', { rule, date: formatDate(parts.untilDate, 'withYear') })
      : rule;
  }

  return { getRecurrenceLabel, getWeekdayName };
}
