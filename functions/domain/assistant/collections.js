export const ASSISTANT_COLLECTIONS = {};
