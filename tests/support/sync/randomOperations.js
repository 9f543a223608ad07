import { setTimeout as waitForTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { HOUR_MS } from '../../../functions/domain/durations';
import { listTypedTexts } from '../../../functions/domain/sync/listTypedTexts';
import {
  applyEdits,
  buildDeleteEdit,
  trashDocument,
  updateDocument,
} from '../../../src/store/documents/edits';
import { EMPTY_SHARDED_MAP, listEntries } from '../../../src/store/documents/shardedMap';
import { createNote, renameNote } from '../../../src/store/notes/noteThunks';
import { selectRefusedEntries } from '../../../src/store/sync/syncSlice';

const MAX_NOTE_COUNT = 6;
const NETWORK_PAUSE_MS = 100;

export const listTokens = (text) => text.match(/<\d+>/g) ?? [];

export function listDocuments(app, collection) {
  const documentsById = app.getState().documents[collection]?.byId ?? EMPTY_SHARDED_MAP;
  return listEntries(documentsById).map(([, document]) => document);
}

const pickItem = (items, choice) => items[choice % items.length];

/** Types a new line over `removalCount` lines of the note. */
function typeLine({ app, note, token, choice, expectedTokens }, removalCount) {
  const lines = note.bodyMd.split('\n');
  const removedLines = lines.splice(choice % (lines.length + 1), removalCount, token);
  for (const removedToken of listTokens(removedLines.join())) expectedTokens.delete(removedToken);
  expectedTokens.add(token);
  app.dispatch(updateDocument('notes', note.id, { bodyMd: lines.join('\n') }));
}

/** The new note links to another, so that a rename rewrites text. */
function addNote({ app, note, title, token, expectedTokens }) {
  if (listDocuments(app, 'notes').length >= MAX_NOTE_COUNT) return;
  expectedTokens.add(token);
  app.dispatch(createNote({ title, bodyMd: `${token} [[${note?.title ?? title}]]` }));
}

function deleteNote({ app, note, expectedTokens }) {
  for (const token of listTokens(note.bodyMd)) expectedTokens.delete(token);
  app.dispatch(applyEdits([buildDeleteEdit('notes', note.id)]));
}

/**
 * The toast tells the member to keep the app open until it has synced. Text that neither storage
 * nor the server accepts is only on screen, to be copied.
 */
async function typeWithFullStorage(step) {
  step.app.device.storage.maxTotalLength = 0;
  typeLine(step, 0);
  await step.app.synchronize();
  step.app.device.storage.maxTotalLength = Infinity;
  const lastRefusedWrites = selectRefusedEntries(step.app.getState()).at(-1)?.writes ?? [];
  if (listTypedTexts(lastRefusedWrites).join().includes(step.token))
    step.expectedTokens.delete(step.token);
}

async function killWithUnreadableKey({ app, choice, restartApp }) {
  const { values, unreadableKeys } = app.device.storage;
  const cacheKeys = [...values.keys()].filter((key) => key.includes('/cache/'));
  unreadableKeys.add(pickItem(cacheKeys, choice));
  await restartApp();
  unreadableKeys.clear();
}

function loseAcknowledgement({ app }) {
  app.device.lostAcknowledgementCount = 1;
}

function skewClock({ app, choice }) {
  app.device.clock.skewMs = pickItem([-2, -1, 0, 1, 2], choice) * HOUR_MS;
}

const OPERATIONS = [
  { weight: 8, run: (step) => typeLine(step, 0) },
  { weight: 8, run: (step) => typeLine(step, 1) },
  { weight: 2, run: addNote },
  { weight: 2, run: ({ app, note, title }) => app.dispatch(renameNote(note.id, title)) },
  { weight: 1, run: ({ app, note }) => app.dispatch(trashDocument('notes', note.id)) },
  { weight: 2, run: deleteNote },
  { weight: 2, run: ({ app }) => app.device.setOnline(false) },
  { weight: 3, run: ({ app }) => app.device.setOnline(true) },
  { weight: 5, run: () => waitForTimeout(NETWORK_PAUSE_MS) },
  { weight: 1, run: loseAcknowledgement },
  { weight: 1, run: skewClock },
  { weight: 1, run: ({ restartApp }) => restartApp() },
  { weight: 1, run: killWithUnreadableKey },
  { weight: 1, run: typeWithFullStorage },
];

const planArbitrary = fc.record({
  run: fc.oneof(...OPERATIONS.map(({ weight, run }) => ({ weight, arbitrary: fc.constant(run) }))),
  appChoice: fc.nat(1000),
  noteChoice: fc.nat(1000),
  choice: fc.nat(1000),
});

/**
 * Runs seeded operations on `apps`, replacing each one that it restarts. Resolves to the Set of
 * tokens that were typed and not knowingly removed.
 */
export async function runRandomOperations(apps, { seed, operationCount }) {
  const expectedTokens = new Set();
  const plans = fc.sample(fc.noBias(planArbitrary), { seed, numRuns: operationCount });
  for (const [planIndex, { run, appChoice, noteChoice, choice }] of plans.entries()) {
    const appIndex = appChoice % apps.length;
    const app = apps[appIndex];
    const step = {
      app,
      note: pickItem(listDocuments(app, 'notes'), noteChoice),
      choice,
      title: `Note ${planIndex}`,
      token: `<${planIndex}>`,
      expectedTokens,
      async restartApp() {
        apps[appIndex] = await app.restart();
      },
    };
    await (step.note ? run(step) : addNote(step));
  }
  return expectedTokens;
}
