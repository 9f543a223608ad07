export const CALENDAR_ROUTES = {};

export const CALENDAR_TAB_ROUTES = { Empty: () => null };
