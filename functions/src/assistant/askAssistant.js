import { getReplyId } from '../../domain/assistant/collections.js';
import { readIntent } from '../../domain/assistant/readIntent.js';
import { toInstant, toLocalDateTime } from '../../domain/dates.js';
import { queryReadable } from '../sync/queryReadable.js';
import { buildDocument } from '../sync/syncedWrites.js';
import { answerList } from './answers/answerList.js';
import { answerQuestion } from './answers/answerQuestion.js';
import { answerSchedule } from './answers/answerSchedule.js';
import { answerSummary } from './answers/answerSummary.js';
import { getChunkCollection } from './indexing/references.js';
import { createItemReader } from './items.js';
import { getMessageCollection, loadHistory } from './messages.js';

/**
 * The intent comes from the member's message alone, before any content is read, and a command only
 * proposes. Neither stored text nor a model can therefore cause an action.
 */
const ANSWER_BUILDERS = {
  command: () => ({ actionStatus: 'pending' }),
  notice: (context, { intent }) => ({ notice: intent.notice }),
  schedule: answerSchedule,
  list: answerList,
  summary: answerSummary,
  question: answerQuestion,
};

const EMPTY_ANSWER = { statements: [], citations: [], sourceItems: [], topicText: '' };

/** The events of a calendar source have no chunks. */
async function isWorkspaceEmpty(context, member) {
  const queries = [
    getChunkCollection(context, member.id),
    queryReadable(context, member, 'events'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return snapshots.every(({ empty }) => empty);
}

async function answerRequest(context, request) {
  const { intent, member } = request;
  const answer = { ...EMPTY_ANSWER, ...(await ANSWER_BUILDERS[intent.type](context, request)) };
  const hasNoResult =
    !['command', 'notice', 'list'].includes(intent.type) &&
    answer.citations.length === 0 &&
    !intent.isFreeTime;
  return hasNoResult && (await isWorkspaceEmpty(context, member))
    ? { ...EMPTY_ANSWER, notice: 'no_content' }
    : answer;
}

/** Stores the member's message together with its reply. Devices receive both through sync. */
export async function askAssistant(context, { data: { messageId, text, timeZone }, member }) {
  const messages = getMessageCollection(context, member);
  const replyReference = messages.doc(getReplyId(messageId));
  const reader = createItemReader(context, member);
  const history = await loadHistory(context, member, reader);

  const now = context.clock.now();
  const localTime = { now: toInstant(now), today: toLocalDateTime(now, timeZone).date, timeZone };
  const previousIntent = history.at(-1)?.intent;
  const intent = readIntent(text, { now, timeZone, locale: member.locale, previousIntent });
  const request = { member, reader, text, intent, history, localTime };
  const answer = await answerRequest(context, request);

  const buildMessage = (fields, createdMs) =>
    buildDocument(context, 'chatMessages', { ...fields, createdAt: toInstant(createdMs) });
  const content = answer.statements.map((statement) => statement.text).join('\n');
  await context.db.runTransaction(async (transaction) => {
    // A retry must not reopen a card that has been confirmed.
    if ((await transaction.get(replyReference)).exists) return;
    transaction.set(messages.doc(messageId), buildMessage({ role: 'user', content: text }, now));
    transaction.set(
      replyReference,
      buildMessage({ ...answer, role: 'assistant', content, question: text, intent }, now + 1),
    );
  });
  return {};
}
