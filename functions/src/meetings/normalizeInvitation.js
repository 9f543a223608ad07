/** Fits the result of `parseInvitation` to the fields of a meeting. */
import { MAX_LOCATION_LENGTH } from '../../domain/calendar/collections.js';
import { isKnownTimeZone } from '../../domain/calendar/timeZones.js';
import { deriveId } from '../../domain/deriveId.js';
import { emailSchema, MAX_TITLE_LENGTH } from '../../domain/fields.js';
import {
  MAX_AGENDA_LENGTH,
  MAX_ATTENDEE_COUNT,
  MAX_ICS_UID_LENGTH,
  MAX_NAME_LENGTH,
} from '../../domain/meetings/collections.js';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace.js';
import { toStoredText } from '../toStoredText.js';
import { removeSubjectPrefixes } from './removeSubjectPrefixes.js';

const DEFAULT_TITLES = { en: 'Untitled meeting', es: 'Reunión sin título' };

const normalizeText = (text, maxLength) => toStoredText((text ?? '').trim(), maxLength);

/** Outlook also writes the "FW:" of a forwarded invitation in its SUMMARY. */
function normalizeTexts({ title: subject, location, description }, locale) {
  const title = removeSubjectPrefixes(collapseWhitespace(subject ?? '').normalize('NFC'));
  const texts = {
    title: normalizeText(title, MAX_TITLE_LENGTH) || DEFAULT_TITLES[locale],
    location: normalizeText(location, MAX_LOCATION_LENGTH),
    agendaMd: normalizeText(description, MAX_AGENDA_LENGTH),
  };
  const isTruncated =
    title.length > MAX_TITLE_LENGTH ||
    location?.length > MAX_LOCATION_LENGTH ||
    description?.length > MAX_AGENDA_LENGTH;
  return { texts, isTruncated };
}

function toPerson({ email, name }) {
  if (!emailSchema.safeParse(email).success) return null;
  return { email, name: normalizeText(name, MAX_NAME_LENGTH) || null, memberId: null };
}

function getIcsUid({ uid, title, start }) {
  if (uid?.length <= MAX_ICS_UID_LENGTH) return uid;
  return uid ? deriveId('invitation', uid) : deriveId('invitation', title, start);
}

/** Returns `{ draft, isTruncated }`, where `draft` holds `title` and `agendaMd`. */
export function normalizeDraft({ title, body, isTruncated: isBodyTruncated }, member) {
  const { texts, isTruncated } = normalizeTexts({ title, description: body }, member.locale);
  return {
    draft: { title: texts.title, agendaMd: texts.agendaMd },
    isTruncated: isTruncated || isBodyTruncated,
  };
}

/** Returns `{ invitation, isTruncated }`; see `importedInvitationSchema`. */
export function normalizeInvitation(parsedInvitation, { member, timeZone }) {
  const { organizerEmail, organizerName, attendees, method } = parsedInvitation;
  const { texts, isTruncated } = normalizeTexts(parsedInvitation, member.locale);
  const externalOrganizer = toPerson({ email: organizerEmail, name: organizerName });
  const people = [
    externalOrganizer,
    ...attendees.filter(({ email }) => email !== organizerEmail).map(toPerson),
  ].filter((person) => person && person.email !== member.email);
  const invitation = {
    ...texts,
    icsUid: getIcsUid(parsedInvitation),
    sequence: parsedInvitation.sequence,
    recurrenceId: parsedInvitation.recurrenceId,
    seriesOccurrenceAt: parsedInvitation.seriesOccurrenceAt,
    isCancelled: parsedInvitation.isCancelled,
    isReply: ['REPLY', 'COUNTER', 'REFRESH'].includes(method),
    startAt: parsedInvitation.start,
    endAt: parsedInvitation.end,
    timeZone: isKnownTimeZone(parsedInvitation.timeZone) ? parsedInvitation.timeZone : timeZone,
    externalOrganizer,
    people: people.slice(0, MAX_ATTENDEE_COUNT),
  };
  return { invitation, isTruncated: isTruncated || people.length > MAX_ATTENDEE_COUNT };
}
