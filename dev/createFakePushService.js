/**
 * A `PushService` that records its reminders, for tests and the preview. `permissionAnswer` is what
 * the member answers to the system's question.
 */
export function createFakePushService({ permissionAnswer = 'granted' } = {}) {
  const reminders = new Map();
  const listeners = new Set();
  const pushService = {
    permission: 'undetermined',
    registerCount: 0,
    getPermission: async () => pushService.permission,
    async setLabels() {},
    async register() {
      pushService.registerCount += 1;
      pushService.permission = permissionAnswer;
      return permissionAnswer;
    },
    schedule: async (reminder) => reminders.set(reminder.id, reminder),
    cancelReminder: async (reminderId) => reminders.delete(reminderId),
    listScheduledReminders: async () => [...reminders.values()],
    clearReminders: async () => reminders.clear(),
    subscribe(onResponse) {
      listeners.add(onResponse);
      return () => listeners.delete(onResponse);
    },
    openSystemSettings() {
      pushService.permission = 'granted';
    },

    /** Delivers a scheduled reminder, and presses it (`open`) or its button (`snooze`). */
    respondToReminder(reminderId, action) {
      const reminder = reminders.get(reminderId);
      reminders.delete(reminderId);
      listeners.forEach((onResponse) => onResponse({ action, reminder }));
    },
  };
  return pushService;
}
