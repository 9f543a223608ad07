import { randomUUID } from 'node:crypto';
import { getReplyId } from '../../functions/domain/assistant/collections.js';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { buildDraft } from '../../functions/domain/meetings/buildDraft.js';
import { getChunkCollection } from '../../functions/src/assistant/indexing/references.js';
import { TRIGGERS } from '../../functions/src/features.js';
import { buildDocument, getDocumentReference } from '../../functions/src/sync/syncedWrites.js';
import { createMember } from './members.js';

const TIME_ZONE = 'Europe/Madrid';
const ORG = { id: 'org', name: 'Example Studio' };

const INTERVAL = {
  startAt: '2027-01-12T09:00:00.000Z',
  endAt: '2027-01-12T10:00:00.000Z',
  timeZone: TIME_ZONE,
};

const REQUIRED_FIELDS = {
  notes: { notebookId: 'general' },
  tasks: { projectId: 'inbox', status: 'todo', position: 1 },
  events: INTERVAL,
  meetings: INTERVAL,
};

/** Creates a member of one shared org on a `setUpServer` server, with the actions of the assistant's tests. */
export async function createAsker(server, overrides) {
  const { uid } = await createMember(server.context, { org: ORG, ...overrides });
  const getReference = ({ collection, id }) =>
    getDocumentReference(server.context, { uid, collection, documentId: id });

  /** Runs `write(reference)`, then the trigger that the server project lacks, unless `isIndexed` is false. */
  async function writeItem(item, write, { isIndexed = true } = {}) {
    const reference = getReference(item);
    const before = await reference.get();
    await write(reference);
    const trigger =
      item.collection === 'meetings' ? TRIGGERS.indexMeeting : TRIGGERS.indexMemberContent;
    const params = { uid, collection: item.collection, documentId: item.id, meetingId: item.id };
    if (isIndexed)
      await trigger.handle(server.context, {
        params,
        data: { before, after: await reference.get() },
      });
    return item;
  }

  return {
    uid,
    addItem(collection, fields, options) {
      const id = randomUUID();
      const draft = collection === 'meetings' && buildDraft(id, { id: uid, orgId: ORG.id }, {});
      const document = buildDocument(server.context, collection, {
        ...REQUIRED_FIELDS[collection],
        ...draft,
        ...fields,
      });
      return writeItem({ collection, id }, (reference) => reference.set(document), options);
    },
    updateItem: (item, changes, options) =>
      writeItem(item, (reference) => reference.update(changes), options),
    deleteItem: (item) => writeItem(item, (reference) => reference.delete()),
    listChunks: async () =>
      (await getChunkCollection(server.context, uid).get()).docs.map((chunk) => chunk.data()),
    callFunction: (name, data) => server.callFunction(name, data, { uid }),

    /** Resolves to the stored reply. */
    async ask(text, { messageId = randomUUID(), timeZone = TIME_ZONE } = {}) {
      server.advanceClock(SECOND_MS);
      await server.callFunction('askAssistant', { messageId, text, timeZone }, { uid });
      const id = getReplyId(messageId);
      return { ...(await getReference({ collection: 'chatMessages', id }).get()).data(), id };
    },
  };
}

export const listCitedTitles = (reply) => reply.citations.map(({ title }) => title);
