export const sourceMessages = { en: {}, es: {} };
