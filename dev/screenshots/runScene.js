import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { TEST_ACCOUNTS, TEST_ORG } from '../seed/accounts.js';
import { createActiveMember } from '../seed/createActiveMember.js';
import { seedWorkspace } from '../seed/seedOnce.js';
import { findPageDefects } from './findPageDefects.js';
import { openApp } from './openApp.js';

const ANIMATION_WAIT_MS = 600;

let accountCount = 0;

/** Each scene gets a member of its own, so that its edits reach no other scene. */
async function createSceneAccount(context, { locale, workspace }) {
  accountCount += 1;
  const account = {
    ...TEST_ACCOUNTS.marta,
    uid: randomUUID(),
    email: `marta.${accountCount}@example.com`,
    locale,
  };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await createActiveMember(context, { ...account, org: TEST_ORG, timeZone });
  if (workspace === 'seeded') await seedWorkspace(context, account, timeZone);
  return account;
}

/**
 * Runs a scene `{ workspace, expectedErrorMessage, run(app) }` in one variant, and returns its
 * defects. A console error that contains `expectedErrorMessage` is not a defect.
 * `workspace` is `seeded` (the default), `empty` or `signedOut`. Besides the helpers of `openApp`,
 * `app` has `capture(stateName)`, the `account` and the server `context`.
 */
export async function runScene({ browser, context, url, variantName, variant, sceneName, scene }) {
  const { workspace = 'seeded', expectedErrorMessage, run } = scene;
  const directory = `screenshots/${variantName}`;
  rmSync(`${directory}/${sceneName}-failure.png`, { force: true });
  const account = await createSceneAccount(context, { locale: variant.locale, workspace });
  const app = await openApp(browser, { url, ...variant });
  const defects = [];
  app.page.on('pageerror', (error) => defects.push(error.stack));
  app.page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    const isExpected = expectedErrorMessage && message.text().includes(expectedErrorMessage);
    if (message.type() === 'error' && !isFailedRequest && !isExpected)
      defects.push(`console error: ${message.text()}`);
  });

  async function capture(stateName) {
    await app.page.waitForTimeout(ANIMATION_WAIT_MS);
    await app.page.screenshot({ path: `${directory}/${sceneName}-${stateName}.png` });
    defects.push(
      ...(await app.page.evaluate(findPageDefects)).map((defect) => `${stateName}: ${defect}`),
    );
  }

  try {
    if (workspace !== 'signedOut') await app.signIn(account.email);
    await run({ ...app, capture, account, context });
  } catch (error) {
    defects.push(error.message);
    await capture('failure');
  }
  await app.page.context().close();
  return defects.map((defect) => `${directory}/${sceneName}: ${defect}`);
}
