import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

const CHANNEL_ID = 'recorder';

/**
 * The recorder's local notifications. A notice is `{ id, title, body, delayS, data }`, and replaces
 * the one with the same `id`.
 */
export function createRecorderNotices() {
  return {
    /** Names Android's channel and asks for iOS's permission. Android asks when the recorder opens. */
    prepare: ({ channelName }) =>
      Platform.OS === 'android'
        ? Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: channelName,
            importance: Notifications.AndroidImportance.HIGH,
          })
        : Notifications.requestPermissionsAsync(),

    schedule: ({ id, title, body, delayS = 0, data = {} }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { recorderJson: JSON.stringify(data) } },
        trigger: {
          channelId: CHANNEL_ID,
          ...(delayS > 0 && { type: 'timeInterval', seconds: delayS }),
        },
      }),

    /** Removes the notice, whether it is scheduled or shown. */
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    /**
     * Calls `onPress({ id, data })`, also for the press that launched the app. It waits for the
     * foreground, since neither platform opens a microphone before. Returns the function that unsubscribes.
     */
    subscribe(onPress) {
      let pendingPress = null;
      function deliverPress() {
        if (!pendingPress || AppState.currentState !== 'active') return;
        const press = pendingPress;
        pendingPress = null;
        Notifications.clearLastNotificationResponse();
        onPress(press);
      }
      function handleResponse({ notification: { request } }) {
        const json = request.content.data?.recorderJson;
        if (!json) return;
        pendingPress = { id: request.identifier, data: JSON.parse(json) };
        deliverPress();
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        AppState.addEventListener('change', deliverPress),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
