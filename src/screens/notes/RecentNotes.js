import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { RowGroup } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACE } from '../../constants/layout';
import { useStartupDocuments } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLiveNotes } from '../../store/notes/selectors';
import { NoteRow } from './NoteRow';

const HOME_NOTE_COUNT = 3;

const selectHomeNotes = (state) => selectLiveNotes(state, 'byRecency', 'all', HOME_NOTE_COUNT);

export function RecentNotes() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useSelector(selectHomeNotes, shallowEqual);
  useStartupDocuments(
    'notes',
    notes.map((note) => note.id),
  );
  useStartupDocuments(
    'notebooks',
    notes.map((note) => note.notebookId),
  );
  if (notes.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('notes.recent')}>
        <LinkButton label={t('common.seeAll')} onPress={() => navigation.navigate('NotesTab')} />
      </SectionHeader>
      <RowGroup>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: SPACE.md } });
