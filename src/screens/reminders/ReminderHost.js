export function ReminderHost() {
  return null;
}
