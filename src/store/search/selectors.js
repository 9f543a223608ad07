import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import { describeMatch } from '../../../functions/domain/search/describeMatch';
import { rankEntries } from '../../../functions/domain/search/rankEntries';
import { SEARCHED_COLLECTIONS } from '../../../functions/domain/search/searchableKinds';
import { parseQuery } from '../../../functions/domain/search/terms';
import { selectIsDiscarded } from '../documents/selectors';
import { selectIsLoading } from '../sync/syncSlice';
import { selectEntryLists, selectPassages } from './searchEntries';

export const selectIsContentLoading = (state) =>
  SEARCHED_COLLECTIONS.some((collection) => selectIsLoading(state, collection));

/** Hides the entries whose parent is in Trash. Each parent is looked up once. */
function createVisibilityFilter(state) {
  const visibilityByParentId = new Map();
  return ({ collection, document }) => {
    const { parent } = COLLECTION_REGISTRY[collection];
    if (!parent) return true;
    const parentId = document[parent.field];
    if (!visibilityByParentId.has(parentId)) {
      visibilityByParentId.set(parentId, !selectIsDiscarded(state, collection, document));
    }
    return visibilityByParentId.get(parentId);
  };
}

/**
 * Returns `{ results, countByCollection }`: the best `limit` matches of `query` in `collection`, or
 * in all when it is null, each as `{ id, collection, document }` with the fields of `describeMatch`.
 */
export function selectSearchPage(state, { query, collection = null, limit }) {
  const terms = parseQuery(query);
  const entryLists = terms.length > 0 ? selectEntryLists(state) : [];
  const isVisible = createVisibilityFilter(state);
  const ranking = rankEntries(entryLists, terms, { collection, limit, isVisible });
  const results = ranking.entries.map((entry) => ({
    id: `${entry.collection}/${entry.document.id}`,
    collection: entry.collection,
    document: entry.document,
    ...describeMatch(entry, selectPassages(state, entry.collection, entry.document), terms),
  }));
  return { results, countByCollection: ranking.countByCollection };
}
