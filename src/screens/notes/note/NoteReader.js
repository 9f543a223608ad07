import { useIsFocused, useNavigation } from '@react-navigation/native';
import escapeHtml from 'escape-html';
import { useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { listCanvasIds } from '../../../../functions/domain/notes/canvasBlocks';
import { renderCanvasSvg } from '../../../../functions/domain/notes/renderCanvasSvg';
import { getTitleKey } from '../../../../functions/domain/notes/titles';
import { listCandidateLinkKeys } from '../../../../functions/domain/notes/wikilinkSyntax';
import { MarkdownPreview } from '../../../components/MarkdownPreview';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { selectDocument } from '../../../store/documents/selectors';
import { getOrCreateLinkTarget } from '../../../store/notes/noteThunks';
import { selectLinkingNotes, selectLinkTarget } from '../../../store/notes/selectors';
import { showToast } from '../../../store/toasts/toastsSlice';
import { BacklinksPanel } from './Backlinks';

function useHasNote(markdown) {
  const linkKeys = useMemo(() => [...new Set(listCandidateLinkKeys(markdown))], [markdown]);
  const missingKeys = useSelector(
    (state) => linkKeys.filter((key) => !selectLinkTarget(state, key)),
    shallowEqual,
  );
  return useCallback((title) => !missingKeys.includes(getTitleKey(title)), [missingKeys]);
}

function useRenderCanvas(markdown) {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const isFocused = useIsFocused();
  const canvasIds = useMemo(() => listCanvasIds(markdown), [markdown]);
  // While a canvas is open above this screen, its strokes do not render the page again.
  const canvases = useSelector(
    (state) => canvasIds.map((canvasId) => selectDocument(state, 'canvases', canvasId)),
    (first, second) => !isFocused || shallowEqual(first, second),
  );
  return useCallback(
    (canvasId) => {
      const strokes = canvases.find((canvas) => canvas?.id === canvasId)?.strokes;
      if (!strokes) return escapeHtml(t('canvas.missing'));
      if (Object.keys(strokes).length === 0) return escapeHtml(t('canvas.empty'));
      return renderCanvasSvg(strokes, { isDark });
    },
    [t, canvases, isDark],
  );
}

export function NoteReader({ note, heading, onEdit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLoading = useIsLoading('notes');
  const hasNote = useHasNote(note.bodyMd);
  const renderCanvas = useRenderCanvas(note.bodyMd);
  const hasBacklinks = useSelector((state) => selectLinkingNotes(state, note).length > 0);

  function handleAction({ type, canvasId, title, heading: targetHeading }) {
    if (type === 'canvas') {
      navigation.navigate('Canvas', { canvasId });
    } else if (isLoading && !hasNote(title)) {
      // The note may be among those that have not arrived, and creating it would duplicate it.
      dispatch(showToast({ messageKey: 'notes.stillLoading' }));
    } else {
      const noteId = dispatch(getOrCreateLinkTarget(title, note.notebookId));
      navigation.push('Note', { noteId, heading: targetHeading });
    }
  }

  return (
    <View style={styles.container}>
      <Text role="heading" variant="headlineMedium" numberOfLines={3} maxFontSizeMultiplier={1.2}>
        {note.title}
      </Text>
      {note.bodyMd.trim() === '' ? (
        <Touchable onPress={onEdit} style={styles.placeholder}>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {t('notes.bodyPlaceholder')}
          </Text>
        </Touchable>
      ) : (
        <MarkdownPreview
          markdown={note.bodyMd}
          heading={heading}
          hasNote={hasNote}
          renderCanvas={renderCanvas}
          onChange={(bodyMd) => dispatch(updateDocument('notes', note.id, { bodyMd }))}
          onAction={handleAction}
        />
      )}
      {hasBacklinks ? (
        <View style={styles.backlinks}>
          <ScrollView showsVerticalScrollIndicator={false}>
            <BacklinksPanel note={note} />
          </ScrollView>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg },
  placeholder: { minHeight: MIN_TOUCH_SIZE },
  // Takes the room that the text leaves. Under a long text only the panel's header shows.
  backlinks: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
