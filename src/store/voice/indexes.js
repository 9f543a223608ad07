export const VOICE_INDEXES = {};
