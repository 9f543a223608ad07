export function createScriptFakes() {
  return {};
}
