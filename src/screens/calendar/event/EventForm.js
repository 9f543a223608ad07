import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../../functions/domain/fields';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { ReminderFields } from '../../../components/ReminderFields';
import { RepeatSheet } from '../../../components/RepeatSheet';
import { ChoiceRow, ScheduleFields } from '../../../components/ScheduleFields';
import { ScrollContent } from '../../../components/Screen';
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
export function EventForm({ form: { control, setFocus }, isNew, canRepeat }) {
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
      <Card isPadded style={styles.card}>
        <FormField
          control={control}
          name="title"
          label={t('event.title')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={isNew}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('location')}
        />
        <FormField
          control={control}
          name="location"
          label={t('event.location')}
          returnKeyType="done"
        />
      </Card>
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
  card: { gap: SPACE.xs, marginTop: SPACE.xs, marginBottom: SPACE.md },
  error: { margin: SPACE.sm },
});
