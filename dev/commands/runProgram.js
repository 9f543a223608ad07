import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `program` on this terminal and returns its exit status. It ends when this process does. */
export async function runProgram(program, programArguments, { env, cwd } = {}) {
  const child = spawn(program, programArguments, {
    stdio: 'inherit',
    cwd,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
  process.once('exit', () => child.kill());
  const [exitStatus] = await once(child, 'exit');
  return exitStatus ?? 1;
}
