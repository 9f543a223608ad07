export const SOURCE_COLLECTIONS = {};
