import { randomUUID } from 'node:crypto';
import { buildDraft, buildInvitees } from '../../functions/domain/meetings/buildDraft.js';
import { getContentDigest } from '../../functions/domain/meetings/canonicalMinutes.js';
import { listRecipients } from '../../functions/domain/meetings/invitations.js';
import {
  getMeetingReference,
  toMeeting,
} from '../../functions/src/meetings/meetingTransactions.js';
import { buildDocument, buildUpdate } from '../../functions/src/sync/syncedWrites.js';
import { createMember } from './members.js';

/** Creates one member of a new org for each of `displayNames`. */
export function createColleagues(context, displayNames) {
  const org = { id: randomUUID(), name: 'Example Studio' };
  return Promise.all(
    displayNames.map((displayName) => createMember(context, { org, displayName })),
  );
}

export const buildActionItem = (fields) => ({
  text: 'Send the revised NDA',
  position: 1,
  assigneeId: null,
  dueAt: null,
  isDone: false,
  ...fields,
});

/**
 * Stores a draft of `organizer`, and returns functions that act on it.
 * `people` are members or `{ email }`. `callFunction` is `(name, data, { uid })`.
 */
export async function createTestMeeting(
  { context, callFunction },
  { organizer, people = [], ...fields },
) {
  const id = randomUUID();
  const reference = getMeetingReference(context, id);
  const toInvitee = ({ email, uid, name }) => ({ email, name, memberId: uid });
  const draft = buildDraft(
    id,
    { id: organizer.uid, orgId: organizer.org.id },
    {
      title: 'Supplier review',
      startAt: '2027-01-14T09:00:00.000Z',
      endAt: '2027-01-14T09:45:00.000Z',
      timeZone: 'Europe/Madrid',
      invitees: buildInvitees(people.map(toInvitee)),
      ...fields,
    },
  );
  await reference.set(buildDocument(context, 'meetings', draft));

  const read = async () => toMeeting(await reference.get());
  const call = (name, data, { uid } = organizer) =>
    callFunction(name, { meetingId: id, ...data }, { uid });
  return {
    id,
    read,
    call,
    edit: (changes) => reference.update(buildUpdate(context, changes)),
    listSignatures: async () =>
      (await reference.collection('signatures').get()).docs.map((snapshot) => snapshot.data()),
    async send() {
      const recipientIds = listRecipients(await read()).map((recipient) => recipient.id);
      return call('sendInvitations', { recipientIds });
    },
    async close() {
      await call('closeMinutes', { contentDigest: getContentDigest(await read()) });
      return (await read()).minutesHash;
    },
  };
}

/** Delivers the queue of a `setUpServer` server, and returns only the messages sent by this call. */
export async function deliverQueuedMail(server) {
  const previousCount = server.sentMail.length;
  await server.runJob('retryQueuedMail');
  return server.sentMail.slice(previousCount);
}

export async function requestSigningCode(server, meeting, signer, minutesHash) {
  await meeting.call('requestSigningCode', { minutesHash }, signer);
  const messages = await deliverQueuedMail(server);
  return messages.find(({ subject }) => /code/.test(subject)).text.match(/^\d{6}$/m)[0];
}
