export function AdminRow() {
  return null;
}
