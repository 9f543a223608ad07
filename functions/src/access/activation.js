import { randomUUID } from 'node:crypto';
import { getMemberByEmail } from '../members/getMember.js';
import { createProfile } from '../members/profileWrites.js';
import { isCurrent } from './orgRecords.js';

const queryInvitations = ({ db }, email) =>
  db.collection('invitations').where('email', '==', email);

/** An address belongs to one org. Of several current invitations, the last one sent counts. */
function pickInvitation(context, snapshots) {
  const invitations = snapshots
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .filter((invitation) => isCurrent(context, invitation));
  return invitations.sort((first, second) => second.sentAt.localeCompare(first.sentAt))[0] ?? null;
}

export async function findInvitation(context, email) {
  return pickInvitation(context, (await queryInvitations(context, email).get()).docs);
}

/**
 * Turns the invitation of `email` into a member, and resolves to that member or to null.
 * The UID is new, so an Auth user who registered the address earlier inherits nothing.
 */
export function activateInvitation(context, email) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const member = await getMemberByEmail(context, email, transaction);
    const { docs } = await transaction.get(queryInvitations(context, email));
    const invitation = pickInvitation(context, docs);
    if (member || !invitation) return member;

    const { id, orgId, role, locale, suggestedName } = invitation;
    const org = { id: orgId, name: (await transaction.get(db.doc(`orgs/${orgId}`))).get('name') };
    transaction.delete(db.doc(`invitations/${id}`));
    const fields = { uid: randomUUID(), org, email, role, locale, suggestedName };
    return createProfile(context, transaction, fields);
  });
}
