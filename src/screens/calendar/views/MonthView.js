import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { addDays } from '../../../../functions/domain/dates';
import { getMonthIndex } from '../../../../functions/domain/recurrence/months';
import { Card, CardSegment, RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { AgendaRow } from '../AgendaRow';
import { useCalendarDays } from '../useCalendarDays';
import { MonthGrid } from './MonthGrid';
import { PageStrip, usePaging } from './Pager';

function EmptyDay({ onCreate }) {
  const { t } = useTranslation();
  if (useIsLoading('events')) return <Skeleton rowCount={2} />;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-plus" tone="primary" />}
        title={t('calendar.emptyDay')}
        subtitle={t('calendar.addOnDay')}
        onPress={onCreate}
      />
    </RowGroup>
  );
}

export function MonthView({ date, holidays, onSelect, onMove, onCreate }) {
  const { formatDate } = useDateFormat();
  const monthIndex = getMonthIndex(date);
  const { gesture, paging } = usePaging(monthIndex, onMove);
  const [{ items }] = useCalendarDays({ startDate: date, endDate: addDays(date, 1) }, holidays);

  const renderPage = (index) => (
    <MonthGrid
      monthIndex={index}
      selectedDate={index === monthIndex ? date : null}
      holidays={holidays}
      onSelect={onSelect}
    />
  );
  const header = (
    <View>
      <GestureDetector gesture={gesture}>
        <Card collapsable={false}>
          <PageStrip paging={paging} renderPage={renderPage} />
        </Card>
      </GestureDetector>
      <SectionHeader title={formatDate(date, 'weekdayAndDay')} />
    </View>
  );
  return (
    <List
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyDay onCreate={() => onCreate({ date })} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <AgendaRow item={item} date={date} />
        </CardSegment>
      )}
    />
  );
}
