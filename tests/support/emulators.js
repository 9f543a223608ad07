import { getPorts, getWorkerProjectId } from '../../dev/settings.js';

export const PORTS = getPorts(process.env.PAUTA_STACK_PORT);

export const WORKER_PROJECT_ID = getWorkerProjectId(process.env.JEST_WORKER_ID);

export async function clearWorkerProject() {
  const projectPath = `emulator/v1/projects/${WORKER_PROJECT_ID}`;
  const options = { method: 'DELETE', headers: { Authorization: 'Bearer owner' } };
  await fetch(
    `http://127.0.0.1:${PORTS.firestore}/${projectPath}/databases/(default)/documents`,
    options,
  );
  await fetch(`http://127.0.0.1:${PORTS.auth}/${projectPath}/accounts`, options);
}
