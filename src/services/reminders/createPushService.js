import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const SNOOZE_ACTION_ID = 'snooze';

/** Android reports `denied` before the first request, so `canAskAgain` decides. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The payload is JSON text, so that it returns from the native side with its types intact. */
const readReminder = ({ content }) =>
  content.data?.reminderJson ? JSON.parse(content.data.reminderJson) : null;

/**
 * The `PushService`, as local notifications: no reminder passes through a push vendor. A reminder
 * is `{ id, title, body, fireAtMs }` with any other JSON fields, which it keeps.
 */
export function createPushService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Resolves to `granted`, `denied` or `undetermined`. */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    /** Sets the labels that the system shows. Android 13 needs the channel before it can ask. */
    async setLabels({ channelName, snoozeLabel }) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      // An action that does not open the app is lost if the app is not running.
      const options = { opensAppToForeground: true };
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        { identifier: SNOOZE_ACTION_ID, buttonTitle: snoozeLabel, options },
      ]);
    },

    /** Asks for permission, and resolves as `getPermission` does. */
    register: async () => toPermission(await Notifications.requestPermissionsAsync()),

    /** Replaces any scheduled reminder with the same `id`. */
    schedule: (reminder) =>
      Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: {
          title: reminder.title,
          body: reminder.body,
          sound: true,
          categoryIdentifier: CATEGORY_ID,
          data: { reminderJson: JSON.stringify(reminder) },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.fireAtMs,
          channelId: CHANNEL_ID,
        },
      }),

    cancelReminder: Notifications.cancelScheduledNotificationAsync,

    listScheduledReminders: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(readReminder).filter(Boolean),

    /** Removes every reminder, scheduled or shown. */
    async clearReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /**
     * Calls `onResponse({ action, reminder })`, where `action` is `open` or `snooze`, also for the
     * response that launched the app. Returns the function that unsubscribes.
     */
    subscribe(onResponse) {
      function handleResponse({ actionIdentifier, notification: { request } }) {
        const reminder = readReminder(request);
        if (!reminder) return;
        Notifications.clearLastNotificationResponse();
        // Android keeps a notification after one of its buttons is pressed.
        Notifications.dismissNotificationAsync(request.identifier);
        onResponse({ action: actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open', reminder });
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
