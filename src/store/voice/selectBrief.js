import { getActionItemTaskId } from '../../../functions/domain/meetings/actionItemTasks';
import { listActionItems, listAgreements } from '../../../functions/domain/meetings/entries';
import { foldText } from '../../../functions/domain/search/foldText';
import { findBoundary } from '../../utils/sortedArrays';
import { selectDocument, selectList } from '../documents/selectors';
import { selectSearchPage } from '../search/selectors';
import { selectUid } from '../session/sessionSlice';

const MAX_EARLIER_MEETING_COUNT = 10;
const MAX_AGREEMENT_COUNT = 5;
const MAX_ACTION_ITEM_COUNT = 8;
const MAX_NOTE_COUNT = 4;
const MAX_QUERY_COUNT = 8;
const NOTES_PER_QUERY = 20;

/** Words of four letters or more that say nothing about a meeting's subject. */
const GENERIC_WORDS = new Set(
  `meeting call weekly monthly daily review sync catch follow with about from next team
   reunion llamada semanal mensual diaria revision seguimiento sobre para entre equipo`.split(
    /\s+/,
  ),
);

const listPersonIds = ({ organizerId, attendees = {}, invitees }) => [
  organizerId,
  ...Object.keys(attendees),
  ...Object.keys(invitees),
];

/** The latest meetings before `meeting` that share a person with it, the member aside. */
function selectEarlierMeetings(state, meeting) {
  const personIds = new Set(listPersonIds(meeting));
  personIds.delete(selectUid(state));
  const meetings = selectList(state, 'meetings', 'byStart');
  const earlierMeetings = [];
  let index = findBoundary(meetings, ({ startAt }) => startAt < meeting.startAt) - 1;
  for (; index >= 0 && earlierMeetings.length < MAX_EARLIER_MEETING_COUNT; index -= 1) {
    const candidate = meetings[index];
    if (
      candidate.status !== 'cancelled' &&
      listPersonIds(candidate).some((id) => personIds.has(id))
    ) {
      earlierMeetings.push(candidate);
    }
  }
  return earlierMeetings;
}

/** A follow-up meeting copies the open entries of the one before. The latest copy has their state. */
function listLatestEntries(meetings, listEntries) {
  const entriesByKey = new Map();
  for (const meeting of meetings) {
    for (const entry of listEntries(meeting)) {
      const key = `${entry.assigneeId}/${entry.text}`;
      if (!entriesByKey.has(key)) entriesByKey.set(key, { ...entry, meeting });
    }
  }
  return [...entriesByKey.values()];
}

/** Searches for each word of the title and each person's name. A rarer match counts for more. */
function selectRelatedNotes(state, title, names) {
  const titleWords = (foldText(title).match(/\p{L}{4,}/gu) ?? []).filter(
    (word) => !GENERIC_WORDS.has(word),
  );
  const scoresByNote = new Map();
  for (const phrase of [...new Set([...titleWords, ...names])].slice(0, MAX_QUERY_COUNT)) {
    const { results, countByCollection } = selectSearchPage(state, {
      query: `"${phrase}"`,
      collection: 'notes',
      limit: NOTES_PER_QUERY,
    });
    for (const { document } of results) {
      scoresByNote.set(
        document,
        (scoresByNote.get(document) ?? 0) + 1 / Math.log1p(countByCollection.notes),
      );
    }
  }
  return [...scoresByNote.keys()]
    .sort((first, second) => scoresByNote.get(second) - scoresByNote.get(first))
    .slice(0, MAX_NOTE_COUNT);
}

/**
 * Returns `{ agreements, actionItems, notes }` to read before `meeting`, from this device's copy.
 * Each agreement and action item has its `meeting`, and an action item its `assignee` among
 * `participants`, if it has one.
 */
export function selectBrief(state, meeting, participants) {
  const earlierMeetings = selectEarlierMeetings(state, meeting);
  const isOpen = (item) =>
    !item.isDone &&
    selectDocument(state, 'tasks', getActionItemTaskId(item.meeting, item))?.status !== 'done';
  const names = participants
    .filter(({ id, name }) => name && id !== selectUid(state))
    .map(({ name }) => name);
  return {
    agreements: listLatestEntries(earlierMeetings, listAgreements).slice(0, MAX_AGREEMENT_COUNT),
    actionItems: listLatestEntries(earlierMeetings, listActionItems)
      .filter(isOpen)
      .map((item) => ({ ...item, assignee: participants.find(({ id }) => id === item.assigneeId) }))
      .filter(({ assignee, assigneeId }) => assignee || assigneeId === null)
      .slice(0, MAX_ACTION_ITEM_COUNT),
    notes: selectRelatedNotes(state, meeting.title, names),
  };
}
