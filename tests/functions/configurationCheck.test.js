import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer.js';
import { answerConfigurationCheck } from '../../functions/src/operator/configurationCheck.js';
import { runOperatorCommand } from '../../functions/src/operator/runOperatorCommand.js';
import { setUpOrg } from '../support/access.js';
import { PORTS } from '../support/emulators.js';
import { buildChatReply, buildTranscriptionReply, scriptModelReplies } from '../support/models.js';
import { setUpServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpServer();
setUpOrg(server);

const MODEL_REPLIES = {
  transcription: buildTranscriptionReply(''),
  embedding: { body: { data: [{ index: 0, embedding: [1, 0, 0] }] } },
  chat: buildChatReply({ word: 'ready' }),
};

/** Runs the command and the trigger that answers it. Resolves to `{ hasPassed, report }`. */
async function runCheck(modelReplies = MODEL_REPLIES) {
  const { context } = server;
  for (const [endpoint, reply] of Object.entries(modelReplies))
    await scriptModelReplies('configuration-check', endpoint, [reply]);
  const commandArguments = ['check', '--project', 'demo', '--email', 'operator@example.com'];
  const outcome = runOperatorCommand(commandArguments, () => context).then(
    (report) => ({ hasPassed: true, report }),
    (error) => ({ hasPassed: false, report: error.message }),
  );
  const reference = await waitUntil(
    async () => (await context.db.collection('configurationChecks').get()).docs[0].ref,
  );
  await answerConfigurationCheck(context, reference);
  return outcome;
}

/** The local media server checks no signature, so it passes for a public bucket. */
function refuseUnsignedReads() {
  const sendRequest = globalThis.fetch;
  const isUnsigned = (url) => String(url).endsWith('/export');
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) =>
      isUnsigned(url) ? new Response(null, { status: 403 }) : sendRequest(url, options),
    );
}

/** The Admin SDK cannot read the emulator's project configuration. */
function setEnumerationProtection(enableImprovedEmailPrivacy) {
  jest
    .spyOn(server.context.auth.projectConfigManager(), 'getProjectConfig')
    .mockResolvedValue({ emailPrivacyConfig: { enableImprovedEmailPrivacy } });
}

afterEach(() => jest.restoreAllMocks());

test('a working deployment passes, and sends the test mail', async () => {
  refuseUnsignedReads();
  setEnumerationProtection(true);

  const { hasPassed, report } = await runCheck();

  expect(report).toContain('ok    Embeddings and vector index: 3 dimensions');
  expect({ hasPassed, report }).toMatchObject({ hasPassed: true });
  expect(server.sentMail).toMatchObject([{ to: 'operator@example.com' }]);
});

test('each faulty service is named with its cause', async () => {
  setEnumerationProtection(false);
  // The local SMTP server offers no TLS.
  server.context.mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${PORTS.smtp}`,
    fromAddress: 'pauta@example.com',
    requireTls: true,
  });

  const { hasPassed, report } = await runCheck({
    ...MODEL_REPLIES,
    transcription: { status: 401 },
  });

  expect(hasPassed).toBe(false);
  expect(report.split('\n').filter((line) => line.startsWith('FAIL'))).toEqual([
    expect.stringContaining('Email enumeration protection'),
    expect.stringContaining('SMTP'),
    'FAIL  Object storage: The bucket is publicly readable',
    'FAIL  ffmpeg and transcription: The model server answered with status 401',
  ]);
});
