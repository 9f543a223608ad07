export const SCRIPT_ROUTES = {};
