import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { content: 'primary' },
  danger: { fill: 'error', content: 'onError' },
  dangerText: { content: 'error' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isPending = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isPending}
      {...props}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {isPending ? <ActivityIndicator color={colors[content]} /> : null}
      {icon && !isPending ? <Icon name={icon} color={content} size={20} /> : null}
      <Text variant="titleSmall" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
