import { toSchedule } from '../../functions/domain/calendar/schedule';
import { isKnownTimeZone } from '../../functions/domain/calendar/timeZones';
import { getTimeZoneName } from '../i18n/getTimeZoneName';
import { useDateFormat } from './useDateFormat';
import { useTranslation } from './useTranslation';

/**
 * Describes `{ startAt, endAt, timeZone }`. `label` is in the member's time zone. `otherZoneLabel`
 * is in the item's own, or null when the two read the same.
 */
export function useIntervalLabels({ startAt, endAt, timeZone }) {
  const { t, locale } = useTranslation();
  const { today, timeZone: memberTimeZone, formatDate } = useDateFormat();
  const formatDay = (date) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');

  function formatInterval(zone) {
    const { isAllDay, startDate, startTime, endDate, endTime } = toSchedule({
      startAt,
      endAt,
      timeZone: zone,
    });
    const [startDay, endDay] = [startDate, endDate].map(formatDay);
    const isOneDay = startDate === endDate;
    if (isAllDay)
      return `${isOneDay ? startDay : `${startDay} – ${endDay}`} · ${t('schedule.allDay')}`;
    if (startAt === endAt) return `${startDay}, ${startTime}`;
    return `${startDay}, ${startTime} – ${isOneDay ? '' : `${endDay}, `}${endTime}`;
  }

  const label = formatInterval(memberTimeZone);
  const ownLabel = isKnownTimeZone(timeZone) ? formatInterval(timeZone) : label;
  return {
    label,
    otherZoneLabel:
      ownLabel === label
        ? null
        : t('schedule.inZone', { interval: ownLabel, name: getTimeZoneName(timeZone, locale) }),
  };
}
