import { deriveId } from '../../domain/deriveId.js';
import { buildDraft, buildInvitees } from '../../domain/meetings/buildDraft.js';
import { MAX_ATTENDEE_COUNT } from '../../domain/meetings/collections.js';
import { listAttendees, listInvitees } from '../../domain/meetings/participants.js';
import {
  areMinutesClosed,
  getSentStatus,
  hasMeetingEnded,
  isImported,
} from '../../domain/meetings/status.js';
import { createCallableError } from '../callables/createCallableError.js';
import { computeKeyedHash } from '../computeKeyedHash.js';
import { buildDocument, getDocumentReference } from '../sync/syncedWrites.js';
import { findColleagues } from './findColleagues.js';
import { getMeetingReference, toMeeting, updateMeeting } from './meetingTransactions.js';
import { normalizeDraft, normalizeInvitation } from './normalizeInvitation.js';

const getOccurrenceAt = ({ recurrenceId, seriesOccurrenceAt, startAt }) =>
  recurrenceId ?? seriesOccurrenceAt ?? startAt;

const queryByIcsUid = ({ db }, member, { icsUid }) =>
  db
    .collection('meetings')
    .where('orgId', '==', member.orgId)
    .where('attendeeIds', 'array-contains', member.id)
    .where('icsUid', '==', icsUid);

/**
 * Prefers a meeting that Pauta sent, then the latest earlier import, then minutes of the same
 * occurrence. An occurrence that has ended keeps its date and minutes when its series is imported again.
 */
function findSameMeeting(context, { docs }, member, invitation) {
  const meetings = docs
    .map(toMeeting)
    .sort((first, second) => second.startAt.localeCompare(first.startAt));
  const ownMeetings = meetings.filter(({ organizerId }) => organizerId === member.id);
  const isEarlierImport = (meeting) =>
    meeting.source?.recurrenceId === invitation.recurrenceId &&
    !(invitation.seriesOccurrenceAt && hasMeetingEnded(meeting, context.clock.now()));
  return (
    meetings.find((meeting) => !isImported(meeting)) ??
    ownMeetings.find(isEarlierImport) ??
    ownMeetings.find(
      ({ source, startAt }) => (source?.occurrenceAt ?? startAt) === getOccurrenceAt(invitation),
    )
  );
}

/** Returns what importing does: `create`, `update` or `cancel`, or else why it does nothing. */
function getOutcome(meeting, { isCancelled, isReply, sequence, startAt }) {
  if (!meeting && (isCancelled || !startAt)) return 'unmatched';
  if (!meeting) return 'create';
  if (!isImported(meeting) || isReply) return 'unchanged';
  if (areMinutesClosed(meeting)) return 'closed';
  const knownSequence = meeting.source?.sequence ?? -1;
  if (sequence < knownSequence) return 'outdated';
  if (isCancelled) return meeting.status === 'cancelled' ? 'unchanged' : 'cancel';
  return startAt && (sequence > knownSequence || meeting.trashedAt) ? 'update' : 'unchanged';
}

async function parseFile({ base64, fileName, timeZone }, nowMs) {
  const { parseInvitation } = await import('./parseInvitation.js');
  try {
    return await parseInvitation(Buffer.from(base64, 'base64'), { fileName, timeZone, nowMs });
  } catch (error) {
    const reason = error.code === 'file_too_large' ? 'invitation_too_large' : error.code;
    throw createCallableError(reason, { status: 'invalid-argument' });
  }
}

/** Saves nothing. Resolves to `{ draft }` or `{ invitation, outcome, meetingId }`, with `isTruncated`. */
export async function previewInvitation(context, { data, member }) {
  const parsedInvitation = await parseFile(data, context.clock.now());
  if (parsedInvitation.draft) return normalizeDraft(parsedInvitation, member);
  const preview = normalizeInvitation(parsedInvitation, { member, timeZone: data.timeZone });
  const matches = await queryByIcsUid(context, member, preview.invitation).get();
  const meeting = findSameMeeting(context, matches, member, preview.invitation);
  return {
    ...preview,
    outcome: getOutcome(meeting, preview.invitation),
    meetingId: meeting?.id ?? null,
  };
}

async function markColleagues(context, member, people) {
  const emails = people.map(({ email }) => email);
  const colleagues = await findColleagues(context, member.orgId, emails);
  return people.map((person) => ({
    ...person,
    memberId: colleagues.get(person.email)?.id ?? null,
  }));
}

function buildImportedFields(invitation) {
  const { title, startAt, endAt, timeZone, location, agendaMd, externalOrganizer } = invitation;
  const source = {
    sequence: invitation.sequence,
    recurrenceId: invitation.recurrenceId,
    occurrenceAt: getOccurrenceAt(invitation),
    agendaDigest: deriveId('agenda', agendaMd),
  };
  return { title, startAt, endAt, timeZone, location, agendaMd, externalOrganizer, source };
}

/** An agenda that the member edited stays, and a new one from the file becomes a conflict copy. */
function mergeAgenda(context, transaction, meeting, { agendaMd, source }) {
  const knownDigest = meeting.source?.agendaDigest ?? deriveId('agenda', '');
  if (deriveId('agenda', meeting.agendaMd) === knownDigest) return agendaMd;
  if (agendaMd && source.agendaDigest !== knownDigest) {
    const copyReference = getDocumentReference(context, {
      uid: meeting.organizerId,
      collection: 'conflictCopies',
      documentId: deriveId(meeting.id, source.agendaDigest),
    });
    const copy = { collection: 'meetings', documentId: meeting.id, field: 'agendaMd' };
    transaction.set(
      copyReference,
      buildDocument(context, 'conflictCopies', { ...copy, text: agendaMd }),
    );
  }
  return meeting.agendaMd;
}

function addInvitees(meeting, people) {
  const knownPeople = [...listAttendees(meeting), ...listInvitees(meeting)];
  const newPeople = people
    .filter((person) => !knownPeople.some(({ email }) => email === person.email))
    .slice(0, Math.max(0, MAX_ATTENDEE_COUNT - knownPeople.length));
  return { ...meeting.invitees, ...buildInvitees(newPeople) };
}

function buildUpdateChanges(context, transaction, meeting, invitation) {
  const fields = buildImportedFields(invitation);
  const { recurrenceId } = meeting.source ?? invitation;
  return {
    ...fields,
    source: { ...fields.source, recurrenceId },
    agendaMd: mergeAgenda(context, transaction, meeting, fields),
    invitees: addInvitees(meeting, invitation.people),
    status: meeting.sentDetails ? getSentStatus(fields, context.clock.now()) : 'draft',
    trashedAt: null,
  };
}

/** `meetingCount` counts the member's meetings with the same UID. */
function createImportedMeeting(context, transaction, member, { meetingCount, ...invitation }) {
  const { icsUid, recurrenceId, seriesOccurrenceAt, people } = invitation;
  // An update can move a meeting away from the occurrence that it was created for.
  const occurrenceKey = seriesOccurrenceAt ? `${seriesOccurrenceAt}/${meetingCount}` : recurrenceId;
  // Keyed, because any member can test whether a meeting ID exists.
  const keyParts = ['meeting', member.orgId, member.id, icsUid, occurrenceKey];
  const meetingId = deriveId(computeKeyedHash(context, ...keyParts));
  const fields = { ...buildImportedFields(invitation), icsUid, invitees: buildInvitees(people) };
  transaction.create(
    getMeetingReference(context, meetingId),
    buildDocument(context, 'meetings', buildDraft(meetingId, member, fields)),
  );
  return meetingId;
}

/** Saves a previewed invitation. It sends no mail and gives nobody access. */
export async function importInvitation(context, { data, member }) {
  const invitation = { ...data, people: await markColleagues(context, member, data.people) };
  return context.db.runTransaction(async (transaction) => {
    const matches = await transaction.get(queryByIcsUid(context, member, invitation));
    const meeting = findSameMeeting(context, matches, member, invitation);
    const outcome = getOutcome(meeting, invitation);
    if (outcome === 'create') {
      const meetingId = createImportedMeeting(context, transaction, member, {
        ...invitation,
        meetingCount: matches.size,
      });
      return { outcome, meetingId };
    }
    if (outcome === 'update') {
      const changes = buildUpdateChanges(context, transaction, meeting, invitation);
      updateMeeting(context, transaction, meeting, changes);
    }
    if (outcome === 'cancel') {
      const { recurrenceId, sequence } = invitation;
      const source = { recurrenceId, ...meeting.source, sequence };
      // Only a draft can be in Trash.
      updateMeeting(context, transaction, meeting, {
        status: 'cancelled',
        source,
        trashedAt: null,
      });
    }
    return { outcome, meetingId: meeting?.id ?? null };
  });
}
