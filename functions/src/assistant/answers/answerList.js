/** Answers the requests of `readListName` from the items themselves. No model takes part. */
import { buildCitation } from '../../../domain/assistant/citations.js';
import { addDays } from '../../../domain/dates.js';
import { findAttendee } from '../../../domain/meetings/participants.js';
import { hasMeetingEnded } from '../../../domain/meetings/status.js';
import { queryReadable } from '../../sync/queryReadable.js';
import { listMissingSigners } from './answerDetail.js';
import { buildFieldAnswer } from './buildAnswer.js';
import { listProjects } from './listSchedule.js';

const MEETING_READ_LIMIT = 100;
const RECENT_READ_LIMIT = 30;
const MAX_ROW_COUNT = 30;
const MAX_RECENT_ROW_COUNT = 8;

function listClosedMeetings(context, { member, reader }) {
  const query = queryReadable(context, member, 'meetings')
    .where('status', '==', 'minutes_closed')
    .orderBy('startAt', 'desc');
  return reader.listItems('meetings', query, MEETING_READ_LIMIT);
}

function listUpcomingMeetings(context, { member, reader, localTime }) {
  const query = queryReadable(context, member, 'meetings')
    .where('endAt', '>=', addDays(localTime.today, -1))
    .orderBy('endAt');
  return reader.listItems('meetings', query, MEETING_READ_LIMIT);
}

const defineRecentList = (collection, field) => ({
  collection,
  async loadItems(context, { member, reader }) {
    const query = queryReadable(context, member, collection).orderBy(field, 'desc');
    const { documents } = await reader.listItems(collection, query, RECENT_READ_LIMIT);
    return { documents: documents.slice(0, MAX_RECENT_ROW_COUNT), hasMore: false };
  },
});

/** With `listTexts`, the answer has those statements about each item. */
const LISTS = {
  toSign: {
    collection: 'meetings',
    loadItems: listClosedMeetings,
    isIncluded: (meeting, { member }) =>
      findAttendee(meeting, member.id)?.signStatus === 'requested',
  },
  missingSignatures: {
    collection: 'meetings',
    loadItems: listClosedMeetings,
    isIncluded: (meeting) => listMissingSigners(meeting).length > 0,
    listTexts: listMissingSigners,
  },
  toAnswer: {
    collection: 'meetings',
    loadItems: listUpcomingMeetings,
    isIncluded: (meeting, { member, localTime }) =>
      meeting.status === 'invited' &&
      !hasMeetingEnded(meeting, localTime.now) &&
      findAttendee(meeting, member.id)?.response === 'pending',
  },
  projects: {
    collection: 'projects',
    loadItems: listProjects,
    isIncluded: ({ archived }) => !archived,
  },
  notes: defineRecentList('notes', 'updatedAt'),
  voiceNotes: defineRecentList('voiceNotes', 'createdAt'),
};

export async function answerList(context, request) {
  const { intent, localTime } = request;
  const { collection, loadItems, isIncluded = () => true, listTexts } = LISTS[intent.name];
  const { documents, hasMore } = await loadItems(context, request);
  const matches = documents.filter((document) => isIncluded(document, request));
  const sources = matches.slice(0, MAX_ROW_COUNT).map((document) => ({ collection, document }));
  const isPartial = hasMore || matches.length > sources.length;
  if (!listTexts)
    return { isPartial, citations: sources.map((source) => buildCitation(source, localTime)) };
  const drafts = sources.flatMap((source) =>
    listTexts(source.document).map((text) => ({ text, sources: [source] })),
  );
  return { isPartial, ...buildFieldAnswer(drafts, localTime) };
}
