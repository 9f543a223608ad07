/**
 * Runs in the page. Resolves after 200 ms with no DOM mutation, scroll or frame load, or after
 * 2 s on a page that keeps changing, such as the recorder.
 */
export function waitForStablePage() {
  const stableDurationMs = 200;
  const timeoutMs = 2000;
  const startTime = performance.now();
  let lastChangeTime = startTime;
  const recordChange = () => (lastChangeTime = performance.now());

  const controller = new AbortController();
  for (const eventName of ['scroll', 'load'])
    document.addEventListener(eventName, recordChange, {
      capture: true,
      signal: controller.signal,
    });
  const observer = new MutationObserver(recordChange);
  observer.observe(document, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  return new Promise((resolve) => {
    function checkFrame(time) {
      if (time - lastChangeTime < stableDurationMs && time - startTime < timeoutMs) {
        requestAnimationFrame(checkFrame);
        return;
      }
      controller.abort();
      observer.disconnect();
      resolve();
    }
    requestAnimationFrame(checkFrame);
  });
}
