import { randomUUID } from 'node:crypto';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { addDays, fromLocalDateTime, toLocalDateTime } from '../../functions/domain/dates';
import { launchSignedIn, server } from '../support/app/launchApp';
import { buildTranscriptionReply, scriptModelReplies } from '../support/models';
import { waitUntil } from '../support/waitUntil';

const TIME_ZONE = 'Europe/Madrid';
const INPUT_LABEL = 'Ask or dictate';

const listDocuments = (member, path) => server.listDocuments(`users/${member.uid}/${path}`);
const listChunks = (member) => listDocuments(member, 'assistant/index/contentChunks');

async function openAssistant(member) {
  const app = await launchSignedIn(member);
  await app.pressText('Ask about your work');
  await app.findByLabelText(INPUT_LABEL);
  return app;
}

async function sendMessage(app, text) {
  await app.fillField(INPUT_LABEL, text);
  await waitFor(() => expect(app.getByLabelText('Send')).toBeEnabled());
  await app.pressLabel('Send');
}

test('an answer quotes its source, and the citation opens it', async () => {
  const member = await server.createMember();
  const task = { projectId: 'inbox', status: 'todo', position: 1, title: 'Sign the lease' };
  await server.addDocument(member, 'tasks', { ...task, description: 'The deposit is two months.' });
  const app = await openAssistant(member);
  await waitUntil(async () => expect(await listChunks(member)).toHaveLength(1));

  await sendMessage(app, 'How much is the deposit?');
  await app.findByText(/“The deposit is two months.”/);
  await app.pressText('Sign the lease');

  expect(await app.findByDisplayValue('The deposit is two months.')).toBeTruthy();
});

test('a suggestion is asked, and clearing the thread brings the suggestions back', async () => {
  const app = await openAssistant(await server.createMember());
  await app.pressText('What is due this week?');
  await app.findByText(/^There is nothing to search yet/);

  await app.pressLabel('Options for Assistant');
  await app.pressText('Clear conversation');
  await app.pressText('Clear');

  expect(await app.findByText('Summarize my day')).toBeTruthy();
});

test('a listed project opens its board', async () => {
  const member = await server.createMember();
  const projectId = await server.addDocument(member, 'projects', { name: 'Office move' });
  await server.addDocument(member, 'tasks', {
    title: 'Call movers',
    projectId,
    status: 'todo',
    position: 1,
  });
  const app = await openAssistant(member);
  await sendMessage(app, 'What projects do I have?');
  await app.findByText('Your projects');

  await app.pressText('Office move');

  expect(await app.findByText('Call movers')).toBeTruthy();
});

test('offline, the input and the microphone are disabled', async () => {
  const app = await openAssistant(await server.createMember());
  app.device.setOnline(false);

  expect(await app.findByPlaceholderText('Go online to ask')).toBeDisabled();
  expect(app.getByLabelText('Dictate')).toBeDisabled();
});

describe('a confirm card', () => {
  test('creates the edited task once, however often it is pressed', async () => {
    const member = await server.createMember();
    const app = await openAssistant(member);
    await sendMessage(app, 'create task call supplier');
    await app.pressText('Edit');
    await app.fillField('Title', 'Call the notary');
    await app.pressText('Save');
    await app.findByText('Call the notary');

    const confirmButton = app.getByText('Confirm');
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);

    await waitUntil(async () => {
      expect(await listDocuments(member, 'chatMessages')).toContainEqual(
        expect.objectContaining({ actionStatus: 'confirmed' }),
      );
      expect(await listDocuments(member, 'tasks')).toMatchObject([{ title: 'Call the notary' }]);
    });
  });

  test('puts the task in the project that the command names', async () => {
    const member = await server.createMember();
    const projectId = await server.addDocument(member, 'projects', { name: 'Office move' });
    const app = await openAssistant(member);
    await sendMessage(app, 'Create task call movers in office move');
    await app.findByText('Call movers');
    await app.pressText('Confirm');

    await waitUntil(async () =>
      expect(await listDocuments(member, 'tasks')).toMatchObject([
        { title: 'Call movers', projectId },
      ]),
    );
  });

  test('creates nothing when it is dismissed', async () => {
    const member = await server.createMember();
    const app = await openAssistant(member);
    await sendMessage(app, 'create task call supplier');
    await app.pressText('Dismiss');

    await app.findByText('Dismissed');
    expect(app.queryByText('Confirm')).toBeNull();
    expect(await listDocuments(member, 'tasks')).toEqual([]);
  });

  test('of a meeting resolves attendees, warns of a clash and invites nobody by itself', async () => {
    const org = { id: randomUUID(), name: 'Example Studio' };
    const member = await server.createMember({ org });
    const jon = await server.createMember({ org, displayName: 'Jon Larrea' });
    const date = addDays(toLocalDateTime(Date.now(), TIME_ZONE).date, 5);
    const [startAt, endAt] = ['10:30', '11:30'].map((time) =>
      fromLocalDateTime({ date, time }, TIME_ZONE),
    );
    await server.addDocument(member, 'events', {
      title: 'Dentist',
      startAt,
      endAt,
      timeZone: TIME_ZONE,
    });
    const app = await openAssistant(member);

    await sendMessage(app, `Schedule a meeting with Jon and Zoe on ${date} at 10 about the lease`);
    await app.findByText('Jon Larrea');
    await app.findByText('Clashes with Dentist');
    await app.findByText(/“Zoe” isn’t in the directory/);
    await app.pressText('Confirm');
    await app.findByText('Created. Open it to send the invitations.');

    await waitUntil(async () => {
      const meetings = (await server.listDocuments('meetings')).filter(
        ({ orgId }) => orgId === org.id,
      );
      expect(meetings).toMatchObject([
        {
          title: 'Lease',
          attendeeIds: [member.uid],
          invitees: { [jon.uid]: { email: jon.email } },
        },
      ]);
    });
  });
});

describe('dictation', () => {
  async function startSpeaking(app) {
    await app.pressLabel('Dictate');
    await app.findByText('Listening…');
    app.device.microphone.speak(2);
  }

  test('that is cancelled leaves no audio', async () => {
    const app = await openAssistant(await server.createMember());
    await startSpeaking(app);
    await app.pressLabel('Cancel dictation');

    await waitFor(() => expect(app.device.audioFiles.files.size).toBe(0));
    expect(app.device.microphone.isRecording).toBe(false);
  });

  test('with no speech says so and keeps the typed text', async () => {
    const member = await server.createMember();
    await scriptModelReplies(member.uid, 'transcription', [
      buildTranscriptionReply('[BLANK_AUDIO]'),
    ]);
    const app = await openAssistant(member);
    await app.fillField(INPUT_LABEL, 'Create task');
    await startSpeaking(app);
    await app.pressLabel('Finish dictating');

    await app.findByText('No speech detected. Try again.');
    expect(app.getByDisplayValue('Create task')).toBeTruthy();
  });

  test('without the permission leads to the phone’s settings', async () => {
    const app = await openAssistant(await server.createMember());
    app.device.microphone.hasPermission = false;
    await app.pressLabel('Dictate');
    await app.pressText('Open Settings');

    expect(app.device.openAppSettings).toHaveBeenCalled();
  });
});

test('search shows what is related in meaning, and hands its query to the assistant', async () => {
  const member = await server.createMember();
  const bodyMd = 'We should hire two more software engineers this spring.';
  await server.addDocument(member, 'scripts', { title: 'Team talk', bodyMd });
  const app = await launchSignedIn(member);
  await waitUntil(async () => {
    await server.runJob('embedChunks');
    expect(await listChunks(member)).toMatchObject([
      { embeddingModel: server.context.modelClient.embeddingModel },
    ]);
  });

  await app.pressLabel('Search');
  await app.fillField('Search everything', 'recruiting developers');
  await app.findByText('Related in meaning');
  expect(app.getByText(bodyMd)).toBeTruthy();

  await app.pressText('Ask the assistant about this');
  expect(await app.findByText(/“We should hire/)).toBeTruthy();
});
