import { execFileSync } from 'node:child_process';
import { OVERSIZED_INPUTS } from '../support/oversizedInputs.js';
import { REPETITIVE_INPUTS } from '../support/repetitiveInputs.js';

/** Half the memory of the functions that parse files, and half the shortest function timeout. */
const MAX_HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 30_000;

/** Returns what `expression` resolves to, in a process that has imported `name` from `fileName`. */
function evaluateWithCaps(fileName, name, expression) {
  const program = `
    import { ${name} } from './tests/support/${fileName}';
    console.log(await ${expression});
    process.exit();
  `;
  return execFileSync(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--input-type=module', '--eval', program],
    { timeout: TIMEOUT_MS, encoding: 'utf8' },
  ).trim();
}

test.each(OVERSIZED_INPUTS)('$name refuses $description', (input) => {
  const expression = `OVERSIZED_INPUTS[${OVERSIZED_INPUTS.indexOf(input)}].getRefusalReason()`;
  expect(evaluateWithCaps('oversizedInputs.js', 'OVERSIZED_INPUTS', expression)).toBe(input.reason);
});

test.each(REPETITIVE_INPUTS)('$description', (input) => {
  const expression = `REPETITIVE_INPUTS[${REPETITIVE_INPUTS.indexOf(input)}].getResult()`;
  expect(evaluateWithCaps('repetitiveInputs.js', 'REPETITIVE_INPUTS', expression)).toBe(
    String(input.expected),
  );
});
