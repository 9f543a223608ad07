import { z } from 'zod';
import { runCallable } from '../../functions/src/callables/runCallable.js';
import { CALLABLES } from '../../functions/src/features.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const limitedNames = Object.keys(CALLABLES).filter((name) => CALLABLES[name].rateLimits);

test.each(limitedNames)('%s refuses the call after its lowest rate limit', async (name) => {
  const { uid, email } = await createMember(server.context, { role: 'admin' });
  const handle = jest.fn();
  const callable = { ...CALLABLES[name], name, schema: z.any(), handle };
  const request = { data: { email }, auth: { uid }, rawRequest: { headers: {}, ip: 'caller' } };
  const maxCount = Math.min(...callable.rateLimits.map((limit) => limit.maxCount));
  for (let index = 0; index < maxCount; index += 1)
    await runCallable(server.context, callable, request);

  await expect(runCallable(server.context, callable, request)).rejects.toMatchObject(
    buildRejection('rate_limited'),
  );
  expect(handle).toHaveBeenCalledTimes(maxCount);
});
