export function SearchHost() {
  return null;
}
