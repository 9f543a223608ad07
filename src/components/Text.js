import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `variant` is a key of the theme's fonts. `color` is a key of its colours, or a colour. */
export function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  isTabular = false,
  style,
  ...props
}) {
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        fonts[variant],
        { color: colors[color] ?? color },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
