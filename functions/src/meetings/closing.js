import { FieldValue } from 'firebase-admin/firestore';
import { toInstant } from '../../domain/dates.js';
import { getContentDigest } from '../../domain/meetings/canonicalMinutes.js';
import { listAttendees } from '../../domain/meetings/participants.js';
import { areMinutesClosed, getSentStatus, listSigners } from '../../domain/meetings/status.js';
import { createCallableError } from '../callables/createCallableError.js';
import { computeMinutesHash } from './computeMinutesHash.js';
import { addKind, enqueueMeetingMail } from './mail/enqueueMeetingMail.js';
import {
  assertOpen,
  describeOrganizer,
  getSignatureReference,
  mapAttendees,
  runAsOrganizer,
  updateMeeting,
} from './meetingTransactions.js';

/** Read in the transaction, so that a member revoked meanwhile is either left out or waived after. */
async function getActiveAttendeesById({ db }, transaction, meeting) {
  const references = meeting.attendeeIds.map((uid) => db.doc(`users/${uid}`));
  const profiles = await transaction.getAll(...references);
  return new Map(
    profiles
      .filter((profile) => profile.get('status') === 'active')
      .filter((profile) => profile.get('orgId') === meeting.orgId)
      .map((profile) => [profile.id, profile.data()]),
  );
}

function notifySigners(context, transaction, meeting, kind, signers = listSigners(meeting)) {
  const reachableSigners = signers.filter(({ email }) => email);
  const recipients = addKind(reachableSigners, kind);
  enqueueMeetingMail(context, transaction, { meeting, recipients });
}

export const closeMinutes = (context, request) =>
  runAsOrganizer(context, request, async (transaction, meeting) => {
    if (getContentDigest(meeting) !== request.data.contentDigest)
      throw createCallableError('minutes_changed');
    if (areMinutesClosed(meeting)) return;
    assertOpen(meeting);

    const profilesById = await getActiveAttendeesById(context, transaction, meeting);
    const changes = {
      status: 'minutes_closed',
      minutesHash: computeMinutesHash(meeting),
      closedAt: toInstant(context.clock.now()),
      organizer: describeOrganizer(request.member),
      attendees: mapAttendees(meeting, ({ memberId, name }) => {
        const profile = profilesById.get(memberId);
        return profile && { signStatus: 'requested', name: profile.displayName ?? name };
      }),
    };
    updateMeeting(context, transaction, meeting, changes);
    notifySigners(context, transaction, { ...meeting, ...changes }, 'signatureRequest');
  });

export const reopenMinutes = (context, request) =>
  runAsOrganizer(context, request, (transaction, meeting) => {
    if (!areMinutesClosed(meeting)) return;
    for (const { memberId, signStatus } of listAttendees(meeting)) {
      if (signStatus === 'signed')
        transaction.delete(getSignatureReference(context, meeting.id, memberId));
    }
    updateMeeting(context, transaction, meeting, {
      status: meeting.sentDetails ? getSentStatus(meeting, context.clock.now()) : 'draft',
      minutesHash: FieldValue.delete(),
      closedAt: FieldValue.delete(),
      attendees: mapAttendees(meeting, () => ({
        signStatus: 'none',
        signedAt: null,
        declineReason: null,
      })),
    });
    notifySigners(context, transaction, meeting, 'reopening');
  });

export const remindSigners = (context, request) =>
  runAsOrganizer(context, request, (transaction, meeting) => {
    const signers = listSigners(meeting).filter(({ signStatus }) => signStatus === 'requested');
    notifySigners(context, transaction, meeting, 'signatureReminder', signers);
  });
