import { DAY_MS } from '../../../domain/durations.js';
import { listReachableAttendees } from '../../../domain/meetings/invitations.js';
import { enqueueMail } from '../../mail/enqueueMail.js';

const MAIL_LIFETIME_MS = 3 * DAY_MS;

/** The notices that carry an iCalendar object, and its METHOD. */
const METHODS_BY_KIND = { invitation: 'REQUEST', update: 'REQUEST', cancellation: 'CANCEL' };

/**
 * Queues one mail for each of `recipients`, which are `{ email, memberId, kind }`. `kind` is a key
 * of the mail texts. They share one snapshot of `meeting`, so a later edit is never sent unasked.
 * `icsAttendees` replaces the attendees that the iCalendar object lists.
 */
export function enqueueMeetingMail(context, transaction, { meeting, recipients, icsAttendees }) {
  if (recipients.length === 0) return;
  const { id, title, startAt, endAt, timeZone, location, agendaMd, organizer } = meeting;
  const attendees = (icsAttendees ?? listReachableAttendees(meeting)).map(
    ({ name, email, response }) => ({ name, email, response }),
  );
  const hasRequest = recipients.some(({ kind }) => METHODS_BY_KIND[kind] === 'REQUEST');
  const snapshotReference = context.db.collection('meetingMailSnapshots').doc();
  transaction.create(snapshotReference, {
    ...{ id, title, startAt, endAt, timeZone, location, organizer, attendees },
    agendaMd: hasRequest ? agendaMd : '',
    sequence: meeting.sequence ?? 0,
    createdAt: context.clock.now(),
    expiresAt: new Date(context.clock.now() + MAIL_LIFETIME_MS),
  });
  for (const { email, memberId, kind } of recipients) {
    enqueueMail(context, transaction, {
      template: 'meetingNotice',
      to: email,
      parameters: {
        snapshotId: snapshotReference.id,
        memberId,
        kind,
        method: METHODS_BY_KIND[kind] ?? null,
      },
      lifetimeMs: MAIL_LIFETIME_MS,
    });
  }
}

export const addKind = (people, kind) => people.map((person) => ({ ...person, kind }));

export const getOrganizerRecipient = ({ organizer, organizerId }) => ({
  email: organizer.email,
  memberId: organizerId,
});
