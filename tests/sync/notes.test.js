import { MAX_NOTE_LENGTH } from '../../functions/domain/notes/collections';
import { createDocument, trashDocument, updateDocument } from '../../src/store/documents/edits';
import { selectLinkSuggestions } from '../../src/store/notes/linkSuggestions';
import {
  createNote,
  getOrCreateLinkTarget,
  registerReferences,
  renameNote,
} from '../../src/store/notes/noteThunks';
import { reconcileTitles } from '../../src/store/notes/reconcileTitles';
import { selectLinkingNotes, selectLinkTarget } from '../../src/store/notes/selectors';
import { selectPendingCount } from '../../src/store/sync/syncSlice';
import { restoreDocument } from '../../src/store/trash/thunks';
import { setUpWorkspace } from '../support/sync/setUpWorkspace';
import { waitUntil } from '../support/waitUntil';

const workspace = setUpWorkspace();

const addNote = (noteId, title, bodyMd = '') =>
  workspace.addDocument('notes', noteId, { notebookId: 'general', title, bodyMd });
const getNote = (app, noteId) => app.getDocument('notes', noteId);
const launchTwoDevices = () => Promise.all([workspace.launchOffline(), workspace.launchOffline()]);

function typeBody(app, noteId, bodyMd) {
  const partBefore = getNote(app, noteId).bodyMd;
  app.dispatch(registerReferences(noteId, { partBefore, partAfter: bodyMd }));
  app.dispatch(updateDocument('notes', noteId, { bodyMd }));
}

/** Syncs `apps` in turn, and waits until each has the server's version of every note. */
async function synchronizeAll(apps) {
  for (const app of apps) await app.synchronize();
  const notes = await workspace.listDocuments('notes');
  await waitUntil(() => {
    for (const app of apps) {
      for (const { id, title, bodyMd } of notes)
        expect(getNote(app, id)).toMatchObject({ title, bodyMd });
    }
  });
}

/** Both devices reconcile before either has seen the other's repair. */
async function reconcileAll(apps) {
  await synchronizeAll(apps);
  for (const app of apps) app.dispatch(reconcileTitles());
  await synchronizeAll(apps);
}

describe('with Alpha linking to Beta', () => {
  beforeEach(() =>
    Promise.all([
      addNote('alpha', 'Alpha', 'See [[Beta]].'),
      addNote('beta', 'Beta', '[[Beta#Top]]'),
    ]),
  );

  test('a rename rewrites other notes and the note itself in one entry', async () => {
    const app = await workspace.launchOffline();

    app.dispatch(renameNote('beta', 'Cost $1'));

    expect(selectPendingCount(app.getState())).toBe(1);
    await app.synchronize();
    expect(await workspace.listDocuments('notes')).toMatchObject([
      { bodyMd: 'See [[Cost $1]].' },
      { title: 'Cost $1', bodyMd: '[[Cost $1#Top]]' },
    ]);
  });

  test('a title can change in case only', async () => {
    const app = await workspace.launchOffline();

    app.dispatch(renameNote('beta', 'BETA'));

    expect(getNote(app, 'beta')).toMatchObject({ title: 'BETA', formerTitles: [] });
  });

  test('a rename to another note’s title is refused', async () => {
    const app = await workspace.launchOffline();

    app.dispatch(renameNote('beta', 'ALPHA'));

    expect(selectPendingCount(app.getState())).toBe(0);
  });

  test('opening a link in another case, and reconciling, write nothing', async () => {
    const app = await workspace.launchOffline();

    expect(app.dispatch(getOrCreateLinkTarget('BETA', 'general'))).toBe('beta');
    app.dispatch(reconcileTitles());

    expect(selectPendingCount(app.getState())).toBe(0);
  });

  test('the backlinks leave out code, the note itself and Trash', async () => {
    await Promise.all([addNote('code', 'Code', '`[[Beta]]`'), addNote('old', 'Old', '[[Beta]]')]);
    const app = await workspace.launchOffline();

    app.dispatch(trashDocument('notes', 'old'));

    expect(selectLinkingNotes(app.getState(), getNote(app, 'beta'))).toMatchObject([
      { id: 'alpha' },
    ]);
  });

  test('a link written offline during a rename is rewritten, with no conflict', async () => {
    const apps = await launchTwoDevices();
    apps[0].dispatch(renameNote('beta', 'Gamma'));
    apps[0].dispatch(renameNote('beta', 'Delta'));
    const noteId = apps[1].dispatch(createNote({ title: 'Written offline' }));
    typeBody(apps[1], noteId, 'See [[beta|this]].');

    await reconcileAll(apps);

    expect(getNote(apps[0], noteId).bodyMd).toBe('See [[Delta|this]].');
    expect(await workspace.listDocuments('conflictCopies')).toEqual([]);
  });

  test('a link typed after the rename has arrived is left to name a new note', async () => {
    const app = await workspace.launchOffline();
    app.dispatch(renameNote('beta', 'Gamma'));

    typeBody(app, 'alpha', 'A new [[Beta]]');
    app.dispatch(reconcileTitles());

    expect(getNote(app, 'alpha').bodyMd).toBe('A new [[Beta]]');
    expect(selectLinkTarget(app.getState(), 'Beta')).toBeNull();
  });

  test('a note that was in Trash during a rename has its link rewritten on return', async () => {
    const app = await workspace.launchOffline();
    app.dispatch(trashDocument('notes', 'alpha'));
    app.dispatch(renameNote('beta', 'Gamma'));

    app.dispatch(restoreDocument('notes', 'alpha'));
    app.dispatch(reconcileTitles());

    expect(getNote(app, 'alpha').bodyMd).toBe('See [[Gamma]].');
  });

  test('a note with no room for the longer title keeps a link that resolves', async () => {
    const bodyMd = '[[Beta]]'.padEnd(MAX_NOTE_LENGTH, '.');
    await addNote('full', 'Full', bodyMd);
    const app = await workspace.launchOffline();

    app.dispatch(renameNote('beta', 'A longer title'));

    expect(getNote(app, 'full').bodyMd).toBe(bodyMd);
    expect(selectLinkTarget(app.getState(), 'Beta').id).toBe('beta');
  });

  test('links beyond one transaction are rewritten by reconciling', async () => {
    const app = await workspace.launchOffline();
    const noteIds = Array.from({ length: 150 }, (_, index) =>
      app.dispatch(createNote({ title: `Note ${index}`, bodyMd: '[[Beta]]' })),
    );

    app.dispatch(renameNote('beta', 'Gamma'));
    app.dispatch(reconcileTitles());

    expect(noteIds.filter((noteId) => getNote(app, noteId).bodyMd !== '[[Gamma]]')).toEqual([]);
  });

  test('autocomplete offers the headings of the linked note', async () => {
    const app = await workspace.launchOffline();
    typeBody(app, 'beta', '# Costs\n\n## Dates');

    expect(selectLinkSuggestions(app.getState(), 'beta#da', getNote(app, 'alpha'))).toMatchObject({
      suggestions: [{ target: 'Beta#Dates' }],
      newTitle: null,
    });
  });

  test('a note restored from Trash gives way to the one that took its title', async () => {
    const app = await workspace.launchOffline();
    app.dispatch(trashDocument('notes', 'beta'));
    const noteId = app.dispatch(createNote({ title: 'Beta' }));
    app.device.clock.skewMs = 1000;

    app.dispatch(restoreDocument('notes', 'beta'));
    app.dispatch(reconcileTitles());

    expect([getNote(app, noteId).title, getNote(app, 'beta').title]).toEqual(['Beta', 'Beta (2)']);
  });
});

test('two offline devices that create one title keep both notes', async () => {
  const apps = await launchTwoDevices();
  apps[0].dispatch(createNote({ title: 'Reunión', bodyMd: 'From the phone' }));
  apps[1].dispatch(createNote({ title: 'Reunio\u0301n', bodyMd: 'From the tablet' }));

  await reconcileAll(apps);

  const notes = await workspace.listDocuments('notes');
  expect(notes.map((note) => note.title.normalize()).sort()).toEqual(['Reunión', 'Reunión (2)']);
  expect(notes.map((note) => note.bodyMd).sort()).toEqual(['From the phone', 'From the tablet']);
});

test('a note in a trashed notebook holds no title', async () => {
  const app = await workspace.launchOffline();
  const notebookId = app.dispatch(createDocument('notebooks', { name: 'Old' }));
  app.dispatch(createNote({ title: 'Plan', notebookId }));

  app.dispatch(trashDocument('notebooks', notebookId));

  expect(getNote(app, app.dispatch(createNote({ title: 'Plan' }))).title).toBe('Plan');
});

describe('a canvas', () => {
  const BLOCK = '![Drawing](canvas:canvas)';

  beforeEach(() =>
    Promise.all([
      addNote('alpha', 'Alpha', BLOCK),
      addNote('beta', 'Beta'),
      workspace.addDocument('canvases', 'canvas', { noteId: 'alpha', strokes: { a: 'A', b: 'B' } }),
    ]),
  );

  test('merges the strokes and erasures of two offline devices by ID', async () => {
    const apps = await launchTwoDevices();
    apps[0].dispatch(updateDocument('canvases', 'canvas', { strokes: { a: null, c: 'C' } }));
    apps[1].dispatch(updateDocument('canvases', 'canvas', { strokes: { d: 'D' } }));

    await synchronizeAll(apps);

    const { strokes } = await workspace.readDocument('canvases', 'canvas');
    expect(strokes).toEqual({ b: 'B', c: 'C', d: 'D' });
  });

  test.each([
    ['cut', '', 'beta'],
    ['copied', BLOCK, 'alpha'],
  ])('that is %s and pasted belongs to the right note', async (_, alphaBody, expectedNoteId) => {
    const app = await workspace.launchOffline();

    typeBody(app, 'alpha', alphaBody);
    typeBody(app, 'beta', BLOCK);

    expect(app.getDocument('canvases', 'canvas').noteId).toBe(expectedNoteId);
  });
});
