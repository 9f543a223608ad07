import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const IDLE_COLORS = { fill: 'surfaceVariant', content: 'onSurface' };
const SELECTED_COLORS = { fill: 'onSurface', content: 'surface' };
const TINTED_COLORS = { fill: 'primaryContainer', content: 'onPrimaryContainer' };

/** A pill that is a button, or with `role` a checkbox, a radio or a tab. `isTinted` selects in blue. */
export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  isTinted = role === 'checkbox',
  ...props
}) {
  const { colors } = useTheme();
  const selectedColors = isTinted ? TINTED_COLORS : SELECTED_COLORS;
  const { fill, content } = isSelected ? selectedColors : IDLE_COLORS;
  const isCheckable = role === 'checkbox' || role === 'radio';
  const iconName = isCheckable && isSelected ? 'check' : icon;
  const state = isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Touchable {...state} {...props} role={role} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        {iconName ? <Icon name={iconName} size={16} color={content} /> : null}
        <Text variant="labelMedium" color={content} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ title, children }) {
  const chips = <View style={styles.group}>{children}</View>;
  if (!title) return chips;
  return (
    <View>
      <Text role="heading" variant="labelMedium" color="onSurfaceVariant">
        {title}
      </Text>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
