/**
 * An immutable map of string keys, split by their last two characters, so that a change copies
 * one small shard instead of every entry.
 */
export const EMPTY_SHARDED_MAP = new Map();

const getShardKey = (key) => key.slice(-2);

export const getValue = (shardedMap, key) => shardedMap.get(getShardKey(key))?.get(key);

export const listEntries = (shardedMap) => [...shardedMap.values()].flatMap((shard) => [...shard]);

/** Returns a copy with the `[key, value]` pairs set. A null value removes its key. */
export function setValues(shardedMap, pairs) {
  if (pairs.length === 0) return shardedMap;
  const result = new Map(shardedMap);
  for (const [key, value] of pairs) {
    const shardKey = getShardKey(key);
    const originalShard = shardedMap.get(shardKey);
    if (result.get(shardKey) === originalShard) result.set(shardKey, new Map(originalShard));
    if (value === null) result.get(shardKey).delete(key);
    else result.get(shardKey).set(key, value);
  }
  return result;
}
