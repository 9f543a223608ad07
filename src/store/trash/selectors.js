import { createSelector } from '@reduxjs/toolkit';
import { COLLECTION_NAMES } from '../../../functions/domain/collectionRegistry';
import { compareByField } from '../../utils/sortedArrays';
import { selectList } from '../documents/selectors';

const trashListSelectors = COLLECTION_NAMES.map(
  (collection) => (state) => selectList(state, collection, 'trash'),
);

/** Returns `{ id, collection, document, trashedAt }` for everything in Trash, most recent first. */
export const selectTrashItems = createSelector(trashListSelectors, (...lists) =>
  lists
    .flatMap((documents, index) =>
      documents.map((document) => ({
        id: document.id,
        collection: COLLECTION_NAMES[index],
        document,
        trashedAt: document.trashedAt,
      })),
    )
    .sort(compareByField('trashedAt', 'desc')),
);
