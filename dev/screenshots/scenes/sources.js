import { toInstant } from '../../../functions/domain/dates.js';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { buildUpdate } from '../../../functions/src/sync/syncedWrites.js';
import { createCalDavResponder } from '../../../tests/support/calendar/createCalDavResponder.js';
import { startHttpServer } from '../../../tests/support/calendar/startHttpServer.js';

async function openSettings({ t, openTab, pressText }) {
  await openTab('more');
  await pressText(t('settings.title'));
}

async function openSources(app) {
  await openSettings(app);
  await app.pressText(app.t('sources.title'));
}

export const SCENES = {
  sourceList: {
    async run(app) {
      const { t, localize, account, context, capture, closeSheet, pressLabel, pressText } = app;
      const name = localize('Travel', 'Viajes');
      const sources = context.db.collection(`users/${account.uid}/calendarSources`);
      const [source] = (await sources.where('name', '==', name).get()).docs;
      const lastError = { reason: 'sources.no_response', values: {} };
      const lastSyncAt = toInstant(Date.now() - DAY_MS);
      await source.ref.update(buildUpdate(context, { lastError, lastSyncAt }));
      await openSources(app);
      await app.findText(t('common.retry')).waitFor();
      await capture('usual');
      await pressLabel(t('common.optionsFor', { name }));
      await capture('menu');
      await pressText(t('sources.color'));
      await capture('colors');
      await closeSheet();
      await pressLabel(t('common.optionsFor', { name }));
      await pressText(t('sources.remove'));
      await capture('remove');
    },
  },
  sourceSubscription: {
    workspace: 'empty',
    async run(app) {
      const { t, capture, fillField, pressText, setOffline } = app;
      await openSources(app);
      await capture('none');
      await pressText(t('sources.ics.title'));
      await fillField(t('sources.ics.url'), 'my calendar');
      await pressText(t('sources.addCalendars', { count: 1 }));
      await app.findText(t('sources.invalidAddress')).waitFor();
      await capture('invalid');
      await setOffline(true);
      await capture('offline');
    },
  },
  sourceCalDav: {
    workspace: 'empty',
    async run(app) {
      const { t, localize, capture, fillField, findText, pressLabel, pressText } = app;
      const names = localize(['Work', 'Clients', 'Family'], ['Trabajo', 'Clientes', 'Familia']);
      const calendars = names.map((name) => ({ name }));
      const account = { username: 'marta@example.com', password: 'app-password', calendars };
      const server = await startHttpServer(createCalDavResponder(account));
      await openSources(app);
      await pressText(t('sources.caldav.title'));
      await fillField(t('sources.caldav.server'), server.url);
      await fillField(t('sources.caldav.username'), account.username);
      await fillField(t('sources.caldav.password'), 'wrong');
      await pressText(t('sources.caldav.findCalendars'));
      await findText(t('errors.sources.unauthorized')).waitFor();
      await capture('refused');
      await fillField(t('sources.caldav.password'), account.password);
      await pressText(t('sources.caldav.findCalendars'));
      await pressText(names[2]);
      await capture('choice');
      await pressText(t('sources.addCalendars', { count: 2 }));
      await findText(t('sources.addTitle')).waitFor();
      account.password = 'renewed';
      await pressLabel(t('sources.syncAll'));
      await findText(t('sources.reconnect')).waitFor();
      await capture('expired');
      await pressText(t('sources.reconnect'));
      await capture('password');
      server.stop();
    },
  },
  reminderPermission: {
    async run(app) {
      const { t, page, capture, findText, pressText } = app;
      await page.evaluate(() => localStorage.setItem('pushPermission', 'denied'));
      await page.reload();
      await findText(t('reminders.blockedTitle')).waitFor();
      await capture('home');
      await openSettings(app);
      await findText(t('reminders.defaultOffset')).scrollIntoViewIfNeeded();
      await capture('settings');
      await pressText(t('reminders.defaultOffset'));
      await capture('offset');
    },
  },
};
