async function openView({ t, openTab, pressText }, view) {
  await openTab('calendar');
  await pressText(t(`calendar.views.${view}`));
}

/** Presses the button on the current page whose label starts with `text`. */
const pressItem = ({ page }, text) =>
  page
    .getByRole('button', { name: new RegExp(`^${text},`) })
    .last()
    .click();

/** A mouse drag would end in a click, so this sends touches. */
async function swipeLeft({ page }) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 330, y: 420 }]);
  for (let x = 300; x >= 60; x -= 30) await sendTouch('touchMove', [{ x, y: 420 }]);
  await sendTouch('touchEnd', []);
}

export const SCENES = {
  calendar: {
    async run(app) {
      const { t, page, capture, closeSheet, pressLabel } = app;
      await openView(app, 'month');
      await app.findText(app.localize('Portuguese class', 'Clase de portugués')).waitFor();
      await capture('month');
      await page
        .getByRole('button', { name: /\d{4}$/ })
        .last()
        .click();
      await capture('month-picker');
      await closeSheet();
      await openView(app, 'week');
      await capture('week');
      await swipeLeft(app);
      await capture('next-week');
      await pressLabel(t('calendar.goToToday'));
      await page
        .getByRole('button', { name: /^(Wednesday|Miércoles)/ })
        .last()
        .click();
      await capture('day');
      await openView(app, 'list');
      await capture('list');
      await app.openTab('home');
      await capture('home');
    },
  },
  'calendar-empty': {
    workspace: 'empty',
    async run(app) {
      const { t, page, capture, pressText } = app;
      await openView(app, 'month');
      await capture('month');
      await openView(app, 'list');
      await capture('list');
      await openView(app, 'week');
      await page.mouse.click(200, 420);
      await pressText(t('common.save'));
      await capture('new-event-error');
      await app.fillField(t('event.title'), 'Kickoff');
      await app.pressLabel(t('common.close'));
      await capture('discard');
    },
  },
  'calendar-event': {
    async run(app) {
      const { t, localize, capture, closeSheet, fillField, goBack, pressLabel, pressText } = app;
      await openView(app, 'week');
      await pressItem(app, localize('Site visit', 'Visita de obra'));
      await capture('detail');
      await pressLabel(t('event.edit'));
      await capture('editor');
      await pressText(t('schedule.timeZone'));
      await fillField(t('schedule.searchTimeZones'), 'ne');
      await capture('time-zone');
      await fillField(t('schedule.searchTimeZones'), 'zeppelin');
      await capture('time-zone-no-match');
      await closeSheet();
      await pressText(t('repeat.title'));
      await pressText(t('repeat.custom'));
      await app.page.getByRole('checkbox').last().click();
      await capture('custom-repeat');
      await closeSheet();
      await pressText(t('common.save'));
      await goBack();
      await pressItem(app, 'Daily');
      await pressLabel(t('event.delete'));
      await capture('scope');
    },
  },
  'calendar-source-event': {
    async run(app) {
      await openView(app, 'list');
      await app.pressText(app.localize('Team stand-up', 'Reunión diaria'));
      await app.capture('detail');
    },
  },
  'calendar-next-meeting': {
    workspace: 'empty',
    async run(app) {
      const { t, localize, capture, fillField, goBack, openTab, pressLabel, pressText } = app;
      const title = localize('Supplier contract review', 'Revisión del contrato');
      await openTab('calendar');
      await pressLabel(t('event.new'));
      await fillField(t('event.title'), title);
      await pressText(t('common.save'));
      await openTab('home');
      await app.page.getByText(/^(Next|Siguiente) · /).click();
      await capture('detail');
      await pressText(t('meetings.takeMinutes'));
      await goBack();
      await goBack();
      await app.findText(t('nextEvent.agenda')).waitFor();
      await capture('home');
    },
  },
  'calendar-holidays': {
    async run(app) {
      const { t, localize, capture, goBack, openTab, pressText } = app;
      await openTab('more');
      await pressText(t('settings.title'));
      await app.setOffline(true);
      await pressText(t('holidays.title'));
      await app.findText(t('common.retry')).waitFor();
      await capture('offline');
      await goBack();
      await app.setOffline(false);
      await pressText(t('holidays.title'));
      await pressText(t('holidays.country'));
      await capture('countries');
      await pressText(localize('Spain', 'España'));
      await pressText(t('holidays.region'));
      await pressText('Comunidad de Madrid');
      await app.findText(t('holidays.upcoming')).waitFor();
      await capture('chosen');
      await goBack();
      await capture('settings');
      await goBack();
      await openView(app, 'month');
      await capture('month');
    },
  },
};
