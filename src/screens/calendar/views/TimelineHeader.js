import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countLanes, layOutLongItems } from '../../../../functions/domain/calendar/layout';
import {
  getPageIndex,
  getPageRange,
  getWeekNumber,
} from '../../../../functions/domain/calendar/pages';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { DayButton, DayNumber, WeekdayInitial } from '../DayCell';
import { useCalendarDays } from '../useCalendarDays';
import { ItemBlock } from './ItemBlock';
import { GUTTER_WIDTH, toPercentage } from './timelineMetrics';

const LANE_HEIGHT = 26;

/** Half a lane shows that the rest scrolls. */
const MAX_VISIBLE_LANE_COUNT = 3.5;

/** The week's number and its days. The Week view passes no `selectedDate`, and marks today. */
export function WeekRow({ date, selectedDate, holidays, onSelect }) {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  const days = useCalendarDays(getPageRange('week', getPageIndex('week', date)), holidays);
  const number = getWeekNumber(date);
  return (
    <View style={styles.week}>
      <Text
        accessibilityLabel={t('calendar.weekNumber', { number })}
        variant="labelSmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1}
        style={styles.weekNumber}
      >
        {t('calendar.shortWeekNumber', { number })}
      </Text>
      {days.map((day) => (
        <DayButton
          key={day.date}
          day={day}
          aria-selected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
          style={styles.day}
        >
          <WeekdayInitial date={day.date} />
          <DayNumber day={day} isSelected={day.date === (selectedDate ?? today)} />
        </DayButton>
      ))}
    </View>
  );
}

export const AllDayRows = memo(function AllDayRows({ unit, pageIndex, holidays }) {
  const days = useCalendarDays(getPageRange(unit, pageIndex), holidays);
  const spans = layOutLongItems(days);
  if (spans.length === 0) return null;
  return (
    <ScrollView style={styles.rows}>
      <View style={{ height: countLanes(spans) * LANE_HEIGHT }}>
        {spans.map(({ item, start, end, laneIndex }) => (
          <ItemBlock
            key={item.id}
            item={item}
            isWide={unit === 'day'}
            frame={{
              top: laneIndex * LANE_HEIGHT,
              height: LANE_HEIGHT,
              left: toPercentage(start / days.length),
              width: toPercentage((end - start) / days.length),
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACE.xs },
  weekNumber: { width: GUTTER_WIDTH, paddingTop: SPACE.lg, textAlign: 'center' },
  day: { gap: 2 },
  rows: {
    flexGrow: 0,
    maxHeight: MAX_VISIBLE_LANE_COUNT * LANE_HEIGHT,
    marginLeft: GUTTER_WIDTH,
    marginBottom: 2,
  },
});
