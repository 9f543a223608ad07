/** Turns the Firestore triggers of the Functions emulator on or off. Callables keep working. */
export async function setTriggersEnabled(ports, isEnabled) {
  const action = isEnabled ? 'enable' : 'disable';
  await fetch(`http://127.0.0.1:${ports.hub}/functions/${action}BackgroundTriggers`, {
    method: 'PUT',
  });
}
