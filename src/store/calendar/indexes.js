export const CALENDAR_INDEXES = {};
