/**
 * Three devices perform random operations under faults. Each typed line holds a unique token, and
 * the model tracks the tokens that no member has knowingly removed.
 * PAUTA_FAULT_OPERATIONS and PAUTA_FAULT_SEED select a longer or a different run.
 */
import { listTypedTexts } from '../../functions/domain/sync/listTypedTexts';
import { selectRefusedEntries } from '../../src/store/sync/syncSlice';
import { launchStore } from '../support/sync/launchStore';
import { listDocuments, listTokens, runRandomOperations } from '../support/sync/randomOperations';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const OPERATION_COUNT = Number(process.env.PAUTA_FAULT_OPERATIONS ?? 400);
const SEED = Number(process.env.PAUTA_FAULT_SEED ?? 1);
const DEVICE_COUNT = 3;

const workspace = setUpWorkspace();

const indexContent = (documents) =>
  Object.fromEntries(
    documents.map(({ id, title, bodyMd, text, trashedAt }) => [
      id,
      { title, bodyMd, text, trashedAt },
    ]),
  );

async function expectDevicesToEqualServer(apps) {
  for (const app of apps) await app.synchronize();
  for (const collection of ['notes', 'conflictCopies']) {
    const serverContent = indexContent(await workspace.listDocuments(collection));
    for (const app of apps)
      await waitUntil(() =>
        expect(indexContent(listDocuments(app, collection))).toEqual(serverContent),
      );
  }
}

test(
  `after ${OPERATION_COUNT} operations with seed ${SEED}, all devices equal the server and no text is lost`,
  async () => {
    const apps = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => launchStore(workspace.member)),
    );

    const expectedTokens = await runRandomOperations(apps, {
      seed: SEED,
      operationCount: OPERATION_COUNT,
    });

    await expectDevicesToEqualServer(apps);
    const restartedApps = await Promise.all(apps.map((app) => app.restart()));
    await expectDevicesToEqualServer(restartedApps);
    const reachableTexts = restartedApps.flatMap((app) => [
      ...listDocuments(app, 'notes').map((note) => note.bodyMd),
      ...listDocuments(app, 'conflictCopies').map((copy) => copy.text),
      ...selectRefusedEntries(app.getState()).flatMap((entry) => listTypedTexts(entry.writes)),
    ]);
    const reachableTokens = new Set(listTokens(reachableTexts.join()));
    expect(expectedTokens.size).toBeGreaterThan(0);
    expect([...expectedTokens].filter((token) => !reachableTokens.has(token))).toEqual([]);
  },
  60_000 + OPERATION_COUNT * 500,
);
