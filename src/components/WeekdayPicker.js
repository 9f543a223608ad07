import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/layout';
import { useRecurrenceLabel } from '../hooks/useRecurrenceLabel';
import { toggleItem } from '../utils/toggleItem';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** One row of seven checkboxes. Index 0 of `weekdayIndexes` is Monday. */
export function WeekdayPicker({ weekdayIndexes, onChange }) {
  const { colors } = useTheme();
  const { getWeekdayName } = useRecurrenceLabel();
  return (
    <View style={styles.row}>
      {WEEKDAY_INDEXES.map((index) => {
        const isSelected = weekdayIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(weekdayIndexes, index))}
            style={[
              styles.day,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <Text
              variant="labelMedium"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {getWeekdayName(index)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
