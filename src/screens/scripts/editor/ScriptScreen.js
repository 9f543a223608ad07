import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { insertBlock } from '../../../../functions/domain/markdown/formatting';
import { formatSpeakingTime } from '../../../../functions/domain/scripts/documentLabels';
import { getTotalSeconds } from '../../../../functions/domain/scripts/parseSlides';
import { ConflictBanner } from '../../../components/ConflictBanner';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MarkdownEditor } from '../../../components/MarkdownEditor';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { SyncedTextInput } from '../../../components/SyncedTextInput';
import { SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../../store/documents/edits';
import { ExportSheet } from '../ExportSheet';
import { useSlides } from '../useSlides';
import { SlideStrip } from './SlideStrip';
import { WritingGuide } from './WritingGuide';

const insertSlideBreak = (editor) => editor.runCommand((draft) => insertBlock(draft, '---'));

function ScriptEditor({ script, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const slides = useSlides(script.bodyMd);
  const editorRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);
  const hasSlides = slides.length > 0;
  const extraActions = useMemo(
    () => [{ icon: 'format-page-break', label: t('scripts.newSlide'), onPress: insertSlideBreak }],
    [t],
  );

  function handlePresent(slideIndex) {
    editorRef.current.save();
    Keyboard.dismiss();
    navigation.navigate('Presentation', { scriptId: script.id, slideIndex });
  }

  function handleExport() {
    editorRef.current.save();
    setIsExporting(true);
  }

  function handleDelete() {
    navigation.goBack();
    dispatch(trashDocument('scripts', script.id));
  }

  const header = (
    <Header
      caption={
        hasSlides
          ? `${t('scripts.slideCount', { count: slides.length })} · ${formatSpeakingTime(getTotalSeconds(slides))}`
          : null
      }
    >
      <IconButton icon="trash-can-outline" label={t('scripts.delete')} onPress={handleDelete} />
      <IconButton
        icon="export-variant"
        label={t('scripts.export.title')}
        disabled={!hasSlides}
        onPress={handleExport}
      />
      <IconButton
        icon="play-circle"
        color="primary"
        size={32}
        label={t('scripts.present')}
        disabled={!hasSlides}
        onPress={() => handlePresent(0)}
      />
    </Header>
  );
  const editorHeader = (
    <View>
      <ConflictBanner documentId={script.id} />
      <SyncedTextInput
        collection="scripts"
        document={script}
        field="title"
        label={t('scripts.title')}
        variant="titleLarge"
        isSingleParagraph
        style={styles.title}
      />
      {hasSlides ? <SlideStrip slides={slides} onPress={handlePresent} /> : null}
    </View>
  );
  const guide = (
    <WritingGuide
      onUseExample={(bodyMd) => dispatch(updateDocument('scripts', script.id, { bodyMd }))}
    />
  );

  return (
    <Screen header={header} background="surface">
      <MarkdownEditor
        ref={editorRef}
        collection="scripts"
        document={script}
        field="bodyMd"
        label={t('scripts.body')}
        placeholder={t('scripts.bodyPlaceholder')}
        header={editorHeader}
        footer={hasSlides ? null : guide}
        extraActions={extraActions}
      />
      {isExporting ? (
        <ExportSheet scriptId={script.id} onClose={() => setIsExporting(false)} />
      ) : null}
    </Screen>
  );
}

export function ScriptScreen({ navigation, route }) {
  const { scriptId } = route.params;
  const script = useDocument('scripts', scriptId);
  if (!script) return <MissingItemScreen collection="scripts" documentId={scriptId} />;
  return <ScriptEditor key={scriptId} script={script} navigation={navigation} />;
}

const styles = StyleSheet.create({ title: { paddingTop: SPACE.sm, paddingBottom: SPACE.md } });
