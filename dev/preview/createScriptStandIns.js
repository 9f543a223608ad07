/** A browser window follows its own size, and has no orientation to unlock. */
export function createScriptStandIns() {
  return { display: { startPresenting() {}, stopPresenting() {} } };
}
