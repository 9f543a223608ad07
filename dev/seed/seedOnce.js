import { randomUUID } from 'node:crypto';
import { toLocalDateTime } from '../../functions/domain/dates.js';
import { buildDocument, getDocumentReference } from '../../functions/src/sync/syncedWrites.js';
import { TEST_ACCOUNTS, TEST_ORG } from './accounts.js';
import { createActiveMember } from './createActiveMember.js';
import { seedCalendar } from './seedCalendar.js';
import { seedMeetings } from './seedMeetings.js';
import { seedNotes } from './seedNotes.js';
import { seedScripts } from './seedScripts.js';
import { seedSources } from './seedSources.js';
import { seedTasks } from './seedTasks.js';
import { seedVoiceNotes } from './seedVoiceNotes.js';

const WORKSPACE_SEEDERS = [
  seedTasks,
  seedNotes,
  seedCalendar,
  seedSources,
  seedMeetings,
  seedVoiceNotes,
  seedScripts,
];

export async function seedWorkspace(context, account, timeZone) {
  const batch = context.db.batch();
  const workspace = {
    context,
    account,
    timeZone,
    today: toLocalDateTime(context.clock.now(), timeZone).date,
    localize: (englishText, spanishText) => (account.locale === 'es' ? spanishText : englishText),
    addDocument(collection, fields, documentId = randomUUID()) {
      const reference = getDocumentReference(context, { uid: account.uid, collection, documentId });
      batch.set(reference, buildDocument(context, collection, fields));
      return documentId;
    },
  };
  for (const seedFeature of WORKSPACE_SEEDERS) await seedFeature(workspace);
  await batch.commit();
}

/** Creates the test accounts and their workspaces, unless the emulators already hold them. */
export async function seedOnce(context) {
  const orgReference = context.db.doc(`orgs/${TEST_ORG.id}`);
  if ((await orgReference.get()).exists) return;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await orgReference.set({ name: TEST_ORG.name });
  for (const account of Object.values(TEST_ACCOUNTS)) {
    await createActiveMember(context, { ...account, org: TEST_ORG, timeZone });
  }
  await seedWorkspace(context, TEST_ACCOUNTS.marta, timeZone);
  await seedWorkspace(context, TEST_ACCOUNTS.jon, timeZone);
}
