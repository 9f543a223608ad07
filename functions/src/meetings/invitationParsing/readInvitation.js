import { decodeCalendar } from '../../icalendar/decodeCalendar.js';
import { isRecurring } from '../../icalendar/groupSeries.js';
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
import { findNextOccurrence } from './findNextOccurrence.js';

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

function selectOccurrence(master, events, options) {
  if (!master.start || master.recurrenceId || !isRecurring(master)) return undefined;
  const overrides = events.filter(
    ({ uid, recurrenceId, start }) => uid === master.uid && recurrenceId && start,
  );
  // A cancelled series needs its next occurrence too, so that it cancels no meeting that has ended.
  return findNextOccurrence({ master: { ...master, isCancelled: false }, overrides }, options);
}

/**
 * Describes the first series master in the iCalendar bytes `content`, or else the first event.
 * An absent property is null: a cancellation may have no title or dates. `recurrenceId` is set
 * when the invitation concerns only one occurrence of the series `uid`. A whole series has the
 * dates of its next occurrence at `nowMs`, whose original start is `seriesOccurrenceAt`.
 */
export function readInvitation({ content, charset }, { timeZone, nowMs }) {
  const options = { floatingZone: createIanaZone(timeZone), countSteps: createStepCounter() };
  const { method, events } = readCalendar(decodeCalendar(content, charset), options);
  const event = events.find(({ recurrenceId }) => !recurrenceId) ?? events[0];
  if (!event) throw new Error('Calendar has no VEVENT component');
  const { component, start, duration } = event;
  if (!start && hasProperty(component, 'DTSTART')) throw new Error('DTSTART is not a valid date');
  if (!start && !event.uid) throw new Error('VEVENT has neither DTSTART nor UID');

  const occurrence = selectOccurrence(event, events, { ...options, nowMs });
  const interval = occurrence?.interval ?? (start && computeInterval(start, duration));
  const readText = (name) =>
    (occurrence && getText(occurrence.event.component, name)) ?? getText(component, name);
  const [organizer] = listParticipants(component, 'ORGANIZER');
  const attendees = listParticipants(component, 'ATTENDEE');
  return {
    method,
    uid: event.uid,
    sequence: event.sequence,
    recurrenceId: formatRecurrenceId(event),
    seriesOccurrenceAt: occurrence ? formatDateValue(occurrence.instanceId, start.isDate) : null,
    isCancelled: method === 'CANCEL' || event.isCancelled,
    title: readText('SUMMARY'),
    description: readText('DESCRIPTION'),
    location: readText('LOCATION'),
    ...(interval ? formatInterval(interval) : EMPTY_INTERVAL),
    timeZone: event.timeZone,
    organizerEmail: organizer?.email ?? null,
    organizerName: organizer?.name ?? null,
    attendeeEmails: attendees.map(({ email }) => email),
    attendees,
  };
}
