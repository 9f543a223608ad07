/**
 * Returns a Jest environment that exposes Node's fetch as `nodeNetwork`. Teardown aborts open
 * requests and clears the timers that Firebase leaves after `deleteApp`.
 */
module.exports = function addNetwork(BaseEnvironment) {
  return class extends BaseEnvironment {
    #timers = new Set();
    #controller = new AbortController();

    async setup() {
      await super.setup();
      const { signal } = this.#controller;
      const fetchUntilTeardown = (url, options = {}) =>
        fetch(url, {
          ...options,
          signal: options.signal ? AbortSignal.any([signal, options.signal]) : signal,
        });
      this.global.nodeNetwork = {
        fetch: fetchUntilTeardown,
        Headers,
        Request,
        Response,
        AbortController,
        TextDecoder,
      };
      this.global.setTimeout = (...args) => {
        const timer = setTimeout(...args);
        this.#timers.add(timer);
        return signal.aborted ? timer.close() : timer;
      };
    }

    async teardown() {
      this.#controller.abort();
      this.#timers.forEach(clearTimeout);
      await super.teardown();
    }
  };
};
