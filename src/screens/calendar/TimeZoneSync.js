export function TimeZoneSync() {
  return null;
}
