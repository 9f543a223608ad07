export const SCRIPT_INDEXES = {};
