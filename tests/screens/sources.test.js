import { launchSignedIn, server } from '../support/app/launchApp';
import { buildFeed } from '../support/calendar/buildFeed';
import { createCalDavResponder } from '../support/calendar/createCalDavResponder';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers';
import { createResponder } from '../support/calendar/startHttpServer';
import { waitUntil } from '../support/waitUntil';

const FEED = buildFeed(
  [{ uid: 'flight', title: 'Flight', startAt: new Date().toISOString() }],
  ['X-WR-CALNAME:Travel'],
);

const startServer = setUpHttpServers();

async function openSources() {
  const member = await server.createMember();
  const app = await launchSignedIn(member);
  await app.openTab('More');
  await app.pressText('Settings');
  await app.pressText('Calendars');
  const listDocuments = (collection) => server.listDocuments(`users/${member.uid}/${collection}`);
  return { app, listDocuments };
}

async function submitLink(app, url) {
  await app.pressText('Subscription link');
  await app.fillField('Calendar link', url);
  await app.pressText('Add calendar');
}

async function openWithFeed() {
  const feed = await startServer(createResponder(FEED));
  const session = await openSources();
  await submitLink(session.app, feed.url);
  await session.app.findByText(/^Subscription · Synced/);
  return { ...session, feed };
}

test('a link to a web page is refused with its cause, and stays in the form', async () => {
  const page = await startServer(createResponder('<!doctype html>'));
  const { app } = await openSources();
  await submitLink(app, page.url);
  expect(await app.findByText(/^That address isn’t a calendar/)).toBeTruthy();
  expect(app.getByDisplayValue(page.url)).toBeTruthy();
});

test('a failed sync shows its error until Retry succeeds', async () => {
  const { app, feed } = await openWithFeed();
  const message = 'The server answered with an error (500). You’re seeing the last copy.';
  feed.handleRequest = createResponder('', { status: 500 });
  await app.pressLabel('Sync all calendars');
  await app.findByText(message);
  feed.handleRequest = createResponder(FEED);
  await app.pressText('Retry');
  await waitUntil(() => expect(app.queryByText(message)).toBeNull());
});

test('hiding a source offline is saved on reconnection', async () => {
  const { app, listDocuments } = await openWithFeed();
  app.device.setOnline(false);
  await app.pressText('Travel');
  app.device.setOnline(true);
  await waitUntil(async () =>
    expect(await listDocuments('calendarSources')).toMatchObject([{ isVisible: false }]),
  );
});

test('removing a source removes its events', async () => {
  const { app, listDocuments } = await openWithFeed();
  await app.pressLabel('Options for Travel');
  await app.pressText('Remove');
  await app.findByText('Remove “Travel”?');
  await app.pressText('Remove');
  await waitUntil(async () => expect(await listDocuments('events')).toEqual([]));
  await waitUntil(() => expect(app.queryByText('Travel')).toBeNull());
});

test('a CalDAV account adds only the chosen calendars', async () => {
  const calendars = [{ name: 'Clients' }, { name: 'Family' }];
  const calDav = await startServer(
    createCalDavResponder({ username: 'marta', password: 'secret', calendars }),
  );
  const { app, listDocuments } = await openSources();
  await app.pressText('CalDAV account');
  await app.fillField('Server', calDav.url);
  await app.fillField('Username', 'marta');
  await app.fillField('App password', 'secret');
  await app.pressText('Find calendars');
  await app.pressText('Family');
  await app.pressText('Add calendar');
  await app.findByText(/^CalDAV · Synced/);
  expect(await listDocuments('calendarSources')).toMatchObject([{ name: 'Clients' }]);
});
