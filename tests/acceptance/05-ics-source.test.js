import { fromLocalDateTime, toLocalDateTime } from '../../functions/domain/dates';
import { launchSignedIn, server } from '../support/app/launchApp';
import { buildFeed } from '../support/calendar/buildFeed';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers';
import { createResponder } from '../support/calendar/startHttpServer';

const TIME_ZONE = 'Europe/Madrid';

const startServer = setUpHttpServers();

test('the events of an ICS URL appear in Week view, and editing one is refused', async () => {
  const { date } = toLocalDateTime(Date.now(), TIME_ZONE);
  const startAt = fromLocalDateTime({ date, time: '10:00' }, TIME_ZONE);
  const feed = await startServer(
    createResponder(buildFeed([{ uid: 'flight', title: 'Flight to Lisbon', startAt }])),
  );
  const app = await launchSignedIn(await server.createMember());
  await app.openTab('Calendar');
  await app.pressLabel('Calendars');
  await app.pressText('Subscription link');
  await app.fillField('Calendar link', `${feed.url}/travel.ics`);
  await app.fillField('Name', 'Travel');
  await app.pressText('Add calendar');
  await app.findByText(/^Subscription · Synced/);
  await app.pressLabel('Back');

  await app.pressText('Week');
  await app.pressText('Flight to Lisbon');
  await app.pressLabel('Edit event');

  expect(await app.findByText(/^You can’t edit this event here/)).toBeTruthy();
  expect(app.queryByLabelText('Title')).toBeNull();
});
