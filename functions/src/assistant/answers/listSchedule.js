/** Reads what a member has in a `createWindow` result, from the items themselves. */
import { listProjectNameWords } from '../../../domain/assistant/readDetail.js';
import { listTerms } from '../../../domain/assistant/terms.js';
import {
  createWindow,
  listEventOccurrences,
  overlapsWindow,
} from '../../../domain/calendar/occurrences.js';
import { addDays, toInstant, toLocalDateTime } from '../../../domain/dates.js';
import { findAttendee, listParticipants } from '../../../domain/meetings/participants.js';
import { getSourceEventKey } from '../../../domain/meetings/sourceEvents.js';
import { INBOX_PROJECT_ID, TASK_STATUSES } from '../../../domain/tasks/collections.js';
import { listWords } from '../../../domain/text/listWords.js';
import { queryReadable } from '../../sync/queryReadable.js';

const TASK_READ_LIMIT = 50;
const MEETING_READ_LIMIT = 40;
const EVENT_READ_LIMIT = 70;
const SERIES_READ_LIMIT = 60;
const NAMED_EVENT_READ_LIMIT = 30;
const PROJECT_READ_LIMIT = 60;
const RECENT_MEETING_COUNT = 30;

/** The Inbox has no document. These are its names, as `listProjectNameWords` returns them. */
const INBOX_NAMES = ['inbox', 'bandeja', 'bandeja entrada'];

const OPEN_STATUSES = TASK_STATUSES.filter((status) => status !== 'done');

/** Whether the title, the tags or the people of `document` hold every term of `subject`, if it has one. */
export function hasSubject(document, subject) {
  if (!subject) return true;
  const names = document.organizerId ? listParticipants(document).map(({ name }) => name) : [];
  const terms = listTerms([document.title, ...(document.tags ?? []), ...names].join(' '));
  return listTerms(subject).every((term) => terms.includes(term));
}

export const isAttending = (meeting, member) =>
  findAttendee(meeting, member.id)?.response !== 'declined';

/** Dates and instants compare as strings, so the bounds have a margin of one day for any time zone. */
const queryNearWindow = (query, { startDate, endDate }) =>
  query
    .where('endAt', '>=', addDays(startDate, -1))
    .where('startAt', '<', addDays(endDate, 1))
    .orderBy('endAt')
    .orderBy('startAt');

export async function listMeetings(context, { member, reader }, window) {
  const query = queryNearWindow(queryReadable(context, member, 'meetings'), window);
  const { documents, hasMore } = await reader.listItems('meetings', query, MEETING_READ_LIMIT);
  return { documents: documents.filter((meeting) => overlapsWindow(meeting, window)), hasMore };
}

/** Resolves to the meetings that start today or earlier, newest first. */
export async function listRecentMeetings(context, { member, reader, localTime }) {
  const { endAt } = createWindow(localTime.today, addDays(localTime.today, 1), localTime.timeZone);
  const query = queryReadable(context, member, 'meetings')
    .where('startAt', '<', endAt)
    .orderBy('startAt', 'desc');
  return (await reader.listItems('meetings', query, RECENT_MEETING_COUNT)).documents;
}

const queryOpenTasks = (context, { member, intent }) =>
  queryReadable(context, member, 'tasks').where('status', 'in', intent.statuses ?? OPEN_STATUSES);

/** Resolves to the tasks that were completed in `window`, each with its `completedAt`. */
export async function listCompletedTasks(context, { member, reader }, window) {
  const query = queryReadable(context, member, 'tasks')
    .where('status', '==', 'done')
    .where('updatedAt', '>=', window.startAt)
    .orderBy('updatedAt');
  const { documents, hasMore } = await reader.listItems('tasks', query, TASK_READ_LIMIT);
  return {
    documents: documents
      .map((task) => ({
        ...task,
        completedAt: toInstant(task.fieldEditedAt.status ?? task.createdAt),
      }))
      .filter(({ completedAt }) => completedAt >= window.startAt && completedAt < window.endAt),
    hasMore,
  };
}

/** Resolves to the open tasks due from `startDate` to before `endDate`. Either bound can be null. */
export async function listTasks(context, request, { startDate, endDate }) {
  const { reader, localTime } = request;
  let query = queryOpenTasks(context, request);
  query = query.where('dueAt', '>=', startDate ? addDays(startDate, -1) : '');
  if (endDate) query = query.where('dueAt', '<', addDays(endDate, 1));
  const { documents, hasMore } = await reader.listItems(
    'tasks',
    query.orderBy('dueAt'),
    TASK_READ_LIMIT,
  );
  function isDueInPeriod({ dueAt }) {
    const { date } = toLocalDateTime(dueAt, localTime.timeZone);
    return (!startDate || date >= startDate) && (!endDate || date < endDate);
  }
  return { documents: documents.filter(isDueInPeriod), hasMore };
}

export function listUndatedTasks(context, request) {
  const query = queryOpenTasks(context, request).where('dueAt', '==', null);
  return request.reader.listItems('tasks', query, TASK_READ_LIMIT);
}

export const listProjects = (context, { member, reader }) =>
  reader.listItems('projects', queryReadable(context, member, 'projects'), PROJECT_READ_LIMIT);

/** Resolves to the open tasks of the project called `name`, or to null if there is none. */
export async function listProjectTasks(context, request, name) {
  const project = (await listProjects(context, request)).documents.find(
    (candidate) => listProjectNameWords(listWords(candidate.name)).join(' ') === name,
  );
  if (!project && !INBOX_NAMES.includes(name)) return null;
  const query = queryOpenTasks(context, request).where(
    'projectId',
    '==',
    project?.id ?? INBOX_PROJECT_ID,
  );
  return request.reader.listItems('tasks', query, TASK_READ_LIMIT);
}

/** Resolves to the open tasks with the tag `name`, or to null if there are none. */
export async function listTaggedTasks(context, request, name) {
  // Firestore compares tags by case.
  const spellings = [name, name[0].toUpperCase() + name.slice(1), name.toUpperCase()];
  const query = queryOpenTasks(context, request).where('tags', 'array-contains-any', [
    ...new Set(spellings),
  ]);
  const taggedTasks = await request.reader.listItems('tasks', query, TASK_READ_LIMIT);
  return taggedTasks.documents.length > 0 ? taggedTasks : null;
}

async function listHiddenSourceIds(context, member) {
  const { docs } = await queryReadable(context, member, 'calendarSources')
    .where('isVisible', '==', false)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

/** Resolves to the next events of visible calendar sources whose title has the longest of `terms`. */
export async function listSourceEventsByTerm(context, { member, reader, localTime }, terms) {
  const [term] = [...terms].sort((first, second) => second.length - first.length);
  if (!term) return [];
  const query = queryReadable(context, member, 'events')
    .where('titleTerms', 'array-contains', term)
    .where('endAt', '>=', addDays(localTime.today, -1))
    .orderBy('endAt');
  const [{ documents }, hiddenIds] = await Promise.all([
    reader.listItems('events', query, NAMED_EVENT_READ_LIMIT),
    listHiddenSourceIds(context, member),
  ]);
  return documents.filter((event) => !hiddenIds.includes(event.sourceId));
}

/** Resolves to one document per occurrence, without the events of hidden calendar sources. */
async function listOccurrences(context, { member, reader }, window) {
  const events = queryReadable(context, member, 'events');
  const [nearby, series, hiddenIds] = await Promise.all([
    reader.listItems('events', queryNearWindow(events, window), EVENT_READ_LIMIT),
    reader.listItems('events', events.where('recurrenceRule', '>', ''), SERIES_READ_LIMIT),
    listHiddenSourceIds(context, member),
  ]);
  const documents = [
    ...nearby.documents.filter((event) => !event.recurrenceRule),
    ...series.documents,
  ]
    .filter((event) => !hiddenIds.includes(event.sourceId))
    .flatMap((event) =>
      listEventOccurrences(event, window).map((occurrence) => ({
        ...event,
        ...occurrence,
        recurrenceRule: null,
      })),
    );
  return { documents, hasMore: nearby.hasMore || series.hasMore };
}

/** Resolves to `{ meetings, events }`. A meeting that is also a calendar event is listed once. */
export async function listCalendar(context, request, window) {
  const [meetings, events] = await Promise.all([
    listMeetings(context, request, window),
    listOccurrences(context, request, window),
  ]);
  const isMeetingCopy = (event) =>
    meetings.documents.some(
      (meeting) =>
        (meeting.icsUid === event.externalUid && meeting.startAt === event.startAt) ||
        meeting.sourceEventKey === getSourceEventKey(event, event),
    );
  return {
    meetings: {
      ...meetings,
      documents: meetings.documents.filter((meeting) => isAttending(meeting, request.member)),
    },
    events: { ...events, documents: events.documents.filter((event) => !isMeetingCopy(event)) },
  };
}
