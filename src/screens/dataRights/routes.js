export const DATA_RIGHTS_ROUTES = {};
