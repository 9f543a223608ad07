export const MEETING_COLLECTIONS = {};
