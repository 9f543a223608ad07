import { createContext } from '../../functions/src/createContext.js';
import { startModelServer } from '../models/startModelServer.js';
import { getPorts, PROJECT_ID } from '../settings.js';
import { createAdminApp } from './createAdminApp.js';
import { createDevServices } from './createDevServices.js';
import { startEmulators } from './startEmulators.js';
import { startFeedServer } from './startFeedServer.js';
import { startMailInbox } from './startMailInbox.js';
import { startMediaServer } from './startMediaServer.js';

const BASE_PORT = Number(process.env.PAUTA_BASE_PORT ?? 8081);

/** Each command has its own ports, so that they can run at the same time. */
const PORT_OFFSETS = { dev: 0, test: 20, screenshots: 40, bench: 60 };

const SERVER_STARTERS = [
  startMailInbox,
  startMediaServer,
  startModelServer,
  startFeedServer,
  startEmulators,
];

/**
 * Starts the emulators and stand-ins, awaits `runCommand({ ports, context })`, stops them and
 * exits with the status that `runCommand` returned. SIGINT and SIGTERM stop them too.
 */
export async function runWithBackend(
  { commandName, host = '127.0.0.1', dataDirectory },
  runCommand,
) {
  const ports = getPorts(BASE_PORT + PORT_OFFSETS[commandName]);
  Object.assign(process.env, {
    PAUTA_STACK_PORT: ports.app,
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  });
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  const stopFunctions = [];
  let exitStatus = 1;
  try {
    console.log('Starting the emulators…');
    for (const startServer of SERVER_STARTERS) {
      stopFunctions.unshift(await startServer({ host, ports, dataDirectory }));
    }
    const context = createContext(createAdminApp(), createDevServices(ports));
    exitStatus = await Promise.race([runCommand({ ports, context }), interrupted]);
  } catch (error) {
    console.error(error);
  }
  for (const stopServer of stopFunctions) await stopServer();
  process.exit(exitStatus);
}
