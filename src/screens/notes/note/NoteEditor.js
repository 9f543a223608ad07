import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { insertBlock } from '../../../../functions/domain/markdown/formatting';
import { formatCanvasBlock } from '../../../../functions/domain/notes/canvasBlocks';
import { openWikilink } from '../../../../functions/domain/notes/linkCompletion';
import { MarkdownEditor } from '../../../components/MarkdownEditor';
import { useTranslation } from '../../../hooks/useTranslation';
import { createDocument } from '../../../store/documents/edits';
import { registerReferences } from '../../../store/notes/noteThunks';
import { BacklinksPanel } from './Backlinks';
import { EditorAccessory } from './EditorAccessory';
import { NoteTitleInput } from './NoteTitleInput';

export function NoteEditor({ note, isNew, onType, onOverLimitChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const editorRef = useRef(null);
  const noteId = note.id;
  const hasPlaceholderTitle = isNew && note.fieldEditedAt.title === undefined;
  // Focusing the end of a long note would scroll away from what the member was about to edit.
  const [hasAutoFocus] = useState(!hasPlaceholderTitle && note.bodyMd === '');

  const extraActions = useMemo(
    () => [
      {
        icon: 'code-brackets',
        label: t('notes.insertLink'),
        onPress: (editor) => editor.runCommand(openWikilink),
      },
      {
        icon: 'draw',
        label: t('canvas.insert'),
        onPress(editor) {
          const canvasId = dispatch(createDocument('canvases', { noteId }));
          const block = formatCanvasBlock(canvasId, t('items.canvases.name'));
          editor.runCommand((draft) => insertBlock(draft, block));
          navigation.navigate('Canvas', { canvasId });
        },
      },
    ],
    [t, dispatch, navigation, noteId],
  );

  function handleEdit(edit) {
    onType();
    dispatch(registerReferences(noteId, edit));
  }

  return (
    <MarkdownEditor
      ref={editorRef}
      collection="notes"
      document={note}
      field="bodyMd"
      label={t('notes.body')}
      placeholder={t('notes.bodyPlaceholder')}
      autoFocus={hasAutoFocus}
      header={
        <NoteTitleInput
          note={note}
          isPlaceholder={hasPlaceholderTitle}
          onType={onType}
          onSubmit={() => editorRef.current.focus()}
        />
      }
      footer={<BacklinksPanel note={note} />}
      extraActions={extraActions}
      renderAccessory={(editor) => <EditorAccessory editor={editor} note={note} />}
      onEdit={handleEdit}
      onOverLimitChange={onOverLimitChange}
    />
  );
}
