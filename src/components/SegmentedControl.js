import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { mixColors } from '../utils/mixColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label, accessibilityLabel }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const { colors, dark } = useTheme();
  const selectedStyle = [
    styles.selected,
    {
      backgroundColor: dark
        ? mixColors(colors.onSurface, colors.surfaceVariant, 0.15)
        : colors.surface,
    },
  ];
  return (
    <View
      role="tablist"
      style={[styles.control, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {/* Android drops the radius of a flattened view that later gets a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="labelMedium"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.tile },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 54, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: 10,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.15)' },
});
