import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { MAX_SOURCE_COUNT } from '../../functions/domain/sources/collections.js';
import { buildFeed } from '../support/calendar/buildFeed.js';
import { setUpHttpServers } from '../support/calendar/setUpHttpServers.js';
import { setUpSourceMember } from '../support/calendar/setUpSourceMember.js';
import { createResponder } from '../support/calendar/startHttpServer.js';
import { createMember } from '../support/members.js';
import { buildRejection, setUpServer } from '../support/server.js';

const FLIGHT = { uid: 'flight', title: 'Flight', startAt: '2027-01-14T07:00:00.000Z' };
const HOTEL = { uid: 'hotel', title: 'Hotel', startAt: '2027-01-14T15:00:00.000Z' };
const DINNER = { uid: 'dinner', title: 'Reunión', startAt: '2027-01-14T19:00:00.000Z' };

const server = setUpServer();
const owner = setUpSourceMember(server);
const startServer = setUpHttpServers();

const serveEvents = (events) => createResponder(buildFeed(events));
const addUrl = (url) => owner.callFunction('addCalendarSource', { kind: 'ics', url, name: '' });

async function addFeed(handleRequest = serveEvents([FLIGHT, HOTEL])) {
  const feed = await startServer(handleRequest);
  return Object.assign(feed, await addUrl(`${feed.url}/private-token.ics`));
}

describe('adding', () => {
  test('stores the source under its declared name, and its events at once', async () => {
    const { sourceId } = await addFeed(
      createResponder(buildFeed([FLIGHT], ['X-WR-CALNAME:Trips'])),
    );
    expect(await owner.getSource()).toMatchObject({
      name: 'Trips',
      lastSyncAt: '2027-01-13T08:00:00.000Z',
      lastError: null,
    });
    expect(await owner.listDocuments('events')).toMatchObject([
      {
        sourceId,
        externalUid: 'flight',
        startAt: FLIGHT.startAt,
        endAt: '2027-01-14T08:00:00.000Z',
      },
    ]);
  });

  test('stores the URL only encrypted', async () => {
    await addFeed();
    const [job] = await owner.listDocuments('calendarSyncJobs');
    const storedText = JSON.stringify([job, await owner.getSource()]);
    expect(storedText + job.encryptedConnection.ciphertext).not.toContain('private-token');
  });

  test('stores nothing if the feed cannot be read', async () => {
    await expect(addFeed(createResponder('', { status: 404 }))).rejects.toMatchObject(
      buildRejection('sources.not_found'),
    );
    expect(await owner.getSource()).toBeUndefined();
  });

  test('refuses the same URL twice', async () => {
    const feed = await addFeed();
    await expect(addUrl(`${feed.url}/private-token.ics`)).rejects.toMatchObject(
      buildRejection('sources.already_added'),
    );
  });

  test('refuses a source past the limit', async () => {
    const feed = await startServer(serveEvents([]));
    for (let index = 0; index < MAX_SOURCE_COUNT; index += 1) await addUrl(`${feed.url}/${index}`);
    await expect(addUrl(feed.url)).rejects.toMatchObject(buildRejection('sources.too_many'));
  });

  test.each(['FREQ=SECONDLY', 'FREQ=HOURLY'])('refuses the endless rule %s', async (rule) => {
    await expect(
      addFeed(serveEvents([{ ...FLIGHT, lines: [`RRULE:${rule}`] }])),
    ).rejects.toMatchObject(buildRejection('sources.too_many_occurrences'));
  });

  test('an event with no start or an overlong title does not fail the feed', async () => {
    await addFeed(serveEvents([{ title: 'No start' }, { ...FLIGHT, title: 'x'.repeat(500) }]));
    expect(await owner.listEventTitles()).toEqual(['x'.repeat(200)]);
  });

  test('reads the charset that the server declares', async () => {
    const headers = { 'content-type': 'text/calendar; charset=ISO-8859-1' };
    await addFeed(createResponder(Buffer.from(buildFeed([DINNER]), 'latin1'), { headers }));
    expect(await owner.listEventTitles()).toEqual(['Reunión']);
  });

  test('credentials in the URL go to its origin and not to a redirect target', async () => {
    const target = await startServer(serveEvents([FLIGHT]));
    const feed = await startServer(
      createResponder('', { status: 302, headers: { location: target.url } }),
    );
    await addUrl(`http://marta:p%40ss@127.0.0.1:${feed.port}/`);
    expect(feed.requests[0].headers.authorization).toBe(`Basic ${btoa('marta:p@ss')}`);
    expect(target.requests[0].headers.authorization).toBeUndefined();
  });
});

describe('syncing', () => {
  test('runs every 60 minutes', async () => {
    const feed = await addFeed();
    await owner.runSyncAfter(59 * MINUTE_MS);
    expect(feed.requests).toHaveLength(1);
    await owner.runSyncAfter(MINUTE_MS);
    expect(feed.requests).toHaveLength(2);
  });

  test('two concurrent scheduler runs download once', async () => {
    const feed = await addFeed();
    await Promise.all([owner.runSyncAfter(HOUR_MS), owner.runSyncAfter(0)]);
    expect(feed.requests).toHaveLength(2);
  });

  test('writes only the differences', async () => {
    const taxi = { ...FLIGHT, uid: 'taxi', title: 'Taxi' };
    const feed = await addFeed(serveEvents([FLIGHT, HOTEL, taxi]));
    feed.handleRequest = serveEvents([FLIGHT, { ...HOTEL, title: 'Hostel' }, DINNER]);
    await owner.runSyncAfter(HOUR_MS);
    const events = await owner.listDocuments('events');
    expect(Object.fromEntries(events.map(({ title, updatedAt }) => [title, updatedAt]))).toEqual({
      Flight: '2027-01-13T08:00:00.000Z',
      Hostel: '2027-01-13T09:00:00.000Z',
      Reunión: '2027-01-13T09:00:00.000Z',
    });
    expect(await owner.listDocuments('tombstones')).toHaveLength(1);
  });

  test('an unchanged feed writes no event', async () => {
    await addFeed();
    const events = await owner.listDocuments('events');
    await owner.runSyncAfter(HOUR_MS);
    expect(await owner.listDocuments('events')).toEqual(events);
  });

  test('status 304 is a successful sync', async () => {
    const feed = await addFeed(createResponder(buildFeed([FLIGHT]), { headers: { etag: '"1"' } }));
    feed.handleRequest = createResponder('', { status: 304 });
    await owner.runSyncAfter(HOUR_MS);
    expect(feed.requests[1].headers['if-none-match']).toBe('"1"');
    expect(await owner.getSource()).toMatchObject({ lastSyncAt: '2027-01-13T09:00:00.000Z' });
    expect(await owner.listEventTitles()).toEqual(['Flight']);
  });

  test('an unchanged series gains occurrences when the window moves', async () => {
    const feedText = buildFeed([{ ...FLIGHT, lines: ['RRULE:FREQ=MONTHLY'] }]);
    const feed = await addFeed(createResponder(feedText, { headers: { etag: '"1"' } }));
    await owner.runSyncAfter(31 * DAY_MS);
    expect(feed.requests[1].headers['if-none-match']).toBeUndefined();
    expect(await owner.listEventTitles()).toHaveLength(20);
  });

  test.each([
    ['missing', () => null],
    ['changing', randomUUID],
  ])('a feed with %s UIDs keeps its documents over three syncs', async (_, createUid) => {
    const listEventIds = async () => (await owner.listDocuments('events')).map(({ id }) => id);
    await addFeed((request, response) =>
      response.end(buildFeed([FLIGHT, HOTEL].map((event) => ({ ...event, uid: createUid() })))),
    );
    const eventIds = await listEventIds();
    for (let index = 0; index < 3; index += 1) await owner.runSyncAfter(HOUR_MS);
    expect(await listEventIds()).toEqual(eventIds);
  });

  test.each([
    ['invalid_feed', createResponder('<!doctype html><title>Sign in</title>')],
    ['forbidden', createResponder('', { status: 403 })],
    ['http_error', createResponder('', { status: 500 })],
    ['truncated_feed', createResponder(buildFeed([DINNER]).slice(0, -20))],
    ['invalid_encoding', createResponder(Buffer.from(buildFeed([DINNER]), 'latin1'))],
    ['no_response', (request) => request.socket.destroy()],
  ])('the failure %s keeps the last copy and sets lastError', async (code, handleRequest) => {
    const feed = await addFeed();
    feed.handleRequest = handleRequest;
    await owner.runSyncAfter(HOUR_MS);
    expect(await owner.getSource()).toMatchObject({
      lastSyncAt: '2027-01-13T08:00:00.000Z',
      lastError: { reason: `sources.${code}` },
    });
    expect(await owner.listEventTitles()).toEqual(['Flight', 'Hotel']);
  });

  test('a refresh syncs at once and clears the error', async () => {
    const feed = await addFeed();
    feed.handleRequest = createResponder('', { status: 500 });
    await owner.runSyncAfter(HOUR_MS);
    feed.handleRequest = serveEvents([DINNER]);
    await owner.callFunction('refreshCalendarSource', { sourceId: feed.sourceId });
    expect((await owner.getSource()).lastError).toBeNull();
    expect(await owner.listEventTitles()).toEqual(['Reunión']);
  });

  test.each(['revoked', 'deleted'])('stops for a member who is %s', async (status) => {
    const feed = await addFeed();
    await owner.updateProfile({ status });
    await owner.runSyncAfter(HOUR_MS);
    expect(feed.requests).toHaveLength(1);
  });
});

describe('removing', () => {
  const listRemainingDocuments = async () =>
    (
      await Promise.all(['calendarSources', 'calendarSyncJobs', 'events'].map(owner.listDocuments))
    ).flat();

  test('deletes the source, its secret and its events', async () => {
    const { sourceId } = await addFeed();
    await owner.callFunction('removeCalendarSource', { sourceId });
    expect(await listRemainingDocuments()).toEqual([]);
  });

  test('a sync in progress writes nothing afterwards', async () => {
    const feed = await addFeed();
    feed.handleRequest = async (request, response) => {
      await owner.callFunction('removeCalendarSource', { sourceId: feed.sourceId });
      response.end(buildFeed([DINNER]));
    };
    await owner.runSyncAfter(HOUR_MS);
    expect(await listRemainingDocuments()).toEqual([]);
  });

  test('another member cannot remove the source', async () => {
    const { sourceId } = await addFeed();
    await server.callFunction(
      'removeCalendarSource',
      { sourceId },
      await createMember(server.context),
    );
    expect(await owner.listEventTitles()).toEqual(['Flight', 'Hotel']);
  });
});
