/**
 * The `check` command writes `configurationChecks/{id}`, and a deployed trigger answers in it. So
 * the services are tried with the secrets, permissions and network that the functions really have.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '../../domain/durations.js';
import { emailSchema } from '../../domain/fields.js';

const TIMEOUT_S = 240;

export async function answerConfigurationCheck(context, reference) {
  const request = (await reference.get()).data();
  if (!request || request.results) return;
  const { runServiceChecks } = await import('./serviceChecks.js');
  const results = await runServiceChecks(context, { id: reference.id, email: request.email });
  await reference.update({ results });
}

export const CONFIGURATION_CHECK_TRIGGER = {
  event: 'created',
  document: 'configurationChecks/{checkId}',
  options: { timeoutSeconds: TIMEOUT_S },
  handle: (context, event) => answerConfigurationCheck(context, event.data.ref),
};

async function waitForResults({ clock }, reference) {
  const deadline = clock.now() + TIMEOUT_S * SECOND_MS;
  while (clock.now() < deadline) {
    const results = (await reference.get()).get('results');
    if (results) return results;
    await sleep(SECOND_MS);
  }
  throw new Error(
    `checkConfiguration did not answer within ${TIMEOUT_S} s. Deploy the functions, or read its log for missing settings.`,
  );
}

const formatResult = ({ name, hasPassed, detail }) =>
  `${hasPassed ? 'ok  ' : 'FAIL'}  ${name}${detail ? `: ${detail}` : ''}`;

async function checkConfiguration(context, { email }) {
  const expiresAt = new Date(context.clock.now() + HOUR_MS);
  const reference = await context.db.collection('configurationChecks').add({ email, expiresAt });
  const results = await waitForResults(context, reference);
  const report = results.map(formatResult).join('\n');
  if (results.some(({ hasPassed }) => !hasPassed)) throw new Error(report);
  return report;
}

export const CHECK_COMMAND = {
  usage: '--email RECIPIENT_OF_TEST_MAIL',
  schema: z.object({ email: emailSchema }),
  run: checkConfiguration,
};
