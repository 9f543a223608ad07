import { CALLABLES } from '../../functions/src/features.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const protectedNames = Object.keys(CALLABLES).filter((name) => CALLABLES[name].access !== 'public');

describe.each(protectedNames)('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    await expect(server.callFunction(name, null)).rejects.toMatchObject(
      buildRejection('unauthenticated'),
    );
  });

  test('refuses an account with no profile', async () => {
    await expect(server.callFunction(name, null, { uid: 'self-registered' })).rejects.toMatchObject(
      buildRejection('permission_denied'),
    );
  });

  test('refuses a revoked admin', async () => {
    const { uid } = await createMember(server.context, { role: 'admin' });
    await server.context.db.doc(`users/${uid}`).update({ status: 'revoked' });

    await expect(server.callFunction(name, null, { uid })).rejects.toMatchObject(
      buildRejection('permission_denied'),
    );
  });
});

test('input that does not match the schema is refused', async () => {
  await expect(server.callFunction('requestCode', { email: 'marta' })).rejects.toMatchObject(
    buildRejection('invalid_input'),
  );
});
