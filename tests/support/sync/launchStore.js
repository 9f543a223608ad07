import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { createFakePushService } from '../../../dev/createFakePushService';
import { COLLECTION_NAMES } from '../../../functions/domain/collectionRegistry';
import { createRemote } from '../../../src/services/sync/createRemote';
import { createSyncService } from '../../../src/services/sync/createSyncService';
import { createStore } from '../../../src/store/createStore';
import { selectDocument } from '../../../src/store/documents/selectors';
import { startApp } from '../../../src/store/session/sessionThunks';
import { selectPendingCount } from '../../../src/store/sync/syncSlice';
import { createTestDevice } from '../createTestDevice';
import { PORTS, WORKER_PROJECT_ID } from '../emulators';
import { waitUntil } from '../waitUntil';

// Refused writes and dropped connections are expected here.
setLogLevel('silent');

const runningApps = new Set();

export const killStores = () => Promise.all([...runningApps].map((app) => app.kill()));

/** Returns `remote` with counters, and with `device.lostAcknowledgementCount` commits that appear to fail. */
function instrumentRemote(remote, device, counters) {
  return {
    ...remote,
    async commitEntries(batch) {
      counters.commitCount += 1;
      const result = await remote.commitEntries(batch);
      if (!device.lostAcknowledgementCount) return result;
      device.lostAcknowledgementCount -= 1;
      throw Object.assign(new Error('The acknowledgement was lost'), { code: 'unavailable' });
    },
    async fetchPage(source, pageToken) {
      const page = await remote.fetchPage(source, pageToken);
      counters.queryCount += 1;
      counters.readCount += page.documents.length;
      return page;
    },
    listenToChanges(source, onChanges, onError) {
      counters.queryCount += 1;
      function handleChanges(changes) {
        counters.readCount += changes.documents.length;
        onChanges(changes);
      }
      return remote.listenToChanges(source, handleChanges, onError);
    },
  };
}

/** Returns `storage` as one process sees it: nothing is written once `isKilled()` is true. */
function limitToProcess(storage, isKilled) {
  const guardWrite = (methodName) => async (argument, value) =>
    isKilled() ? undefined : storage[methodName](argument, value);
  return {
    ...storage,
    setItem: guardWrite('setItem'),
    multiSet: guardWrite('multiSet'),
    multiRemove: guardWrite('multiRemove'),
  };
}

/**
 * Runs the store and the sync engine of `member` on `device`, with no screens, against this
 * worker's project. Resolves once the stored documents are loaded.
 */
export async function launchStore(member, device = createTestDevice()) {
  const firebaseApp = initializeApp({ projectId: WORKER_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(firebaseApp);
  connectFirestoreEmulator(firestore, '127.0.0.1', PORTS.firestore, {
    mockUserToken: { sub: member.uid },
  });
  const counters = { commitCount: 0, queryCount: 0, readCount: 0 };
  const callFunction = async () => ({ now: Date.now() });
  const connectRemote = (uid) =>
    instrumentRemote(createRemote({ firestore, callFunction, uid }), device, counters);
  const services = {
    pushService: createFakePushService(),
    ...device,
    storage: limitToProcess(device.storage, () => !runningApps.has(app)),
    auth: {
      subscribe(onChange) {
        onChange(member.uid);
        return () => {};
      },
      signOut: async () => {},
    },
  };
  const sync = createSyncService({ ...services, connectRemote });
  const store = createStore({ ...services, sync });

  const app = {
    ...store,
    device,
    firestore,
    counters,
    getDocument: (collection, documentId) =>
      selectDocument(store.getState(), collection, documentId),
    getToastKey: () => store.getState().toasts.latestToast?.messageKey,
    waitForStorage: () => sync.memberStorage?.waitForWrites(),
    /** Goes online, then waits for the first sync and for an empty outbox. */
    async synchronize(timeoutMs) {
      device.setOnline(true);
      await waitUntil(() => {
        const {
          session,
          sync: { statusByCollection, isReachable },
        } = store.getState();
        assert.deepEqual([session.status, isReachable], ['signedIn', true]);
        const loadingNames = COLLECTION_NAMES.filter(
          (name) => statusByCollection[name] !== 'ready',
        );
        assert.deepEqual(loadingNames, ['profile']);
        assert.equal(selectPendingCount(store.getState()), 0);
      }, timeoutMs);
    },
    async kill() {
      runningApps.delete(app);
      stopApp();
      await deleteApp(firebaseApp);
    },
    async restart() {
      await app.waitForStorage();
      await app.kill();
      return launchStore(member, device);
    },
  };
  runningApps.add(app);
  const stopApp = await store.dispatch(startApp());
  await waitUntil(() => {
    const { session, sync: syncState } = store.getState();
    assert(
      COLLECTION_NAMES.at(-1) in syncState.statusByCollection || session.status !== 'signedIn',
    );
  });
  return app;
}
