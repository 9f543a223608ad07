import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A themed text input with no frame. `label` is its accessible name. */
export function TextInput({ label, variant = 'bodyMedium', color = 'onSurface', style, ...props }) {
  const { colors, fonts, dark } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = fonts[variant];
  const submitsMultiline = props.multiline && (props.submitBehavior ?? 'newline') !== 'newline';
  return (
    <NativeTextInput
      accessibilityLabel={label}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      // React Native lets `submitBehavior` override this. Other renderers know only this prop.
      blurOnSubmit={submitsMultiline || undefined}
      {...props}
      style={[
        styles.input,
        fontStyle,
        props.multiline && [styles.multiline, { lineHeight }],
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
  multiline: { textAlignVertical: 'top' },
});
