export const NOTE_INDEXES = {};
