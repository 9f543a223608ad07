import { createSelector } from '@reduxjs/toolkit';
import { groupItemsByDay } from '../../../functions/domain/calendar/days';
import { isMeetingOccurrence } from '../../../functions/domain/calendar/isMeetingOccurrence';
import {
  createWindow,
  listEventOccurrences,
  overlapsWindow,
} from '../../../functions/domain/calendar/occurrences';
import { addDays, isDateOnly } from '../../../functions/domain/dates';
import { getSourceEventKey } from '../../../functions/domain/meetings/sourceEvents';
import { selectIndex, selectList } from '../documents/selectors';
import { getValue } from '../documents/shardedMap';
import { selectTimeZone } from '../session/selectors';
import { listDueTasks, selectDueSource } from '../tasks/dueSelectors';
import { listWindowCandidates, selectEventIndex } from './eventSelectors';

const selectVisibleSources = createSelector(
  [(state) => selectList(state, 'calendarSources', 'byCreation')],
  (sources) =>
    new Map(sources.filter((source) => source.isVisible).map((source) => [source.id, source])),
);

/** The input of `listCalendarDays`. It keeps its identity until something on the calendar changes. */
export const selectCalendarData = createSelector(
  [
    selectEventIndex,
    selectVisibleSources,
    (state) => selectIndex(state, 'meetings', 'byPeriod'),
    (state) => selectIndex(state, 'meetings', 'byIcsUid'),
    (state) => selectIndex(state, 'meetings', 'bySourceEvent'),
    selectDueSource,
    selectTimeZone,
  ],
  (eventIndex, sourcesById, meetingIndex, meetingsByUid, meetingsByEvent, dueSource, timeZone) => ({
    eventIndex,
    sourcesById,
    meetingIndex,
    meetingsByUid,
    meetingsByEvent,
    dueSource,
    timeZone,
  }),
);

function hasMeeting({ meetingsByUid, meetingsByEvent }, event, occurrence) {
  const candidates = [
    ...(getValue(meetingsByUid, event.externalUid ?? '') ?? []),
    ...(getValue(meetingsByEvent, getSourceEventKey(event, occurrence)) ?? []),
  ];
  return candidates.some((meeting) => isMeetingOccurrence(meeting, event, occurrence));
}

function listEventItems(data, window) {
  return listWindowCandidates(data.eventIndex, window).flatMap((event) => {
    const source = data.sourcesById.get(event.sourceId);
    if (event.sourceId && !source) return [];
    return listEventOccurrences(event, window)
      .filter((occurrence) => !hasMeeting(data, event, occurrence))
      .map((occurrence) => ({
        ...occurrence,
        id: `${event.id}/${occurrence.occurrenceDate}`,
        collection: 'events',
        document: event,
        title: event.title,
        source,
      }));
  });
}

function buildItem(collection, document, { startAt, endAt }) {
  return { id: document.id, collection, document, title: document.title, startAt, endAt };
}

const listMeetingItems = ({ meetingIndex }, window) =>
  listWindowCandidates(meetingIndex, window)
    .filter((meeting) => meeting.status !== 'cancelled' && overlapsWindow(meeting, window))
    .map((meeting) => buildItem('meetings', meeting, meeting));

const listTaskItems = ({ dueSource }, window) =>
  listDueTasks(dueSource, window).map((task) =>
    buildItem('tasks', task, {
      startAt: task.dueAt,
      endAt: isDateOnly(task.dueAt) ? addDays(task.dueAt, 1) : task.dueAt,
    }),
  );

const listHolidayItems = (holidays, window) =>
  holidays
    .filter((holiday) => overlapsWindow(holiday, window))
    .map((holiday) => ({ ...holiday, id: holiday.startAt + holiday.title, isHoliday: true }));

/**
 * Returns the `groupItemsByDay` days from `startDate` to before `endDate`. An item has `isHoliday`,
 * or a `collection` and its `document`. An event also has `occurrenceDate`, and any `source`.
 */
export function listCalendarDays(data, { startDate, endDate }, holidays = []) {
  const window = createWindow(startDate, endDate, data.timeZone);
  const items = [
    ...listHolidayItems(holidays, window),
    ...listEventItems(data, window),
    ...listMeetingItems(data, window),
    ...listTaskItems(data, window),
  ];
  return groupItemsByDay(items, window, data.timeZone);
}
