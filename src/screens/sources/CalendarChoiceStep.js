import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSources } from '../../store/sources/sourceSelectors';
import { addSource } from '../../store/sources/sourceThunks';
import { toggleItem } from '../../utils/toggleItem';
import { SourceForm } from './SourceForm';

/** Adds the chosen `calendars` of a CalDAV `account`. After a failure, the rest stay chosen. */
export function CalendarChoiceStep({ account, calendars }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sources = useSelector(selectSources);
  const isAdded = ({ sourceId }) => sources.some(({ id }) => id === sourceId);
  const [chosenCalendars, setChosenCalendars] = useState(() =>
    calendars.filter((calendar) => !isAdded(calendar)),
  );
  const [isComplete, setIsComplete] = useState(false);
  const [currentCalendar, setCurrentCalendar] = useState(null);
  const pendingCalendars = chosenCalendars.filter((calendar) => !isAdded(calendar));

  const adding = useRequest(async () => {
    for (const calendar of pendingCalendars) {
      const { url, name } = calendar;
      setCurrentCalendar(calendar);
      await dispatch(addSource({ kind: 'caldav', ...account, url, name }));
    }
    setIsComplete(true);
  });
  const errorMessage = adding.errorMessage && `${currentCalendar.name}: ${adding.errorMessage}`;

  function renderCalendar(calendar) {
    const isChecked = isAdded(calendar) || chosenCalendars.includes(calendar);
    return (
      <ListRow
        key={calendar.sourceId}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isAdded(calendar) || adding.isPending}
        leading={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'onSurfaceVariant'}
          />
        }
        title={calendar.name}
        subtitle={isAdded(calendar) ? t('sources.caldav.added') : null}
        onPress={() => setChosenCalendars(toggleItem(chosenCalendars, calendar))}
      />
    );
  }

  return (
    <SourceForm
      title={t('sources.caldav.chooseTitle')}
      submitLabel={t('sources.addCalendars', { count: pendingCalendars.length })}
      request={{ ...adding, errorMessage }}
      canSubmit={pendingCalendars.length > 0}
      isDirty={pendingCalendars.length > 0}
      isComplete={isComplete}
      onSubmit={adding.run}
    >
      <Text color="onSurfaceVariant">
        {t('sources.caldav.chooseMessage', { username: account.username })}
      </Text>
      <RowGroup>{calendars.map(renderCalendar)}</RowGroup>
    </SourceForm>
  );
}
