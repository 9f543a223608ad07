import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatUtcOffset } from '../../../functions/domain/calendar/timeZones';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeZoneSheet } from '../../components/TimeZoneSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getTimeZoneName } from '../../i18n/getTimeZoneName';
import { selectIsTimeZonePinned } from '../../store/calendar/preferenceSelectors';
import { pinTimeZone, unpinTimeZone } from '../../store/calendar/timeZoneThunks';
import { selectNow } from '../../store/device/deviceSlice';
import { selectTimeZone } from '../../store/session/selectors';
import { HolidaysRow } from './holidays/HolidaysRow';

export function CalendarSection() {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);
  const isPinned = useSelector(selectIsTimeZonePinned);
  const offset = useSelector((state) => formatUtcOffset(timeZone, selectNow(state)));
  const [isChoosingZone, setIsChoosingZone] = useState(false);

  return (
    <>
      <SectionHeader title={t('tabs.calendar')} />
      <RowGroup>
        <SwitchRow
          icon="cellphone-marker"
          title={t('calendar.followPhoneZone')}
          value={!isPinned}
          onChange={() => dispatch(isPinned ? unpinTimeZone() : pinTimeZone(timeZone))}
        />
        <ListRow
          icon="earth"
          title={t('schedule.timeZone')}
          subtitle={`${getTimeZoneName(timeZone, locale)} · ${offset}`}
          hasChevron
          onPress={() => setIsChoosingZone(true)}
        />
        <HolidaysRow />
        <ListRow
          icon="calendar-sync-outline"
          title={t('calendar.sources')}
          hasChevron
          onPress={() => navigation.navigate('CalendarSources')}
        />
      </RowGroup>
      {isChoosingZone ? (
        <TimeZoneSheet
          timeZone={timeZone}
          onSelect={(value) => dispatch(pinTimeZone(value))}
          onClose={() => setIsChoosingZone(false)}
        />
      ) : null}
    </>
  );
}
