import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import {
  eventFormSchema,
  fromEventForm,
  getEventFormChanges,
  toEventForm,
} from '../../../../functions/domain/calendar/eventForm';
import { findEventOccurrence } from '../../../../functions/domain/calendar/occurrences';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateEvent } from '../../../store/calendar/eventThunks';
import { selectNewEventForm } from '../../../store/calendar/formSelectors';
import { createDocument } from '../../../store/documents/edits';
import { selectActiveDocument, selectDocument } from '../../../store/documents/selectors';
import { showToast } from '../../../store/toasts/toastsSlice';
import { EventForm } from './EventForm';
import { ScopeSheet } from './ScopeSheet';

function selectInitialValues(state, { eventId, occurrenceDate, ...start }) {
  if (!eventId) return selectNewEventForm(state, start);
  const event = selectDocument(state, 'events', eventId);
  return toEventForm(event, findEventOccurrence(event, occurrenceDate));
}

/** Edits `{ eventId, occurrenceDate }`, or creates an event at the optional `{ date, time }`. */
export function EventEditorScreen({ navigation, route: { params = {} } }) {
  const { eventId, occurrenceDate } = params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const selectEvent = () => eventId && selectActiveDocument(store.getState(), 'events', eventId);
  const [initialValues] = useState(() => selectInitialValues(store.getState(), params));
  const [isDetached] = useState(() => Boolean(selectEvent()?.seriesId));
  const form = useSchemaForm(eventFormSchema, initialValues);
  const [unscopedValues, setUnscopedValues] = useState(null);
  const [savedTarget, setSavedTarget] = useState(null);

  // Leaves one render after the save, when the discard guard is off.
  useEffect(() => {
    if (!savedTarget) return;
    if (eventId) navigation.popTo('EventDetail', savedTarget);
    else navigation.goBack();
  }, [navigation, eventId, savedTarget]);

  /** An event that was deleted elsewhere in the meantime is saved as a new one. */
  function saveValues(values, scope) {
    if (selectEvent()) {
      const changes = getEventFormChanges(initialValues, values);
      setSavedTarget(dispatch(updateEvent({ eventId, occurrenceDate, scope }, changes)));
      return;
    }
    setSavedTarget({ eventId: dispatch(createDocument('events', fromEventForm(values))) });
    dispatch(showToast({ messageKey: 'event.added' }));
  }

  function handleSubmit(values) {
    const hasChanges = Object.keys(getEventFormChanges(initialValues, values)).length > 0;
    if (occurrenceDate && hasChanges) setUnscopedValues(values);
    else saveValues(values, 'all');
  }

  const header = (
    <Header isModal title={eventId ? t('event.edit') : t('event.new')}>
      <Button
        isCompact
        label={t('common.save')}
        disabled={form.formState.isSubmitting || savedTarget !== null}
        onPress={() => form.handleSubmit(handleSubmit)()}
        style={styles.saveButton}
      />
    </Header>
  );
  const isRuleChanged = unscopedValues?.recurrenceRule !== initialValues.recurrenceRule;
  return (
    <Screen header={header}>
      <EventForm form={form} isNew={!eventId} canRepeat={!isDetached} />
      <DiscardGuard isDirty={form.formState.isDirty ? savedTarget === null : false} />
      {unscopedValues ? (
        <ScopeSheet
          title={t('event.saveScopeTitle')}
          scopes={isRuleChanged ? ['following', 'all'] : undefined}
          onSelect={(scope) => saveValues(unscopedValues, scope)}
          onClose={() => setUnscopedValues(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: SPACE.md, paddingHorizontal: 20, borderRadius: RADIUS.pill },
});
