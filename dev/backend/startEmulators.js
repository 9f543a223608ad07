import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildRules, RULES_PATH } from '../rules/buildRules.js';
import { PROJECT_ID } from '../settings.js';

function buildFirebaseConfig({ host, ports }) {
  const getAddress = (name) => ({ host, port: ports[name] });
  const getLoopbackAddress = (name) => ({ host: '127.0.0.1', port: ports[name] });
  return {
    firestore: { rules: RULES_PATH, indexes: 'firestore.indexes.json' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.websocket },
      functions: getAddress('functions'),
      hub: getLoopbackAddress('hub'),
      logging: getLoopbackAddress('logging'),
      eventarc: getLoopbackAddress('eventarc'),
      tasks: getLoopbackAddress('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function getPersistenceArguments(dataDirectory) {
  if (!dataDirectory) return [];
  const importArguments = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importArguments, '--export-on-exit', dataDirectory];
}

/** Starts the Auth, Firestore and Functions emulators, and returns the function that stops them. */
export async function startEmulators({ host, ports, dataDirectory }) {
  const configPath = `firebase.${ports.app}.local.json`;
  const runDirectory = path.resolve(`.cache/emulators-${ports.app}`);
  const logPath = path.join(runDirectory, 'output.log');
  mkdirSync(runDirectory, { recursive: true });
  writeFileSync(logPath, '');
  writeFileSync(RULES_PATH, buildRules());
  writeFileSync(configPath, JSON.stringify(buildFirebaseConfig({ host, ports })));

  const commandArguments = [
    ...['emulators:start', '--only', 'auth,firestore,functions'],
    ...['--project', PROJECT_ID, '--config', configPath],
    ...getPersistenceArguments(dataDirectory),
  ];
  const child = spawn('firebase', commandArguments, {
    // The CLI finds its emulators through a file in TMPDIR, so each stack needs its own.
    env: { ...process.env, TMPDIR: runDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Ctrl-C must reach the CLI once, from `stopEmulators`: a second signal skips the data export.
    detached: true,
  });
  const exited = once(child, 'exit');

  async function stopEmulators() {
    child.kill('SIGINT');
    await exited;
    rmSync(configPath, { force: true });
  }

  const isReady = await new Promise((resolve, reject) => {
    exited.then(() => resolve(false), reject);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (output) => {
        appendFileSync(logPath, output);
        if (output.includes('Failed to load function')) resolve(false);
        if (output.includes('All emulators ready')) resolve(true);
      });
    }
  });
  if (isReady) return stopEmulators;
  await stopEmulators();
  throw new Error(`The Firebase emulators did not start. See ${logPath}`);
}
