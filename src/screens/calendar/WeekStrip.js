export function WeekStrip() {
  return null;
}
