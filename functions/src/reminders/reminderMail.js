import { isDateOnly } from '../../domain/dates.js';
import { getMember } from '../members/getMember.js';

const TEXT_BY_LOCALE = {
  en: {
    languageTag: 'en-GB',
    subject: 'Reminder',
    timeLabels: { events: 'Event', meetings: 'Meeting', tasks: 'Task due' },
    location: 'Location',
    note: 'You can change your reminders on the event or meeting, or in Pauta’s Settings.',
  },
  es: {
    languageTag: 'es-ES',
    subject: 'Recordatorio',
    timeLabels: { events: 'Evento', meetings: 'Reunión', tasks: 'La tarea vence' },
    location: 'Lugar',
    note: 'Puedes cambiar tus recordatorios en el evento o la reunión, o en los Ajustes de Pauta.',
  },
};

function formatStart(startAt, languageTag, timeZone) {
  const timeOptions = isDateOnly(startAt)
    ? { timeZone: 'UTC' }
    : { timeZone, hour: '2-digit', minute: '2-digit', timeZoneName: 'short' };
  const options = { weekday: 'long', day: 'numeric', month: 'long', ...timeOptions };
  return new Intl.DateTimeFormat(languageTag, options).format(new Date(startAt));
}

export async function createReminderMail(context, { parameters }) {
  const { uid, collection, title, location, startAt } = parameters;
  const member = await getMember(context, uid);
  if (member?.status !== 'active') return null;

  const text = TEXT_BY_LOCALE[member.locale];
  const start = formatStart(startAt, text.languageTag, member.timeZone);
  return {
    locale: member.locale,
    subject: `${text.subject}: ${title}`,
    heading: title,
    paragraphs: [
      `${text.timeLabels[collection]}: ${start}`,
      ...(location ? [`${text.location}: ${location}`] : []),
      text.note,
    ],
  };
}
