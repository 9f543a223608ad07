import { buildCitedAnswer } from '../../../domain/assistant/citations.js';
import { keepFirstOfEachItem } from '../items.js';
import { askModel } from './askModel.js';

/** Each of these is read again by the next request, to check that it is still available. */
const MAX_INHERITED_ITEM_COUNT = 12;

const toItem = ({ collection, document }) => ({ collection, id: document.id });

/** Returns the earlier turns for the model, and the items behind the answers that fit the limit. */
function buildConversation(history) {
  const conversation = [];
  let inheritedItems = [];
  for (const { question, content, sourceItems } of [...history].reverse()) {
    const items = keepFirstOfEachItem([...inheritedItems, ...sourceItems]);
    const includesAnswer = items.length <= MAX_INHERITED_ITEM_COUNT;
    if (includesAnswer) inheritedItems = items;
    conversation.unshift({ request: question, answer: includesAnswer ? content : undefined });
  }
  return { conversation, inheritedItems };
}

/** Returns the fields of an answer whose `[{ text, section, sources }]` are stored fields, as they are. */
export function buildFieldAnswer(drafts, localTime) {
  const sourceItems = drafts.flatMap(({ sources }) => sources.map(toItem));
  return { ...buildCitedAnswer(drafts, localTime), sourceItems: keepFirstOfEachItem(sourceItems) };
}

/**
 * Resolves to the fields of an answer. The chat model writes it from `modelSources`. Without a usable
 * reply it is `quotes`, the `[{ text, section, sources }]` of the built-in engine.
 */
export async function buildAnswer(context, request, { modelSources, quotes }) {
  const { conversation, inheritedItems } = buildConversation(request.history);
  const modelDrafts = await askModel(context, { ...request, conversation }, modelSources);
  const drafts = modelDrafts ?? quotes;
  if (drafts.length === 0) return { notice: 'no_support' };
  // A model can repeat anything in its prompt, whatever it cites.
  const sourceItems = modelDrafts
    ? [...modelSources.map(toItem), ...inheritedItems]
    : quotes.flatMap(({ sources }) => sources.map(toItem));
  return {
    ...buildCitedAnswer(drafts, request.localTime),
    isQuoted: !modelDrafts,
    sourceItems: keepFirstOfEachItem(sourceItems),
  };
}
