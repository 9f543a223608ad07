export const accessMessages = { en: {}, es: {} };
