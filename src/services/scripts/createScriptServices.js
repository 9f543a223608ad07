export function createScriptServices() {
  return {};
}
