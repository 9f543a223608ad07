import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { COLLECTION_REGISTRY } from '../../domain/collectionRegistry.js';
import { HOUR_MS } from '../../domain/durations.js';
import { getMemberPrefix } from '../../domain/voice/audioKey.js';
import { createCallableError } from '../callables/createCallableError.js';
import { iteratePages } from '../jobs/iteratePages.js';
import { enqueueMail } from '../mail/enqueueMail.js';
import { removeMemberFromMeetings } from '../meetings/memberRemoval.js';
import { getDirectory, isLastAdmin } from '../members/directory.js';
import { getMember } from '../members/getMember.js';
import { buildUpdate } from '../sync/syncedWrites.js';
import { enqueueAccountJob } from './enqueueAccountJob.js';
import { listServerCollections } from './serverCollections.js';

/** Outlasts the tokens, upload URLs and running functions that can still write after the first pass. */
const FINAL_PASS_DELAY_MS = 2 * HOUR_MS;

/** For each collection of `COLLECTION_REGISTRY` that is not under `users/{uid}`. */
const SHARED_COLLECTION_REMOVERS = { meetings: removeMemberFromMeetings };

async function deleteAuthUser({ auth }, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** With no member left, an invitation would fill an org that has no admin. */
async function listOrphanedInvitations(context, transaction, member) {
  if (!(await isLastAdmin(context, transaction, member))) return [];
  const activeMembers = getDirectory(context, member.orgId).where('status', '==', 'active');
  if ((await transaction.get(activeMembers.limit(2))).size > 1)
    throw createCallableError('last_admin');
  const invitations = context.db.collection('invitations').where('orgId', '==', member.orgId);
  const { docs } = await transaction.get(invitations);
  return docs.filter((invitation) => invitation.get('role') !== 'admin');
}

async function listAddressDocuments({ db }, transaction, email) {
  const results = await Promise.all(
    listServerCollections('emailField').map(([collection, field]) =>
      transaction.get(db.collection(collection).where(field, '==', email)),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

/**
 * Ends the account at once and queues the erasure of its data. The profile shrinks to its status,
 * which signs out every device and frees the address.
 */
export async function startDeletion(context, uid) {
  await context.db.runTransaction(async (transaction) => {
    const member = await getMember(context, uid, transaction);
    if (member.status === 'deleted') return;
    const { email, orgId, locale } = member;
    const snapshots = [
      ...(await listOrphanedInvitations(context, transaction, member)),
      ...(await listAddressDocuments(context, transaction, email)),
    ];

    for (const { ref } of snapshots) transaction.delete(ref);
    transaction.delete(getDirectory(context, orgId).doc(uid));
    transaction.set(context.db.doc(`users/${uid}`), buildUpdate(context, { status: 'deleted' }));
    enqueueAccountJob(context, transaction, { kind: 'eraseAccount', uid, email, orgId });
    enqueueMail(context, transaction, {
      template: 'accountDeleted',
      to: email,
      parameters: { locale },
    });
  });
  await deleteAuthUser(context, uid);
}

/** Removes the member from the meetings that colleagues planned to invite them to. */
async function removeInvitee(context, { uid, email, orgId }) {
  const meetings = context.db.collection('meetings').where('orgId', '==', orgId).select('invitees');
  for await (const snapshots of iteratePages(meetings)) {
    for (const snapshot of snapshots) {
      const deletions = Object.entries(snapshot.get('invitees') ?? {})
        .filter(([, invitee]) => invitee?.memberId === uid || invitee?.email === email)
        .flatMap(([inviteeId]) => [new FieldPath('invitees', inviteeId), FieldValue.delete()]);
      if (deletions.length > 0)
        await snapshot.ref.update(...deletions, ...Object.entries(buildUpdate(context, {})).flat());
    }
  }
}

/** Deletes everything of `uid` but the profile and the job. Each step can run again. */
async function eraseData(context, uid, jobReference) {
  const { db, objectStorage } = context;
  await deleteAuthUser(context, uid);
  for (const [collection, { ownerField }] of Object.entries(COLLECTION_REGISTRY)) {
    if (ownerField) await SHARED_COLLECTION_REMOVERS[collection](context, uid);
  }
  for (const collectionReference of await db.doc(`users/${uid}`).listCollections())
    await db.recursiveDelete(collectionReference);
  for (const [collection, field] of listServerCollections('uidField')) {
    const query = db.collection(collection).where(field, '==', uid).select();
    for await (const snapshots of iteratePages(query)) {
      const references = snapshots
        .map(({ ref }) => ref)
        .filter((ref) => !ref.isEqual(jobReference));
      await Promise.all(references.map((reference) => reference.delete()));
    }
  }
  for (const [collection] of listServerCollections('isKeyedByUid'))
    await db.collection(collection).doc(uid).delete();
  await objectStorage.removePrefix(getMemberPrefix(uid));
}

export async function eraseAccount(context, job, jobReference) {
  await eraseData(context, job.uid, jobReference);
  await removeInvitee(context, job);
  const runAt = context.clock.now() + FINAL_PASS_DELAY_MS;
  await jobReference.set({ kind: 'finishErasure', uid: job.uid, runAt });
}

export async function finishErasure(context, { uid }, jobReference) {
  await eraseData(context, uid, jobReference);
  await context.db
    .batch()
    .delete(context.db.doc(`users/${uid}`))
    .delete(jobReference)
    .commit();
}
