import { toInstant } from '../../../functions/domain/dates';
import { showToast } from '../toasts/toastsSlice';

export const buildCreateEdit = (collection, documentId, fields) => ({
  type: 'create',
  collection,
  documentId,
  changes: fields,
});

/** Each field in `changes` counts as edited now, so fields that belong together win or lose together. */
export const buildUpdateEdit = (collection, documentId, changes) => ({
  type: 'update',
  collection,
  documentId,
  changes,
});

export const buildDeleteEdit = (collection, documentId) => ({
  type: 'delete',
  collection,
  documentId,
});

/** Applies `edits` to the store at once. On the server they succeed or fail together. */
export const applyEdits =
  (edits) =>
  (dispatch, getState, { sync }) =>
    sync.engine?.applyEdits(edits) ?? [];

function buildInverseEdit({ type, collection, documentId, baseValues }) {
  return type === 'create'
    ? buildDeleteEdit(collection, documentId)
    : buildUpdateEdit(collection, documentId, baseValues);
}

/** Applies creates and updates, and shows the toast `{ messageKey, values }` with Undo. */
export const applyUndoableEdits = (edits, toast) => (dispatch) => {
  const writes = dispatch(applyEdits(edits));
  if (writes.length > 0) dispatch(showToast({ ...toast, undoEdits: writes.map(buildInverseEdit) }));
};

/** Returns the ID of the new document. */
export const createDocument =
  (collection, fields) =>
  (dispatch, getState, { createId }) => {
    const documentId = createId();
    dispatch(applyEdits([buildCreateEdit(collection, documentId, fields)]));
    return documentId;
  };

export const updateDocument = (collection, documentId, changes) =>
  applyEdits([buildUpdateEdit(collection, documentId, changes)]);

export const trashDocument =
  (collection, documentId) =>
  (dispatch, getState, { clock }) => {
    const edit = buildUpdateEdit(collection, documentId, { trashedAt: toInstant(clock.now()) });
    dispatch(applyUndoableEdits([edit], { messageKey: `items.${collection}.trashed` }));
  };
