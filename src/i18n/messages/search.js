export const searchMessages = { en: {}, es: {} };
