import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { compareByField } from '../../../utils/sortedArrays';
import { useHolidays } from './useHolidays';

const MAX_HOLIDAY_COUNT = 5;

export function UpcomingHolidays() {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const holidays = useHolidays(today)
    .holidays.filter(({ endAt }) => endAt > today)
    .sort(compareByField('startAt'))
    .slice(0, MAX_HOLIDAY_COUNT);
  if (holidays.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('holidays.upcoming')} />
      <RowGroup>
        {holidays.map(({ title, startAt }) => (
          <ListRow key={startAt + title} title={title} subtitle={formatDate(startAt, 'long')} />
        ))}
      </RowGroup>
    </View>
  );
}
