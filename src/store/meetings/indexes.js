export const MEETING_INDEXES = {};
