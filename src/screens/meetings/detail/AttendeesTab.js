import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RESPONSES } from '../../../../functions/domain/meetings/invitations';
import { listAttendees, listInvitees } from '../../../../functions/domain/meetings/participants';
import { isImported } from '../../../../functions/domain/meetings/status';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { MenuSheet } from '../../../components/MenuSheet';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { addInvitees, removeInvitee } from '../../../store/meetings/entryThunks';
import { getPersonName } from '../getPersonName';
import { PeoplePicker } from '../PeoplePicker';
import { PersonRow, RemovePersonButton } from '../PersonRow';
import { useParticipants } from '../useParticipants';
import { RemoveAttendeeSheet } from './dialogs';
import { useResponseRequest } from './useResponseRequest';

const BADGE_TONES = {
  accepted: 'success',
  tentative: 'warning',
  declined: 'error',
  signed: 'success',
  requested: 'warning',
};

function AttendeeBadge({ meeting, attendee: { signStatus, response } }) {
  const { t } = useTranslation();
  if (signStatus !== 'none')
    return (
      <Badge label={t(`meetings.signStatuses.${signStatus}`)} tone={BADGE_TONES[signStatus]} />
    );
  if (isImported(meeting)) return <Badge label={t('meetings.badges.shared')} />;
  return <Badge label={t(`meetings.responses.${response}`)} tone={BADGE_TONES[response]} />;
}

function AttendeeRow({ meeting, attendee, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { signedAt, declineReason, memberId } = attendee;
  const outsiderDetail = memberId ? undefined : t('meetings.attendees.outside');
  return (
    <View>
      <PersonRow
        person={attendee}
        detail={signedAt ? formatDateTime(signedAt) : outsiderDetail}
        trailing={<AttendeeBadge meeting={meeting} attendee={attendee} />}
        onPress={onPress}
      />
      {declineReason ? (
        <Banner icon="comment-alert-outline" message={declineReason} style={styles.reason} />
      ) : null}
    </View>
  );
}

function AttendeeMenu({ attendee, onRespond, onRemove, onClose }) {
  const { t } = useTranslation();
  const responseItems = RESPONSES.map((response) => ({
    label: t(`meetings.responses.${response}`),
    isSelected: attendee.response === response,
    onPress: () => onRespond(attendee.id, response),
  }));
  const removeItem = {
    icon: 'account-remove-outline',
    label: t('meetings.remove.action'),
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <MenuSheet
      title={attendee.email ?? getPersonName(t, attendee)}
      items={[...(attendee.memberId ? [] : responseItems), removeItem]}
      onClose={onClose}
    />
  );
}

export function AttendeesTab({ meeting, viewer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [organizer, ...people] = useParticipants(meeting);
  const responding = useResponseRequest(meeting);
  const [isPicking, setIsPicking] = useState(false);
  const [menuAttendee, setMenuAttendee] = useState(null);
  const [removedAttendee, setRemovedAttendee] = useState(null);
  const isImportedMeeting = isImported(meeting);

  const renderInvitee = (invitee) => (
    <PersonRow
      key={invitee.id}
      person={invitee}
      detail={isImportedMeeting ? undefined : t('meetings.attendees.notInvited')}
      endControl={
        viewer.canEdit ? (
          <RemovePersonButton
            person={invitee}
            onPress={() => dispatch(removeInvitee(meeting.id, invitee.id))}
          />
        ) : null
      }
    />
  );

  return (
    <>
      {responding.errorMessage ? <Banner message={responding.errorMessage} /> : null}
      <RowGroup>
        <PersonRow
          person={organizer}
          detail={t(`meetings.attendees.${isImportedMeeting ? 'minuteTaker' : 'organizer'}`)}
        />
        {listAttendees(meeting).map((attendee) => (
          <AttendeeRow
            key={attendee.id}
            meeting={meeting}
            attendee={attendee}
            onPress={viewer.canEdit ? () => setMenuAttendee(attendee) : undefined}
          />
        ))}
        {listInvitees(meeting).map(renderInvitee)}
      </RowGroup>
      {viewer.canEdit ? (
        <Button
          variant="text"
          icon="plus"
          isCompact
          label={t('meetings.attendees.add')}
          onPress={() => setIsPicking(true)}
        />
      ) : null}
      {isPicking ? (
        <PeoplePicker
          people={people}
          onAdd={(newPeople) => dispatch(addInvitees(meeting.id, newPeople))}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
      {menuAttendee ? (
        <AttendeeMenu
          attendee={menuAttendee}
          onRespond={responding.run}
          onRemove={() => setRemovedAttendee(menuAttendee)}
          onClose={() => setMenuAttendee(null)}
        />
      ) : null}
      {removedAttendee ? (
        <RemoveAttendeeSheet
          meeting={meeting}
          attendee={removedAttendee}
          onClose={() => setRemovedAttendee(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
