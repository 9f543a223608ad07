import { getMember } from '../members/getMember.js';

/** Frees an address from an Auth user who has not proved that it is theirs. */
async function releaseAddress(context, uid) {
  const isMember = (await getMember(context, uid)) !== null;
  // That member's next sign-in by code restores their own address.
  if (isMember) await context.auth.updateUser(uid, { email: `${uid}@pauta.invalid` });
  else await context.auth.deleteUser(uid);
}

/**
 * Makes the Auth user of a member who has just proved `email` exist and hold that address.
 * The profile is the authority, because a client can register, rename or delete an Auth user.
 */
export async function restoreAuthUser(context, { id: uid, email }) {
  const { auth } = context;
  const { users } = await auth.getUsers([{ uid }, { email }]);
  const addressHolder = users.find((user) => user.email === email);
  if (addressHolder?.uid === uid) return;
  if (addressHolder) await releaseAddress(context, addressHolder.uid);

  const properties = { email, emailVerified: true };
  if (users.some((user) => user.uid === uid)) await auth.updateUser(uid, properties);
  else await auth.createUser({ uid, ...properties });
}
