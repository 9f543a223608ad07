import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ACCOUNT_COMMANDS } from './accountCommands.js';
import { CHECK_COMMAND } from './configurationCheck.js';
import { ORG_COMMANDS } from './orgCommands.js';

/** Each command is `{ usage, schema, run(context, options) }`. `run` resolves to the text to print. */
const COMMANDS = { ...ORG_COMMANDS, ...ACCOUNT_COMMANDS, check: CHECK_COMMAND };

const OPTIONS = {
  project: { type: 'string' },
  org: { type: 'string' },
  name: { type: 'string' },
  email: { type: 'string' },
  to: { type: 'string' },
  locale: { type: 'string' },
  domain: { type: 'string', multiple: true },
  default: { type: 'boolean' },
};

const USAGE = [
  'Usage: npm run operator -w functions -- COMMAND --project PROJECT_ID [OPTIONS]',
  ...Object.entries(COMMANDS).map(([name, { usage }]) => `  ${name} ${usage}`.trimEnd()),
].join('\n');

/** Runs the command line `args` on the context that `connect(projectId)` returns. */
export async function runOperatorCommand(args, connect) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { project: projectId, ...options } = values;
  const command = positionals.length === 1 && COMMANDS[positionals[0]];
  if (!command?.run || !projectId) throw new Error(USAGE);

  const { data, error } = command.schema.strict().safeParse(options);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return command.run(connect(projectId), data);
}
