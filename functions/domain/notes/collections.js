export const NOTE_COLLECTIONS = {};
