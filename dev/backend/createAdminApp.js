import { Agent } from 'node:http';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../settings.js';

/** Returns an Admin SDK app for the emulators. Explicit IDs prevent metadata server lookups. */
export function createAdminApp({ projectId = PROJECT_ID, appName } = {}) {
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  // A busy process can reuse a connection that the emulator has already closed as idle.
  const httpAgent = new Agent({ keepAlive: false });
  return initializeApp({ projectId, serviceAccountId, httpAgent }, appName);
}
