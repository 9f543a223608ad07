import { useState } from 'react';
import { DEFAULT_NOTEBOOK_ID } from '../../../functions/domain/notes/collections';
import { toNoteTitle } from '../../../functions/domain/notes/titles';
import { Chip } from '../../components/Chip';
import { useTranslation } from '../../hooks/useTranslation';
import { createNote } from '../../store/notes/noteThunks';
import { NotebookSheet } from './NotebookSheet';
import { useNotebookName } from './useNotebooks';

function NotebookChip({ options: { notebookId = DEFAULT_NOTEBOOK_ID }, onChange }) {
  const { t } = useTranslation();
  const name = useNotebookName(notebookId);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Chip
        icon="notebook-outline"
        label={name}
        accessibilityLabel={t('notebooks.choose', { name })}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing ? (
        <NotebookSheet
          selectedNotebookId={notebookId}
          onSelect={(notebook) => onChange({ notebookId: notebook.id })}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

/** Text that a title cannot hold as it was typed also becomes the note's first line. */
const createAndOpenNote =
  ({ parsed, options: { notebookId }, t, navigation }) =>
  (dispatch) => {
    const title = toNoteTitle(parsed.title) || t('notes.untitled');
    const bodyMd = title === parsed.title ? '' : `${parsed.title}\n`;
    navigation.navigate('Note', { noteId: dispatch(createNote({ title, notebookId, bodyMd })) });
  };

export const noteQuickAddKind = {
  matchKinds: [],
  placeholderKey: 'notes.quickAddPlaceholder',
  Destination: NotebookChip,
  create: createAndOpenNote,
};
