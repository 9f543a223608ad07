import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { layOutTimedItems, toMinutes } from '../../../../functions/domain/calendar/layout';
import { DAY_MINUTES, formatTime } from '../../../../functions/domain/quickAdd/clock';
import { RADIUS } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectLocalNow } from '../../../store/session/selectors';
import { ItemBlock } from './ItemBlock';
import { toOffset, toPercentage } from './timelineMetrics';

const SLOT_MINUTES = 30;

function getSlotMinutes(offsetY) {
  const minutes = Math.floor(offsetY / toOffset(SLOT_MINUTES)) * SLOT_MINUTES;
  return Math.min(Math.max(minutes, 0), DAY_MINUTES - SLOT_MINUTES);
}

/** A screen reader presses without a position, and so creates the event at the default time. */
function EmptySlots({ date, onCreate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const [minutes, setMinutes] = useState(null);
  const highlightStyle = { top: toOffset(minutes), backgroundColor: colors.primaryContainer };
  return (
    <Pressable
      role="button"
      accessibilityLabel={t('calendar.newEventOn', { date: formatDate(date, 'long') })}
      onPressIn={({ nativeEvent }) => setMinutes(getSlotMinutes(nativeEvent.locationY))}
      onPress={() => onCreate(minutes === null ? { date } : { date, time: formatTime(minutes) })}
      style={StyleSheet.absoluteFill}
    >
      {({ pressed }) => (pressed ? <View style={[styles.highlight, highlightStyle]} /> : null)}
    </Pressable>
  );
}

function CurrentTimeLine() {
  const { time } = useSelector(selectLocalNow);
  const fillStyle = { backgroundColor: useTheme().colors.error };
  return (
    <View
      testID="current-time"
      style={[styles.line, fillStyle, { top: toOffset(toMinutes(time)) - 1 }]}
    >
      <View style={[styles.lineDot, fillStyle]} />
    </View>
  );
}

export const DayColumn = memo(function DayColumn({ day, isWide, onCreate }) {
  const { today } = useDateFormat();
  return (
    <View style={styles.column}>
      <EmptySlots date={day.date} onCreate={onCreate} />
      {layOutTimedItems(day).map(({ item, start, end, laneIndex, laneCount }) => (
        <ItemBlock
          key={item.id}
          item={item}
          isWide={isWide}
          frame={{
            top: toOffset(start),
            height: toOffset(end - start),
            left: toPercentage(laneIndex / laneCount),
            width: toPercentage(1 / laneCount),
          }}
        />
      ))}
      {day.date === today ? <CurrentTimeLine /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: toOffset(60),
    borderRadius: RADIUS.chip,
    pointerEvents: 'none',
  },
  line: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  lineDot: { width: 10, height: 10, marginTop: -4, borderRadius: RADIUS.pill },
});
