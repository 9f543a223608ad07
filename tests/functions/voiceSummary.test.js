import { hashCorrections, isSummaryOutdated } from '../../functions/domain/voice/summaryState.js';
import { getSegmentKey } from '../../functions/domain/voice/transcript.js';
import { buildChatReply, listModelRequests, scriptModelReplies } from '../support/models.js';
import { buildRejection, setUpServer } from '../support/server.js';
import { AUDIO, SERVER_ERROR, setUpVoicePipeline } from '../support/voicePipeline.js';

const server = setUpServer();
const { member, runJobs, processNote, scriptTranscription, writeWithTrigger } =
  setUpVoicePipeline(server);

const TEXTS = ['El alquiler de la oficina sube en marzo.', 'Vale.', 'Hay que enviar el plano.'];

test('quotes key sentences in the recording’s language when the chat model fails', async () => {
  await scriptTranscription(...TEXTS);

  expect(await (await processNote(AUDIO, 'es')).read()).toMatchObject({
    summary: TEXTS[0],
    summarySource: 'key_sentences',
    proposals: [{ kind: 'key_point' }, { kind: 'action_item', text: 'Enviar el plano' }],
  });
});

test('asks the chat model in the recording’s language, and keeps items with a real segment', async () => {
  await scriptTranscription(...TEXTS);
  const items = [2, 7].map((segmentIndex) => ({
    kind: 'action_item',
    text: `Tarea ${segmentIndex}`,
    segmentIndex,
  }));
  await scriptModelReplies(member.uid, 'chat', [
    buildChatReply({ summary: 'Sube el alquiler.', items }),
  ]);

  const note = await (await processNote(AUDIO, 'es')).read();

  expect(note).toMatchObject({
    summary: 'Sube el alquiler.',
    summarySource: 'model',
    proposals: [{ text: 'Tarea 2', startS: note.segments[2].startS }],
  });
  expect((await listModelRequests(member.uid, 'chat'))[0].messages[0].content).toContain(
    'Write in Spanish',
  );
});

async function correctSegment(note, index, text) {
  const key = getSegmentKey((await note.read()).segments[index]);
  await writeWithTrigger(note, () => note.noteReference.update(`corrections.${key}`, text));
}

describe('key sentences', () => {
  let note;
  beforeEach(async () => {
    await scriptTranscription(...TEXTS);
    note = await processNote(AUDIO, 'es');
  });

  test('follow a correction, and the model’s transcript stays', async () => {
    await correctSegment(note, 0, 'El alquiler de la oficina sube en mayo.');

    expect(await note.read()).toMatchObject({
      summary: 'El alquiler de la oficina sube en mayo.',
      segments: TEXTS.map((text) => ({ text })),
    });
  });

  test('a corrected proposal keeps its ID', async () => {
    const { id } = (await note.read()).proposals.at(-1);
    await correctSegment(note, 2, 'Hay que enviar los planos.');

    expect((await note.read()).proposals.at(-1)).toMatchObject({ id, text: 'Enviar los planos' });
  });

  test('transcribing again keeps the IDs of the proposals', async () => {
    await correctSegment(note, 2, 'Hay que enviar los planos.');
    const { id } = (await note.read()).proposals.at(-1);
    await scriptTranscription(...TEXTS);
    await note.call('transcribeAgain', { lang: 'es' });
    await runJobs();

    const voiceNote = await note.read();
    expect(voiceNote.proposals.at(-1)).toMatchObject({ id, text: 'Enviar el plano' });
    expect(isSummaryOutdated(voiceNote)).toBe(false);
  });
});

describe('a chat summary after a correction', () => {
  const CORRECTION = 'El alquiler de la oficina sube en mayo.';
  const scriptChat = (reply) => scriptModelReplies(member.uid, 'chat', [reply]);
  const scriptSummary = (summary) => scriptChat(buildChatReply({ summary, items: [] }));

  let note;
  let correctionsHash;
  const summarizeAgain = () => note.call('summarizeAgain', { correctionsHash });

  beforeEach(async () => {
    await scriptTranscription(...TEXTS);
    await scriptSummary('Sube en marzo.');
    note = await processNote(AUDIO, 'es');
    await scriptSummary('Sube en mayo.');
    await correctSegment(note, 0, CORRECTION);
    correctionsHash = hashCorrections(await note.read());
  });

  async function expectOutdatedSummary() {
    const voiceNote = await note.read();
    expect([voiceNote.summary, isSummaryOutdated(voiceNote)]).toEqual(['Sube en marzo.', true]);
  }

  test('stays until the member asks', expectOutdatedSummary);

  test('is current again when the correction is undone', async () => {
    await correctSegment(note, 0, TEXTS[0]);

    expect(isSummaryOutdated(await note.read())).toBe(false);
  });

  test('is made again from the corrected text, once', async () => {
    await summarizeAgain();
    await summarizeAgain();

    expect((await note.read()).summary).toBe('Sube en mayo.');
    expect(await listModelRequests(member.uid, 'chat')).toMatchObject([
      { messages: [{}, { content: expect.stringContaining(CORRECTION) }] },
    ]);
  });

  test('stays when the chat model fails', async () => {
    await scriptChat(SERVER_ERROR);

    await expect(summarizeAgain()).rejects.toMatchObject(buildRejection('summary_failed'));
    await expectOutdatedSummary();
  });

  test('is refused when the server has other corrections than the caller', async () => {
    await correctSegment(note, 1, 'De acuerdo.');

    await expect(summarizeAgain()).rejects.toMatchObject(buildRejection('corrections_syncing'));
  });

  test('stays outdated when a correction arrives during the request', async () => {
    const { modelClient } = server.context;
    const { chat } = modelClient;
    modelClient.chat = async (request) => {
      await correctSegment(note, 1, 'De acuerdo.');
      return chat(request);
    };
    await summarizeAgain();

    await expectOutdatedSummary();
  });
});
