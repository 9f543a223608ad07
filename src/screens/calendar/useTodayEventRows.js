import { shallowEqual, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';
import { selectTodayItems } from '../../store/calendar/homeSelectors';
import { selectToday } from '../../store/session/selectors';
import { AgendaRow } from './AgendaRow';
import { useOpenCalendarDay } from './useOpenCalendarDay';

const MAX_ROW_COUNT = 5;

export function useTodayEventRows() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const items = useSelector(selectTodayItems, shallowEqual);
  const openCalendarDay = useOpenCalendarDay();
  const rows = items
    .slice(0, MAX_ROW_COUNT)
    .map((item) => <AgendaRow key={item.id} item={item} date={today} />);
  if (items.length === rows.length) return rows;
  return [
    ...rows,
    <ListRow
      key="moreEvents"
      icon="calendar-outline"
      title={t('calendar.moreToday', { count: items.length - rows.length })}
      hasChevron
      onPress={() => openCalendarDay(today)}
    />,
  ];
}
