export const SOURCE_ROUTES = {};
