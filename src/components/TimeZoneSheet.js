import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  formatUtcOffset,
  isKnownTimeZone,
  listTimeZones,
} from '../../functions/domain/calendar/timeZones';
import { useTranslation } from '../hooks/useTranslation';
import { getTimeZoneName } from '../i18n/getTimeZoneName';
import { selectNow } from '../store/device/deviceSlice';
import { selectTimeZone } from '../store/session/selectors';
import { SearchableChoiceSheet } from './SearchableChoiceSheet';

const SUGGESTED_TIME_ZONES = [
  'Europe/Madrid',
  'Atlantic/Canary',
  'Europe/Lisbon',
  'Europe/London',
  'Europe/Paris',
  'Europe/Berlin',
  'Europe/Athens',
  'UTC',
  'America/New_York',
  'America/Mexico_City',
];

function listOptions(firstTimeZones, locale) {
  const descriptions = new Map(listTimeZones().map((zone) => [zone.timeZone, zone.description]));
  return [...new Set([...firstTimeZones, ...descriptions.keys()])].map((timeZone) => ({
    value: timeZone,
    label: getTimeZoneName(timeZone, locale),
    keywords: `${timeZone} ${descriptions.get(timeZone) ?? ''}`,
  }));
}

/** Chooses an IANA time zone by its city, its country or its ID. */
export function TimeZoneSheet({ timeZone, onSelect, onClose }) {
  const { t, locale } = useTranslation();
  const now = useSelector(selectNow);
  const memberTimeZone = useSelector(selectTimeZone);
  const options = useMemo(
    () => listOptions([timeZone, memberTimeZone, ...SUGGESTED_TIME_ZONES], locale),
    [timeZone, memberTimeZone, locale],
  );
  return (
    <SearchableChoiceSheet
      title={t('schedule.timeZone')}
      searchLabel={t('schedule.searchTimeZones')}
      options={options}
      selectedValue={timeZone}
      isAvailable={isKnownTimeZone}
      getSubtitle={(value) => formatUtcOffset(value, now)}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
