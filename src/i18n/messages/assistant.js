export const assistantMessages = { en: {}, es: {} };
