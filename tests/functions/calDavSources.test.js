import dns from 'node:dns';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { buildFeed } from '../support/calendar/buildFeed.js';
import { createCalDavResponder } from '../support/calendar/createCalDavResponder.js';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers.js';
import { setUpSourceMember } from '../support/calendar/setUpSourceMember.js';
import { createResponder } from '../support/calendar/startHttpServer.js';
import { buildRejection, setUpServer } from '../support/server.js';

const CREDENTIALS = { username: 'marta', password: 'contraseña' };
const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

const server = setUpServer();
const owner = setUpSourceMember(server);
const startServer = setUpHttpServers();

const buildObject = (title) => buildFeed([{ uid: title, title, startAt: '2027-01-14T07:00:00Z' }]);
const discoverCalendars = (serverUrl, overrides) =>
  owner.callFunction('discoverCalDavCalendars', { serverUrl, ...CREDENTIALS, ...overrides });
const discoverNames = async (serverUrl) =>
  (await discoverCalendars(serverUrl)).map(({ name }) => name);

let account;
let calDav;

beforeEach(async () => {
  const calendars = [
    { name: 'Work & clients', objects: [buildObject('Audit')] },
    { name: 'Empty' },
    { name: 'Errands', componentName: 'VTODO' },
  ];
  account = { ...CREDENTIALS, calendars };
  calDav = await startServer(createCalDavResponder(account));
});
afterEach(() => jest.restoreAllMocks());

async function addAllCalendars() {
  const calendars = await discoverCalendars(calDav.url);
  for (const { url, name } of calendars) {
    const source = { kind: 'caldav', serverUrl: calDav.url, ...CREDENTIALS, url, name };
    await owner.callFunction('addCalendarSource', source);
  }
  return calendars;
}

describe('discovery', () => {
  test.each(['', '/dav/', '/dav/principal/', '/apps/calendar'])(
    'lists the event calendars from the path %j',
    async (path) => {
      expect(await discoverNames(calDav.url + path)).toEqual(['Work & clients', 'Empty']);
    },
  );

  test('a collection URL gives that calendar', async () => {
    expect(await discoverNames(`${calDav.url}/dav/home/1/`)).toEqual(['Empty']);
  });

  test('follows a calendar home on a related host', async () => {
    const entries = [{ address: '127.0.0.1', family: 4 }];
    jest
      .spyOn(dns, 'lookup')
      .mockImplementation((name, options, callback) => callback(null, entries));
    account.homeUrl = `http://p42.localhost:${calDav.port}/dav/home/`;
    const [calendar] = await discoverCalendars(`http://localhost:${calDav.port}`);
    expect(calendar.url).toBe(`${account.homeUrl}0/`);
  });

  test.each([
    ['calendar home', (url) => (account.homeUrl = url)],
    [
      'redirect',
      (location) =>
        (calDav.handleRequest = createResponder('', { status: 301, headers: { location } })),
    ],
  ])('sends nothing to a %s on an unrelated host', async (_, referTo) => {
    const unrelatedServer = await startServer(createResponder(''));
    referTo(`http://localhost:${unrelatedServer.port}/`);
    await expect(discoverCalendars(calDav.url)).rejects.toMatchObject({
      details: { reason: 'sources.unrelated_host', values: { host: 'localhost' } },
    });
    expect(unrelatedServer.requests).toEqual([]);
  });

  test('names a wrong password', async () => {
    await expect(discoverCalendars(calDav.url, { password: 'wrong' })).rejects.toMatchObject(
      buildRejection('sources.unauthorized'),
    );
  });

  test('names a server that has no CalDAV', async () => {
    calDav.handleRequest = createResponder('<!doctype html>');
    await expect(discoverCalendars(calDav.url)).rejects.toMatchObject(
      buildRejection('sources.not_caldav'),
    );
  });
});

describe('syncing', () => {
  test('a truncated object does not fail its calendar', async () => {
    account.calendars[0].objects.unshift(buildObject('Broken').slice(0, -20));
    await addAllCalendars();
    expect(await owner.listEventTitles()).toEqual(['Audit']);
  });

  test('an unchanged ctag skips the download', async () => {
    await addAllCalendars();
    calDav.requests.length = 0;
    await owner.runSyncAfter(SYNC_INTERVAL_MS);
    expect(calDav.requests.map(({ method }) => method)).toEqual(['PROPFIND', 'PROPFIND']);
  });

  test('a changed ctag syncs after 15 minutes', async () => {
    await addAllCalendars();
    Object.assign(account.calendars[0], { ctag: 2, objects: [buildObject('Review')] });
    await owner.runSyncAfter(SYNC_INTERVAL_MS);
    expect(await owner.listEventTitles()).toEqual(['Review']);
  });

  test('an HTML page keeps the last copy', async () => {
    await addAllCalendars();
    calDav.handleRequest = createResponder('<!doctype html>');
    await owner.runSyncAfter(SYNC_INTERVAL_MS);
    expect((await owner.getSource()).lastError.reason).toBe('sources.not_caldav');
    expect(await owner.listEventTitles()).toEqual(['Audit']);
  });

  test('a new password repairs every calendar of the account', async () => {
    const listErrorReasons = async () =>
      (await owner.listDocuments('calendarSources')).map(({ lastError }) => lastError?.reason);
    const [{ sourceId }] = await addAllCalendars();
    account.password = 'renewed';
    await owner.runSyncAfter(SYNC_INTERVAL_MS);
    expect(await listErrorReasons()).toEqual(['sources.unauthorized', 'sources.unauthorized']);
    await owner.callFunction('changeCalDavPassword', { sourceId, password: 'renewed' });
    expect(await listErrorReasons()).toEqual([undefined, undefined]);
  });

  test('a wrong new password does not replace the stored one', async () => {
    const [{ sourceId }] = await addAllCalendars();
    await expect(
      owner.callFunction('changeCalDavPassword', { sourceId, password: 'wrong' }),
    ).rejects.toMatchObject(buildRejection('sources.unauthorized'));
    await owner.runSyncAfter(SYNC_INTERVAL_MS);
    expect((await owner.getSource()).lastError).toBeNull();
  });
});
