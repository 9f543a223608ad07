import { buildCitation } from '../../../domain/assistant/citations.js';
import { getChunkText } from '../../../domain/assistant/getChunkText.js';
import { listQuotes, quoteSentences } from '../../../domain/assistant/quoteSentences.js';
import { listQueryTerms } from '../../../domain/assistant/rankChunks.js';
import { getItemKey, keepFirstOfEachItem } from '../items.js';
import { retrieveChunks } from '../retrieval/retrieveChunks.js';
import {
  answerAssignedActionItems,
  answerOwnActionItems,
  answerSharedAgreements,
} from './answerCommitments.js';
import { answerItemDetail } from './answerDetail.js';
import { answerNamedTasks } from './answerSchedule.js';
import { buildAnswer } from './buildAnswer.js';

const MAX_MODEL_SOURCE_COUNT = 6;
const MAX_NEAR_MATCH_COUNT = 3;
const MIN_NEAR_COVERAGE = 0.25;
const MAX_TOPIC_ITEM_COUNT = 3;
const MAX_TOPIC_LENGTH = 500;

/** A question with so few terms is read in the context of the turn before it. */
const MAX_ELLIPTICAL_TERM_COUNT = 2;

/** These need no retrieval. One that resolves to null leaves the question to it. */
const DIRECT_ANSWER_BUILDERS = {
  ownActionItems: answerOwnActionItems,
  assignedActionItems: answerAssignedActionItems,
  sharedAgreements: answerSharedAgreements,
  tasks: answerNamedTasks,
  project: answerNamedTasks,
};

function getTopic(previousTurn) {
  const itemKeys = keepFirstOfEachItem(previousTurn.citations).map(getItemKey);
  return { text: previousTurn.topicText, itemKeys: itemKeys.slice(0, MAX_TOPIC_ITEM_COUNT) };
}

/** Without an answer, the items that share part of the question are still worth opening. */
function citeNearMatches(chunks, localTime) {
  const citations = chunks
    .filter(({ coverage }) => coverage >= MIN_NEAR_COVERAGE)
    .map(({ collection, document }) => buildCitation({ collection, document }, localTime));
  return keepFirstOfEachItem(citations).slice(0, MAX_NEAR_MATCH_COUNT);
}

/** Answers a question about the member's content. */
export async function answerQuestion(context, request) {
  const { text, intent, history, localTime } = request;
  const directAnswer = await DIRECT_ANSWER_BUILDERS[intent.detail?.field]?.(context, request);
  if (directAnswer) return directAnswer;

  const previousTurn = history.at(-1);
  const termCount = listQueryTerms(text).filter(({ isFraming }) => !isFraming).length;
  const isFollowUp = previousTurn && (intent.isFollowUp || termCount <= MAX_ELLIPTICAL_TERM_COUNT);
  const topic = isFollowUp ? getTopic(previousTurn) : undefined;
  // "Tell me more" has no terms of its own.
  const continuesTopic = isFollowUp && termCount === 0;

  const { chunks, terms } = await retrieveChunks(context, {
    ...request,
    text: continuesTopic ? `${topic.text} ${text}` : text,
    topic,
  });
  const detailAnswer = intent.detail && (await answerItemDetail(context, request, chunks));
  if (detailAnswer) return { ...detailAnswer, topicText: intent.detail.subject };

  const modelSources = chunks.slice(0, MAX_MODEL_SOURCE_COUNT).map((chunk) => ({
    ...chunk,
    text: getChunkText(chunk),
    startS: listQuotes(chunk, terms)[0].startS,
  }));
  const quotedText = continuesTopic ? history.map(({ content }) => content).join('\n') : '';
  const quotableChunks = chunks.map((chunk) =>
    continuesTopic && topic.itemKeys.includes(chunk.itemKey)
      ? { ...chunk, isSupporting: true }
      : chunk,
  );
  const quotes = quoteSentences(quotableChunks, terms, quotedText).map((quote) => ({
    text: quote.text,
    sources: [{ ...quote.chunk, startS: quote.startS }],
  }));
  const answer = await buildAnswer(context, request, { modelSources, quotes });
  return {
    ...answer,
    ...(answer.notice && { citations: citeNearMatches(chunks, localTime) }),
    topicText: (intent.isFollowUp && topic ? `${text} ${topic.text}` : text).slice(
      0,
      MAX_TOPIC_LENGTH,
    ),
  };
}
