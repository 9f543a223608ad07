export function createReminderStandIns() {
  return {};
}
