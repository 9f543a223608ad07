import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { BacklinkRow, useLinkingNotes } from './Backlinks';

const MAX_CONTEXT_COUNT = 50;

function BacklinkList({ note }) {
  const { t } = useTranslation();
  const linkingNotes = useLinkingNotes(note);
  if (linkingNotes.length === 0) {
    return (
      <EmptyState
        icon="link-variant"
        title={t('notes.noBacklinksTitle')}
        message={t('notes.noBacklinksMessage', { title: note.title })}
      />
    );
  }
  const renderItem = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === linkingNotes.length - 1}>
      <BacklinkRow linkingNote={item} title={note.title} maxContextCount={MAX_CONTEXT_COUNT} />
    </CardSegment>
  );
  return <List data={linkingNotes} renderItem={renderItem} />;
}

export function BacklinksScreen({ route }) {
  const { noteId } = route.params;
  const { t } = useTranslation();
  const note = useDocument('notes', noteId);
  if (!note) return <MissingItemScreen collection="notes" documentId={noteId} />;
  return (
    <Screen header={<Header title={t('notes.backlinks')} caption={note.title} />}>
      <BacklinkList note={note} />
    </Screen>
  );
}
