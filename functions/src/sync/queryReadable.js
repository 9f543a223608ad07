import { COLLECTION_REGISTRY, getCollectionPath } from '../../domain/collectionRegistry.js';

/** Returns the query of the documents in `collection` that the rules let `member` read. */
export function queryReadable({ db }, member, collection) {
  const filters = COLLECTION_REGISTRY[collection].getFilters?.(member) ?? [];
  return filters.reduce(
    (query, filter) => query.where(...filter),
    db.collection(getCollectionPath(collection, member.id)),
  );
}
