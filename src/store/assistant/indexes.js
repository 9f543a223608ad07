export const ASSISTANT_INDEXES = {};
