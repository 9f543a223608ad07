import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { COLLECTION_REGISTRY } from '../../functions/domain/collectionRegistry';
import { saveText } from '../store/sync/thunks';
import { useAppStateChange } from './useAppStateChange';

const SAVE_DELAY_MS = 500;

/**
 * Binds a text input to `document[field]`. Typing is saved within half a second, and at once on
 * unmount or backgrounding. A remote edit merges with unsaved typing. Text that the field's schema
 * refuses stays in the input, with `isValid` false. Remount the component to edit another document.
 */
export function useSyncedText(collection, document, field) {
  const dispatch = useDispatch();
  const storedText = document[field];
  const fieldSchema = COLLECTION_REGISTRY[collection].schema.shape[field];
  const [text, setText] = useState(storedText);
  // `baseText` is the stored text that `unsavedText` derives from.
  const draftRef = useRef({ baseText: storedText, unsavedText: null, timer: null });

  function save() {
    const draft = draftRef.current;
    clearTimeout(draft.timer);
    draft.timer = null;
    const { success: isSavable, data: parsedText } = fieldSchema.safeParse(draft.unsavedText);
    if (draft.unsavedText === null || !isSavable) return;
    draft.unsavedText = null;
    draft.baseText = dispatch(
      saveText({
        collection,
        documentId: document.id,
        field,
        text: parsedText,
        baseText: draft.baseText,
      }),
    );
    if (draft.baseText !== parsedText) setText(draft.baseText);
  }

  function changeText(newText) {
    const draft = draftRef.current;
    draft.unsavedText = newText;
    draft.timer ??= setTimeout(save, SAVE_DELAY_MS);
    setText(newText);
  }

  const handleStoredText = useEffectEvent((newText) => {
    const draft = draftRef.current;
    if (newText === draft.baseText) return;
    if (draft.unsavedText !== null) {
      save();
      return;
    }
    draft.baseText = newText;
    setText(newText);
  });
  useEffect(() => handleStoredText(storedText), [storedText]);

  const handleUnmount = useEffectEvent(save);
  useEffect(() => () => handleUnmount(), []);
  useAppStateChange(save);

  return { text, changeText, save, isValid: fieldSchema.safeParse(text).success };
}
