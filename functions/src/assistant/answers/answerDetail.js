/** Answers a question about one field of a named meeting, event or task from that field. No model takes part. */
import { buildCitation } from '../../../domain/assistant/citations.js';
import { describeActionItem } from '../../../domain/assistant/listSections.js';
import { parseParagraphs } from '../../../domain/assistant/parseParagraphs.js';
import { listNameWords } from '../../../domain/assistant/readDetail.js';
import { listTerms } from '../../../domain/assistant/terms.js';
import { createWindow } from '../../../domain/calendar/occurrences.js';
import { addDays, toLocalDateTime } from '../../../domain/dates.js';
import { listActionItems, listAgreements } from '../../../domain/meetings/entries.js';
import { listAttendees, listParticipants } from '../../../domain/meetings/participants.js';
import { canSign } from '../../../domain/meetings/status.js';
import { listWords } from '../../../domain/text/listWords.js';
import { buildFieldAnswer } from './buildAnswer.js';
import { findByPosition } from './findByPosition.js';
import { listMeetings, listRecentMeetings, listSourceEventsByTerm } from './listSchedule.js';

const UPCOMING_DAY_COUNT = 366;
const MAX_AGENDA_PARAGRAPH_COUNT = 20;

function joinNames(people) {
  const names = people.map(({ name, email }) => name ?? email).filter(Boolean);
  return names.length > 0 ? [names.join(', ')] : [];
}

export const listMissingSigners = (meeting) => joinNames(listAttendees(meeting).filter(canSign));

/**
 * `listTexts` reads the field. `isUpcoming` prefers the next item with the name to the latest one.
 * With `canBeInMinutes`, an empty field leaves the question to retrieval. A field with no `listTexts`
 * is a date, which a citation shows in the time zone and language of the device.
 */
const FIELDS = {
  due: { isUpcoming: true },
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
  agenda: {
    isUpcoming: true,
    listTexts: ({ agendaMd }) =>
      parseParagraphs(agendaMd)
        .map(({ text }) => text)
        .filter(Boolean)
        .slice(0, MAX_AGENDA_PARAGRAPH_COUNT),
  },
  missingSignatures: { emptyNotice: 'no_missing_signatures', listTexts: listMissingSigners },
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

/**
 * A name that is at most half of a title counts only if no other item of `chunks` is supporting:
 * "Where is the office?" does not ask about the meeting "Office move kick-off".
 */
async function findByName(context, request, chunks) {
  const { field: fieldName, subject, hasCalendarNoun } = request.intent.detail;
  const field = FIELDS[fieldName];
  const terms = [...new Set(listTerms(subject))];
  const hasField = ({ collection, document }) =>
    fieldName === 'due'
      ? collection === 'tasks' && document.dueAt && document.status !== 'done'
      : collection === 'meetings' || (collection === 'events' && field.hasEvents);
  const candidates = [...(await listCandidates(context, request, field, terms)), ...chunks];

  const listTitleTerms = ({ document }) =>
    listTerms(listNameWords(listWords(document.title)).join(' '));
  const isMatch = (source) =>
    hasField(source) && terms.every((term) => listTitleTerms(source).includes(term));
  const acceptsPartialName =
    hasCalendarNoun || !chunks.some((chunk) => chunk.isSupporting && !isMatch(chunk));
  const matches = candidates
    .filter(isMatch)
    .filter((source) => acceptsPartialName || 2 * terms.length > listTitleTerms(source).length);
  return selectNearest(matches, field.isUpcoming, request.localTime);
}

/** Resolves to the answer to `intent.detail`, or to null if it names no item. `chunks` are the retrieved ones. */
export async function answerItemDetail(context, request, chunks) {
  const { intent, localTime } = request;
  const { field: section, position } = intent.detail;
  const field = FIELDS[section];
  if (!field) return null;
  const match = await (position ? findByPosition : findByName)(context, request, chunks);
  if (!match) return position ? { notice: 'no_meeting' } : null;

  const source = { collection: match.collection, document: match.document, section };
  const citations = [buildCitation(source, localTime)];
  if (!field.listTexts) return { citations };
  const texts =
    source.collection === 'meetings' || field.hasEvents ? field.listTexts(source.document) : [];
  if (texts.length > 0)
    return buildFieldAnswer(
      texts.map((text) => ({ text, section, sources: [source] })),
      localTime,
    );
  return field.canBeInMinutes && !position
    ? null
    : { notice: field.emptyNotice ?? 'no_support', citations };
}
