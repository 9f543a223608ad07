export const reminderMessages = { en: {}, es: {} };
