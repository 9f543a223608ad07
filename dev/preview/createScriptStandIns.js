export function createScriptStandIns() {
  return {};
}
