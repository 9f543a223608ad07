export function RecentNotes() {
  return null;
}
