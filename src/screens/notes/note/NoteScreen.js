import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConflictBanner } from '../../../components/ConflictBanner';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { deleteIfUnchanged } from '../../../store/notes/noteThunks';
import { selectIsConnected } from '../../../store/sync/syncSlice';
import { NoteMenu } from '../NoteMenu';
import { useNotebookName } from '../useNotebooks';
import { NoteEditor } from './NoteEditor';
import { NoteReader } from './NoteReader';

function Note({ note, isNew, heading, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notebookName = useNotebookName(note.notebookId);
  const isConnected = useSelector(selectIsConnected);
  const [isEditing, setIsEditing] = useState(note.bodyMd === '');
  const [isOverLimit, setIsOverLimit] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasTypedRef = useRef(false);

  useEffect(
    () => () => {
      if (isNew && !hasTypedRef.current) dispatch(deleteIfUnchanged(note.id));
    },
    [dispatch, isNew, note.id],
  );

  function getCaption() {
    if (!isEditing) return notebookName;
    if (isOverLimit) return t('notes.notSaved');
    return isConnected ? t('notes.saved') : t('notes.savedOnPhone');
  }

  const header = (
    <Header caption={getCaption()}>
      <IconButton
        icon={isEditing ? 'eye-outline' : 'pencil-outline'}
        label={isEditing ? t('notes.read') : t('notes.edit')}
        disabled={isOverLimit}
        onPress={() => setIsEditing(!isEditing)}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common.optionsFor', { name: note.title })}
        onPress={() => setIsMenuOpen(true)}
      />
    </Header>
  );
  return (
    <Screen header={header} background="surface">
      <ConflictBanner documentId={note.id} style={styles.banner} />
      {isEditing ? (
        <NoteEditor
          note={note}
          isNew={isNew}
          onType={() => (hasTypedRef.current = true)}
          onOverLimitChange={setIsOverLimit}
        />
      ) : (
        <NoteReader note={note} heading={heading} onEdit={() => setIsEditing(true)} />
      )}
      {isMenuOpen ? (
        <NoteMenu note={note} onTrashed={navigation.goBack} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}

/** `isNew` marks an untitled note that is deleted if the member leaves it untouched. */
export function NoteScreen({ navigation, route }) {
  const { noteId, isNew = false, heading } = route.params;
  const note = useDocument('notes', noteId);
  const notebookName = useNotebookName(note?.notebookId);
  if (!note || notebookName === null) {
    return <MissingItemScreen collection="notes" documentId={noteId} />;
  }
  return <Note key={noteId} note={note} isNew={isNew} heading={heading} navigation={navigation} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
