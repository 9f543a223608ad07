import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useStore } from 'react-redux';
import { toMinutes } from '../../../../functions/domain/calendar/layout';
import { getPageIndex, getPageRange } from '../../../../functions/domain/calendar/pages';
import { DAY_MINUTES, formatTime } from '../../../../functions/domain/quickAdd/clock';
import { Text } from '../../../components/Text';
import { ACTION_BUTTON_CLEARANCE } from '../../../constants/layout';
import { selectLocalNow } from '../../../store/session/selectors';
import { useCalendarDays } from '../useCalendarDays';
import { DayColumn } from './DayColumn';
import { PageStrip, usePaging } from './Pager';
import { AllDayRows, WeekRow } from './TimelineHeader';
import { GUTTER_WIDTH, toOffset } from './timelineMetrics';

const HOUR_MINUTES = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);

/** The timeline opens at the start of the working day, or later when the current time would be below the fold. */
const DEFAULT_TOP_MINUTES = 7.75 * 60;
const MAX_MINUTES_ABOVE_NOW = 4 * 60;

const HourLines = memo(function HourLines() {
  const { colors } = useTheme();
  return HOUR_MINUTES.map((minutes) => (
    <View key={minutes} aria-hidden style={[styles.hour, { top: toOffset(minutes) - 7 }]}>
      <Text
        variant="labelSmall"
        color="onSurfaceVariant"
        isTabular
        maxFontSizeMultiplier={1}
        style={styles.hourLabel}
      >
        {formatTime(minutes)}
      </Text>
      <View style={[styles.hourLine, { backgroundColor: colors.outlineVariant }]} />
    </View>
  ));
});

const DayColumns = memo(function DayColumns({ unit, pageIndex, holidays, onCreate }) {
  const days = useCalendarDays(getPageRange(unit, pageIndex), holidays);
  return (
    <View style={styles.columns}>
      {days.map((day) => (
        <DayColumn key={day.date} day={day} isWide={unit === 'day'} onCreate={onCreate} />
      ))}
    </View>
  );
});

/** The Week and Day views. `unit` is `week` or `day`. */
export function TimelineView({ unit, date, holidays, onOpenDay, onMove, onCreate }) {
  const { colors } = useTheme();
  const store = useStore();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const { gesture, paging } = usePaging(getPageIndex(unit, date), onMove);

  function scrollToWorkingHours() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const nowMinutes = toMinutes(selectLocalNow(store.getState()).time);
    const topMinutes = Math.max(DEFAULT_TOP_MINUTES, nowMinutes - MAX_MINUTES_ABOVE_NOW);
    scrollRef.current.scrollTo({ y: toOffset(topMinutes), animated: false });
  }

  const renderHeaderPage = (index) => (
    <>
      {unit === 'week' ? (
        <WeekRow
          date={getPageRange(unit, index).startDate}
          holidays={holidays}
          onSelect={onOpenDay}
        />
      ) : null}
      <AllDayRows unit={unit} pageIndex={index} holidays={holidays} />
    </>
  );
  const renderColumnsPage = (index) => (
    <DayColumns unit={unit} pageIndex={index} holidays={holidays} onCreate={onCreate} />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        {unit === 'day' ? (
          <WeekRow date={date} selectedDate={date} holidays={holidays} onSelect={onOpenDay} />
        ) : null}
        <PageStrip paging={paging} renderPage={renderHeaderPage} />
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToWorkingHours}
          style={[
            styles.timeline,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <View style={styles.hours}>
            <HourLines />
            <PageStrip paging={paging} renderPage={renderColumnsPage} fillsParent />
          </View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  timeline: { flex: 1, borderTopWidth: 1 },
  hours: {
    height: toOffset(DAY_MINUTES),
    paddingLeft: GUTTER_WIDTH,
    marginBottom: ACTION_BUTTON_CLEARANCE,
  },
  columns: { flex: 1, flexDirection: 'row' },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  hourLabel: { width: GUTTER_WIDTH, textAlign: 'center' },
  hourLine: { flex: 1, height: 1 },
});
