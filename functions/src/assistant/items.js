/** Reads the items behind chunks and citations. These reads decide what a member may be shown. */
import { COLLECTION_REGISTRY } from '../../domain/collectionRegistry.js';
import { SEARCHABLE_KINDS } from '../../domain/search/searchableKinds.js';
import { queryReadable } from '../sync/queryReadable.js';
import { getDocumentReference } from '../sync/syncedWrites.js';

export const getItemKey = ({ collection, id }) => `${collection}_${id}`;

export function keepFirstOfEachItem(items) {
  const keys = items.map(getItemKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export const toDocument = (collection, snapshot) => ({
  ...COLLECTION_REGISTRY[collection].defaults,
  ...snapshot.data(),
  id: snapshot.id,
});

const isAvailableMeeting = (meeting, member) =>
  meeting.orgId === member.orgId &&
  meeting.attendeeIds.includes(member.id) &&
  meeting.status !== 'cancelled';

/**
 * Returns an object that reads each item of `member` at most once, in `transaction` if there is one.
 * An item is available unless it or its parent is deleted or in Trash, or it is a meeting that is
 * cancelled or that the member cannot see.
 */
export function createItemReader(context, member, transaction) {
  const documentsByKey = new Map();
  const read = (target) => (transaction ? transaction.get(target) : target.get());

  async function isAvailable(collection, document) {
    if (document.trashedAt) return false;
    if (collection === 'meetings') return isAvailableMeeting(document, member);
    const { parent } = COLLECTION_REGISTRY[collection];
    if (!parent || document[parent.field] === parent.fallbackId) return true;
    return Boolean(await getItem({ collection: parent.collection, id: document[parent.field] }));
  }

  async function fetchItem({ collection, id }) {
    const location = { uid: member.id, collection, documentId: id };
    const snapshot = await read(getDocumentReference(context, location));
    const document = snapshot.exists && toDocument(collection, snapshot);
    return document && (await isAvailable(collection, document)) ? document : null;
  }

  /** Resolves to the document `{ collection, id }` if it is available, or to null. */
  function getItem(item) {
    const key = getItemKey(item);
    if (!documentsByKey.has(key)) documentsByKey.set(key, fetchItem(item));
    return documentsByKey.get(key);
  }

  /** Resolves to the available results of `query`, and whether the query had more than `limit`. */
  async function listItems(collection, query, limit) {
    const { docs } = await read(query.limit(limit + 1));
    const documents = docs.slice(0, limit).map((snapshot) => toDocument(collection, snapshot));
    const flags = await Promise.all(documents.map((document) => isAvailable(collection, document)));
    return {
      documents: documents.filter((_, index) => flags[index]),
      hasMore: docs.length > limit,
    };
  }

  /** Resolves to the `children` argument of `listPassages`. */
  async function getChildren({ collection, id }) {
    const children = {};
    for (const childCollection of SEARCHABLE_KINDS[collection]?.childCollections ?? []) {
      const { field } = COLLECTION_REGISTRY[childCollection].parent;
      const { docs } = await read(
        queryReadable(context, member, childCollection).where(field, '==', id),
      );
      children[childCollection] = docs
        .map((snapshot) => toDocument(childCollection, snapshot))
        .filter((child) => !child.trashedAt)
        .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    }
    return children;
  }

  return { getItem, listItems, getChildren };
}
