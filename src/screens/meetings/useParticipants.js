import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listParticipants } from '../../../functions/domain/meetings/participants';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfile } from '../../store/session/selectors';
import { getPersonName } from './getPersonName';

/** Returns `listParticipants(meeting)`, each with a `label` to show. */
export function useParticipants(meeting) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  return useMemo(() => {
    const organizer = meeting.organizer ?? { name: profile?.displayName, email: profile?.email };
    return listParticipants(meeting, organizer).map((participant) => ({
      ...participant,
      label: getPersonName(t, participant) ?? '',
    }));
  }, [t, meeting, profile]);
}
