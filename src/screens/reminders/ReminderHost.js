import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { HOUR_MS } from '../../../functions/domain/durations';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/device/deviceSlice';
import { selectReminderInputs } from '../../store/reminders/reminderSelectors';
import { snoozeReminder, syncPushReminders } from '../../store/reminders/reminderThunks';
import { showToast } from '../../store/toasts/toastsSlice';
import { getItemRoute } from '../calendar/itemAppearance';

const SYNC_DEBOUNCE_MS = 500;

const selectHourIndex = (state) => Math.floor(selectNow(state) / HOUR_MS);

/** Keeps the phone's notifications equal to the member's reminders, and handles presses on them. */
export function ReminderHost() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { pushService } = useServices();
  const inputs = useSelector(selectReminderInputs);
  const hourIndex = useSelector(selectHourIndex);
  const queueRef = useRef(Promise.resolve());

  const enqueueThunk = useCallback(
    (thunk) => {
      queueRef.current = queueRef.current
        .then(() => dispatch(thunk))
        .catch(() => dispatch(showToast({ messageKey: 'reminders.schedulingFailed' })));
    },
    [dispatch],
  );

  useEffect(() => {
    const timer = setTimeout(() => enqueueThunk(syncPushReminders()), SYNC_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [enqueueThunk, inputs, hourIndex]);

  // Timers stop in the background, so leaving the foreground also syncs.
  useAppStateChange(() => enqueueThunk(syncPushReminders()));

  // After a sign-out, this last run removes the member's reminders.
  useEffect(() => () => enqueueThunk(syncPushReminders()), [enqueueThunk]);

  useEffect(
    () =>
      pushService.subscribe(({ action, reminder }) => {
        if (action === 'snooze') enqueueThunk(snoozeReminder(reminder));
        else
          navigation.navigate(
            ...getItemRoute({ ...reminder, document: { id: reminder.documentId } }),
          );
      }),
    [enqueueThunk, navigation, pushService],
  );

  return null;
}
