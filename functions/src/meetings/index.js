export const meetingFeature = {};
