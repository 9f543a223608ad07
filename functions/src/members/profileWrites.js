/** Server writes of a profile. Each also writes the directory entry, through the same `writer`. */
import { buildDocument, buildUpdate } from '../sync/syncedWrites.js';
import { writeDirectoryEntry } from './directory.js';

/** Creates the profile of an active member, and returns it with its `id`. */
export function createProfile(context, writer, { uid, org, ...fields }) {
  const profile = buildDocument(context, 'profile', {
    ...fields,
    orgId: org.id,
    orgName: org.name,
    status: 'active',
  });
  const member = { ...profile, id: uid };
  writer.set(context.db.doc(`users/${uid}`), profile);
  writeDirectoryEntry(context, writer, member);
  return member;
}

export function updateProfile(context, writer, member, changes) {
  writer.update(context.db.doc(`users/${member.id}`), buildUpdate(context, changes));
  writeDirectoryEntry(context, writer, { ...member, ...changes });
}
