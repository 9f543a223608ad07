import isEqual from 'fast-deep-equal';
import { listSections } from '../../../domain/assistant/listSections.js';
import { COLLECTION_REGISTRY } from '../../../domain/collectionRegistry.js';
import { SEARCHABLE_KINDS } from '../../../domain/search/searchableKinds.js';
import { forEachConcurrently } from '../../jobs/forEachConcurrently.js';
import { getMember } from '../../members/getMember.js';
import { queryReadable } from '../../sync/queryReadable.js';
import { toDocument } from '../items.js';

const INDEXED_COLLECTIONS = Object.keys(SEARCHABLE_KINDS);

async function indexItems(context, member, items) {
  if (items.length === 0) return;
  const { indexItem } = await import('./indexItem.js');
  await forEachConcurrently(items, (item) => indexItem(context, member, item));
}

/** Returns what decides the chunks of a document, or null if it has none. */
function getIndexedState(collection, snapshot) {
  const document = snapshot.exists && toDocument(collection, snapshot);
  // A calendar source writes one event per occurrence. Schedule questions read those directly.
  if (!document || document.trashedAt || document.sourceId) return null;
  const childCollections = SEARCHABLE_KINDS[collection].childCollections ?? [];
  const noChildren = Object.fromEntries(childCollections.map((name) => [name, []]));
  return {
    title: document.title,
    parentId: document[COLLECTION_REGISTRY[collection].parent?.field],
    isCancelled: document.status === 'cancelled',
    sections: listSections(collection, document, noChildren),
  };
}

const hasIndexedChange = (collection, { before, after }) =>
  !isEqual(getIndexedState(collection, before), getIndexedState(collection, after));

const isActive = (snapshot) => snapshot.exists && !snapshot.get('trashedAt');

/** Resolves to the items whose chunks a write to the document `{ collection, id }` can change. */
async function listAffectedItems(context, member, { collection, id }, change) {
  if (INDEXED_COLLECTIONS.includes(collection)) {
    return hasIndexedChange(collection, change) ? [{ collection, id }] : [];
  }
  const { parent } = COLLECTION_REGISTRY[collection] ?? {};
  if (SEARCHABLE_KINDS[parent?.collection]?.childCollections?.includes(collection)) {
    const snapshot = change.after.exists ? change.after : change.before;
    return [{ collection: parent.collection, id: snapshot.get(parent.field) }];
  }
  const childCollection = INDEXED_COLLECTIONS.find(
    (name) => COLLECTION_REGISTRY[name].parent?.collection === collection,
  );
  if (!childCollection || isActive(change.before) === isActive(change.after)) return [];
  const { docs } = await queryReadable(context, member, childCollection)
    .where(COLLECTION_REGISTRY[childCollection].parent.field, '==', id)
    .select()
    .get();
  return docs.map((snapshot) => ({ collection: childCollection, id: snapshot.id }));
}

export async function handleMemberWrite(context, { params, data }) {
  const member = { id: params.uid };
  const item = { collection: params.collection, id: params.documentId };
  await indexItems(context, member, await listAffectedItems(context, member, item, data));
}

/** Every reader of a meeting has a copy of its chunks. */
export async function handleMeetingWrite(context, { params, data }) {
  const [formerIds, currentIds] = [data.before, data.after].map(
    (snapshot) => snapshot.data()?.attendeeIds ?? [],
  );
  const hasChanged = hasIndexedChange('meetings', data);
  await forEachConcurrently(new Set([...formerIds, ...currentIds]), async (uid) => {
    if (!hasChanged && formerIds.includes(uid) === currentIds.includes(uid)) return;
    const member = await getMember(context, uid);
    if (!member || member.status === 'deleted') return;
    await indexItems(context, member, [{ collection: 'meetings', id: params.meetingId }]);
  });
}
