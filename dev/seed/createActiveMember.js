import { createProfile } from '../../functions/src/members/profileWrites.js';
import { TEST_PASSWORD } from './accounts.js';

/** Creates the org, the Auth user and the profile of a member who has signed in before. */
export async function createActiveMember(
  context,
  { uid, email, org, displayName, role, locale, timeZone },
) {
  await context.auth.createUser({ uid, email, emailVerified: true, password: TEST_PASSWORD });
  const { id: orgId, ...orgFields } = org;
  const batch = context.db.batch();
  batch.set(context.db.doc(`orgs/${orgId}`), orgFields, { merge: true });
  createProfile(context, batch, { uid, email, org, displayName, role, locale, timeZone });
  await batch.commit();
}
