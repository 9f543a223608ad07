export const meetingQuickAddKind = {};
