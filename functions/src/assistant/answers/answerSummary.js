import { buildChunks } from '../../../domain/assistant/buildChunks.js';
import { getChunkText } from '../../../domain/assistant/getChunkText.js';
import { scoreText } from '../../../domain/assistant/rankChunks.js';
import { listProjectNameWords } from '../../../domain/assistant/readDetail.js';
import { summarizeChunks } from '../../../domain/assistant/summarizeChunks.js';
import { createWindow } from '../../../domain/calendar/occurrences.js';
import { toInstant } from '../../../domain/dates.js';
import { queryReadable } from '../../sync/queryReadable.js';
import { retrieveChunks } from '../retrieval/retrieveChunks.js';
import { answerNamedTasks } from './answerSchedule.js';
import { buildAnswer } from './buildAnswer.js';
import { hasSubject, listMeetings } from './listSchedule.js';

const KEY_SENTENCE_COUNT = 5;
const RECENT_ITEM_COUNT = 20;

/** A longer item reaches the model as its key sentences. */
const MAX_PROMPT_LENGTH = 16_000;
const PROMPT_SENTENCE_COUNT = 60;

const NAMED_COLLECTION_BOOST = 3;
const TITLE_BOOST = 3;

async function findBySubject(context, request) {
  const { subject, collection } = request.intent;
  function adjustScore(chunk, terms) {
    const titleShare = scoreText(chunk.title, terms) / (scoreText(subject, terms) || 1);
    return (
      (1 + TITLE_BOOST * titleShare) *
      (chunk.collection === collection ? NAMED_COLLECTION_BOOST : 1)
    );
  }
  const { chunks } = await retrieveChunks(context, { ...request, text: subject, adjustScore });
  return chunks.filter(({ isSupporting }) => isSupporting).slice(0, 1);
}

/** Resolves to the documents of the intent's collection in its period, or else up to now, newest first. */
async function listRecentDocuments(context, request) {
  const { member, reader, intent, localTime } = request;
  const { collection, period } = intent;
  const window = period && createWindow(period.startDate, period.endDate, localTime.timeZone);
  if (window && collection === 'meetings') {
    return (await listMeetings(context, request, window)).documents.reverse();
  }
  const field = { meetings: 'startAt', voiceNotes: 'createdAt' }[collection] ?? 'updatedAt';
  const query = queryReadable(context, member, collection)
    .where(field, '>=', window?.startAt ?? '')
    .where(field, '<=', window?.endAt ?? toInstant(context.clock.now()))
    .orderBy(field, 'desc');
  return (await reader.listItems(collection, query, RECENT_ITEM_COUNT)).documents;
}

/** Resolves to the `{ collection, document }` of each item that the request can mean. */
async function findTargets(context, request) {
  const { reader, intent, history } = request;
  const { collection, subject, period, isLatest } = intent;
  if (collection && (period || isLatest)) {
    const documents = (await listRecentDocuments(context, request)).filter((document) =>
      hasSubject(document, subject),
    );
    const targets = documents.map((document) => ({ collection, document }));
    if (targets.length > 0 || !subject) return targets.slice(0, period && !isLatest ? 3 : 1);
  }
  if (subject) return findBySubject(context, request);

  const citation = history
    .at(-1)
    ?.citations.find((item) =>
      collection ? item.collection === collection : item.collection !== 'projects',
    );
  if (citation) {
    const document = await reader.getItem(citation);
    return document ? [{ collection: citation.collection, document }] : [];
  }
  const documents = collection ? await listRecentDocuments(context, request) : [];
  return documents.slice(0, 1).map((document) => ({ collection, document }));
}

/** Returns `{ quotes, modelSources }` for one item. */
async function summarizeTarget(reader, { collection, document }) {
  const children = await reader.getChildren({ collection, id: document.id });
  const chunks = buildChunks(collection, document, children);
  const toSource = (part) => ({ ...part, collection, document });
  const wholeParts = chunks.map((chunk) => ({
    section: chunk.section,
    text: getChunkText(chunk),
    startS: chunk.sentences[0].startS,
  }));
  const isShort = wholeParts.reduce((sum, { text }) => sum + text.length, 0) <= MAX_PROMPT_LENGTH;
  return {
    quotes: summarizeChunks(chunks, KEY_SENTENCE_COUNT).map((part) => ({
      ...part,
      sources: [toSource(part)],
    })),
    modelSources: (isShort ? wholeParts : summarizeChunks(chunks, PROMPT_SENTENCE_COUNT)).map(
      toSource,
    ),
  };
}

/** Resolves to the open tasks of the project that the request names, or to null. */
function summarizeProject(context, request) {
  const { collection, subject } = request.intent;
  const name = listProjectNameWords(subject.split(' ')).join(' ');
  if (collection || !name) return null;
  const intent = { detail: { field: 'project', subject: name, period: null } };
  return answerNamedTasks(context, { ...request, intent });
}

/** Summarizes a project, a note, a meeting, a recording, a script or a task. */
export async function answerSummary(context, request) {
  const projectAnswer = await summarizeProject(context, request);
  if (projectAnswer) return projectAnswer;
  const targets = await findTargets(context, request);
  if (targets.length === 0) return { notice: 'no_item' };
  const summaries = await Promise.all(
    targets.map((target) => summarizeTarget(request.reader, target)),
  );
  const answer = await buildAnswer(context, request, {
    modelSources: summaries.flatMap((summary) => summary.modelSources),
    quotes: summaries.flatMap((summary) => summary.quotes),
  });
  const summaryTitle = targets.map(({ document }) => document.title).join(', ');
  return { ...answer, summaryTitle, topicText: request.intent.subject };
}
