import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill that is a button, or with `role` a checkbox, a radio or a tab. */
export function Chip({ label, icon, role = 'button', isSelected = false, ...props }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'surface' : 'onSurface';
  const isCheckable = role === 'checkbox' || role === 'radio';
  const iconName = isCheckable && isSelected ? 'check' : icon;
  const state = isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Touchable {...state} {...props} role={role} style={styles.target}>
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.onSurface : colors.surfaceVariant },
        ]}
      >
        {iconName ? <Icon name={iconName} size={16} color={contentColor} /> : null}
        <Text variant="labelMedium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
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
