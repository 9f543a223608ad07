export function createVoiceServices() {
  return {};
}
