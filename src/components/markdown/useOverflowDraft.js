import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  mergeOverflowDraft,
  readOverflowDraft,
  writeOverflowDraft,
} from '../../store/notes/overflowDrafts';

const WRITE_INTERVAL_MS = 500;

/**
 * Keeps `text` on the device while it is over its field's limit, and passes it to `onRestore` when
 * the editor opens again. Returns true when the device could not store it.
 */
export function useOverflowDraft({ collection, document, field, text, isValid, onRestore }) {
  const dispatch = useDispatch();
  const location = `${document.id}/${field}`;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // `baseText` is the stored text from before the overflow. It is null while there is no draft.
  const draftRef = useRef({ baseText: null, timer: null });

  const writeDraft = useEffectEvent(async () => {
    const draft = draftRef.current;
    if (draft.timer === null) return;
    clearTimeout(draft.timer);
    draft.timer = null;
    if (isValid) draft.baseText = null;
    const value = isValid ? null : { baseText: draft.baseText, text };
    setHasWriteFailed(!(await dispatch(writeOverflowDraft(location, value))));
  });

  const scheduleWrite = useEffectEvent(() => {
    const draft = draftRef.current;
    if (isValid && draft.baseText === null) return;
    draft.baseText ??= document[field];
    draft.timer ??= setTimeout(() => writeDraft(), WRITE_INTERVAL_MS);
  });
  useEffect(() => scheduleWrite(), [text]);

  const restoreDraft = useEffectEvent((draft) => {
    draftRef.current.baseText = document[field];
    onRestore(
      dispatch(
        mergeOverflowDraft({
          collection,
          documentId: document.id,
          field,
          draft,
          currentText: text,
        }),
      ),
    );
  });

  useEffect(() => {
    let isMounted = true;
    dispatch(readOverflowDraft(location)).then(
      (draft) => isMounted && draft && restoreDraft(draft),
    );
    return () => {
      isMounted = false;
      writeDraft();
    };
  }, [dispatch, location]);

  return hasWriteFailed;
}
