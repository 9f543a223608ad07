import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { getDayOfMonth } from '../../../functions/domain/recurrence/months';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/layout';
import { useStartupDocuments } from '../../hooks/useDocuments';
import { selectHomeDays } from '../../store/calendar/homeSelectors';
import { selectToday } from '../../store/session/selectors';
import { DayButton, ItemDots, MAX_GRID_FONT_SCALE, WeekdayInitial } from './DayCell';
import { useOpenCalendarDay } from './useOpenCalendarDay';

const MAX_STARTUP_EVENT_COUNT = 100;

/** Records the events and sources of the days from today, for Home to show first on the next launch. */
function useStartupEvents(days, today) {
  const items = days
    .filter(({ date }) => date >= today)
    .flatMap((day) => day.items.filter(({ collection }) => collection === 'events'))
    .slice(0, MAX_STARTUP_EVENT_COUNT);
  useStartupDocuments('events', [...new Set(items.map(({ document }) => document.id))]);
  useStartupDocuments('calendarSources', [...new Set(items.map(({ source }) => source?.id))]);
}

export function WeekStrip() {
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const days = useSelector(selectHomeDays);
  const openCalendarDay = useOpenCalendarDay();
  useStartupEvents(days, today);

  return (
    <View style={styles.strip}>
      {days.slice(0, 7).map((day) => {
        const isToday = day.date === today;
        const color = isToday ? 'onPrimaryContainer' : undefined;
        return (
          <DayButton
            key={day.date}
            day={day}
            aria-selected={isToday}
            onPress={() => openCalendarDay(day.date)}
            style={[styles.day, isToday && { backgroundColor: colors.primaryContainer }]}
          >
            <WeekdayInitial date={day.date} color={color} />
            <Text
              variant="titleSmall"
              color={color}
              isTabular
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {getDayOfMonth(day.date)}
            </Text>
            <ItemDots items={day.items} />
          </DayButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginBottom: SPACE.md },
  day: { paddingTop: SPACE.sm, paddingBottom: 6, borderRadius: RADIUS.control },
});
