export function VoiceNotesRow() {
  return null;
}
