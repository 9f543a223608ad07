export const SOURCE_INDEXES = {};
