import { createAsker, listCitedTitles } from '../support/assistant.js';
import { setUpServer } from '../support/server.js';

const TRASHED = { trashedAt: '2027-01-13T07:00:00.000Z' };

const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

const buildParagraph = (topic) => `The ${topic} was reviewed by the whole team. `.repeat(12).trim();
const listTexts = async () =>
  (await marta.listChunks()).flatMap(({ sentences }) => sentences.map(({ text }) => text));

/** Replaces the embedding model with one that records its inputs, and returns that record. */
function recordEmbeddings(embeddingModel, { refusedText } = {}) {
  const embeddedTexts = [];
  async function embed({ texts }) {
    if (texts.includes(refusedText)) throw new Error('The text is refused');
    embeddedTexts.push(...texts);
    return texts.map((text) => [1, text.length]);
  }
  server.context.modelClient = { embeddingModel, embed };
  return embeddedTexts;
}

describe('chunks', () => {
  test.each([
    ['notes', { bodyMd: 'The **deposit** is two months.' }],
    ['tasks', { description: 'The deposit is two months.' }],
    ['scripts', { bodyMd: '# Costs\n\nThe deposit is two months.' }],
    ['meetings', { minutesMd: 'The deposit is two months.' }],
    ['events', { location: 'The deposit is two months.' }],
    ['voiceNotes', { segments: [{ startS: 4, endS: 9, text: 'The deposit is two months.' }] }],
  ])('%s are indexed on a write and removed in Trash', async (collection, fields) => {
    const item = await marta.addItem(collection, { title: 'Lease', ...fields });
    expect(await listTexts()).toContain('The deposit is two months.');

    await marta.updateItem(item, TRASHED);
    expect(await listTexts()).toEqual([]);
  });

  test('deleting an item removes its chunks', async () => {
    await marta.deleteItem(await marta.addItem('notes', { title: 'Lease', bodyMd: 'Two months.' }));
    expect(await listTexts()).toEqual([]);
  });

  test('a task is indexed with its comments', async () => {
    const task = await marta.addItem('tasks', { title: 'Sign the lease' });
    const comment = await marta.addItem('comments', { taskId: task.id, body: 'Ask the notary.' });
    expect(await listTexts()).toEqual(['Sign the lease', 'Ask the notary.']);

    await marta.deleteItem(comment);
    expect(await listTexts()).toEqual(['Sign the lease']);
  });

  test('the notes of a notebook follow it into Trash and back', async () => {
    const notebook = await marta.addItem('notebooks', { name: 'Lisbon' });
    await marta.addItem('notes', { notebookId: notebook.id, title: 'Lease' });

    await marta.updateItem(notebook, TRASHED);
    expect(await listTexts()).toEqual([]);
    await marta.updateItem(notebook, { trashedAt: null });
    expect(await listTexts()).toEqual(['Lease']);
  });

  test('a note of more chunks than one transaction writes is indexed whole', async () => {
    const bodyMd = Array.from({ length: 230 }, (_, index) => `# Room ${index}\n\nText.`).join(
      '\n\n',
    );
    await marta.addItem('notes', { title: 'Rooms', bodyMd });
    expect(await marta.listChunks()).toHaveLength(230);
  });

  test('a renamed note is no longer found by its former title', async () => {
    const note = await marta.addItem('notes', { title: 'Lisbon', bodyMd: 'Two months.' });
    await marta.updateItem(note, { title: 'Porto' });
    expect(Object.keys((await marta.listChunks())[0].terms).sort()).toEqual([
      'month',
      'port',
      'two',
    ]);
  });
});

describe('embeddings', () => {
  const bodyMd = ['budget', 'lease', 'hiring'].map(buildParagraph).join('\n\n');

  test('typing embeds only the chunk that changed', async () => {
    const embeddedTexts = recordEmbeddings('first');
    const note = await marta.addItem('notes', { title: 'Plan', bodyMd });
    await server.runJob('embedChunks');
    expect(embeddedTexts.splice(0)).toHaveLength(3);

    await marta.updateItem(note, { title: 'Plan B', bodyMd: `Urgent. ${bodyMd}` });
    await server.runJob('embedChunks');
    expect(embeddedTexts).toEqual([expect.stringMatching(/^Urgent/)]);
  });

  test('changing the model embeds every chunk again', async () => {
    recordEmbeddings('first');
    await marta.addItem('notes', { title: 'Plan', bodyMd });
    await server.runJob('embedChunks');

    recordEmbeddings('second');
    await server.runJob('embedChunks');
    const models = (await marta.listChunks()).map(({ embeddingModel }) => embeddingModel);
    expect(models).toEqual(['second', 'second', 'second']);
  });

  test('a text that the server refuses does not hold back the others', async () => {
    recordEmbeddings('first', { refusedText: 'Refused' });
    for (const title of ['Refused', 'Accepted']) await marta.addItem('notes', { title });
    await server.runJob('embedChunks');

    const embeddedChunks = (await marta.listChunks()).filter(({ embedding }) => embedding);
    expect(embeddedChunks.map(({ title }) => title)).toEqual(['Accepted']);
  });

  test('a question is answered by its words when the embedding server fails', async () => {
    recordEmbeddings('first', { refusedText: 'How much is the deposit?' });
    await marta.addItem('notes', { title: 'Lease', bodyMd: 'The deposit is two months.' });
    await server.runJob('embedChunks');
    expect(listCitedTitles(await marta.ask('How much is the deposit?'))).toEqual(['Lease']);
  });
});

describe('with the sentence encoder', () => {
  beforeEach(async () => {
    const segments = [
      { startS: 42, endS: 50, text: 'We should hire two more software engineers this spring.' },
    ];
    await marta.addItem('voiceNotes', { title: 'Thoughts', segments });
    await marta.addItem('notes', {
      title: 'Dinner',
      bodyMd: 'The restaurant serves fish and good wine.',
    });
    await server.runJob('embedChunks');
  });

  test('a recording is related to a query that shares no word with it', async () => {
    const { items } = await marta.callFunction('findRelatedItems', {
      query: 'recruiting developers',
    });
    expect(items).toMatchObject([{ collection: 'voiceNotes', title: 'Thoughts', startS: 42 }]);
  });

  test('a question is answered from a source that shares no word with it', async () => {
    expect(listCitedTitles(await marta.ask('Are we recruiting developers?'))).toEqual(['Thoughts']);
  });

  test('an unrelated question has no answer', async () => {
    expect(await marta.ask('How tall is Mount Everest?')).toMatchObject({
      notice: 'no_support',
      citations: [],
    });
  });
});
