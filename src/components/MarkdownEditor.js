import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLLECTION_REGISTRY } from '../../functions/domain/collectionRegistry';
import { createEditor } from '../../functions/domain/markdown/createEditor';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import { useServices } from '../hooks/useServices';
import { useSyncedText } from '../hooks/useSyncedText';
import { LengthLimitBanner } from './markdown/LengthLimitBanner';
import { SegmentInputs } from './markdown/SegmentInputs';
import { Toolbar } from './markdown/Toolbar';
import { useOverflowDraft } from './markdown/useOverflowDraft';

/** Keeps the caret's line and the next one above the toolbar. */
const CARET_CLEARANCE = MIN_TOUCH_SIZE + 32;

/**
 * Edits `document[field]` as Markdown and saves as it is typed. It scrolls by itself, so it must
 * fill the bottom of a `Screen` that has no footer. Remount it to edit another document.
 *
 * - `header`, `footer`: elements that scroll with the text.
 * - `extraActions`: toolbar buttons `{ icon, label, onPress(editor) }`. Keep the array's identity.
 * - `renderAccessory(editor)`: an element above the toolbar. See `createEditor` and `useEditorState`.
 * - `onEdit({ partBefore, partAfter })`: a local edit, as the part of the text that holds it.
 * - `onOverLimitChange(isOverLimit)`: text over the field's limit is kept on the device only.
 * - `ref`: receives `{ focus(), save() }`.
 */
export function MarkdownEditor({
  collection,
  document,
  field,
  label,
  placeholder,
  autoFocus = false,
  header,
  footer,
  extraActions,
  renderAccessory,
  onEdit,
  onOverLimitChange,
  ref,
}) {
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const { text, changeText, save, isValid } = useSyncedText(collection, document, field);
  const [editor] = useState(() => createEditor({ text, clock }));
  const [accessoryHeight, setAccessoryHeight] = useState(0);
  const fieldSchema = COLLECTION_REGISTRY[collection].schema.shape[field];
  const { maxLength } = fieldSchema.unwrap?.() ?? fieldSchema;
  const isDraftAtRisk = useOverflowDraft({
    collection,
    document,
    field,
    text,
    isValid,
    onRestore: changeText,
  });

  const handleEdit = useEffectEvent((edit) => {
    changeText(edit.text);
    onEdit?.(edit);
  });
  useEffect(() => editor.subscribe((edit) => edit && handleEdit(edit)), [editor]);
  useLayoutEffect(() => editor.receiveText(text), [editor, text]);
  useEffect(() => {
    if (autoFocus) editor.requestFocus();
  }, [editor, autoFocus]);
  const reportOverLimit = useEffectEvent((isOverLimit) => onOverLimitChange?.(isOverLimit));
  useEffect(() => {
    reportOverLimit(!isValid);
  }, [isValid]);
  useImperativeHandle(ref, () => ({ focus: editor.requestFocus, save }));

  return (
    <View style={styles.fill}>
      {isValid ? null : (
        <LengthLimitBanner text={text} maxLength={maxLength} isDraftAtRisk={isDraftAtRisk} />
      )}
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE + accessoryHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {header}
        <SegmentInputs editor={editor} label={label} placeholder={placeholder} />
        {footer}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={({ nativeEvent }) => setAccessoryHeight(nativeEvent.layout.height)}>
          {renderAccessory?.(editor)}
        </View>
        <Toolbar editor={editor} extraActions={extraActions} />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
