export const scriptMessages = { en: {}, es: {} };
