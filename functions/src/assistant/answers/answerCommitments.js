/** Answers from the agreements and action items of the member's recent meetings. No model takes part. */
import { describeActionItem } from '../../../domain/assistant/listSections.js';
import { getActionItemTaskId } from '../../../domain/meetings/actionItemTasks.js';
import { listActionItems, listAgreements } from '../../../domain/meetings/entries.js';
import { listParticipants } from '../../../domain/meetings/participants.js';
import { listWords } from '../../../domain/text/listWords.js';
import { buildFieldAnswer } from './buildAnswer.js';
import { hasSubject, listRecentMeetings } from './listSchedule.js';

const MAX_STATEMENT_COUNT = 20;

const buildDraft = (meeting, section, text) => ({
  text,
  section,
  sources: [{ collection: 'meetings', document: meeting, section }],
});

/** Resolves to the open `{ meeting, item }` entries that pass `isIncluded`. A copied item is listed once. */
async function listOpenActionItems(context, request, isIncluded) {
  const entries = (await listRecentMeetings(context, request))
    .flatMap((meeting) => listActionItems(meeting).map((item) => ({ meeting, item })))
    .filter(({ item }, index, all) => all.findIndex((entry) => entry.item.id === item.id) === index)
    .filter((entry) => !entry.item.isDone && isIncluded(entry));
  const tasks = await Promise.all(
    entries.map(({ meeting, item }) =>
      request.reader.getItem({ collection: 'tasks', id: getActionItemTaskId(meeting, item) }),
    ),
  );
  return entries
    .filter((_, index) => tasks[index]?.status !== 'done')
    .slice(0, MAX_STATEMENT_COUNT);
}

export async function answerOwnActionItems(context, request) {
  const isOwn = ({ item }) => item.assigneeId === request.member.id;
  const drafts = (await listOpenActionItems(context, request, isOwn)).map(({ meeting, item }) =>
    buildDraft(meeting, 'actionItems', item.text),
  );
  return drafts.length > 0
    ? buildFieldAnswer(drafts, request.localTime)
    : { notice: 'no_action_items' };
}

/** Resolves to the action items of the person in `intent.detail`, each with the full name, or to null. */
export async function answerAssignedActionItems(context, request) {
  const nameWords = request.intent.detail.subject.split(' ');
  function isAssigned({ meeting, item }) {
    const assignee = listParticipants(meeting).find(({ id }) => id === item.assigneeId);
    return nameWords.every((word) => listWords(assignee?.name ?? '').includes(word));
  }
  const drafts = (await listOpenActionItems(context, request, isAssigned)).map(
    ({ meeting, item }) =>
      buildDraft(meeting, 'actionItems', describeActionItem(item, listParticipants(meeting))),
  );
  return drafts.length > 0 ? buildFieldAnswer(drafts, request.localTime) : null;
}

/** Resolves to the agreements of the meetings with the person or company in `intent.detail`, or to null. */
export async function answerSharedAgreements(context, request) {
  const drafts = (await listRecentMeetings(context, request))
    .filter((meeting) => hasSubject(meeting, request.intent.detail.subject))
    .flatMap((meeting) =>
      listAgreements(meeting).map(({ text }) => buildDraft(meeting, 'agreements', text)),
    )
    .slice(0, MAX_STATEMENT_COUNT);
  return drafts.length > 0 ? buildFieldAnswer(drafts, request.localTime) : null;
}
