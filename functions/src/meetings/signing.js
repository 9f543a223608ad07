import { toInstant } from '../../domain/dates.js';
import { formatFingerprint } from '../../domain/meetings/canonicalMinutes.js';
import { findAttendee } from '../../domain/meetings/participants.js';
import { canSign, getClosedStatus } from '../../domain/meetings/status.js';
import { CODE_LIFETIME_MS, consumeCode, issueCode } from '../auth/codes.js';
import { createCallableError } from '../callables/createCallableError.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { addKind, enqueueMeetingMail, getOrganizerRecipient } from './mail/enqueueMeetingMail.js';
import { TEXT_BY_LOCALE } from './mail/texts.js';
import {
  assertPermitted,
  assertVisible,
  getMeetingReference,
  getSignatureReference,
  mapAttendees,
  runAsParticipant,
  toMeeting,
  updateMeeting,
} from './meetingTransactions.js';

const getCodeScope = (email, { meetingId, minutesHash }) => ({
  email,
  purpose: `sign_minutes/${meetingId}/${minutesHash}`,
});

/** Returns the caller's attendee entry. Open minutes have no hash, so they count as changed. */
function getSigner(meeting, { data, member }) {
  if (meeting.minutesHash !== data.minutesHash) throw createCallableError('minutes_changed');
  const attendee = findAttendee(meeting, member.id);
  assertPermitted(canSign(attendee) || attendee?.signStatus === 'signed');
  return attendee;
}

async function readSigner(context, request) {
  const meeting = toMeeting(await getMeetingReference(context, request.data.meetingId).get());
  assertVisible(meeting, request.member);
  return { meeting, signer: getSigner(meeting, request) };
}

export async function requestSigningCode(context, request) {
  const { meeting } = await readSigner(context, request);
  const batch = context.db.batch();
  enqueueMail(context, batch, {
    template: 'signingCode',
    to: request.member.email,
    parameters: { ...request.data, title: meeting.title, locale: request.member.locale },
    lifetimeMs: CODE_LIFETIME_MS,
  });
  await batch.commit();
  return {};
}

export async function createSigningCodeMail(context, { to, parameters }) {
  const { title, locale, minutesHash } = parameters;
  const text = TEXT_BY_LOCALE[locale];
  return {
    locale,
    subject: text.codeSubject,
    code: await issueCode(context, getCodeScope(to, parameters)),
    paragraphs: text.listCodeParagraphs({ title, fingerprint: formatFingerprint(minutesHash) }),
  };
}

function writeSignature(context, transaction, meeting, member) {
  const signedAt = toInstant(context.clock.now());
  transaction.set(getSignatureReference(context, meeting.id, member.id), {
    meetingId: meeting.id,
    userId: member.id,
    signerName: member.displayName ?? member.email,
    minutesHash: meeting.minutesHash,
    signedAt,
    method: 'email_otp',
  });
  return { signStatus: 'signed', signedAt, declineReason: null, name: member.displayName ?? null };
}

function writeDecline(context, transaction, meeting, declineReason) {
  const organizers = meeting.organizer.email ? [getOrganizerRecipient(meeting)] : [];
  enqueueMeetingMail(context, transaction, { meeting, recipients: addKind(organizers, 'decline') });
  return { signStatus: 'declined', declineReason };
}

/** Signs, or declines when there is a `declineReason`. A signature is final until a reopening. */
export async function signMinutes(context, request) {
  const { data, member } = request;
  if (!canSign((await readSigner(context, request)).signer)) return {};
  if (!(await consumeCode(context, getCodeScope(member.email, data), data.code)))
    throw createCallableError('invalid_code');

  return runAsParticipant(context, request, (transaction, meeting) => {
    const signer = getSigner(meeting, request);
    if (!canSign(signer)) return;
    const signerChanges = data.declineReason
      ? writeDecline(context, transaction, meeting, data.declineReason)
      : writeSignature(context, transaction, meeting, member);
    const attendees = mapAttendees(meeting, (_, id) => id === signer.id && signerChanges);
    const status = getClosedStatus({ attendees });
    updateMeeting(context, transaction, meeting, { attendees, status });
  });
}
