import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { MAIL_TEMPLATES } from './features.js';

/** Returns the first argument of every callable, trigger, job and mail template. */
export function createContext(app, services) {
  return { db: getFirestore(app), auth: getAuth(app), mailTemplates: MAIL_TEMPLATES, ...services };
}
