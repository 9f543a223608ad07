export const PROJECT_ID = 'demo-pauta';

const PORT_NAMES = [
  'app',
  'firestore',
  'auth',
  'functions',
  'smtp',
  'inbox',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
  'media',
  'models',
  'feeds',
];

/** A local stack uses consecutive ports, starting with the one that serves the app. */
export function getPorts(basePort) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, Number(basePort) + index]));
}

/** A project with no triggers, which one Jest worker has to itself. */
export const getWorkerProjectId = (workerId) => `${PROJECT_ID}-worker-${workerId}`;
