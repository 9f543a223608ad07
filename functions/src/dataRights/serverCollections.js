/**
 * Every collection outside `COLLECTION_REGISTRY` and outside `users/{uid}`, with how a deleted
 * member's data leaves it. A test fails when the server or the rules name one that is in neither.
 *
 * - `emailField`: documents with the member's address are deleted together with the profile.
 * - `uidField`, `isKeyedByUid`: documents with the member's UID are deleted by the deletion job.
 * - `expires`: a TTL policy deletes each document within days.
 * - `reason`: why none of these applies.
 */
export const SERVER_COLLECTIONS = {
  accessRequests: { emailField: 'email', expires: true },
  accountJobs: { uidField: 'uid' },
  codes: { expires: true },
  configurationChecks: { expires: true },
  invitations: { emailField: 'email', expires: true },
  jobCursors: { reason: 'It holds no personal data.' },
  mailQueue: { emailField: 'to', expires: true },
  meetingMailSnapshots: { expires: true },
  members: { reason: 'The directory entry is deleted together with the profile.' },
  orgs: { reason: 'It holds no personal data.' },
  rateLimits: { expires: true },
  reminderJobs: { isKeyedByUid: true },
  signatures: { reason: '`removeMemberFromMeetings` deletes or anonymizes them.' },
};

/** Returns `[collection, value]` for each collection that has `property`. */
export const listServerCollections = (property) =>
  Object.entries(SERVER_COLLECTIONS)
    .filter(([, definition]) => definition[property])
    .map(([collection, definition]) => [collection, definition[property]]);
