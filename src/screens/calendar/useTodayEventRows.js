export function useTodayEventRows() {
  return [];
}
