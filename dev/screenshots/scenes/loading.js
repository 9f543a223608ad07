import { FIRESTORE_URL_PATTERN } from '../openApp.js';

/** Lets the profile load, and never responds to a query, so that each collection stays pending. */
const blockQueries = (page) =>
  page.route(FIRESTORE_URL_PATTERN, async (route) => {
    if (!route.request().postData()?.includes('structuredQuery')) await route.continue();
  });

/** Runs in the page. Drops timers of 10 s or more, so that no pending read times out. */
function disableLongTimers() {
  const { setTimeout: startTimer } = window;
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs >= 10_000 ? 0 : startTimer(callback, delayMs, ...callbackArguments);
}

export const SCENES = {
  firstLoad: {
    workspace: 'signedOut',
    async run({ t, page, account, capture, findText, setOffline, submitPassword }) {
      // The handler never responds, so the profile stays pending.
      await page.route(FIRESTORE_URL_PATTERN, () => {});
      await Promise.all([
        page.waitForRequest(FIRESTORE_URL_PATTERN),
        submitPassword(account.email),
      ]);
      await capture('skeleton', { isLoading: true });
      await setOffline(true);
      await findText(t('startup.offlineTitle')).waitFor();
      await capture('offline');
    },
  },
  firstSync: {
    workspace: 'signedOut',
    async run({
      t,
      page,
      account,
      capture,
      fillField,
      goBack,
      openTab,
      pressLabel,
      pressText,
      signIn,
    }) {
      const captureSkeleton = (stateName) => capture(stateName, { isLoading: true });
      async function capturePushedScreen(stateName, press, labelKey) {
        await press(t(labelKey));
        await captureSkeleton(stateName);
        await goBack();
      }

      await blockQueries(page);
      await page.evaluate(disableLongTimers);
      await signIn(account.email);
      await captureSkeleton('home');
      await capturePushedScreen('due', pressText, 'common.seeAll');
      await pressLabel(t('search.title'));
      await fillField(t('search.placeholder'), 'plan');
      await captureSkeleton('search');
      await goBack();
      await openTab('tasks');
      await captureSkeleton('projects');
      await capturePushedScreen('board', pressText, 'projects.inbox');
      await capturePushedScreen('archived', pressLabel, 'projects.archived');
      await openTab('calendar');
      for (const view of ['month', 'list']) {
        await pressText(t(`calendar.views.${view}`));
        await captureSkeleton(view);
      }
      await capturePushedScreen('sources', pressLabel, 'calendar.sources');
      for (const tabName of ['notes', 'meetings']) {
        await openTab(tabName);
        await captureSkeleton(tabName);
      }
      await openTab('more');
      await capture('more');
      await capturePushedScreen('assistant', pressText, 'more.assistant');
      await capturePushedScreen('voice', pressText, 'voice.title');
      await capturePushedScreen('scripts', pressText, 'more.scripts');
      await capturePushedScreen('admin', pressText, 'admin.title');
      await capturePushedScreen('trash', pressText, 'trash.title');
    },
  },
};
