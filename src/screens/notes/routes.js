export const NOTE_ROUTES = {};

export const NOTE_TAB_ROUTES = { Empty: () => null };
