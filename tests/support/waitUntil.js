const POLL_INTERVAL_MS = 50;

/** Retries `assertCondition` until it stops throwing, and returns its result. */
export async function waitUntil(assertCondition, timeoutMs = 45_000) {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
