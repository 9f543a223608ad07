export const meetingMessages = { en: {}, es: {} };
