/**
 * Three devices perform random operations under faults. Each typed line holds a unique token, and
 * the model tracks the tokens that no member has knowingly removed.
 * PAUTA_FAULT_OPERATIONS and PAUTA_FAULT_SEED select a longer or a different run.
 */
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { HOUR_MS } from '../../functions/domain/durations';
import { listTypedTexts } from '../../functions/domain/sync/listTypedTexts';
import {
  applyEdits,
  buildDeleteEdit,
  createDocument,
  trashDocument,
  updateDocument,
} from '../../src/store/documents/edits';
import { listEntries } from '../../src/store/documents/shardedMap';
import { selectRefusedEntries } from '../../src/store/sync/syncSlice';
import { launchStore } from '../support/sync/launchStore';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const OPERATION_COUNT = Number(process.env.PAUTA_FAULT_OPERATIONS ?? 400);
const SEED = Number(process.env.PAUTA_FAULT_SEED ?? 1);
const DEVICE_COUNT = 3;
const MAX_NOTE_COUNT = 6;
const NETWORK_PAUSE_MS = 100;

const workspace = setUpWorkspace();

const listTokens = (text) => text.match(/<\d+>/g) ?? [];
const pickItem = (items, choice) => items[choice % items.length];
const listDocuments = (app, collection) =>
  listEntries(app.getState().documents[collection]?.byId ?? new Map()).map(
    ([, document]) => document,
  );

function editLines({ app, note, token, expectedTokens }, changeLines) {
  const lines = note.bodyMd.split('\n');
  for (const removedToken of listTokens(changeLines(lines).join()))
    expectedTokens.delete(removedToken);
  expectedTokens.add(token);
  app.dispatch(updateDocument('notes', note.id, { bodyMd: lines.join('\n') }));
}

function createNote({ app, token, expectedTokens }) {
  expectedTokens.add(token);
  app.dispatch(createDocument('notes', { notebookId: 'general', title: token, bodyMd: token }));
}

/** Operations on the `note` of one device. Each is `[weight, run(step)]`. */
const NOTE_OPERATIONS = {
  insertLine: [
    8,
    (step) =>
      editLines(step, (lines) => lines.splice(step.choice % (lines.length + 1), 0, step.token)),
  ],
  replaceLine: [
    8,
    (step) => editLines(step, (lines) => lines.splice(step.choice % lines.length, 1, step.token)),
  ],
  rename: [
    2,
    ({ app, note, token }) => app.dispatch(updateDocument('notes', note.id, { title: token })),
  ],
  trash: [1, ({ app, note }) => app.dispatch(trashDocument('notes', note.id))],
  deleteForGood: [
    2,
    ({ app, note, expectedTokens }) => {
      for (const token of listTokens(note.bodyMd)) expectedTokens.delete(token);
      app.dispatch(applyEdits([buildDeleteEdit('notes', note.id)]));
    },
  ],
};

/** Operations on the device itself. `run` resolves to the new app if it restarted the device. */
const DEVICE_OPERATIONS = {
  create: [2, (step) => void (step.noteCount < MAX_NOTE_COUNT && createNote(step))],
  disconnect: [2, ({ app }) => app.device.setOnline(false)],
  connect: [3, ({ app }) => app.device.setOnline(true)],
  pause: [5, () => waitForTimeout(NETWORK_PAUSE_MS)],
  loseAcknowledgement: [1, ({ app }) => void (app.device.lostAcknowledgementCount = 1)],
  skewClock: [
    1,
    ({ app, choice }) => void (app.device.clock.skewMs = ((choice % 5) - 2) * HOUR_MS),
  ],
  kill: [1, ({ app }) => app.restart()],
  killWithUnreadableDocument: [
    1,
    async ({ app, choice }) => {
      const { values, unreadableKeys } = app.device.storage;
      unreadableKeys.add(
        pickItem(
          [...values.keys()].filter((key) => key.includes('/cache/')),
          choice,
        ),
      );
      const restartedApp = await app.restart();
      unreadableKeys.clear();
      return restartedApp;
    },
  ],
  // The toast tells the member to keep the app open until it has synced.
  editWithFullStorage: [
    1,
    async (step) => {
      step.app.device.storage.maxTotalLength = 0;
      if (step.note) NOTE_OPERATIONS.insertLine[1](step);
      await step.app.synchronize();
      step.app.device.storage.maxTotalLength = Infinity;
    },
  ],
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries({ ...NOTE_OPERATIONS, ...DEVICE_OPERATIONS }).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  noteChoice: fc.nat(1000),
  choice: fc.nat(1000),
});

async function runSteps(apps, expectedTokens) {
  const steps = fc.sample(fc.noBias(stepArbitrary), { seed: SEED, numRuns: OPERATION_COUNT });
  for (const [stepIndex, { name, deviceIndex, noteChoice, choice }] of steps.entries()) {
    const app = apps[deviceIndex];
    const notes = listDocuments(app, 'notes');
    const note = pickItem(notes, noteChoice);
    const step = {
      app,
      note,
      noteCount: notes.length,
      choice,
      token: `<${stepIndex}>`,
      expectedTokens,
    };
    if (name in DEVICE_OPERATIONS)
      apps[deviceIndex] = (await DEVICE_OPERATIONS[name][1](step)) ?? app;
    else if (note) NOTE_OPERATIONS[name][1](step);
    else createNote(step);
  }
}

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
  `after ${OPERATION_COUNT} operations with seed ${SEED}, all devices equal the server and no text is gone`,
  async () => {
    const expectedTokens = new Set();
    const apps = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => launchStore(workspace.member)),
    );

    await runSteps(apps, expectedTokens);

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
