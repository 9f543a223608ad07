import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from '../TextInput';
import { useEditorState } from './useEditorState';

function SegmentInput({ editor, index, isLast, label, placeholder }) {
  const inputRef = useRef(null);
  const text = useEditorState(editor, ({ segments }) => segments[index]);
  // A selection that stays controlled fights the keyboard, so it is set for one render only.
  const pendingSelection = useEditorState(editor, (state) =>
    state.isSelectionPending && state.activeIndex === index ? state.selection : undefined,
  );

  useEffect(() => {
    if (!pendingSelection) return;
    inputRef.current.focus();
    editor.confirmSelection();
  }, [editor, pendingSelection]);

  return (
    <TextInput
      ref={inputRef}
      label={label}
      placeholder={placeholder}
      variant="bodyLarge"
      multiline
      scrollEnabled={false}
      smartInsertDelete={false}
      value={text}
      selection={pendingSelection}
      onChangeText={(newText) => editor.typeText(index, newText)}
      onSelectionChange={({ nativeEvent }) => editor.changeSelection(index, nativeEvent.selection)}
      onKeyPress={(event) => {
        if (event.nativeEvent.key === 'Backspace' && editor.pressBackspace(index)) {
          event.preventDefault();
        }
      }}
      onFocus={() => editor.focusSegment(index)}
      onBlur={() => editor.blurSegment(index)}
      style={isLast ? styles.last : null}
    />
  );
}

/** One input per segment of the editor's text. A keystroke renders only its own input. */
export const SegmentInputs = memo(function SegmentInputs({ editor, label, placeholder }) {
  const segmentCount = useEditorState(editor, ({ segments }) => segments.length);
  return Array.from({ length: segmentCount }, (_, index) => (
    <SegmentInput
      key={index}
      editor={editor}
      index={index}
      isLast={index === segmentCount - 1}
      label={label}
      placeholder={segmentCount === 1 ? placeholder : undefined}
    />
  ));
});

const styles = StyleSheet.create({ last: { flexGrow: 1, minHeight: 120 } });
