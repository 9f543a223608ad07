import isEqual from 'fast-deep-equal';
import { toLocalDateTime } from '../../../functions/domain/dates';
import { MINUTE_MS } from '../../../functions/domain/durations';
import { CHANNEL_PREFERENCE_KEYS } from '../../../functions/domain/reminders/preferences';
import { i18n } from '../../i18n';
import { createDateFormat } from '../../i18n/createDateFormat';
import { updateProfile } from '../session/profileThunks';
import { selectLocale, selectTimeZone } from '../session/selectors';
import { selectUid } from '../session/sessionSlice';
import { showToast } from '../toasts/toastsSlice';
import { listPushReminders, listSoonestReminders, selectReminderInputs } from './reminderSelectors';
import { pushStateChanged } from './remindersSlice';

const SNOOZE_MINUTES = 10;

/** Adds `fireAtMs` and `body`, in which "Today" and "Tomorrow" are relative to `fireAtMs`. */
function buildNotification(state, reminder, fireAtMs = reminder.remindAtMs) {
  const [locale, timeZone] = [selectLocale(state), selectTimeZone(state)];
  const { formatDateTime } = createDateFormat(
    locale,
    timeZone,
    toLocalDateTime(fireAtMs, timeZone).date,
  );
  const kindName = i18n.t(`items.${reminder.collection}.name`, { locale });
  const parts = [kindName, formatDateTime(reminder.startAt), reminder.location];
  return { ...reminder, fireAtMs, body: parts.filter(Boolean).join(' · ') };
}

/** Resolves to the permission, after asking for it if `hasPushReminders` makes it necessary. */
const updatePermission =
  (hasPushReminders) =>
  async (dispatch, getState, { pushService }) => {
    const locale = selectLocale(getState());
    await pushService.setLabels({
      channelName: i18n.t('reminders.channelName', { locale }),
      snoozeLabel: i18n.t('reminders.snooze', { locale, count: SNOOZE_MINUTES }),
    });
    let permission = await pushService.getPermission();
    let { hasAskedPermission } = getState().reminders;
    if (permission === 'undetermined' && hasPushReminders && !hasAskedPermission) {
      permission = await pushService.register();
      hasAskedPermission = true;
    }
    dispatch(pushStateChanged({ permission, hasAskedPermission, hasPushReminders }));
    return permission;
  };

/** Whether a snoozed reminder, or one that the system has yet to deliver, still has its item. */
const isPendingDelivery = (inputs, { id, remindAtMs, fireAtMs }, nowMs) =>
  (fireAtMs !== remindAtMs || remindAtMs <= nowMs) &&
  listPushReminders(inputs, { fromMs: remindAtMs, toMs: remindAtMs }).some(
    (reminder) => reminder.id === id,
  );

/** Makes the phone's scheduled notifications equal the soonest reminders. Runs must not overlap. */
export const syncPushReminders =
  () =>
  async (dispatch, getState, { clock, pushService }) => {
    const state = getState();
    if (!selectUid(state)) return pushService.clearReminders();
    const inputs = selectReminderInputs(state);
    // A reminder of an item that has not loaded yet would be cancelled.
    if (inputs.isLoading) return;

    const nowMs = clock.now();
    const reminders = listSoonestReminders(inputs, nowMs);
    if ((await dispatch(updatePermission(reminders.length > 0))) !== 'granted') {
      return pushService.clearReminders();
    }

    const missingById = new Map(
      reminders.map((reminder) => [reminder.id, buildNotification(state, reminder)]),
    );
    for (const scheduled of await pushService.listScheduledReminders()) {
      const isCurrent =
        isEqual(scheduled, missingById.get(scheduled.id)) ||
        isPendingDelivery(inputs, scheduled, nowMs);
      if (isCurrent) missingById.delete(scheduled.id);
      else await pushService.cancelReminder(scheduled.id);
    }
    for (const notification of missingById.values()) {
      // The permission request can outlast a reminder, and iOS rejects a time in the past.
      if (notification.fireAtMs > clock.now()) await pushService.schedule(notification);
    }
  };

export const snoozeReminder =
  (reminder) =>
  async (dispatch, getState, { clock, pushService }) => {
    const fireAtMs = clock.now() + SNOOZE_MINUTES * MINUTE_MS;
    await pushService.schedule(buildNotification(getState(), reminder, fireAtMs));
    dispatch(showToast({ messageKey: 'reminders.snoozed', values: { count: SNOOZE_MINUTES } }));
  };

export const setChannelEnabled = (channel, isEnabled) =>
  updateProfile({ preferences: { [CHANNEL_PREFERENCE_KEYS[channel]]: isEnabled } });

export const setDefaultOffset = (defaultReminderMinutes) =>
  updateProfile({ preferences: { defaultReminderMinutes } });

export const switchToEmailOnly = () => (dispatch) => {
  dispatch(updateProfile({ preferences: { hasPushReminders: false, hasEmailReminders: true } }));
  dispatch(showToast({ messageKey: 'reminders.emailOnlyEnabled' }));
};
