import { getSourceEventKey } from '../meetings/sourceEvents.js';
import { isImported } from '../meetings/status.js';

/** Whether `meeting` replaces `occurrence` of `event`: its copy in a feed, or the event that it was made from. */
export function isMeetingOccurrence(meeting, event, occurrence) {
  // An imported meeting can be one occurrence of a series in the feed, which all share its UID.
  const isFeedCopy =
    meeting.icsUid === event.externalUid &&
    (!isImported(meeting) || meeting.startAt === occurrence.startAt);
  const isLinked = meeting.sourceEventKey === getSourceEventKey(event, occurrence);
  return isFeedCopy || (isLinked && meeting.status !== 'cancelled');
}
