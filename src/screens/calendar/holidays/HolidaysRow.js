import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  selectHolidayArea,
  selectShowsHolidays,
} from '../../../store/calendar/preferenceSelectors';

export function HolidaysRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useSelector(selectHolidayArea);
  const isShown = useSelector(selectShowsHolidays);
  return (
    <ListRow
      icon="calendar-star"
      title={t('holidays.title')}
      subtitle={isShown ? area.name : t('holidays.notShown')}
      hasChevron
      onPress={() => navigation.navigate('Holidays')}
    />
  );
}
