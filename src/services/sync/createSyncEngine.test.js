import { MINUTE_MS, SECOND_MS } from '../../../functions/domain/durations';
import { createSyncEngine } from './createSyncEngine';

const PROFILE = { id: 'marta', status: 'active', timeZone: 'Europe/Madrid' };
const EMPTY_STORAGE = {
  listKeys: async () => [],
  readValues: async () => new Map(),
  writeValues: async () => true,
  waitForWrites: async () => {},
};

let remote;
let engine;

const waitIndefinitely = () => new Promise(() => {});
const countConnections = () => remote.listenToProfile.mock.calls.length;

const sendProfile = ({ isCurrent }) =>
  remote.listenToProfile.mock.lastCall[0]({ profile: PROFILE, isCurrent });

beforeEach(async () => {
  jest.useFakeTimers();
  remote = {
    setNetworkEnabled: jest.fn(),
    fetchServerTime: async () => Date.now(),
    fetchHomeDocuments: async () => [],
    fetchPage: async () => ({ documents: [], nextPageToken: null }),
    listenToProfile: jest.fn(() => () => {}),
    listenToChanges(source, onChanges) {
      onChanges({ documents: [], isCurrent: true });
      return () => {};
    },
  };
  engine = createSyncEngine({
    memberStorage: EMPTY_STORAGE,
    remote,
    deviceClock: { now: Date.now },
    streamId: 'stream',
    listener: { onOutbox() {}, onDocuments() {}, onCollectionStatus() {}, onReachability() {} },
  });
  engine.setOnline(true);
  await engine.start();
  remote.setNetworkEnabled.mockClear();
});

afterEach(() => engine.stop());

test('an idle connection that is current stays open', async () => {
  sendProfile({ isCurrent: true });

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(countConnections()).toBe(1);
});

test('a connection that never responds restarts the network', async () => {
  await jest.advanceTimersByTimeAsync(21 * SECOND_MS);

  expect(remote.setNetworkEnabled.mock.calls).toEqual([[false], [true]]);
});

test('a connection that stops being current is replaced', async () => {
  sendProfile({ isCurrent: true });
  sendProfile({ isCurrent: false });

  await jest.advanceTimersByTimeAsync(21 * SECOND_MS);

  expect(countConnections()).toBe(2);
});

test.each([
  ['fetchHomeDocuments', waitIndefinitely],
  ['fetchPage', waitIndefinitely],
  ['listenToChanges', () => () => {}],
])('a connection on which %s gets no response is replaced', async (methodName, implementation) => {
  remote[methodName] = implementation;
  sendProfile({ isCurrent: true });

  await jest.advanceTimersByTimeAsync(21 * SECOND_MS);

  expect(countConnections()).toBe(2);
});

test('the next connection gets a longer timeout, so that a slow link completes', async () => {
  await jest.advanceTimersByTimeAsync(59 * SECOND_MS);

  expect(countConnections()).toBe(2);
});

test('a connection that catches up resets the failure count', async () => {
  await jest.advanceTimersByTimeAsync(21 * SECOND_MS);
  sendProfile({ isCurrent: true });
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  remote.listenToProfile.mock.lastCall[1](new Error('The stream failed'));

  await jest.advanceTimersByTimeAsync(43 * SECOND_MS);

  expect(countConnections()).toBe(4);
});

test('retryConnection restarts the network while the server is unreachable', () => {
  sendProfile({ isCurrent: false });

  engine.retryConnection();

  expect(remote.setNetworkEnabled.mock.calls).toEqual([[false], [true]]);
});

test('retryConnection keeps a connection that is current', () => {
  sendProfile({ isCurrent: false });
  sendProfile({ isCurrent: true });

  engine.retryConnection();

  expect(countConnections()).toBe(1);
});
