import { isDateOnly } from '../dates.js';
import { findAttendee } from '../meetings/participants.js';
import { getDefaultReminders, resolveChannels } from './preferences.js';

const isAttending = (meeting, uid) =>
  meeting.status !== 'cancelled' && findAttendee(meeting, uid)?.response !== 'declined';

const hasDueTime = ({ status, dueAt }) => status !== 'done' && dueAt && !isDateOnly(dueAt);

/**
 * Returns `{ collection, item, offsets, channels }` for each item that reminds the member `profile`.
 * `events`, `tasks` and `meetings` hold no trashed document, and `tasks` none of an archived project.
 */
export function listReminderTargets({ profile, events, tasks, meetings, sources }) {
  const defaults = getDefaultReminders(profile.preferences);
  const buildTarget = (collection, item, { reminders, reminderChannels }) => ({
    collection,
    item,
    offsets: reminders,
    channels: resolveChannels(reminderChannels, profile.preferences),
  });
  const remindingSourceIds = sources
    .filter((source) => source.isVisible && source.hasReminders)
    .map(({ id }) => id);

  return [
    ...events
      .filter(({ sourceId, reminders }) =>
        sourceId ? remindingSourceIds.includes(sourceId) : reminders.length > 0,
      )
      .map((event) => buildTarget('events', event, event.sourceId ? defaults : event)),
    ...tasks
      .filter(hasDueTime)
      .map(({ id, title, dueAt }) =>
        buildTarget('tasks', { id, title, startAt: dueAt, endAt: dueAt }, defaults),
      ),
    // Only the organizer can edit a meeting's reminders, so attendees have their own defaults.
    ...meetings
      .filter((meeting) => isAttending(meeting, profile.id))
      .map((meeting) =>
        buildTarget('meetings', meeting, meeting.organizerId === profile.id ? meeting : defaults),
      ),
  ];
}
