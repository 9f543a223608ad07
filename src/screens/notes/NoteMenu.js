import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MenuSheet } from '../../components/MenuSheet';
import { useCopyText } from '../../hooks/useCopyText';
import { useTranslation } from '../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../store/documents/edits';
import { moveNote } from '../../store/notes/noteThunks';
import { NotebookSheet } from './NotebookSheet';

export function NoteMenu({ note, onTrashed, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const [isMoving, setIsMoving] = useState(false);

  if (isMoving) {
    return (
      <NotebookSheet
        selectedNotebookId={note.notebookId}
        onSelect={(notebook) => dispatch(moveNote(note.id, notebook))}
        onClose={onClose}
      />
    );
  }
  const items = [
    {
      icon: note.isPinned ? 'pin-off-outline' : 'pin-outline',
      label: note.isPinned ? t('notes.unpin') : t('notes.pin'),
      onPress: () => dispatch(updateDocument('notes', note.id, { isPinned: !note.isPinned })),
    },
    {
      icon: 'folder-move-outline',
      label: t('notes.move'),
      staysOpen: true,
      onPress: () => setIsMoving(true),
    },
    {
      icon: 'link-variant',
      label: t('notes.backlinks'),
      onPress: () => navigation.navigate('Backlinks', { noteId: note.id }),
    },
    {
      icon: 'content-copy',
      label: t('notes.copyLink'),
      onPress: () => copyText(`[[${note.title}]]`),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress() {
        onTrashed?.();
        dispatch(trashDocument('notes', note.id));
      },
    },
  ];
  return <MenuSheet title={note.title} items={items} onClose={onClose} />;
}
