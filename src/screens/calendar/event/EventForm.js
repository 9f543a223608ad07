import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ReminderFields } from '../../../components/ReminderFields';
import { RepeatSheet } from '../../../components/RepeatSheet';
import { ChoiceRow, ScheduleFields } from '../../../components/ScheduleFields';
import { ScrollContent } from '../../../components/Screen';
import { TitleLocationFields } from '../../../components/TitleLocationFields';
import { SPACE } from '../../../constants/layout';
import { useRecurrenceLabel } from '../../../hooks/useRecurrenceLabel';
import { useTranslation } from '../../../hooks/useTranslation';

function RepeatField({ control }) {
  const { t } = useTranslation();
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'recurrenceRule' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ChoiceRow
        icon="repeat"
        label={t('repeat.title')}
        value={getRecurrenceLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {error ? <Banner message={error.message} style={styles.error} /> : null}
      {isOpen ? (
        <RepeatSheet recurrenceRule={value} onSelect={onChange} onClose={() => setIsOpen(false)} />
      ) : null}
    </View>
  );
}

/** The fields of an `eventFormSchema` form. */
export function EventForm({ form, isNew, canRepeat }) {
  const { control } = form;
  const { t } = useTranslation();
  const { field: schedule } = useController({ control, name: 'schedule' });
  const { field: reminders } = useController({ control, name: 'reminders' });
  const { field: reminderChannels } = useController({ control, name: 'reminderChannels' });

  function handleReminderChange(changes) {
    if (changes.reminders) reminders.onChange(changes.reminders);
    else reminderChannels.onChange(changes.reminderChannels);
  }

  return (
    <ScrollContent>
      <TitleLocationFields
        form={form}
        titleLabel={t('event.title')}
        locationLabel={t('event.location')}
        autoFocus={isNew}
      />
      <ScheduleFields schedule={schedule.value} onChange={schedule.onChange}>
        {canRepeat ? <RepeatField control={control} /> : null}
      </ScheduleFields>
      <ReminderFields
        reminders={reminders.value}
        reminderChannels={reminderChannels.value}
        onChange={handleReminderChange}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  error: { margin: SPACE.sm },
});
