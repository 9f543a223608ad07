import { HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { consumeCode, issueCode } from '../../functions/src/auth/codes.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const INVALID_CODE = buildRejection('invalid_code');
const RATE_LIMITED = buildRejection('rate_limited');

let member;
beforeEach(async () => {
  member = await createMember(server.context);
});

async function receiveCode(email = member.email) {
  await server.callFunction('requestCode', { email });
  await server.runJob('retryQueuedMail');
  return server.sentMail.at(-1).text.match(/\d{6}/)[0];
}

const verifyCode = (code, email = member.email) =>
  server.callFunction('verifyCode', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const setStatus = (status) => server.context.db.doc(`users/${member.uid}`).update({ status });

async function repeatAction(count, runAction) {
  for (let index = 0; index < count; index += 1) await runAction(index);
}

test('the emailed code returns a token for the member', async () => {
  const { token } = await verifyCode(await receiveCode());

  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid).toBe(member.uid);
});

test('case and spaces in the address do not matter', async () => {
  const typedEmail = `  ${member.email.toUpperCase()} `;

  await expect(verifyCode(await receiveCode(typedEmail), typedEmail)).resolves.toHaveProperty(
    'token',
  );
});

test('the mail is in the language of the member', async () => {
  const { email } = await createMember(server.context, { locale: 'es' });

  await receiveCode(email);

  expect(server.sentMail[0].subject).toBe('Tu código para entrar en Pauta');
});

test('neither the code nor the address is stored', async () => {
  const code = await receiveCode();

  for (const collection of ['codes', 'mailQueue', 'rateLimits']) {
    const { docs } = await server.context.db.collection(collection).get();
    const storedValues = docs.flatMap((snapshot) => [
      snapshot.id,
      ...Object.values(snapshot.data()),
    ]);
    expect(storedValues).not.toContain(code);
    expect(JSON.stringify(storedValues)).not.toContain(member.email);
  }
});

test('a code works once', async () => {
  const code = await receiveCode();
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code works until the last second of its 10 minutes', async () => {
  const code = await receiveCode();
  server.advanceClock(10 * MINUTE_MS - 1000);

  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode();
  server.advanceClock(10 * MINUTE_MS);

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('the fifth attempt can succeed', async () => {
  const code = await receiveCode();
  await repeatAction(4, () => verifyCode(getWrongCode(code)).catch(() => {}));

  await expect(verifyCode(code)).resolves.toHaveProperty('token');
});

test('five concurrent wrong guesses use all the attempts', async () => {
  const scope = { email: member.email, purpose: 'sign_in' };
  const code = await issueCode(server.context, scope);
  await Promise.all(
    Array.from({ length: 5 }, () => consumeCode(server.context, scope, getWrongCode(code))),
  );

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code issued for another purpose does not sign in', async () => {
  const code = await issueCode(server.context, { email: member.email, purpose: 'sign_minutes' });

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test('a member revoked after receiving a code cannot use it', async () => {
  const code = await receiveCode();
  await setStatus('revoked');

  await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
});

test.each(['revoked', 'deleted'])(
  'a %s member gets the usual reply and no mail',
  async (status) => {
    await setStatus(status);

    await expect(server.callFunction('requestCode', { email: member.email })).resolves.toEqual({});
    await server.runJob('retryQueuedMail');
    expect(server.sentMail).toEqual([]);
  },
);

test('an unknown address gets the usual reply and no mail', async () => {
  await expect(
    server.callFunction('requestCode', { email: 'nobody@example.com' }),
  ).resolves.toEqual({});
  await server.runJob('retryQueuedMail');
  expect(server.sentMail).toEqual([]);
});

test('an address gets five codes an hour, whoever asks', async () => {
  const requestCode = (index) =>
    server.callFunction('requestCode', { email: member.email }, { address: `caller-${index}` });
  await repeatAction(5, requestCode);

  await expect(requestCode(5)).rejects.toMatchObject(RATE_LIMITED);
  server.advanceClock(HOUR_MS);
  await expect(requestCode(6)).resolves.toEqual({});
});

test('a caller gets 60 requests an hour, whatever it prepends to X-Forwarded-For', async () => {
  const requestCode = (index) =>
    server.callFunction(
      'requestCode',
      { email: `user-${index}@example.com` },
      { address: `forged-${index}, peer` },
    );
  await repeatAction(60, requestCode);

  await expect(requestCode(60)).rejects.toMatchObject(RATE_LIMITED);
});
