export function seedCalendar() {}
