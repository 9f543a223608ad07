import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { movePages } from '../../../functions/domain/calendar/pages';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACE } from '../../constants/layout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { CalendarHeader } from './CalendarHeader';
import { useHolidays } from './holidays/useHolidays';
import { ListView } from './views/ListView';
import { MonthView } from './views/MonthView';
import { TimelineView } from './views/TimelineView';

const VIEWS = {
  month: { unit: 'month', Content: MonthView },
  week: { unit: 'week', Content: TimelineView },
  day: { unit: 'day', Content: TimelineView },
  list: { unit: 'month', Content: ListView },
};

/** The route's `view` and `date` are the screen's state, so that Home can open any day. */
export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  const { view = 'month', date = today } = route.params ?? {};
  const { unit, Content } = VIEWS[view];
  const { holidays, hasFailed, retry } = useHolidays(date);

  const handleSelect = useCallback(
    (newDate) => navigation.setParams({ date: newDate }),
    [navigation],
  );
  const handleCreate = useCallback(
    (start) => navigation.navigate('EventEditor', start),
    [navigation],
  );
  const handleMove = (pageCount) => handleSelect(movePages(unit, date, pageCount, today));

  return (
    <Screen header={<CalendarHeader date={date} onSelect={handleSelect} />}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t(`calendar.previous.${unit}`)}
          onPress={() => handleMove(-1)}
        />
        <SegmentedControl
          options={Object.keys(VIEWS).map((value) => ({
            value,
            label: t(`calendar.views.${value}`),
          }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
          style={styles.views}
        />
        <IconButton
          icon="chevron-right"
          label={t(`calendar.next.${unit}`)}
          onPress={() => handleMove(1)}
        />
      </View>
      {hasFailed ? (
        <Banner
          tone="warning"
          message={t('holidays.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={retry}
          style={styles.banner}
        />
      ) : null}
      <Content
        key={view}
        unit={unit}
        date={date}
        holidays={holidays}
        onSelect={handleSelect}
        onOpenDay={(day) => navigation.setParams({ view: 'day', date: day })}
        onMove={handleMove}
        onCreate={handleCreate}
      />
      <ActionButton label={t('event.new')} onPress={() => handleCreate({ date })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: SPACE.xs, marginBottom: SPACE.sm },
  views: { flex: 1 },
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
