export function createVoiceFakes() {
  return {};
}
