const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const addNetwork = require('../addNetwork.cjs');

/** `setup.js` puts Node's fetch in place of jest-expo's, a stub that sends no request. */
module.exports = class AppEnvironment extends addNetwork(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    // The Admin SDK needs Node's module resolution, so the server helpers load outside the sandbox.
    this.global.liveServer = require('./liveServer.mjs').liveServer;
  }
};
