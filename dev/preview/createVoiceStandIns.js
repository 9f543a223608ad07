export function createVoiceStandIns() {
  return {};
}
