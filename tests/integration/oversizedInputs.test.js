import { execFileSync } from 'node:child_process';
import { OVERSIZED_INPUTS } from '../support/oversizedInputs.js';

/** Half the memory of the functions that parse files, and half the shortest function timeout. */
const MAX_HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 30_000;

const buildProgram = (index) => `
  import { OVERSIZED_INPUTS } from './tests/support/oversizedInputs.js';
  console.log(await OVERSIZED_INPUTS[${index}].getRefusalReason());
  process.exit();
`;

test.each(OVERSIZED_INPUTS)('$name refuses $description', (input) => {
  const program = buildProgram(OVERSIZED_INPUTS.indexOf(input));
  const output = execFileSync(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--input-type=module', '--eval', program],
    { timeout: TIMEOUT_MS, encoding: 'utf8' },
  );
  expect(output.trim()).toBe(input.reason);
});
