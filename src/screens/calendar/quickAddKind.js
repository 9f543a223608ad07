export const eventQuickAddKind = {};
