import { REMINDER_CHANNELS } from '../calendar/collections.js';

/** The keys of the profile's `preferences` that enable each channel. */
export const CHANNEL_PREFERENCE_KEYS = { push: 'hasPushReminders', email: 'hasEmailReminders' };

const DEFAULT_PREFERENCES = {
  hasPushReminders: true,
  hasEmailReminders: false,
  defaultReminderMinutes: 15,
};

/**
 * Returns the `{ reminders, reminderChannels }` that the profile's `preferences` give to a new
 * event or meeting, to tasks and to the events of a source.
 */
export function getDefaultReminders(preferences) {
  const settings = { ...DEFAULT_PREFERENCES, ...preferences };
  return {
    reminders: [settings.defaultReminderMinutes],
    reminderChannels: REMINDER_CHANNELS.filter(
      (channel) => settings[CHANNEL_PREFERENCE_KEYS[channel]],
    ),
  };
}

/**
 * Returns the channels that deliver a reminder with `reminderChannels`. With push disabled in
 * `preferences`, a push reminder goes by email if email is enabled there.
 */
export function resolveChannels(reminderChannels, preferences) {
  const enabledChannels = getDefaultReminders(preferences).reminderChannels;
  if (enabledChannels.includes('push')) return reminderChannels;
  return reminderChannels.flatMap((channel) => (channel === 'push' ? enabledChannels : channel));
}
