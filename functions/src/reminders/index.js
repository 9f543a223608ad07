export const reminderFeature = {};
