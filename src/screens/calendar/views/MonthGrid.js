import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthGridRange, getWeekNumber } from '../../../../functions/domain/calendar/pages';
import { getMonthIndex } from '../../../../functions/domain/recurrence/months';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { DayButton, DayNumber, ItemDots, WeekdayInitial } from '../DayCell';
import { useCalendarDays } from '../useCalendarDays';

const MonthDay = memo(function MonthDay({ day, isSelected, isMuted, onSelect }) {
  return (
    <DayButton day={day} aria-selected={isSelected} onPress={() => onSelect(day.date)}>
      <DayNumber day={day} isSelected={isSelected} isMuted={isMuted} />
      <ItemDots items={day.items} />
    </DayButton>
  );
});

function WeekNumber({ date }) {
  const { t } = useTranslation();
  const number = getWeekNumber(date);
  return (
    <Text
      accessibilityLabel={t('calendar.weekNumber', { number })}
      variant="labelSmall"
      color="onSurfaceVariant"
      isTabular
      maxFontSizeMultiplier={1}
      style={[styles.gutter, styles.weekNumber]}
    >
      {number}
    </Text>
  );
}

export const MonthGrid = memo(function MonthGrid({ monthIndex, selectedDate, holidays, onSelect }) {
  const days = useCalendarDays(getMonthGridRange(monthIndex), holidays);
  const weeks = Array.from({ length: days.length / 7 }, (_, index) =>
    days.slice(index * 7, index * 7 + 7),
  );
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.gutter} />
        {weeks[0].map(({ date }) => (
          <WeekdayInitial key={date} date={date} style={styles.initial} />
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].date} style={styles.row}>
          <WeekNumber date={week[0].date} />
          {week.map((day) => (
            <MonthDay
              key={day.date}
              day={day}
              isSelected={day.date === selectedDate}
              isMuted={getMonthIndex(day.date) !== monthIndex}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row' },
  gutter: { width: 18 },
  weekNumber: { paddingTop: 11, textAlign: 'right', fontSize: 10 },
  initial: { flex: 1, textAlign: 'center', marginBottom: SPACE.xs },
});
