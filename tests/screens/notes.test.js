import { fireEvent } from '@testing-library/react-native';
import { MAX_NOTE_LENGTH } from '../../functions/domain/notes/collections';
import { launchSignedIn, server } from '../support/app/launchApp';
import { addNote, pressInPreview } from '../support/app/notes';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { waitUntil } from '../support/waitUntil';

const PLAN = { title: 'Plan', bodyMd: 'First\n\n- [ ] Sign' };

let member;
let app;

const getBodyText = (runningApp) =>
  runningApp
    .getAllByLabelText('Note text')
    .map((input) => input.props.value)
    .join('\n');
const waitForBodyText = (expectedText, runningApp = app) =>
  waitUntil(() => expect(getBodyText(runningApp)).toBe(expectedText));

async function editPlan(runningApp = app) {
  await runningApp.pressText('Plan');
  await runningApp.pressLabel('Edit note');
}

beforeEach(async () => {
  member = await server.createMember();
  await addNote(member, PLAN, 'plan');
  app = await launchSignedIn(member);
  await app.findByText('Plan');
});

test('a notebook is created and renamed, and a note is moved to it and pinned, all offline', async () => {
  app.device.setOnline(false);
  await app.openTab('Notes');
  await app.pressText('New notebook');
  await app.fillField('Notebook name', 'Legl');
  await app.pressText('Create');
  await app.findByText('This notebook is empty');
  await app.pressLabel('Options for Legl');
  await app.pressText('Rename');
  await app.fillField('Notebook name', 'Legal');
  await app.pressText('Save');
  await app.findAllByLabelText('Options for Legal');
  await app.pressLabel('Back');
  await app.pressLabel('Options for Plan');
  await app.pressText('Move to notebook');
  fireEvent.press(await app.findByRole('radio', { name: 'Legal' }));
  await app.pressLabel('Options for Plan');
  await app.pressText('Pin');

  app.device.setOnline(true);

  await waitUntil(async () => {
    const [notebook] = await server.listDocuments(`users/${member.uid}/notebooks`);
    expect(notebook.name).toBe('Legal');
    expect(await server.listDocuments(`users/${member.uid}/notes`)).toMatchObject([
      { notebookId: notebook.id, isPinned: true },
    ]);
  });
});

test('the lists beneath the editor show an edit when they return', async () => {
  await app.openTab('Notes');
  await app.pressText('General');
  await editPlan();
  await app.fillField('Note text', 'Revised');
  await waitForDocuments(member, 'notes', [{ bodyMd: 'Revised' }]);

  await app.pressLabel('Back');
  await app.findByText('Revised');
  await app.pressLabel('Back');

  expect(await app.findByText('Revised')).toBeTruthy();
  expect(app.getByText('New notebook')).toBeTruthy();
});

test('a new note that is left untouched is not kept', async () => {
  await app.openTab('Notes');
  await app.pressLabel('New note');
  const expectNoteCount = async (noteCount) =>
    expect(await server.listDocuments(`users/${member.uid}/notes`)).toHaveLength(noteCount);
  await waitUntil(() => expectNoteCount(2));

  await app.pressLabel('Back');

  await waitUntil(() => expectNoteCount(1));
});

test('quick add creates a note and opens it', async () => {
  await app.pressLabel('Quick add');
  await app.pressText('Note');
  await app.fillField('What do you want to add?', 'Ideas for tomorrow');
  await app.pressText('Add');

  expect((await app.findByLabelText('Title')).props.value).toBe('Ideas for tomorrow');
});

test('ticking a checkbox in the preview saves it without loading the page again', async () => {
  await app.pressText('Plan');
  const { source } = (await app.findByTestId('web-view')).props;

  await pressInPreview(app, 'aria-label="Sign"');

  await waitForDocuments(member, 'notes', [{ bodyMd: 'First\n\n- [x] Sign' }]);
  expect(app.getByTestId('web-view').props.source).toBe(source);
});

test('the preview’s page may request nothing and go nowhere', async () => {
  await app.pressText('Plan');
  const { source, onShouldStartLoadWithRequest } = (await app.findByTestId('web-view')).props;

  expect(source.html).toContain(`content="default-src 'none'; img-src data:;`);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('a remote edit merges into the open editor', async () => {
  await editPlan();
  app.device.setOnline(false);
  await app.fillField('Note text', 'First, typed here\n\n- [ ] Sign');

  await addNote(member, { ...PLAN, bodyMd: 'First\n\n- [ ] Sign elsewhere' }, 'plan');
  app.device.setOnline(true);

  await waitUntil(() => expect(getBodyText(app)).toBe('First, typed here\n\n- [ ] Sign elsewhere'));
});

test('autocomplete finds an accented title and completes the link', async () => {
  await addNote(member, { title: 'Canción' });
  await editPlan();
  await app.fillField('Note text', `${PLAN.bodyMd} [[cancio`);

  await app.pressLabel('Canción');

  await waitUntil(() => expect(getBodyText(app)).toBe(`${PLAN.bodyMd} [[Canción]]`));
});

test('undo reverts a toolbar command', async () => {
  await editPlan();
  await app.pressLabel('List');
  await waitForBodyText('First\n\n- Sign');

  await app.pressLabel('Undo');

  await waitUntil(() => expect(getBodyText(app)).toBe(PLAN.bodyMd));
});

test('another note’s title is refused beside the field', async () => {
  await addNote(member, { title: 'Budget' });
  await editPlan();

  await app.fillField('Title', 'BUDGET');

  expect(await app.findByText('Another note already has this title.')).toBeTruthy();
});

test('a link that arrives after a rename is rewritten', async () => {
  await editPlan();
  await app.fillField('Title', 'Roadmap');
  fireEvent(app.getByLabelText('Title'), 'blur');

  await addNote(member, { title: 'Late', bodyMd: '[[Plan]]' });

  await waitUntil(async () =>
    expect(await server.listDocuments(`users/${member.uid}/notes`)).toContainEqual(
      expect.objectContaining({ bodyMd: '[[Roadmap]]' }),
    ),
  );
});

test('text over the limit is reported, and is still there after a restart', async () => {
  const longText = `${'x'.repeat(1999)}\n`.repeat(MAX_NOTE_LENGTH / 2000) + 'extra';
  await editPlan();
  await app.fillField('Note text', longText);
  await app.findByText(/The limit is 200,000 characters and this is 5 over/);
  await waitUntil(async () =>
    expect(await app.device.storage.getAllKeys()).toContainEqual(
      expect.stringContaining('overflowDrafts'),
    ),
  );

  const restartedApp = await app.restart();
  await editPlan(restartedApp);

  await waitUntil(() => expect(getBodyText(restartedApp) === longText).toBe(true));
});
