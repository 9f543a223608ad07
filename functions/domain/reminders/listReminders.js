import { MAX_REMINDER_MINUTES } from '../calendar/collections.js';
import { isMeetingOccurrence } from '../calendar/isMeetingOccurrence.js';
import { createWindow, listEventOccurrences } from '../calendar/occurrences.js';
import { addDays, fromLocalDateTime, isDateOnly, toInstant } from '../dates.js';
import { MINUTE_MS } from '../durations.js';
import { listReminderTargets } from './listReminderTargets.js';

/** The offsets of an all-day item count back from this time on its first day. */
const ALL_DAY_START_TIME = '09:00';

/** Returns dates that contain, in every time zone, each start that can remind in the range. */
export const getStartDateRange = ({ fromMs, toMs }, offsetMinutes = MAX_REMINDER_MINUTES) => ({
  startDate: addDays(toInstant(fromMs), -1),
  endDate: addDays(toInstant(toMs + offsetMinutes * MINUTE_MS), 2),
});

function getStartMs(startAt, timeZone) {
  if (!isDateOnly(startAt)) return Date.parse(startAt);
  return Date.parse(fromLocalDateTime({ date: startAt, time: ALL_DAY_START_TIME }, timeZone));
}

const buildReminders = ({ collection, item, offsets }, { occurrenceDate, startAt }, timeZone) =>
  offsets.map((offset) => ({
    id: [collection, item.id, startAt, offset].join('/'),
    collection,
    documentId: item.id,
    occurrenceDate,
    title: item.title,
    location: item.location ?? '',
    startAt,
    remindAtMs: getStartMs(startAt, timeZone) - offset * MINUTE_MS,
  }));

/** The rules check only the length of an item's `reminders`. */
const isValidOffset = (minutes) =>
  Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_REMINDER_MINUTES;

/**
 * Returns the reminders by `channel` that are due from `fromMs` to `toMs` inclusive, soonest first:
 * `{ id, collection, documentId, occurrenceDate, title, location, startAt, remindAtMs }`.
 * `id` changes when the item moves. `workspace` is described in `listReminderTargets`.
 */
export function listReminders(workspace, { channel, fromMs, toMs }) {
  const targets = listReminderTargets(workspace)
    .filter(({ channels }) => channels.includes(channel))
    .map((target) => ({ ...target, offsets: [...new Set(target.offsets)].filter(isValidOffset) }));
  const maxOffset = targets.reduce((max, { offsets }) => Math.max(max, ...offsets), 0);
  const { startDate, endDate } = getStartDateRange({ fromMs, toMs }, maxOffset);
  const window = createWindow(startDate, endDate, workspace.timeZone);

  const hasMeeting = (event, occurrence) =>
    workspace.meetings.some((meeting) => isMeetingOccurrence(meeting, event, occurrence));

  return targets
    .flatMap((target) =>
      listEventOccurrences(target.item, window)
        .filter(
          (occurrence) => target.collection !== 'events' || !hasMeeting(target.item, occurrence),
        )
        .flatMap((occurrence) => buildReminders(target, occurrence, workspace.timeZone)),
    )
    .filter(({ remindAtMs }) => remindAtMs >= fromMs && remindAtMs <= toMs)
    .sort((first, second) => first.remindAtMs - second.remindAtMs);
}
