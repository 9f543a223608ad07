import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { findEventOccurrence } from '../../../../functions/domain/calendar/occurrences';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDocument } from '../../../hooks/useDocuments';
import { useIntervalLabels } from '../../../hooks/useIntervalLabels';
import { useRecurrenceLabel } from '../../../hooks/useRecurrenceLabel';
import { useReminderLabel } from '../../../hooks/useReminderLabel';
import { useTranslation } from '../../../hooks/useTranslation';
import { deleteEvent } from '../../../store/calendar/eventThunks';
import { showToast } from '../../../store/toasts/toastsSlice';
import { TakeMinutesButton } from '../../meetings/TakeMinutesButton';
import { ScopeSheet } from './ScopeSheet';

function EventFields({ event, occurrence }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const getReminderLabel = useReminderLabel();
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const { label, otherZoneLabel } = useIntervalLabels({ ...occurrence, timeZone: event.timeZone });
  const { location, recurrenceRule, reminders, reminderChannels } = event;
  return (
    <RowGroup>
      <ListRow icon="clock-outline" title={label} subtitle={otherZoneLabel} />
      {recurrenceRule ? <ListRow icon="repeat" title={getRecurrenceLabel(recurrenceRule)} /> : null}
      {event.seriesId ? <ListRow icon="repeat" title={t('event.detached')} /> : null}
      {location ? (
        <ListRow
          icon="map-marker-outline"
          title={location}
          titleLineCount={0}
          endControl={
            <IconButton
              icon="content-copy"
              size={20}
              color="onSurfaceVariant"
              label={t('event.copyLocation')}
              onPress={() => copyText(location)}
            />
          }
        />
      ) : null}
      {reminders.length > 0 ? (
        <ListRow
          icon="bell-outline"
          title={reminders.map(getReminderLabel).join(', ')}
          titleLineCount={0}
          subtitle={reminderChannels
            .map((channel) => t(`reminderOffsets.channels.${channel}`))
            .join(' · ')}
        />
      ) : null}
    </RowGroup>
  );
}

function EventDetail({ event, occurrence, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const source = useDocument('calendarSources', event.sourceId);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const target = { eventId: event.id, occurrenceDate: occurrence.occurrenceDate };

  function handleEdit() {
    if (event.sourceId) dispatch(showToast({ messageKey: 'event.editRefused' }));
    else navigation.navigate('EventEditor', target);
  }

  function handleDelete(scope) {
    navigation.goBack();
    dispatch(deleteEvent({ ...target, scope }));
  }

  const header = (
    <Header caption={source?.name ?? t('items.events.name')}>
      <IconButton
        icon={event.sourceId ? 'pencil-lock-outline' : 'pencil-outline'}
        label={t('event.edit')}
        onPress={handleEdit}
      />
      {event.sourceId ? null : (
        <IconButton
          icon="trash-can-outline"
          label={t('event.delete')}
          onPress={() => (event.recurrenceRule ? setIsChoosingScope(true) : handleDelete('all'))}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollContent style={styles.content}>
        <View style={styles.titleRow}>
          <View style={[styles.bar, { backgroundColor: source?.color ?? colors.primary }]} />
          <Text role="heading" variant="titleLarge" selectable style={styles.title}>
            {event.title}
          </Text>
        </View>
        <EventFields event={event} occurrence={occurrence} />
        {event.sourceId ? (
          <Banner tone="neutral" icon="lock-outline" message={t('event.readOnly')} />
        ) : null}
        <TakeMinutesButton event={event} occurrence={occurrence} />
      </ScrollContent>
      {isChoosingScope ? (
        <ScopeSheet
          title={t('event.deleteScopeTitle')}
          isDestructive
          onSelect={handleDelete}
          onClose={() => setIsChoosingScope(false)}
        />
      ) : null}
    </Screen>
  );
}

/** Without an `occurrenceDate`, a series shows its next occurrence. */
export function EventDetailScreen({ navigation, route }) {
  const { eventId, occurrenceDate } = route.params;
  const { today } = useDateFormat();
  const event = useDocument('events', eventId);
  if (!event) return <MissingItemScreen collection="events" documentId={eventId} />;
  const occurrence = findEventOccurrence(event, occurrenceDate ?? today);
  return <EventDetail event={event} occurrence={occurrence} navigation={navigation} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  titleRow: { flexDirection: 'row', gap: SPACE.md, marginVertical: SPACE.xs },
  bar: { width: 5, borderRadius: RADIUS.pill },
  title: { flex: 1 },
});
