import { createMember } from '../members.js';

/** Creates a member of `server` before each test, and returns their calls and stored documents. */
export function setUpSourceMember(server) {
  const owner = {
    uid: null,
    callFunction: (name, data) => server.callFunction(name, data, { uid: owner.uid }),
    async listDocuments(collection) {
      const { docs } = await server.context.db.collection(`users/${owner.uid}/${collection}`).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },
    listEventTitles: async () =>
      (await owner.listDocuments('events')).map(({ title }) => title).sort(),
    getSource: async () => (await owner.listDocuments('calendarSources'))[0],
    updateProfile: (changes) => server.context.db.doc(`users/${owner.uid}`).update(changes),
    runSyncAfter(durationMs) {
      server.advanceClock(durationMs);
      return server.runJob('syncCalendarSources');
    },
  };
  beforeEach(async () => {
    owner.uid = (await createMember(server.context)).uid;
  });
  return owner;
}
