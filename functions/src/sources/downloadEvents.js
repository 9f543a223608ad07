import { MAX_LOCATION_LENGTH } from '../../domain/calendar/collections.js';
import { deriveId } from '../../domain/deriveId.js';
import { MAX_TITLE_LENGTH } from '../../domain/fields.js';
import { MAX_SOURCE_EVENT_COUNT } from '../../domain/sources/collections.js';
import { expandCalendarFeed } from '../calendar/expandCalendarFeed.js';
import { assertOccurrenceCount } from '../icalendar/limits.js';
import { getText, parseCalendar } from '../icalendar/parseCalendar.js';
import { toStoredText } from '../toStoredText.js';
import { fetchCalDavCalendar } from './caldav/fetchCalDavCalendar.js';
import { fetchSubscription } from './fetchSubscription.js';

const FETCH_FUNCTIONS = { ics: fetchSubscription, caldav: fetchCalDavCalendar };
const UNTITLED_BY_LOCALE = { en: 'Untitled', es: 'Sin título' };
const PAST_MONTH_COUNT = 6;
const FUTURE_MONTH_COUNT = 18;
const MAX_UID_LENGTH = 1000;

/** The window moves once a month, so that an unchanged calendar has unchanged events until then. */
function getSyncWindow(nowMs) {
  const now = new Date(nowMs);
  const getMonthStart = (offset) =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + offset));
  return {
    windowStart: getMonthStart(-PAST_MONTH_COUNT),
    windowEnd: getMonthStart(FUTURE_MONTH_COUNT + 1),
  };
}

function toEvent({ occurrenceKey, uid, title, location, start, end, timeZone }, member) {
  return {
    occurrenceKey,
    fields: {
      title: toStoredText(title ?? UNTITLED_BY_LOCALE[member.locale], MAX_TITLE_LENGTH),
      location: toStoredText(location ?? '', MAX_LOCATION_LENGTH),
      startAt: start,
      endAt: end,
      timeZone: timeZone ?? member.timeZone,
      externalUid: uid && toStoredText(uid, MAX_UID_LENGTH),
    },
  };
}

/**
 * Resolves to `{ events, revision, getDeclaredName }`, where an event is `{ occurrenceKey, fields }`,
 * or to null if the calendar still has `knownRevision`. A revision is the calendar's version on its
 * server together with the other inputs of the events.
 */
export async function downloadEvents({ clock, httpPolicy }, { connection, member, knownRevision }) {
  const window = getSyncWindow(clock.now());
  const inputsId = deriveId(window, member.timeZone, member.locale);
  const knownVersion = knownRevision?.inputsId === inputsId ? knownRevision.version : null;
  const fetchCalendar = FETCH_FUNCTIONS[connection.kind];
  const calendar = await fetchCalendar(httpPolicy, connection, { knownVersion, window });
  if (!calendar) return null;

  const occurrences = expandCalendarFeed(calendar.text, { ...window, timeZone: member.timeZone });
  assertOccurrenceCount(occurrences.length, MAX_SOURCE_EVENT_COUNT);
  return {
    events: occurrences.map((occurrence) => toEvent(occurrence, member)),
    revision: { inputsId, version: calendar.version },
    getDeclaredName() {
      const component = parseCalendar(calendar.text).calendar;
      return component && getText(component, 'X-WR-CALNAME');
    },
  };
}
