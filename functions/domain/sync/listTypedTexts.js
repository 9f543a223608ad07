import { COLLECTION_REGISTRY } from '../collectionRegistry.js';

const SHORT_TEXT_FIELDS = ['title', 'name', 'displayName', 'location', 'text', 'body'];

function listTexts(values, textFields, mapFields = []) {
  return Object.entries(values).flatMap(([field, value]) => {
    if (mapFields.includes(field))
      return Object.values(value).flatMap((item) => listTexts(item ?? {}, []));
    const isTyped = SHORT_TEXT_FIELDS.includes(field) || textFields.includes(field);
    return isTyped && value ? [value] : [];
  });
}

/** Returns the text that the member typed in `writes`, without IDs, dates or enum values. */
export function listTypedTexts(writes) {
  return writes.flatMap(({ collection, changes = {} }) => {
    const { textFields, mapFields } = COLLECTION_REGISTRY[collection];
    return listTexts(changes, textFields, mapFields);
  });
}
