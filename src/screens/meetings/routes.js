export const MEETING_ROUTES = {};

export const MEETING_TAB_ROUTES = { Empty: () => null };
