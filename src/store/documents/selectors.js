import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import { EMPTY_SHARDED_MAP, getValue } from './shardedMap';
import { EMPTY_TABLE } from './updateTable';

const EMPTY_LIST = [];

const selectTable = (state, collection) => state.documents[collection] ?? EMPTY_TABLE;

/** Returns the document, also when it is in Trash, or null. */
export function selectDocument(state, collection, documentId) {
  return getValue(selectTable(state, collection).byId, documentId) ?? null;
}

/** Returns the document unless it is in Trash. */
export function selectActiveDocument(state, collection, documentId) {
  const document = selectDocument(state, collection, documentId);
  return document?.trashedAt ? null : document;
}

/** Whether `document` or a document that it belongs to is in Trash or was deleted. */
export function selectIsDiscarded(state, collection, document) {
  if (!document || document.trashedAt) return true;
  const { parent } = COLLECTION_REGISTRY[collection];
  if (!parent || document[parent.field] === parent.fallbackId) return false;
  return selectIsDiscarded(
    state,
    parent.collection,
    selectDocument(state, parent.collection, document[parent.field]),
  );
}

/** Returns a whole index as a sharded map. */
export function selectIndex(state, collection, indexName) {
  return selectTable(state, collection).indexes[indexName] ?? EMPTY_SHARDED_MAP;
}

/** Returns the sorted documents under `key`. The array keeps its identity until one of them changes. */
export function selectList(state, collection, indexName, key = 'all') {
  return getValue(selectIndex(state, collection, indexName), key) ?? EMPTY_LIST;
}
