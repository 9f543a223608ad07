import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getPageRange } from '../../../../functions/domain/calendar/pages';
import { addDays } from '../../../../functions/domain/dates';
import { getMonthIndex } from '../../../../functions/domain/recurrence/months';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { AgendaRow } from '../AgendaRow';
import { useCalendarDays } from '../useCalendarDays';
import { PageStrip, usePaging } from './Pager';

const getRowType = (row) => (row.item ? 'item' : 'heading');

const listRows = ({ date, items }) => [
  { id: date, date },
  ...items.map((item, index) => ({
    id: `${date}/${item.id}`,
    date,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  })),
];

function DayHeading({ date }) {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const relativeKey = { [today]: 'dates.today', [addDays(today, 1)]: 'dates.tomorrow' }[date];
  const title = formatDate(date, 'weekdayAndDay');
  return (
    <SectionHeader
      title={relativeKey ? `${t(relativeKey)} · ${title}` : title}
      color={date === today ? 'primary' : undefined}
    />
  );
}

function renderRow({ item: { item, date, isFirst, isLast } }) {
  if (!item) return <DayHeading date={date} />;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <AgendaRow item={item} date={date} />
    </CardSegment>
  );
}

/** The current month opens at today, with its earlier days behind a button. */
const MonthList = memo(function MonthList({ monthIndex, holidays, onMove, onCreate }) {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const isLoading = useIsLoading('events');
  const isCurrentMonth = getMonthIndex(today) === monthIndex;
  const [showsEarlierDays, setShowsEarlierDays] = useState(!isCurrentMonth);
  const { startDate, endDate } = getPageRange('month', monthIndex);
  const days = useCalendarDays({ startDate, endDate }, holidays).filter(
    ({ items }) => items.length > 0,
  );

  if (days.length === 0 && isLoading) return <Skeleton style={styles.skeleton} />;
  if (days.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('calendar.emptyMonthTitle')}
        message={t('calendar.emptyMonthMessage')}
        actionLabel={t('event.new')}
        onAction={() => onCreate({ date: isCurrentMonth ? today : startDate })}
      />
    );
  }
  const shownDays = days.filter(
    ({ date }) => showsEarlierDays || date >= today || days.at(-1).date < today,
  );
  return (
    <List
      data={shownDays.flatMap(listRows)}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={
        shownDays.length < days.length ? (
          <Button
            variant="text"
            isCompact
            icon="chevron-up"
            label={t('calendar.showEarlierDays')}
            onPress={() => setShowsEarlierDays(true)}
          />
        ) : null
      }
      ListFooterComponent={
        <Button
          variant="text"
          icon="arrow-right"
          label={formatDate(endDate, 'month')}
          onPress={() => onMove(1)}
        />
      }
    />
  );
});

export function ListView({ date, holidays, onMove, onCreate }) {
  const { gesture, paging } = usePaging(getMonthIndex(date), onMove);
  const renderPage = (index) => (
    <MonthList monthIndex={index} holidays={holidays} onMove={onMove} onCreate={onCreate} />
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <PageStrip paging={paging} renderPage={renderPage} fillsParent />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, skeleton: { margin: SPACE.lg } });
