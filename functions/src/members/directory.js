/** `orgs/{orgId}/members/{uid}` is the part of a profile that the rest of the org may read. */

export const getDirectory = ({ db }, orgId) => db.collection(`orgs/${orgId}/members`);

export function writeDirectoryEntry(context, writer, member) {
  const { id, orgId, displayName, email, role, status } = member;
  writer.set(getDirectory(context, orgId).doc(id), { displayName, email, role, status });
}

export const queryActiveAdmins = (context, orgId) =>
  getDirectory(context, orgId).where('status', '==', 'active').where('role', '==', 'admin');

/** Resolves to whether `member` is the only active admin of their org. */
export async function isLastAdmin(context, transaction, member) {
  const { docs } = await transaction.get(queryActiveAdmins(context, member.orgId).limit(2));
  return docs.length === 1 && docs[0].id === member.id;
}

/** Copies the current display name, the only directory field that its owner writes. */
export function copyDisplayName(context, uid) {
  return context.db.runTransaction(async (transaction) => {
    const profile = (await transaction.get(context.db.doc(`users/${uid}`))).data();
    if (!profile || profile.status === 'deleted') return;
    writeDirectoryEntry(context, transaction, { ...profile, id: uid });
  });
}
