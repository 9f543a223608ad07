import { httpsCallable } from 'firebase/functions';
import { createAuthService } from './createAuthService';
import { createRemote } from './sync/createRemote';
import { createSyncService } from './sync/createSyncService';

/** Returns the `device` services together with those that are built on Firebase. */
export function createServices({ firebase: { auth, firestore, functions }, device }) {
  async function callFunction(name, data = null, options = {}) {
    return (await httpsCallable(functions, name, options)(data)).data;
  }

  return {
    ...device,
    firestore,
    callFunction,
    auth: createAuthService({ auth, callFunction }),
    sync: createSyncService({
      ...device,
      connectRemote: (uid) => createRemote({ firestore, callFunction, uid }),
    }),
  };
}
