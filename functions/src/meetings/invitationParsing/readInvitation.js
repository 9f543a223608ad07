import { decodeCalendar } from '../../icalendar/decodeCalendar.js';
import { createStepCounter } from '../../icalendar/limits.js';
import {
  getText,
  hasProperty,
  listProperties,
  unescapeText,
} from '../../icalendar/parseCalendar.js';
import { readCalendar } from '../../icalendar/readCalendar.js';
import {
  applyDefaultZone,
  computeInterval,
  formatDateValue,
  formatInterval,
  getEpochMs,
} from '../../icalendar/readEvent.js';
import { createIanaZone } from '../../icalendar/zones.js';

const EMPTY_INTERVAL = { allDay: false, start: null, end: null };

/** Apple writes a URN or a path as the value, and the address in the EMAIL parameter. */
function findEmail({ value, parameters }) {
  return [value, parameters.email ?? '']
    .map((address) =>
      address
        .replace(/^.*mailto:/i, '')
        .replace(/[<>"]/g, '')
        .trim()
        .toLowerCase(),
    )
    .find((address) => /^[^\s@:/]+@[^\s@:/]+$/.test(address));
}

/** Returns `[{ email, name }]` in file order, once per address. Entries with none are omitted. */
function listParticipants(component, propertyName) {
  const participantsByEmail = new Map();
  for (const property of listProperties(component, propertyName)) {
    const email = findEmail(property);
    if (!email || participantsByEmail.has(email)) continue;
    const name = unescapeText(property.parameters.cn ?? '').trim();
    participantsByEmail.set(email, {
      email,
      name: name && name.toLowerCase() !== email ? name : null,
    });
  }
  return [...participantsByEmail.values()];
}

function formatRecurrenceId({ recurrenceId, start }) {
  if (!recurrenceId) return null;
  const epochMs = getEpochMs(applyDefaultZone(recurrenceId, start.zone));
  return formatDateValue(epochMs, recurrenceId.isDate);
}

/**
 * Describes the first series master in the iCalendar bytes `content`, or else the first event.
 * An absent property is null: a cancellation may have no title or dates. `recurrenceId` is set
 * when the invitation concerns only one occurrence of the series `uid`.
 */
export function readInvitation({ content, charset }, timeZone) {
  const { method, events } = readCalendar(decodeCalendar(content, charset), {
    floatingZone: createIanaZone(timeZone),
    countSteps: createStepCounter(),
  });
  const event = events.find(({ recurrenceId }) => !recurrenceId) ?? events[0];
  if (!event) throw new Error('Calendar has no VEVENT component');
  const { component, start, duration } = event;
  if (!start && hasProperty(component, 'DTSTART')) throw new Error('DTSTART is not a valid date');
  if (!start && !event.uid) throw new Error('VEVENT has neither DTSTART nor UID');

  const [organizer] = listParticipants(component, 'ORGANIZER');
  const attendees = listParticipants(component, 'ATTENDEE');
  return {
    method,
    uid: event.uid,
    sequence: event.sequence,
    recurrenceId: formatRecurrenceId(event),
    isCancelled: method === 'CANCEL' || event.isCancelled,
    title: getText(component, 'SUMMARY'),
    description: getText(component, 'DESCRIPTION'),
    location: getText(component, 'LOCATION'),
    ...(start ? formatInterval(computeInterval(start, duration)) : EMPTY_INTERVAL),
    timeZone: event.timeZone,
    organizerEmail: organizer?.email ?? null,
    organizerName: organizer?.name ?? null,
    attendeeEmails: attendees.map(({ email }) => email),
    attendees,
  };
}
