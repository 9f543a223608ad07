/** Answers a question about one field of a named meeting or event from that field. No model takes part. */
import { buildCitation, buildCitedAnswer } from '../../../domain/assistant/citations.js';
import { describeActionItem } from '../../../domain/assistant/listSections.js';
import { listNameWords } from '../../../domain/assistant/readDetail.js';
import { listTerms } from '../../../domain/assistant/terms.js';
import { createWindow } from '../../../domain/calendar/occurrences.js';
import { addDays, toLocalDateTime } from '../../../domain/dates.js';
import { getActionItemTaskId } from '../../../domain/meetings/actionItemTasks.js';
import { listActionItems, listAgreements } from '../../../domain/meetings/entries.js';
import { listAttendees, listParticipants } from '../../../domain/meetings/participants.js';
import { listWords } from '../../../domain/text/listWords.js';
import { queryReadable } from '../../sync/queryReadable.js';
import { keepFirstOfEachItem } from '../items.js';
import { listMeetings, listSourceEventsByTerm } from './listSchedule.js';

const UPCOMING_DAY_COUNT = 366;
const RECENT_MEETING_COUNT = 30;
const MAX_OWN_ACTION_ITEM_COUNT = 20;

function joinNames(people) {
  const names = people.map(({ name, email }) => name ?? email).filter(Boolean);
  return names.length > 0 ? [names.join(', ')] : [];
}

/**
 * `listTexts` reads the field. `isUpcoming` prefers the next item with the name to the latest one.
 * With `canBeInMinutes`, an empty field leaves the question to retrieval.
 */
const FIELDS = {
  time: { isUpcoming: true, hasEvents: true },
  location: {
    isUpcoming: true,
    hasEvents: true,
    listTexts: ({ location }) => (location ? [location] : []),
  },
  attendees: {
    isUpcoming: true,
    listTexts: (meeting) =>
      joinNames(listParticipants(meeting).filter(({ response }) => response !== 'declined')),
  },
  signatures: {
    listTexts: (meeting) =>
      joinNames(listAttendees(meeting).filter(({ signStatus }) => signStatus === 'signed')),
  },
  agreements: {
    canBeInMinutes: true,
    listTexts: (meeting) => listAgreements(meeting).map(({ text }) => text),
  },
  actionItems: {
    canBeInMinutes: true,
    listTexts: (meeting) =>
      listActionItems(meeting).map((item) => describeActionItem(item, listParticipants(meeting))),
  },
};

/** Resolves to the meetings that start today or earlier, newest first. */
async function listRecentMeetings(context, { member, reader, localTime }) {
  const { endAt } = createWindow(localTime.today, addDays(localTime.today, 1), localTime.timeZone);
  const query = queryReadable(context, member, 'meetings')
    .where('startAt', '<', endAt)
    .orderBy('startAt', 'desc');
  return (await reader.listItems('meetings', query, RECENT_MEETING_COUNT)).documents;
}

/** Retrieval returns any few of the meetings that share a title, and no event of a calendar source. */
async function listCandidates(context, request, { isUpcoming, hasEvents }, terms) {
  const { today, timeZone } = request.localTime;
  const window = createWindow(today, addDays(today, UPCOMING_DAY_COUNT), timeZone);
  const [meetings, events] = await Promise.all([
    isUpcoming
      ? listMeetings(context, request, window).then(({ documents }) => documents)
      : listRecentMeetings(context, request),
    hasEvents ? listSourceEventsByTerm(context, request, terms) : [],
  ]);
  return [
    ...meetings.map((document) => ({ collection: 'meetings', document })),
    ...events.map((document) => ({ collection: 'events', document })),
  ];
}

/** Returns the first of `sources` from today on, or the last up to today, or else the nearest. */
function selectNearest(sources, isUpcoming, localTime) {
  const datedSources = sources
    .map((source) => ({
      source,
      ...toLocalDateTime(buildCitation(source, localTime).date, localTime.timeZone),
    }))
    .map(({ source, date, time }) => ({ source, date, sortKey: `${date} ${time ?? ''}` }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));
  const nearest = isUpcoming
    ? (datedSources.find(({ date }) => date >= localTime.today) ?? datedSources.at(-1))
    : (datedSources.findLast(({ date }) => date <= localTime.today) ?? datedSources[0]);
  return nearest?.source;
}

function buildDetailAnswer(drafts, localTime) {
  const answer = buildCitedAnswer(drafts, localTime);
  const sourceItems = answer.citations.map(({ collection, id }) => ({ collection, id }));
  return { ...answer, sourceItems: keepFirstOfEachItem(sourceItems) };
}

/**
 * Resolves to the answer to `intent.detail`, or to null if no item has that name. `chunks` are the
 * retrieved ones. A name that is at most half of a title counts only if no other item is supporting:
 * "Where is the office?" does not ask about the meeting "Office move kick-off".
 */
export async function answerItemDetail(context, request, chunks) {
  const { intent, localTime } = request;
  const { field: section, subject, hasCalendarNoun } = intent.detail;
  const field = FIELDS[section];
  const terms = [...new Set(listTerms(subject))];
  const collections = field.hasEvents ? ['meetings', 'events'] : ['meetings'];
  const candidates = [...(await listCandidates(context, request, field, terms)), ...chunks];

  const listTitleTerms = ({ document }) =>
    listTerms(listNameWords(listWords(document.title)).join(' '));
  const isMatch = (source) =>
    collections.includes(source.collection) &&
    terms.every((term) => listTitleTerms(source).includes(term));
  const acceptsPartialName =
    hasCalendarNoun || !chunks.some((chunk) => chunk.isSupporting && !isMatch(chunk));
  const matches = candidates
    .filter(isMatch)
    .filter((source) => acceptsPartialName || 2 * terms.length > listTitleTerms(source).length)
    .map(({ collection, document }) => ({ collection, document, section }));

  const source = selectNearest(matches, field.isUpcoming, localTime);
  if (!source) return null;
  const citations = [buildCitation(source, localTime)];
  // A citation shows its date, in the time zone and language of the device.
  if (section === 'time') return { citations };
  const drafts = field
    .listTexts(source.document)
    .map((text) => ({ text, section, sources: [source] }));
  if (drafts.length > 0) return buildDetailAnswer(drafts, localTime);
  return field.canBeInMinutes ? null : { notice: 'no_support', citations };
}

/** Lists the member's open action items of recent meetings. A copied item is listed once. */
export async function answerOwnActionItems(context, request) {
  const { member, reader, localTime } = request;
  const entries = (await listRecentMeetings(context, request))
    .flatMap((meeting) => listActionItems(meeting).map((item) => ({ meeting, item })))
    .filter(({ item }, index, all) => all.findIndex((entry) => entry.item.id === item.id) === index)
    .filter(({ item }) => item.assigneeId === member.id && !item.isDone)
    .slice(0, MAX_OWN_ACTION_ITEM_COUNT);
  const tasks = await Promise.all(
    entries.map(({ meeting, item }) =>
      reader.getItem({ collection: 'tasks', id: getActionItemTaskId(meeting, item) }),
    ),
  );
  const section = 'actionItems';
  const drafts = entries
    .filter((_, index) => tasks[index]?.status !== 'done')
    .map(({ meeting, item }) => ({
      text: item.text,
      section,
      sources: [{ collection: 'meetings', document: meeting, section }],
    }));
  return drafts.length > 0 ? buildDetailAnswer(drafts, localTime) : { notice: 'no_action_items' };
}
