import { createMember } from './members.js';

/** Helpers for access tests on `setUpServer`. Each test gets the default org and its `admin`. */
export function setUpOrg(server) {
  const fixture = {
    org: { id: 'studio', name: 'Example Studio', domains: ['example.com'], isDefault: true },
    admin: null,
    addMember: (overrides) => createMember(server.context, { org: fixture.org, ...overrides }),
    callAsAdmin: (name, data) => server.callFunction(name, data, fixture.admin),
    inviteAddresses: (emails, locale = 'en') =>
      fixture.callAsAdmin('inviteMembers', { emails, locale }),
    readDocument: async (path) => (await server.context.db.doc(path).get()).data(),

    async listDocuments(collectionPath) {
      const { docs } = await server.context.db.collection(collectionPath).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },

    /** Sends the queued mail, and resolves to every message sent so far. */
    async deliverMail() {
      await server.runJob('retryQueuedMail');
      return server.sentMail;
    },

    /** Resolves to the UID that an emailed code signs in, or null if no code is sent. */
    async signInByCode(email) {
      await fixture.deliverMail();
      const earlierMailCount = server.sentMail.length;
      await server.callFunction('requestCode', { email });
      const codeMail = (await fixture.deliverMail())[earlierMailCount];
      if (!codeMail) return null;
      const [code] = codeMail.text.match(/\d{6}/);
      const { token } = await server.callFunction('verifyCode', { email, code });
      return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
    },
  };
  beforeEach(async () => {
    fixture.admin = await fixture.addMember({ role: 'admin', displayName: 'Nuria Campos' });
  });
  return fixture;
}

export const ACCESS_REQUEST = {
  name: 'Inés Soto',
  company: 'Example Studio',
  email: 'ines@example.com',
  note: 'I joined the Lisbon team.',
  locale: 'es',
};
