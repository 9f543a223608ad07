import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { useVoiceNoteCaption } from '../useVoiceNoteCaption';
import { Player } from './Player';
import { StatusCard } from './StatusCard';
import { SummaryCard } from './SummaryCard';
import { Transcript } from './Transcript';
import { useExportPdf } from './useExportPdf';
import { usePlayback } from './usePlayback';
import { VoiceNoteMenu } from './VoiceNoteMenu';

function VoiceNote({ voiceNote, startS }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const caption = useVoiceNoteCaption(voiceNote);
  const playback = usePlayback(voiceNote, startS);
  const pdfExport = useExportPdf(voiceNote);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasTranscript = voiceNote.segments?.length > 0;

  const pausePlayback = useEffectEvent(() => playback.pause());
  useEffect(() => {
    if (!isFocused) pausePlayback();
  }, [isFocused]);

  const header = (
    <Header>
      {hasTranscript ? (
        <IconButton
          icon="file-pdf-box"
          label={t('voice.exportPdf')}
          disabled={pdfExport.isPending}
          onPress={() => pdfExport.run()}
        />
      ) : null}
      <IconButton
        icon="dots-vertical"
        label={t('common.optionsFor', { name: voiceNote.title })}
        onPress={() => setIsMenuOpen(true)}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <View style={styles.top}>
        <View>
          <Text role="heading" variant="titleLarge" numberOfLines={2}>
            {voiceNote.title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {caption}
          </Text>
        </View>
        <Player voiceNote={voiceNote} playback={playback} />
        {pdfExport.errorMessage ? <Banner message={pdfExport.errorMessage} /> : null}
      </View>
      <Transcript
        voiceNote={voiceNote}
        playback={playback}
        startS={startS}
        header={
          <View style={styles.cards}>
            <StatusCard voiceNote={voiceNote} />
            {hasTranscript ? <SummaryCard voiceNote={voiceNote} /> : null}
          </View>
        }
      />
      {isMenuOpen ? (
        <VoiceNoteMenu voiceNote={voiceNote} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}

export function VoiceNoteScreen({ route }) {
  const { voiceNoteId, startS } = route.params;
  const voiceNote = useDocument('voiceNotes', voiceNoteId);
  if (!voiceNote) return <MissingItemScreen collection="voiceNotes" documentId={voiceNoteId} />;
  return <VoiceNote key={`${voiceNoteId}/${startS}`} voiceNote={voiceNote} startS={startS} />;
}

const styles = StyleSheet.create({
  top: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  cards: { gap: SPACE.md },
});
