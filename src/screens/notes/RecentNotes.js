import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getExcerpt } from '../../../functions/domain/notes/excerpts';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useStartupDocuments } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLiveNotes } from '../../store/notes/selectors';

const HOME_NOTE_COUNT = 3;

const selectHomeNotes = (state) => selectLiveNotes(state, 'byRecency', 'all', HOME_NOTE_COUNT);

const NoteCard = memo(function NoteCard({ note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Note', { noteId: note.id })}
        style={styles.cardContent}
      >
        <Text variant="titleSmall" numberOfLines={1}>
          {note.title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
          {getExcerpt(note.bodyMd) || t('notes.noText')}
        </Text>
      </Touchable>
    </Card>
  );
});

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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {notes.map((note) => (
          <NoteCard key={note.id} note={note} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACE.md },
  strip: { marginHorizontal: -SPACE.lg },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  card: { width: 208 },
  cardContent: { flexGrow: 1, gap: 2, padding: SPACE.lg },
});
