/**
 * The folded text of the store's documents, memoized per shard of their tables. An edit folds one
 * shard again, nothing is persisted, and the entries are collected with the state at sign-out.
 */
import { createEntry } from '../../../functions/domain/search/rankEntries';
import {
  listPassages,
  SEARCHABLE_KINDS,
  SEARCHED_COLLECTIONS,
} from '../../../functions/domain/search/searchableKinds';
import { selectIndex, selectList } from '../documents/selectors';
import { EMPTY_SHARDED_MAP } from '../documents/shardedMap';

/** The index of each child collection that is keyed by the parent's ID, and so is sharded alike. */
const PARENT_INDEX_NAMES = { checklistItems: 'byTask', comments: 'byTask' };

const cacheByShard = new WeakMap();

const getChildCollections = (collection) => SEARCHABLE_KINDS[collection]?.childCollections ?? [];

export function selectPassages(state, collection, document) {
  const children = {};
  for (const name of getChildCollections(collection)) {
    children[name] = selectList(state, name, PARENT_INDEX_NAMES[name], document.id);
  }
  return listPassages(collection, document, children);
}

const createEntries = (state, collection, shard) =>
  [...shard.values()]
    .filter((document) => !document.trashedAt)
    .map((document) =>
      createEntry(collection, document, selectPassages(state, collection, document)),
    );

/**
 * Returns one list of entries per shard. Returns null if `isOutOfTime()` holds after a shard is
 * folded; the next call continues from there.
 */
export function selectEntryLists(state, isOutOfTime = () => false) {
  const entryLists = [];
  for (const collection of SEARCHED_COLLECTIONS) {
    const childIndexes = getChildCollections(collection).map((name) =>
      selectIndex(state, name, PARENT_INDEX_NAMES[name]),
    );
    for (const [shardKey, shard] of state.documents[collection]?.byId ?? EMPTY_SHARDED_MAP) {
      const childShards = childIndexes.map((index) => index.get(shardKey));
      let cache = cacheByShard.get(shard);
      if (!cache?.childShards.every((childShard, index) => childShard === childShards[index])) {
        cache = { childShards, entries: createEntries(state, collection, shard) };
        cacheByShard.set(shard, cache);
        if (isOutOfTime()) return null;
      }
      entryLists.push(cache.entries);
    }
  }
  return entryLists;
}
