export function createReminderFakes() {
  return {};
}
