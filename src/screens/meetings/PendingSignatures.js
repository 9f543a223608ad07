export function PendingSignatures() {
  return null;
}
