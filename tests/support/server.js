import { deleteApp } from 'firebase-admin/app';
import { createAdminApp } from '../../dev/backend/createAdminApp.js';
import { createDevServices } from '../../dev/backend/createDevServices.js';
import { runCallable } from '../../functions/src/callables/runCallable.js';
import { createContext } from '../../functions/src/createContext.js';
import { CALLABLES, JOBS } from '../../functions/src/features.js';
import { clearWorkerProject, PORTS, WORKER_PROJECT_ID } from './emulators.js';

/**
 * Runs server code in the test process, on an empty project with no triggers. The clock moves
 * only through `advanceClock`, and `sentMail` records the messages. Each test starts anew.
 */
export function setUpServer() {
  const app = createAdminApp({ projectId: WORKER_PROJECT_ID, appName: 'server' });
  let now;
  const server = {
    context: null,
    sentMail: [],
    advanceClock(durationMs) {
      now += durationMs;
    },
    callFunction(name, data, { uid, address = 'test-caller' } = {}) {
      const request = {
        data,
        auth: uid && { uid },
        rawRequest: { headers: { 'x-forwarded-for': address } },
      };
      return runCallable(server.context, { ...CALLABLES[name], name }, request);
    },
    runJob: (name) => JOBS[name].run(server.context),
  };

  beforeEach(async () => {
    await clearWorkerProject();
    now = Date.parse('2027-01-13T08:00:00Z');
    server.sentMail = [];
    server.context = createContext(app, {
      ...createDevServices(PORTS),
      clock: { now: () => now },
      mailer: { sendMail: async (message) => server.sentMail.push(message) },
    });
  });
  afterAll(async () => {
    await server.context.db.terminate();
    await deleteApp(app);
  });
  return server;
}

/** The shape of a callable's rejection, for `rejects.toMatchObject`. */
export const buildRejection = (reason) => ({ details: { reason } });
