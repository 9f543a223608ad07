import { useSyncExternalStore } from 'react';

/** Renders again only when `selectValue(state)` of `editor` returns another value. */
export const useEditorState = (editor, selectValue) =>
  useSyncExternalStore(editor.subscribe, () => selectValue(editor.getState()));
