import { ITEM_KINDS } from '../../constants/itemKinds';

export function getItemColor(item, colors) {
  if (item.isHoliday) return colors.error;
  if (item.collection === 'tasks') return colors.warning;
  return item.source?.color ?? colors.primary;
}

/** The icon that tells kinds apart where colour alone would. An own event has one only if it repeats. */
export function getItemIcon(item) {
  if (item.isHoliday) return 'calendar-star';
  if (item.collection !== 'events') return ITEM_KINDS[item.collection].icon;
  if (item.source) return 'lock-outline';
  return item.occurrenceDate || item.document.seriesId ? 'repeat' : null;
}

/** Returns the arguments of `navigation.navigate`. */
export function getItemRoute({ isHoliday, collection, document, occurrenceDate }) {
  if (isHoliday) return ['Holidays'];
  const [name, params] = ITEM_KINDS[collection].getRoute(document);
  return [name, occurrenceDate ? { ...params, occurrenceDate } : params];
}

export function formatItemTimes({ startTime, endTime, startAt, endAt }) {
  if (startTime === null) return null;
  return startAt === endAt ? startTime : `${startTime} – ${endTime}`;
}

/** Counts the organizer too. It is 0 for an event, and for a meeting with no invitations sent. */
export function countAttendees({ attendees = {} }) {
  const invitedCount = Object.keys(attendees).length;
  return invitedCount === 0 ? 0 : invitedCount + 1;
}
