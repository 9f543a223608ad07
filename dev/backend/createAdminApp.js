import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../settings.js';

/** Returns an Admin SDK app for the emulators. Explicit IDs prevent metadata server lookups. */
export function createAdminApp({ projectId = PROJECT_ID, appName } = {}) {
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, serviceAccountId }, appName);
}
