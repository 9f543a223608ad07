import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Calendar tab at the Day view of a date. */
export function useOpenCalendarDay() {
  const navigation = useNavigation();
  return (date) =>
    navigation.navigate('CalendarTab', { screen: 'Calendar', params: { view: 'day', date } });
}
