import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual, useDispatch } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useIsLoading } from '../../hooks/useDocuments';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useTranslation } from '../../hooks/useTranslation';
import { createDocument } from '../../store/documents/edits';
import { selectLiveNotes } from '../../store/notes/selectors';
import { NotebookMenu } from './NotebookMenu';
import { NotebookNameSheet } from './NotebookNameSheet';
import { NotebookRow } from './NotebookRow';
import { NoteMenu } from './NoteMenu';
import { NoteRow } from './NoteRow';
import { useNotebooks } from './useNotebooks';
import { useStartNote } from './useStartNote';

const RECENT_NOTE_COUNT = 10;

function SearchBar({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.searchBar, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name="magnify" />
      <Text color="onSurfaceVariant" numberOfLines={1}>
        {t('notes.search')}
      </Text>
    </Touchable>
  );
}

/** Returns the list items of a section: its header, and a row of `type` for each document. */
function buildSection({ name, header, type, documents }) {
  const rows = documents.map((document, index) => ({
    id: `${name}/${document.id}`,
    type,
    document,
    isFirst: index === 0,
    isLast: index === documents.length - 1,
  }));
  return rows.length > 0 ? [{ id: name, type: 'header', header }, ...rows] : [];
}

export function NotesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notebooks = useNotebooks();
  const pinnedNotes = useFocusedSelector(
    (state) => selectLiveNotes(state, 'byRecency', 'pinned'),
    shallowEqual,
  );
  const recentNotes = useFocusedSelector(
    (state) => selectLiveNotes(state, 'byRecency', 'all', RECENT_NOTE_COUNT),
    shallowEqual,
  );
  const isLoading = useIsLoading('notes');
  const startNote = useStartNote();
  const [isCreating, setIsCreating] = useState(false);
  const [menuNotebook, setMenuNotebook] = useState(null);
  const [menuNote, setMenuNote] = useState(null);

  function handleCreate(name) {
    navigation.navigate('Notebook', {
      notebookId: dispatch(createDocument('notebooks', { name })),
    });
  }

  const items = [
    {
      name: 'pinned',
      header: <SectionHeader title={t('notes.pinned')} />,
      type: 'note',
      documents: pinnedNotes,
    },
    {
      name: 'notebooks',
      header: (
        <SectionHeader title={t('notebooks.title')}>
          <LinkButton label={t('notebooks.new')} onPress={() => setIsCreating(true)} />
        </SectionHeader>
      ),
      type: 'notebook',
      documents: notebooks,
    },
    {
      name: 'recent',
      header: <SectionHeader title={t('notes.recent')} />,
      type: 'note',
      documents: recentNotes.filter((note) => !note.isPinned),
    },
  ].flatMap(buildSection);

  function renderItem({ item: { type, header, document, isFirst, isLast } }) {
    if (type === 'header') return header;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {type === 'note' ? (
          <NoteRow note={document} onMenu={setMenuNote} />
        ) : (
          <NotebookRow notebook={document} onMenu={setMenuNotebook} />
        )}
      </CardSegment>
    );
  }

  const emptyContent = isLoading ? (
    <Skeleton rowCount={3} style={styles.skeleton} />
  ) : (
    <EmptyState
      icon="note-edit-outline"
      title={t('notes.emptyTitle')}
      message={t('notes.emptyMessage')}
      actionLabel={t('notes.new')}
      onAction={startNote}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.notes')} />}>
      <SearchBar onPress={() => navigation.navigate('Search')} />
      <List
        data={items}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListFooterComponent={recentNotes.length === 0 ? emptyContent : null}
      />
      {recentNotes.length > 0 ? <ActionButton label={t('notes.new')} onPress={startNote} /> : null}
      {isCreating ? (
        <NotebookNameSheet
          title={t('notebooks.new')}
          submitLabel={t('common.create')}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      ) : null}
      {menuNotebook ? (
        <NotebookMenu notebook={menuNotebook} onClose={() => setMenuNotebook(null)} />
      ) : null}
      {menuNote ? <NoteMenu note={menuNote} onClose={() => setMenuNote(null)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  skeleton: { marginTop: SPACE.lg },
});
