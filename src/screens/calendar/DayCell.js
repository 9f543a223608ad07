import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getWeekdayIndex } from '../../../functions/domain/dates';
import { getDayOfMonth } from '../../../functions/domain/recurrence/months';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { getItemColor } from './itemAppearance';

const MAX_DOT_COUNT = 3;

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.2;

/** A button for `{ date, items }`, labelled with its date and its item count. */
export function DayButton({ day: { date, items }, style, ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const label = `${formatDate(date, 'long')}, ${t('calendar.itemCount', { count: items.length })}`;
  return <Touchable {...props} accessibilityLabel={label} style={[styles.button, style]} />;
}

export function WeekdayInitial({ date, color = 'onSurfaceVariant', style }) {
  const { t } = useTranslation();
  return (
    <Text
      aria-hidden
      variant="labelSmall"
      color={color}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={style}
    >
      {t('calendar.weekdayInitials')[getWeekdayIndex(date)]}
    </Text>
  );
}

/** The day of the month: filled when selected, tinted when today, red on a holiday. */
export function DayNumber({ day: { date, items }, isSelected, isMuted }) {
  const { colors } = useTheme();
  const isToday = useDateFormat().today === date;

  function getColors() {
    if (isSelected) return { fill: colors.primary, text: 'onPrimary' };
    if (isToday) return { fill: colors.primaryContainer, text: 'onPrimaryContainer' };
    if (items.some((item) => item.isHoliday)) return { text: 'error' };
    return { text: isMuted ? 'onSurfaceVariant' : 'onSurface' };
  }

  const { fill = 'transparent', text } = getColors();
  const restingVariant = isMuted ? 'bodyMedium' : 'labelLarge';
  // Android drops the radius of a flattened view that later gets a background.
  return (
    <View collapsable={false} style={[styles.number, { backgroundColor: fill }]}>
      <Text
        variant={isSelected || isToday ? 'titleSmall' : restingVariant}
        color={text}
        isTabular
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

/** One dot for each colour among `items`. */
export function ItemDots({ items }) {
  const { colors } = useTheme();
  const dotColors = [...new Set(items.map((item) => getItemColor(item, colors)))];
  return (
    <View style={styles.dots}>
      {dotColors.slice(0, MAX_DOT_COUNT).map((color) => (
        <View key={color} style={[styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  number: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
