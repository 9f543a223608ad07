/** Input past a stated limit is refused with a message, and stays in its field. */
import { MAX_CANVAS_LENGTH } from '../../functions/domain/notes/collections';
import { createOrg, launchAdmin } from '../support/app/admin';
import { addTask, openBoard } from '../support/app/board';
import { launchSignedIn, server } from '../support/app/launchApp';
import { addDraft, openMeeting } from '../support/app/meetings';
import { addNote, pressInPreview } from '../support/app/notes';
import { addReadyVoiceNote } from '../support/app/voice';
import { buildTranscriptionReply, scriptModelReplies } from '../support/models';

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

let member;

beforeEach(async () => {
  member = await server.createMember();
});

/** Types one character over `maxLength`, and resolves to the field's length once the limit is shown. */
async function typeOverLimit(app, label, maxLength, submit) {
  await app.fillField(label, 'x'.repeat(maxLength + 1));
  await submit?.();
  await app.findByText(`Use ${maxLength} characters at most.`);
  return app.getAllByLabelText(label).at(-1).props.value.length;
}

test('the description, a checklist item, a comment and the tags of a task', async () => {
  await addTask(member, { title: 'Lease', tags: createList(20, (index) => `tag${index}`) });
  const app = await launchSignedIn(member);
  await openBoard(app);
  await app.pressText('Lease');

  expect(await typeOverLimit(app, 'Description', 20_000)).toBe(20_001);
  expect(await typeOverLimit(app, 'Add an item', 500)).toBe(501);
  expect(await typeOverLimit(app, 'Add a comment', 5000)).toBe(5001);
  await app.pressText('Tags');
  expect(await app.findByText('A task can have 20 tags at most.')).toBeTruthy();
  const submitTag = () => app.submitField('Find or create a tag');
  expect(await typeOverLimit(app, 'Find or create a tag', 40, submitTag)).toBe(41);
});

test('a quick-add phrase', async () => {
  const app = await launchSignedIn(member);
  await app.pressLabel('Quick add');

  await app.fillField('What do you want to add?', 'x'.repeat(201));

  expect(await app.findByText('Use 200 characters at most.')).toBeTruthy();
  expect(app.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('the search field accepts 200 characters', async () => {
  const app = await launchSignedIn(member);

  await app.pressLabel('Search');

  expect(await app.findByLabelText('Search everything')).toHaveProp('maxLength', 200);
});

test('a message to the assistant', async () => {
  const app = await launchSignedIn(member);
  await app.pressText('Ask about your work');

  expect(await typeOverLimit(app, 'Ask or dictate', 2000)).toBe(2001);
  expect(app.getByLabelText('Send')).toBeDisabled();
});

test('a dictation ends at 60 seconds and keeps its text', async () => {
  await scriptModelReplies(member.uid, 'transcription', [buildTranscriptionReply('Call Jon')]);
  const app = await launchSignedIn(member);
  await app.pressText('Ask about your work');
  await app.pressLabel('Dictate');
  await app.findByText('Listening…');

  app.device.microphone.speak(60);

  expect(await app.findByDisplayValue(/^Call Jon/)).toBeTruthy();
  expect(app.device.microphone.isRecording).toBe(false);
});

test('the title of a note', async () => {
  await addNote(member, { title: 'Plan' });
  const app = await launchSignedIn(member);
  await app.pressText('Plan');

  expect(await typeOverLimit(app, 'Title', 200)).toBe(201);
});

test('a full drawing', async () => {
  const noteId = await addNote(member, { title: 'Plan', bodyMd: '![Drawing](canvas:full)' });
  const strokes = { first: 'x'.repeat(MAX_CANVAS_LENGTH) };
  await server.addDocument(member, 'canvases', { noteId, strokes }, 'full');
  const app = await launchSignedIn(member);
  await app.pressText('Plan');

  await pressInPreview(app, 'full');

  expect(await app.findByText(/^This drawing is full/)).toBeTruthy();
});

test('the agreements of a meeting', async () => {
  const agreements = createList(100, (position) => ({ text: 'Agreed', position }));
  await addDraft(member, { agreements: { ...agreements } });
  const app = await launchSignedIn(member);
  await openMeeting(app);

  await app.openTab(/^Agreements/);

  expect(await app.findByText('This list is full: it holds 100 at most.')).toBeTruthy();
});

test('proposals that a meeting has no room for', async () => {
  const agreements = createList(100, (position) => ({ text: 'Agreed', position }));
  const meetingId = await addDraft(member, { agreements: { ...agreements } });
  await addReadyVoiceNote(member, { meetingId, texts: ['We agreed on payment at 45 days.'] });
  const app = await launchSignedIn(member);
  await openMeeting(app);
  await app.pressText('Review 1 proposal');

  await app.pressText('Add 1 to the meeting');

  expect(await app.findByText(/^That’s more than this meeting can hold/)).toBeTruthy();
  expect(app.getByText('We agreed on payment at 45 days.')).toBeTruthy();
});

test('the addresses of an invitation', async () => {
  const { admin, domain } = await createOrg();
  const app = await launchAdmin(admin);
  await app.pressText('Invite by email');
  const text = createList(101, (index) => `a${index}@${domain}`).join('\n');

  await app.fillField('Email addresses', text);
  await app.pressText(/^Send .*invitations/);

  expect(await app.findByText('Invite up to 100 people at a time.')).toBeTruthy();
  expect(app.getByLabelText('Email addresses').props.value).toBe(text);
});
