import { createAsker } from '../support/assistant.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

const listMessages = async () =>
  (await server.context.db.collection(`users/${marta.uid}/chatMessages`).get()).docs.map(
    (message) => message.data(),
  );

describe('the thread', () => {
  const COMMAND = 'create task call supplier tomorrow';
  const resolveAction = (reply, status) =>
    marta.callFunction('resolveAssistantAction', { messageId: reply.id, status });
  const getActionStatus = async () =>
    (await listMessages()).find(({ role }) => role === 'assistant').actionStatus;

  test('a command proposes a task and creates nothing', async () => {
    expect(await marta.ask(COMMAND)).toMatchObject({
      actionStatus: 'pending',
      intent: { collection: 'tasks', fields: { title: 'Call supplier', date: '2027-01-14' } },
    });
    expect((await server.context.db.collection(`users/${marta.uid}/tasks`).get()).empty).toBe(true);
  });

  test('a confirmed card is reopened by neither a retry nor a dismissal', async () => {
    const reply = await marta.ask(COMMAND, { messageId: 'first' });
    await resolveAction(reply, 'confirmed');
    await marta.ask(COMMAND, { messageId: 'first' });
    await resolveAction(reply, 'dismissed');
    expect(await listMessages()).toHaveLength(2);
    expect(await getActionStatus()).toBe('confirmed');
  });

  test('another member cannot resolve a card', async () => {
    const { id: messageId } = await marta.ask(COMMAND);
    const jon = await createAsker(server);
    await expect(
      jon.callFunction('resolveAssistantAction', { messageId, status: 'dismissed' }),
    ).rejects.toMatchObject(buildRejection('message_not_found'));
  });

  test('clearing deletes every message', async () => {
    await marta.ask(COMMAND);
    await marta.callFunction('clearAssistantMessages', null);
    expect(await listMessages()).toEqual([]);
  });

  test('an unknown time zone is refused', async () => {
    await expect(marta.ask('Hello', { timeZone: 'Mars/Olympus' })).rejects.toMatchObject(
      buildRejection('invalid_input'),
    );
  });
});
