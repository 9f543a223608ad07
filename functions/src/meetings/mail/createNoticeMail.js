import { addDays, isDateOnly } from '../../../domain/dates.js';
import { getMember } from '../../members/getMember.js';
import { TEXT_BY_LOCALE } from './texts.js';

const INTL_LOCALES = { en: 'en-GB', es: 'es-ES' };

function formatInterval({ startAt, endAt, timeZone }, locale) {
  const formatRange = (options, end) =>
    new Intl.DateTimeFormat(INTL_LOCALES[locale], { dateStyle: 'full', ...options }).formatRange(
      new Date(startAt),
      new Date(end),
    );
  return isDateOnly(startAt)
    ? formatRange({ timeZone: 'UTC' }, addDays(endAt, -1))
    : `${formatRange({ timeZone, timeStyle: 'short' }, endAt)} (${timeZone})`;
}

function listDetails(meeting, locale, isRequest) {
  const text = TEXT_BY_LOCALE[locale];
  const names = meeting.attendees.map(({ name, email }) => name ?? email);
  return [
    `${text.when}: ${formatInterval(meeting, locale)}`,
    meeting.location && `${text.where}: ${meeting.location}`,
    isRequest && `${text.attendees}: ${names.join(', ')}`,
    meeting.agendaMd && `${text.agenda}:\n${meeting.agendaMd}`,
  ];
}

/** A member gets their own language, and nothing once they are revoked. Others get the organizer's. */
export async function createNoticeMail(context, mail) {
  const { snapshotId, memberId, kind, method } = mail.parameters;
  const [snapshot, member] = await Promise.all([
    context.db.doc(`meetingMailSnapshots/${snapshotId}`).get(),
    memberId && getMember(context, memberId),
  ]);
  if (memberId && member?.status !== 'active') return null;

  const meeting = snapshot.data();
  const { organizer } = meeting;
  const locale = member?.locale ?? organizer.locale;
  const text = TEXT_BY_LOCALE[locale];
  const [subjectPrefix, buildSentence] = text[kind];
  const isOrganizerCopy = method && mail.to === organizer.email;
  const isRequest = method === 'REQUEST';
  const messageOptions = { replyTo: { name: organizer.name ?? '', address: organizer.email } };
  if (method) {
    const { buildIcs } = await import('./buildIcs.js');
    messageOptions.icalEvent = { method, content: buildIcs(meeting, method) };
  }
  return {
    locale,
    subject: `${subjectPrefix}: ${meeting.title}`,
    paragraphs: [
      isOrganizerCopy ? text.organizerCopy : buildSentence(organizer.name ?? organizer.email),
      ...listDetails(meeting, locale, isRequest),
      isRequest && member && !isOrganizerCopy && text.answerInApp,
    ].filter(Boolean),
    messageOptions,
  };
}
