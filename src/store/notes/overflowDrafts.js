import { mergeText } from '../../../functions/domain/sync/mergeText';
import { createDocument } from '../documents/edits';

/** An overflow draft is `{ baseText, text }` of a field whose text is too long to be synced. */
const getDraftKey = (location) => `overflowDrafts/${location}`;

/** Android can write a larger value to AsyncStorage, but cannot read it back. */
const MAX_DRAFT_LENGTH = 650_000;

export const readOverflowDraft =
  (location) =>
  async (dispatch, getState, { sync: { memberStorage } }) => {
    const key = getDraftKey(location);
    await memberStorage?.waitForWrites();
    return (await memberStorage?.readValues([key]))?.get(key);
  };

/** Resolves to whether `draft` was stored. Null removes the draft. */
export const writeOverflowDraft =
  (location, draft) =>
  async (dispatch, getState, { sync: { memberStorage } }) => {
    if (draft && draft.baseText.length + draft.text.length > MAX_DRAFT_LENGTH) return false;
    return (await memberStorage?.writeValues([[getDraftKey(location), draft]])) ?? false;
  };

/** Returns the draft merged with `currentText`, which becomes a conflict copy if both changed a line. */
export const mergeOverflowDraft =
  ({ collection, documentId, field, draft, currentText }) =>
  (dispatch) => {
    const { text, hasConflict } = mergeText({
      baseText: draft.baseText,
      preferredText: draft.text,
      otherText: currentText,
    });
    if (hasConflict)
      dispatch(
        createDocument('conflictCopies', { collection, documentId, field, text: currentText }),
      );
    return text;
  };
