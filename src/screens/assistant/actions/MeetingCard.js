import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { z } from 'zod';
import { fromSchedule, scheduleSchema } from '../../../../functions/domain/calendar/schedule';
import { titleSchema } from '../../../../functions/domain/fields';
import { resolveAttendees } from '../../../../functions/domain/meetings/resolveAttendees';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { ScheduleFields } from '../../../components/ScheduleFields';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../hooks/useDirectory';
import { useIntervalLabels } from '../../../hooks/useIntervalLabels';
import { useTranslation } from '../../../hooks/useTranslation';
import { listClashTitles, selectProposedSchedule } from '../../../store/assistant/selectors';
import { selectCalendarData } from '../../../store/calendar/calendarSelectors';
import { selectUid } from '../../../store/session/sessionSlice';
import { PeopleField } from '../../meetings/editor/PeopleField';
import { ConfirmCard } from './ConfirmCard';

const meetingSchema = z.looseObject({ title: titleSchema, schedule: scheduleSchema });

const getPersonLabel = ({ name, email }) => name ?? email;

function MeetingFields({ values, onChange }) {
  return (
    <>
      <ScheduleFields schedule={values.schedule} onChange={(schedule) => onChange({ schedule })} />
      <PeopleField people={values.people} onChange={(people) => onChange({ people })} />
    </>
  );
}

function ClashWarning({ startAt, endAt }) {
  const { t } = useTranslation();
  const calendarData = useSelector(selectCalendarData);
  const titles = useMemo(
    () => listClashTitles(calendarData, { startAt, endAt }),
    [calendarData, startAt, endAt],
  );
  if (titles.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      message={t('assistant.actions.clash', { titles: titles.join(', ') })}
    />
  );
}

function UnresolvedWarning({ name, candidates }) {
  const { t } = useTranslation();
  const names = candidates.map(getPersonLabel).join(', ');
  const messageKey = candidates.length > 0 ? 'ambiguousName' : 'unknownName';
  return (
    <Banner
      tone="warning"
      icon="account-question-outline"
      message={t(`assistant.actions.${messageKey}`, { name, names })}
    />
  );
}

export function MeetingCard({ message }) {
  const { t } = useTranslation();
  const { fields } = message.intent;
  const store = useStore();
  const uid = useSelector(selectUid);
  const directory = useDirectory();
  const [proposedSchedule] = useState(() => selectProposedSchedule(store.getState(), fields));
  const [editedValues, setEditedValues] = useState(null);

  const colleagues = directory.members.filter(({ id }) => id !== uid);
  const { people, unresolved } = resolveAttendees(fields.attendeeNames, colleagues);
  const values = editedValues ?? { title: fields.title, schedule: proposedSchedule, people };
  const interval = fromSchedule(values.schedule);
  const { label } = useIntervalLabels(interval);
  const isResolving = directory.status === 'loading' && fields.attendeeNames.length > 0;
  const isChosen = ({ email }) => values.people.some((person) => person.email === email);
  // After an edit, a person whom the member added stands for the name that matched nobody.
  const warnings =
    isResolving || values.people.length >= fields.attendeeNames.length
      ? []
      : unresolved.filter(({ candidates }) => !candidates.some(isChosen));

  const badges = (
    <>
      <Badge tone="primary" icon="calendar-today" label={label} />
      {values.people.map((person) => (
        <Badge key={person.email} icon="account-outline" label={getPersonLabel(person)} />
      ))}
    </>
  );
  return (
    <ConfirmCard
      message={message}
      schema={meetingSchema}
      values={values}
      Fields={MeetingFields}
      isReady={!isResolving}
      badges={badges}
      onChange={setEditedValues}
    >
      <ClashWarning startAt={interval.startAt} endAt={interval.endAt} />
      {warnings.map((warning) => (
        <UnresolvedWarning key={warning.name} {...warning} />
      ))}
      {values.people.length > 0 ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('assistant.actions.sendsNothing')}
        </Text>
      ) : null}
    </ConfirmCard>
  );
}
