import { useCallback, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDocument, useIsLoading } from '../../hooks/useDocuments';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNotebookNotes } from '../../store/notes/selectors';
import { SearchButton } from '../search/SearchButton';
import { NotebookMenu } from './NotebookMenu';
import { NoteMenu } from './NoteMenu';
import { NoteRow } from './NoteRow';
import { useNotebookName } from './useNotebooks';
import { useStartNote } from './useStartNote';

export function NotebookScreen({ navigation, route }) {
  const { notebookId } = route.params;
  const { t } = useTranslation();
  const name = useNotebookName(notebookId);
  const notebook = useDocument('notebooks', notebookId);
  const notes = useFocusedSelector((state) => selectNotebookNotes(state, notebookId));
  const isLoading = useIsLoading('notes');
  const startNote = useStartNote(notebookId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [menuNote, setMenuNote] = useState(null);
  const lastIndex = notes.length - 1;
  const renderNote = useCallback(
    ({ item, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        <NoteRow note={item} onMenu={setMenuNote} />
      </CardSegment>
    ),
    [lastIndex],
  );
  if (name === null) return <MissingItemScreen collection="notebooks" documentId={notebookId} />;

  const header = (
    <Header title={name} caption={t('notebooks.noteCount', { count: notes.length })}>
      <SearchButton />
      {notebook ? (
        <IconButton
          icon="dots-vertical"
          label={t('common.optionsFor', { name })}
          onPress={() => setIsMenuOpen(true)}
        />
      ) : null}
    </Header>
  );

  return (
    <Screen header={header}>
      {notes.length > 0 || isLoading ? (
        <>
          <List data={notes} renderItem={renderNote} ListEmptyComponent={Skeleton} />
          <ActionButton label={t('notes.new')} onPress={startNote} />
        </>
      ) : (
        <EmptyState
          icon="notebook-outline"
          title={t('notebooks.emptyTitle')}
          message={t('notebooks.emptyMessage')}
          actionLabel={t('notes.new')}
          onAction={startNote}
        />
      )}
      {isMenuOpen ? (
        <NotebookMenu
          notebook={notebook}
          onTrashed={navigation.goBack}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
      {menuNote ? <NoteMenu note={menuNote} onClose={() => setMenuNote(null)} /> : null}
    </Screen>
  );
}
