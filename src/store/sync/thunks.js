import { applyEdits, applyUndoableEdits, buildUpdateEdit } from '../documents/edits';
import { selectDocument } from '../documents/selectors';

export const dismissRefusal =
  (entryId) =>
  (dispatch, getState, { sync }) =>
    sync.engine.dismissRefusal(entryId);

export const setStartupDocuments =
  (name, locations) =>
  (dispatch, getState, { sync }) => {
    sync.engine?.setStartupDocuments(name, locations);
  };

/** Saves `text`, which an editor derived from `baseText`. Returns the text after any merge. */
export const saveText =
  ({ collection, documentId, field, text, baseText }) =>
  (dispatch, getState) => {
    const edit = buildUpdateEdit(collection, documentId, { [field]: text });
    dispatch(applyEdits([{ ...edit, baseValues: { [field]: baseText } }]));
    return selectDocument(getState(), collection, documentId)?.[field] ?? text;
  };

/** Puts the text of `copy` into its document. The replaced text takes its place in the copy, in Trash. */
export const restoreConflictCopy =
  (copy) =>
  (dispatch, getState, { clock }) => {
    const replacedText = selectDocument(getState(), copy.collection, copy.documentId)[copy.field];
    const edits = [
      buildUpdateEdit(copy.collection, copy.documentId, { [copy.field]: copy.text }),
      buildUpdateEdit('conflictCopies', copy.id, {
        text: replacedText,
        trashedAt: new Date(clock.now()).toISOString(),
      }),
    ];
    dispatch(applyUndoableEdits(edits, { messageKey: 'sync.versionRestored' }));
  };
