import { buildDocument } from '../../functions/src/sync/syncedWrites.js';
import { TEST_PASSWORD } from './accounts.js';

/** Creates the Auth user and the profile of a member who has signed in before. */
export async function createActiveMember(
  context,
  { uid, email, org, displayName, role, locale, timeZone },
) {
  await context.auth.createUser({ uid, email, emailVerified: true, password: TEST_PASSWORD });
  const profile = {
    email,
    orgId: org.id,
    orgName: org.name,
    displayName,
    role,
    locale,
    timeZone,
    status: 'active',
  };
  await context.db.doc(`users/${uid}`).set(buildDocument(context, 'profile', profile));
}
