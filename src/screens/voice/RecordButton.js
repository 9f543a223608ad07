export function RecordButton() {
  return null;
}
