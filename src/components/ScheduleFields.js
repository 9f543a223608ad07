import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isValidSchedule, moveScheduleStart } from '../../functions/domain/calendar/schedule';
import { SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { getTimeZoneName } from '../i18n/getTimeZoneName';
import { Banner } from './Banner';
import { RowGroup } from './Card';
import { DateTimeChip } from './DateTimeChip';
import { Icon } from './Icon';
import { FieldRow } from './ListRow';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { TimeZoneSheet } from './TimeZoneSheet';

/** A `FieldRow` whose `value` is chosen in a sheet. */
export function ChoiceRow({ value, ...props }) {
  return (
    <FieldRow {...props}>
      <Text variant="labelLarge" numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-right" />
    </FieldRow>
  );
}

/** `bound` is `start` or `end`. */
function BoundRow({ bound, icon, schedule, onChange }) {
  const { t } = useTranslation();
  const renderChip = (mode, field) => (
    <DateTimeChip
      mode={mode}
      label={t(`schedule.${field}`)}
      value={schedule[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  return (
    <FieldRow icon={icon} label={t(`schedule.${bound}`)}>
      {renderChip('date', `${bound}Date`)}
      {schedule.isAllDay ? null : renderChip('time', `${bound}Time`)}
    </FieldRow>
  );
}

/** Edits a schedule of `domain/calendar/schedule`. `children` are further rows of the same card. */
export function ScheduleFields({ schedule, onChange, children }) {
  const { t, locale } = useTranslation();
  const [isChoosingZone, setIsChoosingZone] = useState(false);
  const changeSchedule = (changes) => onChange({ ...schedule, ...changes });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="weather-sunny"
          title={t('schedule.allDay')}
          titleVariant="bodyMedium"
          color="onSurfaceVariant"
          value={schedule.isAllDay}
          onChange={(isAllDay) => changeSchedule({ isAllDay })}
        />
        <BoundRow
          bound="start"
          icon="clock-outline"
          schedule={schedule}
          onChange={(changes) => onChange(moveScheduleStart(schedule, changes))}
        />
        <BoundRow
          bound="end"
          icon="clock-check-outline"
          schedule={schedule}
          onChange={changeSchedule}
        />
        {isValidSchedule(schedule) ? null : (
          <Banner message={t('schedule.endsBeforeStart')} style={styles.error} />
        )}
        {schedule.isAllDay ? null : (
          <ChoiceRow
            icon="earth"
            label={t('schedule.timeZone')}
            value={getTimeZoneName(schedule.timeZone, locale)}
            onPress={() => setIsChoosingZone(true)}
          />
        )}
        {children}
      </RowGroup>
      {isChoosingZone ? (
        <TimeZoneSheet
          timeZone={schedule.timeZone}
          onSelect={(timeZone) => changeSchedule({ timeZone })}
          onClose={() => setIsChoosingZone(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACE.xs, textAlign: 'right' },
  error: { margin: SPACE.sm },
});
