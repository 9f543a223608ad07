import { getCollectionPath } from '../../domain/collectionRegistry.js';
import { toInstant } from '../../domain/dates.js';
import { HOUR_MS } from '../../domain/durations.js';
import { createCallableError } from '../callables/createCallableError.js';
import { buildUpdate, deleteSyncedDocument } from '../sync/syncedWrites.js';

const HISTORY_TURN_COUNT = 3;
const HISTORY_DURATION_MS = 6 * HOUR_MS;
const DELETE_PAGE_SIZE = 200;

export const getMessageCollection = ({ db }, member) =>
  db.collection(getCollectionPath('chatMessages', member.id));

/** Resolves to the latest replies, oldest first, without those that drew on an item that is not available now. */
export async function loadHistory(context, member, reader) {
  const { docs } = await getMessageCollection(context, member)
    .where('createdAt', '>', toInstant(context.clock.now() - HISTORY_DURATION_MS))
    .orderBy('createdAt', 'desc')
    .limit(2 * HISTORY_TURN_COUNT)
    .get();
  const turns = docs
    .map((snapshot) => snapshot.data())
    .filter(
      ({ role, intent }) => role === 'assistant' && !['command', 'notice'].includes(intent.type),
    )
    .reverse();
  const sourceLists = await Promise.all(
    turns.map((turn) => Promise.all(turn.sourceItems.map(reader.getItem))),
  );
  return turns.filter((_, index) => sourceLists[index].every(Boolean));
}

/** Records what the member did with a confirm card. A confirmation is final, and overrides a dismissal. */
export async function resolveAction(context, { data: { messageId, status }, member }) {
  const reference = getMessageCollection(context, member).doc(messageId);
  await context.db.runTransaction(async (transaction) => {
    const actionStatus = (await transaction.get(reference)).get('actionStatus');
    if (!actionStatus) throw createCallableError('message_not_found', { status: 'not-found' });
    if (actionStatus !== 'confirmed')
      transaction.update(reference, buildUpdate(context, { actionStatus: status }));
  });
  return {};
}

export async function clearMessages(context, { member }) {
  const pageQuery = getMessageCollection(context, member).select().limit(DELETE_PAGE_SIZE);
  let deletedCount = DELETE_PAGE_SIZE;
  while (deletedCount === DELETE_PAGE_SIZE) {
    const { docs } = await pageQuery.get();
    const batch = context.db.batch();
    for (const { id } of docs)
      deleteSyncedDocument(context, batch, {
        uid: member.id,
        collection: 'chatMessages',
        documentId: id,
      });
    await batch.commit();
    deletedCount = docs.length;
  }
  return {};
}
