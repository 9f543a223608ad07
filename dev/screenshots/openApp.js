import { i18n } from '../../src/i18n/index.js';
import { TEST_PASSWORD } from '../seed/accounts.js';
import { scaleText } from './scaleText.js';

const PHONE_HEIGHT = 800;

export const FIRESTORE_URL_PATTERN = /google\.firestore\.v1\.Firestore/;

/** Opens the preview in a new browser context, and returns the page with helpers that speak `locale`. */
export async function openApp(browser, { url, locale, theme, width, fontScale = 1 }) {
  const browserContext = await browser.newContext({
    viewport: { width, height: PHONE_HEIGHT },
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale,
  });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(30_000);
  // An init script would also run in sandboxed frames, which log a console error for it.
  if (fontScale !== 1) page.on('domcontentloaded', () => page.evaluate(scaleText, fontScale));
  const t = (key, values) => i18n.t(key, { ...values, locale });
  const findVisible = (locator) => locator.filter({ visible: true }).last();

  const app = {
    page,
    t,
    locale,
    localize: (englishText, spanishText) => (locale === 'es' ? spanishText : englishText),
    findText: (text) => findVisible(page.getByText(text, { exact: true })),
    pressText: (text) => app.findText(text).click(),
    pressLabel: (label) => findVisible(page.getByLabel(label, { exact: true })).click(),
    fillField: (label, text) => findVisible(page.getByLabel(label, { exact: true })).fill(text),
    openTab: (tabName) =>
      page
        .getByRole('tab', { name: t(`tabs.${tabName}`) })
        .last()
        .click(),
    goBack: () => app.pressLabel(t('common.back')),
    /** Presses the backdrop of the topmost sheet or dialog. */
    closeSheet: () =>
      findVisible(page.getByLabel(t('common.close'), { exact: true })).click({
        position: { x: 5, y: 5 },
      }),
    setOffline: (isOffline) => browserContext.setOffline(isOffline),
    async submitPassword(email) {
      await app.fillField(t('auth.email'), email);
      await app.pressText(t('auth.password'));
      await findVisible(page.locator('input[type=password]')).fill(TEST_PASSWORD);
      await app.pressText(t('auth.signIn'));
    },
    async signIn(email) {
      await app.submitPassword(email);
      await app.findText(t('tabs.more')).waitFor();
    },
  };
  await page.goto(url);
  return app;
}
