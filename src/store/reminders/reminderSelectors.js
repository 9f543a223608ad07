import { createSelector } from '@reduxjs/toolkit';
import { DAY_MS } from '../../../functions/domain/durations';
import {
  getStartDateRange,
  listReminders,
} from '../../../functions/domain/reminders/listReminders';
import { getDefaultReminders } from '../../../functions/domain/reminders/preferences';
import { findBoundary } from '../../utils/sortedArrays';
import { listWindowCandidates, selectEventIndex } from '../calendar/eventSelectors';
import { selectList } from '../documents/selectors';
import { selectProfile, selectTimeZone } from '../session/selectors';
import { selectSources } from '../sources/sourceSelectors';
import { selectIsLoading } from '../sync/syncSlice';
import { listDueTasks, selectDueSource } from '../tasks/dueSelectors';

/** iOS keeps 64 pending notifications. The rest of them are for snoozed reminders. */
export const MAX_SCHEDULED_COUNT = 50;

/** A busy calendar fills the limit from the first range, and then expands no further. */
const LOOKAHEAD_DAY_COUNTS = [7, 60, 366];

const REMINDER_COLLECTIONS = ['projects', 'tasks', 'events', 'calendarSources', 'meetings'];

export const selectDefaultReminders = createSelector(
  [(state) => selectProfile(state)?.preferences],
  getDefaultReminders,
);

/** The input of `listPushReminders`. It keeps its identity until one of its parts changes. */
export const selectReminderInputs = createSelector(
  [
    (state) => REMINDER_COLLECTIONS.some((collection) => selectIsLoading(state, collection)),
    selectProfile,
    selectTimeZone,
    selectEventIndex,
    selectDueSource,
    (state) => selectList(state, 'meetings', 'byStart'),
    selectSources,
  ],
  (isLoading, profile, timeZone, eventIndex, dueSource, meetings, sources) => ({
    isLoading,
    profile,
    timeZone,
    eventIndex,
    dueSource,
    meetings,
    sources,
  }),
);

export function listPushReminders({ eventIndex, dueSource, meetings, ...inputs }, range) {
  const dateRange = getStartDateRange(range);
  const countMeetingsBefore = (date) => findBoundary(meetings, ({ startAt }) => startAt < date);
  const workspace = {
    ...inputs,
    events: listWindowCandidates(eventIndex, dateRange),
    tasks: listDueTasks(dueSource, dateRange),
    meetings: meetings.slice(
      countMeetingsBefore(dateRange.startDate),
      countMeetingsBefore(dateRange.endDate),
    ),
  };
  return listReminders(workspace, { channel: 'push', ...range });
}

/** Returns the first `MAX_SCHEDULED_COUNT` push reminders after `nowMs`. */
export function listSoonestReminders(inputs, nowMs) {
  let reminders;
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    reminders = listPushReminders(inputs, { fromMs: nowMs + 1, toMs: nowMs + dayCount * DAY_MS });
    if (reminders.length >= MAX_SCHEDULED_COUNT) break;
  }
  return reminders.slice(0, MAX_SCHEDULED_COUNT);
}
