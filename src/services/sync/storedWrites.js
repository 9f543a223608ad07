import { findChange, replaceRange } from '../../../functions/domain/markdown/textChanges';

/** Stores the base of each changed string as a patch to the new value, so that a long text is stored once. */
export function encodeWrite(write) {
  const baseValues = { ...write.baseValues };
  const basePatches = {};
  for (const [field, value] of Object.entries(write.changes ?? {})) {
    if (typeof value !== 'string' || typeof baseValues[field] !== 'string') continue;
    const { start, end, previousEnd } = findChange(baseValues[field], value);
    basePatches[field] = { start, end, text: baseValues[field].slice(start, previousEnd) };
    delete baseValues[field];
  }
  return { ...write, baseValues, basePatches };
}

export function decodeWrite({ basePatches = {}, ...write }) {
  const baseValues = { ...write.baseValues };
  for (const [field, patch] of Object.entries(basePatches))
    baseValues[field] = replaceRange(write.changes[field], patch, patch.text);
  return { ...write, baseValues };
}
