import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { createNote } from '../../store/notes/noteThunks';

/** Returns a function that creates an untitled note in `notebookId` and opens it. */
export function useStartNote(notebookId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return function startNote() {
    const noteId = dispatch(createNote({ title: t('notes.untitled'), notebookId }));
    navigation.navigate('Note', { noteId, isNew: true });
  };
}
