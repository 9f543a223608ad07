const { randomUUID } = require('node:crypto');
const { configure } = require('@testing-library/react-native');
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Reanimated's Jest build of `scrollTo` only logs a warning.
jest.mock('react-native-reanimated/lib/module/platformFunctions/scrollTo', () => ({
  scrollTo() {},
}));
require('react-native-reanimated').setUpTests();

// @react-navigation/stack reads InteractionManager, whose getter logs a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

// Jest has no layout engine. Each list gets a 400 × 900 viewport and rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const { fetch, Headers, Request, Response } = globalThis.nodeNetwork;
const callerAddress = randomUUID();

/** Each test file is a caller of its own to the per-caller rate limits. */
function fetchAsCaller(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('X-Forwarded-For', callerAddress);
  // A long render can outlast the emulators' timeout for an idle connection.
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

for (const [name, value] of Object.entries({ fetch: fetchAsCaller, Headers, Request, Response })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
globalThis.XMLHttpRequest = require('../StreamingXMLHttpRequest');

configure({ asyncUtilTimeout: 45_000 });

// The app also updates from the network and from timers, outside any `act` scope.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
