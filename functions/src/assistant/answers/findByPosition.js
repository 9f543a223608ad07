import { createWindow } from '../../../domain/calendar/occurrences.js';
import { addDays, isDateOnly } from '../../../domain/dates.js';
import { NEXT_ITEM_DAY_COUNT } from './answerSchedule.js';
import { hasSubject, isAttending, listCalendar, listRecentMeetings } from './listSchedule.js';

/** Resolves to the `{ collection, document }` of the meetings and timed events of a period. */
async function listCalendarSources(context, request, { startDate, endDate }) {
  const window = createWindow(startDate, endDate, request.localTime.timeZone);
  const { meetings, events } = await listCalendar(context, request, window);
  return [
    ...meetings.documents.map((document) => ({ collection: 'meetings', document })),
    ...events.documents
      .filter(({ startAt }) => !isDateOnly(startAt))
      .map((document) => ({ collection: 'events', document })),
  ];
}

async function listCandidates(context, request) {
  const { position, period, isPast } = request.intent.detail;
  const { now, today } = request.localTime;
  if (position === 'next') {
    const defaultPeriod = { startDate: today, endDate: addDays(today, NEXT_ITEM_DAY_COUNT) };
    const sources = await listCalendarSources(context, request, period ?? defaultPeriod);
    return sources.filter(({ document }) => document.startAt >= now);
  }
  if (period) {
    // "What time is my last meeting today?" can be about one that has not begun.
    const sources = await listCalendarSources(context, request, period);
    return sources.filter(({ document }) => !isPast || document.startAt < now);
  }
  return (await listRecentMeetings(context, request))
    .filter((meeting) => meeting.startAt < now && isAttending(meeting, request.member))
    .map((document) => ({ collection: 'meetings', document }));
}

/** Resolves to the source of "my next meeting" or "my last meeting" in `intent.detail`, or to undefined. */
export async function findByPosition(context, request) {
  const { position, subject } = request.intent.detail;
  return (await listCandidates(context, request))
    .filter(({ document }) => hasSubject(document, subject))
    .sort((first, second) => first.document.startAt.localeCompare(second.document.startAt))
    .at(position === 'next' ? 0 : -1);
}
