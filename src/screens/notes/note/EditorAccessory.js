import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getLineRange } from '../../../../functions/domain/markdown/textChanges';
import { listCanvasIds } from '../../../../functions/domain/notes/canvasBlocks';
import { completeWikilink, getLinkQuery } from '../../../../functions/domain/notes/linkCompletion';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useEditorState } from '../../../components/markdown/useEditorState';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectLinkSuggestions } from '../../../store/notes/linkSuggestions';
import { createNote } from '../../../store/notes/noteThunks';
import { useNotebookName } from '../useNotebooks';

const getDraft = ({ segments, activeIndex, selection }) => ({
  text: segments[activeIndex],
  selection,
});

function getCanvasIdAtCaret(state) {
  const { text, selection } = getDraft(state);
  const { start, end } = getLineRange(text, selection);
  return listCanvasIds(text.slice(start, end))[0];
}

function SuggestionRow({ suggestion: { title, range, notebookId, isHeading }, onPress }) {
  const notebookName = useNotebookName(notebookId);
  const highlightedTitle = (
    <>
      {title.slice(0, range.start)}
      <Text variant="titleSmall" color="primary">
        {title.slice(range.start, range.end)}
      </Text>
      {title.slice(range.end)}
    </>
  );
  return (
    <ListRow
      accessibilityLabel={title}
      icon={isHeading ? 'pound' : 'note-text-outline'}
      title={highlightedTitle}
      titleLineCount={1}
      subtitle={notebookName}
      onPress={onPress}
    />
  );
}

function LinkSuggestions({ editor, note, query }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { suggestions, newTitle } = useSelector(
    (state) => selectLinkSuggestions(state, query, note),
    isEqual,
  );
  const completeLink = (target) => editor.runCommand((draft) => completeWikilink(draft, target));

  function handleCreate() {
    dispatch(createNote({ title: newTitle, notebookId: note.notebookId }));
    completeLink(newTitle);
  }

  if (suggestions.length === 0 && !newTitle) return null;
  return (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {suggestions.map((suggestion, index) => (
          <Fragment key={index}>
            {index > 0 ? <Divider /> : null}
            <SuggestionRow
              suggestion={suggestion}
              onPress={() => completeLink(suggestion.target)}
            />
          </Fragment>
        ))}
      </ScrollView>
      {newTitle && suggestions.length > 0 ? <Divider /> : null}
      {newTitle ? (
        <ListRow
          icon="plus"
          color="primary"
          title={t('notes.createLinked', { title: newTitle })}
          titleLineCount={1}
          onPress={handleCreate}
        />
      ) : null}
    </Card>
  );
}

/** Offers what fits the caret: completions inside `[[`, or the drawing on a canvas block's line. */
export function EditorAccessory({ editor, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEditorState(editor, (state) => getLinkQuery(getDraft(state)));
  const canvasId = useEditorState(editor, getCanvasIdAtCaret);

  if (query !== null) return <LinkSuggestions editor={editor} note={note} query={query} />;
  if (!canvasId) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="draw"
        color="primary"
        title={t('canvas.open')}
        onPress={() => navigation.navigate('Canvas', { canvasId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACE.sm, boxShadow: '0 4px 16px rgba(12, 18, 28, 0.12)' },
  list: { maxHeight: 150 },
});
