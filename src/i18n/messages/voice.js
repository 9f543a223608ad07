export const voiceMessages = { en: {}, es: {} };
