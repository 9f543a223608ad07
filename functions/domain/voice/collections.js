export const VOICE_COLLECTIONS = {};
