import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { savePhoneTimeZone } from '../../store/calendar/timeZoneThunks';
import { selectTimeZone } from '../../store/session/selectors';

/**
 * Keeps the profile's time zone, which the server reads, at that of the phone in use. It does not
 * react to the profile itself, or two phones in different zones would overwrite each other forever.
 */
export function TimeZoneSync() {
  const dispatch = useDispatch();
  const timeZone = useSelector(selectTimeZone);
  useEffect(() => dispatch(savePhoneTimeZone()), [dispatch, timeZone]);
  useAppStateChange((isActive) => isActive && dispatch(savePhoneTimeZone()));
  return null;
}
