import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { MAX_TITLE_LENGTH } from '../../../../functions/domain/fields';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormField } from '../../../components/FormField';
import { Header } from '../../../components/Header';
import { ReminderFields } from '../../../components/ReminderFields';
import { ScheduleFields } from '../../../components/ScheduleFields';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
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
  const { control, handleSubmit, setValue, formState } = useSchemaForm(
    meetingFormSchema,
    initialValues,
  );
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
      <ScrollContent style={styles.content}>
        {params.draft ? (
          <Banner tone="primary" icon="email-outline" message={t('meetings.import.draft')} />
        ) : null}
        {params.isTruncated ? (
          <Banner tone="warning" message={t('meetings.import.truncated')} />
        ) : null}
        {carriedItemCount > 0 ? (
          <Banner
            tone="primary"
            icon="format-list-checks"
            message={t('meetings.carriedItems', { count: carriedItemCount })}
          />
        ) : null}
        <FormField
          control={control}
          name="title"
          label={t('meetings.title')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={initialValues.title === ''}
        />
        <ScheduleFields
          schedule={schedule}
          onChange={(value) => changeValues({ schedule: value })}
        />
        <FormField
          control={control}
          name="location"
          icon="map-marker-outline"
          label={t('meetings.location')}
        />
        {isNew ? (
          <>
            <FormField
              control={control}
              name="agendaMd"
              label={t('meetings.tabs.agenda')}
              multiline
            />
            <PeopleField people={people} onChange={(value) => changeValues({ people: value })} />
          </>
        ) : null}
        <ReminderFields
          reminders={reminders}
          reminderChannels={reminderChannels}
          onChange={changeValues}
        />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('meetings.savingSendsNothing')}
        </Text>
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty ? savedMeetingId === null : false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  saveButton: { marginRight: SPACE.md, paddingHorizontal: 20, borderRadius: RADIUS.pill },
});
