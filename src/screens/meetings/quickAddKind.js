import { useSelector } from 'react-redux';
import {
  createSchedule,
  fromSchedule,
  getDefaultStart,
} from '../../../functions/domain/calendar/schedule';
import {
  readAttendeeNames,
  resolveAttendees,
} from '../../../functions/domain/meetings/resolveAttendees';
import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useDirectory } from '../../hooks/useDirectory';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOrgList } from '../../store/access/accessSlice';
import { selectNow } from '../../store/device/deviceSlice';
import { createMeeting } from '../../store/meetings/meetingThunks';
import { selectTimeZone } from '../../store/session/selectors';
import { selectUid } from '../../store/session/sessionSlice';

/**
 * Returns `{ person, isSelected }` for each person whom `title` can mean, and the `ambiguousNames`.
 * Only the single match of a name starts selected.
 */
function listCandidates(title, { selectionByEmail = {} }, { members, uid }) {
  const colleagues = members.filter(({ id }) => id !== uid);
  const { people, unresolved } = resolveAttendees(readAttendeeNames(title).names, colleagues);
  const everyone = [...people, ...unresolved.flatMap(({ candidates }) => candidates)];
  return {
    candidates: [...new Map(everyone.map((person) => [person.email, person])).values()].map(
      (person) => ({
        person,
        isSelected: selectionByEmail[person.email] ?? people.includes(person),
      }),
    ),
    ambiguousNames: unresolved
      .filter(({ candidates }) => candidates.length > 0)
      .map(({ name }) => name),
  };
}

function AttendeeChips({ parsed, options, onChange }) {
  const { t } = useTranslation();
  const { members } = useDirectory();
  const uid = useSelector(selectUid);
  const { candidates, ambiguousNames } = listCandidates(parsed.title, options, { members, uid });
  if (candidates.length === 0) return null;

  function getLabel({ name, email }) {
    const hasNamesake = candidates.some(
      ({ person }) => person.name === name && person.email !== email,
    );
    return name && !hasNamesake ? name : email;
  }

  return (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
        {ambiguousNames.length > 0
          ? t('quickAdd.chooseAttendee', { name: ambiguousNames.join(', ') })
          : t('quickAdd.attendees')}
      </Text>
      <ChipGroup>
        {candidates.map(({ person, isSelected }) => (
          <Chip
            key={person.email}
            role="checkbox"
            icon="account-plus-outline"
            label={getLabel(person)}
            isSelected={isSelected}
            onPress={() =>
              onChange({
                selectionByEmail: { ...options.selectionByEmail, [person.email]: !isSelected },
              })
            }
          />
        ))}
      </ChipGroup>
    </>
  );
}

const createQuickMeeting =
  ({ parsed, options, navigation }) =>
  (dispatch, getState) => {
    const timeZone = selectTimeZone(getState());
    const date = parsed.date ?? options.date;
    const defaultStart = getDefaultStart({ date, now: selectNow(getState()), timeZone });
    const start = parsed.time ? { ...parsed, date: date ?? defaultStart.date } : defaultStart;
    const { candidates } = listCandidates(parsed.title, options, {
      members: selectOrgList(getState(), 'directory').items,
      uid: selectUid(getState()),
    });
    const people = candidates.filter(({ isSelected }) => isSelected).map(({ person }) => person);
    const meetingId = dispatch(
      createMeeting({
        title: parsed.title,
        people,
        ...fromSchedule(createSchedule(start, timeZone)),
      }),
    );
    navigation.navigate('MeetingDetail', { meetingId, tab: 'attendees' });
  };

export const meetingQuickAddKind = {
  matchKinds: ['date', 'time'],
  placeholderKey: 'meetings.quickAddPlaceholder',
  Details: AttendeeChips,
  create: createQuickMeeting,
};
