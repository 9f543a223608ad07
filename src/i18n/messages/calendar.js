export const calendarMessages = { en: {}, es: {} };
