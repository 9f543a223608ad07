/** Two tags are the same when their keys are equal. */
export const getTagKey = (tag) => tag.normalize('NFC').toLowerCase();

export const hasTag = (tags, tag) =>
  tags.some((candidate) => getTagKey(candidate) === getTagKey(tag));

export function toggleTag(tags, tag) {
  if (!hasTag(tags, tag)) return [...tags, tag];
  return tags.filter((candidate) => getTagKey(candidate) !== getTagKey(tag));
}
