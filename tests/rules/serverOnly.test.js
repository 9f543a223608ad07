import { ACTORS, setUpRules } from '../support/rules.js';

const rules = setUpRules();

describe.each(['codes', 'rateLimits', 'mailQueue', 'meetingMailSnapshots', 'users/owner/unknown'])(
  '%s',
  (collectionPath) => {
    test.each(ACTORS)('%s has no access', async (actor) => {
      expect(await rules.listAllowedOperations(actor, collectionPath, { value: 1 })).toEqual([]);
    });
  },
);
