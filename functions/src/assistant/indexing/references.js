/**
 * Each member has their own index, so no query can reach another member's chunks. It is nested
 * below the level of the content trigger, which its writes would otherwise fire.
 */
const getIndexPath = (uid) => `users/${uid}/assistant/index`;

export const getChunkCollection = ({ db }, uid) =>
  db.collection(`${getIndexPath(uid)}/contentChunks`);

/** A manifest holds the fingerprint of each chunk of one item, by chunk ID. */
export const getManifestReference = ({ db }, uid, itemKey) =>
  db.doc(`${getIndexPath(uid)}/chunkManifests/${itemKey}`);

export const getChunkOwnerId = (chunkReference) => chunkReference.path.split('/')[1];
