import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { TEST_ACCOUNTS, TEST_ORG } from '../seed/accounts.js';
import { createActiveMember } from '../seed/createActiveMember.js';
import { seedWorkspace } from '../seed/seedOnce.js';
import { findPageDefects } from './findPageDefects.js';
import { openApp } from './openApp.js';
import { waitForStablePage } from './waitForStablePage.js';

let accountCount = 0;

/** `variantName` is a locale, a theme, a width and an optional text size: `es-light-360-130`. */
function parseVariant(variantName) {
  const [locale, theme, width, textPercent = 100] = variantName.split('-');
  return { locale, theme, width: Number(width), fontScale: textPercent / 100 };
}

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
 * `app` has `capture(stateName, { isLoading })`, the `account` and the server `context`.
 * A capture waits until no skeleton is visible or, with `isLoading`, until one is.
 */
export async function runScene({ browser, context, url, variantName, sceneName, scene }) {
  const { workspace = 'seeded', expectedErrorMessage, run } = scene;
  const variant = parseVariant(variantName);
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

  const saveScreenshot = (stateName) =>
    app.page.screenshot({ path: `${directory}/${sceneName}-${stateName}.png` });
  const skeleton = app.page.getByRole('progressbar', { name: app.t('common.loading') }).first();

  async function capture(stateName, { isLoading = false } = {}) {
    await skeleton.waitFor({ state: isLoading ? 'visible' : 'hidden' });
    await app.page.evaluate(waitForStablePage);
    await saveScreenshot(stateName);
    defects.push(
      ...(await app.page.evaluate(findPageDefects)).map((defect) => `${stateName}: ${defect}`),
    );
  }

  try {
    if (workspace !== 'signedOut') {
      await app.signIn(account.email);
      await skeleton.waitFor({ state: 'hidden' });
    }
    await run({ ...app, capture, account, context });
  } catch (error) {
    defects.push(error.message);
    await saveScreenshot('failure');
  }
  await app.page.context().close();
  return defects.map((defect) => `${directory}/${sceneName}: ${defect}`);
}
