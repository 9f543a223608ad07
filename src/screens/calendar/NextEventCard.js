export function NextEventCard() {
  return null;
}
