export const CALENDAR_COLLECTIONS = {};
