export function seedMeetings() {}
