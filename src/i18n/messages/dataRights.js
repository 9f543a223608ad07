export const dataRightsMessages = { en: {}, es: {} };
