export const noteQuickAddKind = {};
