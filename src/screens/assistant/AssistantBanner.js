export function AssistantBanner() {
  return null;
}
