import { waiveSignatures } from '../meetings/memberRemoval.js';
import { getMember } from '../members/getMember.js';

/** The account job that follows a revocation. A member who has been restored meanwhile can still sign. */
export async function completeRevocation(context, { uid }, jobReference) {
  if ((await getMember(context, uid))?.status === 'revoked') await waiveSignatures(context, uid);
  await jobReference.delete();
}
