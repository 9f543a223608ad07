export function VoiceHost() {
  return null;
}
