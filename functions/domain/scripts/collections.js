export const SCRIPT_COLLECTIONS = {};
