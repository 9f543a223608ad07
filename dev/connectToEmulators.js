import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebase } from '../src/services/createFirebase';
import { PROJECT_ID } from './settings';

/** Returns the Firebase clients of the local stack at `host`. */
export function connectToEmulators({ host, ports, persistence, appName }) {
  const firebase = createFirebase({
    options: { apiKey: 'local', projectId: PROJECT_ID },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
