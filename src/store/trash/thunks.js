import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import {
  applyEdits,
  applyUndoableEdits,
  buildDeleteEdit,
  buildUpdateEdit,
} from '../documents/edits';
import { selectDocument } from '../documents/selectors';

/** A restored document must be reachable, so the documents that it belongs to are restored too. */
function buildRestoreEdits(state, collection, document) {
  const edits = [buildUpdateEdit(collection, document.id, { trashedAt: null })];
  const { parent } = COLLECTION_REGISTRY[collection];
  if (!parent) return edits;
  const parentDocument = selectDocument(state, parent.collection, document[parent.field]);
  if (parentDocument)
    return [...edits, ...buildRestoreEdits(state, parent.collection, parentDocument)];
  if (parent.fallbackId === undefined) return edits;
  return [
    ...edits,
    buildUpdateEdit(collection, document.id, { [parent.field]: parent.fallbackId }),
  ];
}

export const restoreDocument = (collection, documentId) => (dispatch, getState) => {
  const edits = buildRestoreEdits(
    getState(),
    collection,
    selectDocument(getState(), collection, documentId),
  );
  dispatch(applyUndoableEdits(edits, { messageKey: 'trash.restored' }));
};

const MAX_DELETES_PER_ENTRY = 100;

/** Deletes `{ collection, id }` items permanently. The server then deletes what belongs to them. */
export const deleteTrashItems = (items) => (dispatch) => {
  const edits = items.map(({ collection, id }) => buildDeleteEdit(collection, id));
  for (let start = 0; start < edits.length; start += MAX_DELETES_PER_ENTRY) {
    dispatch(applyEdits(edits.slice(start, start + MAX_DELETES_PER_ENTRY)));
  }
};
