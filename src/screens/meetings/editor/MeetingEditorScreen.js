import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormField } from '../../../components/FormField';
import { Header } from '../../../components/Header';
import { ReminderFields } from '../../../components/ReminderFields';
import { ScheduleFields } from '../../../components/ScheduleFields';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TitleLocationFields } from '../../../components/TitleLocationFields';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { createMeeting } from '../../../store/meetings/meetingThunks';
import {
  getChangedFields,
  meetingFormSchema,
  selectInitialValues,
  toMeetingFields,
} from './formValues';
import { PeopleField } from './PeopleField';

/**
 * Edits the meeting `meetingId`, or else creates a draft. A new one can start on a `date`, from the
 * `draft` of an imported email, or as the follow-up of `previousMeetingId`.
 */
export function MeetingEditorScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const isNew = !params.meetingId;
  const [initialValues] = useState(() => selectInitialValues(store.getState(), params));
  const form = useSchemaForm(meetingFormSchema, initialValues);
  const { control, handleSubmit, setValue, formState } = form;
  const [schedule, people, reminders, reminderChannels] = useWatch({
    control,
    name: ['schedule', 'people', 'reminders', 'reminderChannels'],
  });
  const [savedMeetingId, setSavedMeetingId] = useState(null);
  const carriedItemCount = Object.keys(initialValues.actionItems ?? {}).length;

  // Leaves after the render that lifts the discard guard.
  useEffect(() => {
    if (!savedMeetingId) return;
    if (isNew) navigation.replace('MeetingDetail', { meetingId: savedMeetingId });
    else navigation.goBack();
  }, [navigation, isNew, savedMeetingId]);

  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes))
      setValue(name, value, { shouldDirty: true });
  }

  function saveMeeting(values) {
    if (isNew) return dispatch(createMeeting(toMeetingFields(values)));
    dispatch(updateDocument('meetings', params.meetingId, getChangedFields(initialValues, values)));
    return params.meetingId;
  }

  const header = (
    <Header isModal title={isNew ? t('meetings.new') : t('meetings.edit')}>
      <Button
        isCompact
        label={t('common.save')}
        disabled={formState.isSubmitting || savedMeetingId !== null}
        onPress={handleSubmit((values) => setSavedMeetingId(saveMeeting(values)))}
        style={styles.saveButton}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        {params.draft ? (
          <Banner
            style={styles.banner}
            tone="primary"
            icon="email-outline"
            message={t('meetings.import.draft')}
          />
        ) : null}
        {params.isTruncated ? (
          <Banner style={styles.banner} tone="warning" message={t('meetings.import.truncated')} />
        ) : null}
        {carriedItemCount > 0 ? (
          <Banner
            style={styles.banner}
            tone="primary"
            icon="format-list-checks"
            message={t('meetings.carriedItems', { count: carriedItemCount })}
          />
        ) : null}
        <TitleLocationFields
          form={form}
          titleLabel={t('meetings.title')}
          locationLabel={t('meetings.location')}
          autoFocus={initialValues.title === ''}
        />
        <ScheduleFields
          schedule={schedule}
          onChange={(value) => changeValues({ schedule: value })}
        />
        {isNew ? (
          <>
            <Card isPadded style={styles.agendaCard}>
              <FormField
                control={control}
                name="agendaMd"
                label={t('meetings.sections.agenda')}
                multiline
              />
            </Card>
            <PeopleField people={people} onChange={(value) => changeValues({ people: value })} />
          </>
        ) : null}
        <ReminderFields
          reminders={reminders}
          reminderChannels={reminderChannels}
          onChange={changeValues}
        />
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
          {t('meetings.savingSendsNothing')}
        </Text>
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty ? savedMeetingId === null : false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACE.xs },
  agendaCard: { marginTop: SPACE.md },
  note: { marginTop: SPACE.md },
  saveButton: { marginRight: SPACE.md, paddingHorizontal: 20, borderRadius: RADIUS.pill },
});
