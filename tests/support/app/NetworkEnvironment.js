const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Exposes Node's fetch, because jest-expo replaces `fetch` with a stub that sends no request.
 * Teardown aborts open requests and clears the timers that Firebase leaves after `deleteApp`.
 */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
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
    // The Admin SDK needs Node's module resolution, so the server helpers load outside the sandbox.
    this.global.liveServer = require('./liveServer.mjs').liveServer;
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
