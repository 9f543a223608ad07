export const noteMessages = { en: {}, es: {} };
