import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectVoiceNotes } from '../../../store/voice/selectors';
import { SearchButton } from '../../search/SearchButton';
import { LargeRecordButton } from '../LargeRecordButton';
import { useStartRecording } from '../useStartRecording';
import { VoiceNoteRow } from './VoiceNoteRow';

export function VoiceNotesScreen() {
  const { t } = useTranslation();
  const voiceNotes = useSelector(selectVoiceNotes);
  const isLoading = useIsLoading('voiceNotes');
  const startRecording = useStartRecording();

  const renderRow = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === voiceNotes.length - 1}>
      <VoiceNoteRow voiceNote={item} />
    </CardSegment>
  );

  function renderContent() {
    if (voiceNotes.length > 0) {
      return (
        <List
          data={voiceNotes}
          renderItem={renderRow}
          ListFooterComponent={<View style={styles.clearance} />}
        />
      );
    }
    if (isLoading) {
      return (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      );
    }
    return (
      <EmptyState
        icon="microphone-outline"
        title={t('voice.emptyTitle')}
        message={t('voice.emptyMessage')}
      >
        <View style={styles.clearance} />
      </EmptyState>
    );
  }

  const header = (
    <Header title={t('voice.title')}>
      <SearchButton />
    </Header>
  );
  return (
    <Screen header={header}>
      {renderContent()}
      <LargeRecordButton
        icon="microphone"
        label={t('voice.record')}
        onPress={() => startRecording()}
        style={styles.recordButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearance: { height: 120 },
  recordButton: { position: 'absolute', bottom: SPACE.xl, alignSelf: 'center' },
});
