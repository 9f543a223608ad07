export const getDocumentKey = ({ collection, documentId }) => `${collection}/${documentId}`;

export function parseDocumentKey(documentKey) {
  const [collection, documentId] = documentKey.split('/');
  return { collection, documentId };
}

/** Returns the distinct keys of the documents that `entries` write. */
export function listDocumentKeys(entries) {
  return [...new Set(entries.flatMap((entry) => entry.writes.map(getDocumentKey)))];
}
