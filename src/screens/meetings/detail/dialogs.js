import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getContentDigest } from '../../../../functions/domain/meetings/canonicalMinutes';
import {
  hasUnsentChanges,
  listReachableAttendees,
  listRecipients,
} from '../../../../functions/domain/meetings/invitations';
import { listInvitees } from '../../../../functions/domain/meetings/participants';
import {
  hasMeetingEnded,
  isImported,
  listSigners,
} from '../../../../functions/domain/meetings/status';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectNow } from '../../../store/device/deviceSlice';
import { RequestSheet } from './RequestSheet';

export function getSendKind(meeting) {
  if (isImported(meeting)) return 'share';
  return hasUnsentChanges(meeting) ? 'update' : 'invitation';
}

/** `name` is the subtree of `meetings` that holds `title`, `message`, `confirm` and `done`. */
function MeetingRequestSheet({ name, meeting, data, ...props }) {
  const { t } = useTranslation();
  return (
    <RequestSheet
      title={t(`meetings.${name}.title`)}
      message={t(`meetings.${name}.message`)}
      confirmLabel={t(`meetings.${name}.confirm`)}
      toastKey={`meetings.${name}.done`}
      data={{ meetingId: meeting.id, ...data }}
      {...props}
    />
  );
}

function SendSheet({ meeting, onClose }) {
  const { t } = useTranslation();
  const recipients = listRecipients(meeting);
  return (
    <MeetingRequestSheet
      name={`send.${getSendKind(meeting)}`}
      functionName="sendInvitations"
      confirmLabel={t('meetings.send.confirm')}
      data={{ recipientIds: recipients.map(({ id }) => id) }}
      {...{ meeting, recipients, onClose }}
    />
  );
}

function CancelSheet(props) {
  return (
    <MeetingRequestSheet
      {...props}
      name="cancel"
      functionName="cancelMeeting"
      recipients={listReachableAttendees(props.meeting)}
      isDestructive
    />
  );
}

function CloseSheet(props) {
  const { t } = useTranslation();
  // The text that the organizer was reading: a later change from another device is refused.
  const [contentDigest] = useState(() => getContentDigest(props.meeting));
  const signers = listReachableAttendees(props.meeting).filter(({ memberId }) => memberId);
  const uninvitedCount = listInvitees(props.meeting).filter(({ memberId }) => memberId).length;
  return (
    <MeetingRequestSheet
      {...props}
      name="close"
      functionName="closeMinutes"
      data={{ contentDigest }}
      recipients={signers}
      message={signers.length > 0 ? t('meetings.close.message') : t('meetings.close.noSigners')}
      warning={uninvitedCount > 0 ? t('meetings.close.uninvited', { count: uninvitedCount }) : null}
    />
  );
}

function ReopenSheet(props) {
  return (
    <MeetingRequestSheet
      {...props}
      name="reopen"
      functionName="reopenMinutes"
      recipients={listSigners(props.meeting)}
      isDestructive
    />
  );
}

function RemindSheet(props) {
  return (
    <MeetingRequestSheet
      {...props}
      name="remind"
      functionName="remindSigners"
      recipients={listSigners(props.meeting).filter(({ signStatus }) => signStatus === 'requested')}
    />
  );
}

export function RemoveAttendeeSheet({ attendee, ...props }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const isEmailed = !isImported(props.meeting) && !hasMeetingEnded(props.meeting, now);
  return (
    <MeetingRequestSheet
      {...props}
      name="remove"
      functionName="removeAttendee"
      data={{ attendeeId: attendee.id }}
      recipients={[attendee]}
      message={isEmailed ? t('meetings.remove.message') : t('meetings.remove.noEmail')}
      isDestructive
    />
  );
}

export const DIALOGS = {
  send: SendSheet,
  cancel: CancelSheet,
  close: CloseSheet,
  reopen: ReopenSheet,
  remind: RemindSheet,
};
