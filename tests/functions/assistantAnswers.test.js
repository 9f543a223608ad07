import { createAsker, listCitedTitles } from '../support/assistant.js';
import { buildChatReply, listModelRequests, scriptModelReplies } from '../support/models.js';
import { setUpServer } from '../support/server.js';

const LEASE_NOTE = {
  title: 'Lisbon lease',
  bodyMd:
    'The landlord is Rui Costa. The deposit is two months. The rent is 2,400 euros. Parking is extra.',
};

const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
});

describe('the built-in engine', () => {
  test.each(['How much is the deposit?', 'What is due this week?', 'Summarize my last meeting'])(
    'says that there is nothing to search in an empty account for "%s"',
    async (text) => {
      expect((await marta.ask(text)).notice).toBe('no_content');
    },
  );

  test('quotes the best sentence and cites its note', async () => {
    const note = await marta.addItem('notes', LEASE_NOTE);
    expect(await marta.ask('How much is the deposit in Lisbon?')).toMatchObject({
      statements: [{ text: 'The deposit is two months.', citationIndexes: [0] }],
      citations: [{ ...note, title: 'Lisbon lease' }],
    });
  });

  test('finds Spanish inflections typed without accents', async () => {
    await marta.addItem('notes', {
      title: 'Cierre',
      bodyMd: 'Hace sol. La facturación subió un 12 %.',
    });
    expect((await marta.ask('cuanto subio la facturacion')).content).toBe(
      'La facturación subió un 12 %.',
    );
  });

  test('cites a recording at the timestamp of the quoted sentence', async () => {
    const segments = [
      { startS: 0, endS: 5, text: 'Good morning.' },
      { startS: 252, endS: 260, text: 'They accept a break clause.' },
    ];
    await marta.addItem('voiceNotes', { title: 'Call', segments });
    expect((await marta.ask('Is there a break clause?')).citations).toMatchObject([
      { startS: 252 },
    ]);
  });

  test('says so when nothing supports an answer', async () => {
    await marta.addItem('notes', LEASE_NOTE);
    expect(await marta.ask('What is the wifi password?')).toMatchObject({
      notice: 'no_support',
      statements: [],
    });
  });

  test('ranks signed minutes above a draft, and labels them', async () => {
    await marta.addItem('meetings', { title: 'Draft', minutesMd: 'The budget is 50,000.' });
    const minutesMd = 'After a long debate the board set the budget at 40,000.';
    await marta.addItem('meetings', { title: 'Board', status: 'signed', minutesMd });
    expect((await marta.ask('What is the budget?')).citations[0]).toMatchObject({
      title: 'Board',
      isSigned: true,
    });
  });

  test('does not label the agenda of a signed meeting', async () => {
    await marta.addItem('meetings', {
      title: 'Board',
      status: 'signed',
      agendaMd: 'Raise the budget.',
    });
    expect((await marta.ask('What is the budget?')).citations).toMatchObject([{ isSigned: false }]);
  });
});

describe('a follow-up', () => {
  beforeEach(async () => {
    await marta.addItem('notes', LEASE_NOTE);
    await marta.addItem('notes', { title: 'Porto', bodyMd: 'The rent is 900 euros.' });
    await marta.ask('Who is the landlord in Lisbon?');
  });

  test('prefers the source of the turn before it', async () => {
    expect((await marta.ask('And the rent?')).statements[0].text).toBe('The rent is 2,400 euros.');
  });

  test('with no terms of its own quotes a sentence that is new', async () => {
    const reply = await marta.ask('Tell me more');
    expect(listCitedTitles(reply)).toEqual(['Lisbon lease']);
    expect(reply.content).not.toContain('Rui Costa');
  });

  test('can change the subject', async () => {
    expect(listCitedTitles(await marta.ask('And in Porto?'))).toEqual(['Porto']);
  });

  test('summarizes the cited item', async () => {
    expect((await marta.ask('Summarize it')).summaryTitle).toBe('Lisbon lease');
  });

  test('reaches the model with the earlier turn', async () => {
    await scriptModelReplies(marta.uid, 'chat', [buildChatReply({ statements: [] })]);
    await marta.ask('And the rent?');
    const [{ messages }] = await listModelRequests(marta.uid, 'chat');
    expect(JSON.parse(messages[1].content).conversation).toEqual([
      { request: 'Who is the landlord in Lisbon?', answer: 'The landlord is Rui Costa.' },
    ]);
  });
});

describe('a chat model', () => {
  async function askWithReply(reply) {
    await marta.addItem('notes', LEASE_NOTE);
    await scriptModelReplies(marta.uid, 'chat', [reply]);
    return marta.ask('How much is the deposit?');
  }

  test('writes the answer, less what cites no retrieved source', async () => {
    const statements = [
      { text: 'It is two months of rent.', sourceIds: [1, 7] },
      { text: 'It is paid in gold.', sourceIds: [0, 9] },
    ];
    expect(await askWithReply(buildChatReply({ statements }))).toMatchObject({
      isQuoted: false,
      statements: [{ text: 'It is two months of rent.', citationIndexes: [0] }],
      citations: [{ title: 'Lisbon lease' }],
    });
  });

  test('can say that the sources hold no answer', async () => {
    expect((await askWithReply(buildChatReply({ statements: [] }))).notice).toBe('no_support');
  });

  test.each([
    ['fails', { status: 500, body: 'error' }],
    ['breaks the schema', buildChatReply({ answer: 'Two' })],
    ['cites nothing', buildChatReply({ statements: [{ text: 'Gold.', sourceIds: [] }] })],
  ])('that %s is replaced by the built-in engine', async (_, reply) => {
    expect(await askWithReply(reply)).toMatchObject({
      isQuoted: true,
      content: 'The deposit is two months.',
    });
  });
});

describe('a summary', () => {
  const agreements = { first: { text: 'Sign only with a break clause.', position: 1 } };

  test('is of the note with that title, not of one that mentions it', async () => {
    await marta.addItem('notes', {
      title: 'Diary',
      bodyMd: 'Lisbon lease, Lisbon lease, Lisbon lease.',
    });
    await marta.addItem('notes', LEASE_NOTE);
    expect(listCitedTitles(await marta.ask('Summarize the note Lisbon lease'))).toEqual([
      'Lisbon lease',
    ]);
  });

  test.each(['Summarize my last meeting', 'Resume la reunión de ayer'])(
    '"%s" lists the agreements',
    async (text) => {
      await marta.addItem('meetings', { title: 'Kick-off', agendaMd: 'Welcome.', agreements });
      await marta.addItem('meetings', {
        title: 'Later',
        startAt: '2027-01-20',
        endAt: '2027-01-21',
      });
      expect((await marta.ask(text)).statements).toMatchObject([
        { text: agreements.first.text, section: 'agreements' },
      ]);
    },
  );

  test('of a recording cites its timestamps', async () => {
    await marta.addItem('voiceNotes', {
      title: 'Call',
      segments: [{ startS: 12, endS: 15, text: 'They accept.' }],
    });
    expect((await marta.ask('Summarize my last recording')).citations).toMatchObject([
      { startS: 12 },
    ]);
  });

  test('of a recording does not repeat a sentence of its stored summary', async () => {
    await marta.addItem('voiceNotes', {
      title: 'Call',
      segments: [{ startS: 12, endS: 15, text: 'They accept.' }],
      summary: 'They accept.',
    });
    expect((await marta.ask('Summarize my last recording')).content).toBe('They accept.');
  });

  test('of a day lists its meetings with their agreements', async () => {
    await marta.addItem('meetings', { title: 'Kick-off', agreements });
    expect(await marta.ask('Summarize yesterday')).toMatchObject({
      content: agreements.first.text,
      schedule: { counts: { meetings: 1 } },
    });
  });

  test('of an item that does not exist says so', async () => {
    await marta.addItem('notes', LEASE_NOTE);
    expect((await marta.ask('Summarize the hiring plan')).notice).toBe('no_item');
  });
});
