import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { buildFeed } from '../support/calendar/buildFeed.js';
import { setUpSourceMember } from '../support/calendar/setUpSourceMember.js';
import { startHttpServer } from '../support/calendar/startHttpServer.js';
import { buildRejection, setUpServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const CREDENTIALS = { username: 'marta', password: 'app-password' };
const CALENDAR_PATH = '/marta/work/';
const AUDIT = { uid: 'audit', title: 'Auditoría', startAt: '2027-01-14T07:00:00.000Z' };
const REVIEW = { uid: 'review', title: 'Review', startAt: '2027-01-15T07:00:00.000Z' };

const server = setUpServer();
const owner = setUpSourceMember(server);

let directory;
let radicale;
let serverUrl;

async function sendRequest(method, path, body) {
  const headers = {
    authorization: `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`,
  };
  const response = await fetch(serverUrl + path, { method, headers, body });
  await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
}

// The object names lack `.ics`, which CalDAV does not require.
const putEvent = (event) => sendRequest('PUT', CALENDAR_PATH + event.uid, buildFeed([event]));
const runSync = () => owner.runSyncAfter(15 * MINUTE_MS);
const discoverCalendars = (overrides) =>
  owner.callFunction('discoverCalDavCalendars', { serverUrl, ...CREDENTIALS, ...overrides });

async function addCalendar() {
  const [{ url, name }] = await discoverCalendars();
  const source = { kind: 'caldav', serverUrl, ...CREDENTIALS, url, name };
  await owner.callFunction('addCalendarSource', source);
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'pauta-radicale-'));
  await writeFile(join(directory, 'users'), `${CREDENTIALS.username}:${CREDENTIALS.password}\n`);
  const portReservation = await startHttpServer();
  portReservation.stop();
  serverUrl = portReservation.url;
  const options = [
    '--config=',
    `--server-hosts=127.0.0.1:${portReservation.port}`,
    '--auth-type=htpasswd',
    '--auth-htpasswd-encryption=plain',
    `--auth-htpasswd-filename=${join(directory, 'users')}`,
    `--storage-filesystem-folder=${join(directory, 'collections')}`,
  ];
  radicale = spawn('radicale', options, { stdio: 'ignore' });
  await once(radicale, 'spawn');
  await waitUntil(() => sendRequest('PROPFIND', '/'));
});
beforeEach(() => sendRequest('MKCALENDAR', CALENDAR_PATH));
afterEach(() => sendRequest('DELETE', CALENDAR_PATH));
afterAll(async () => {
  if (radicale.kill()) await once(radicale, 'exit');
  await rm(directory, { recursive: true });
});

test.each(['', '/marta/', CALENDAR_PATH])('discovers the calendar from %j', async (path) => {
  expect(await discoverCalendars({ serverUrl: serverUrl + path })).toMatchObject([
    { url: serverUrl + CALENDAR_PATH },
  ]);
});

test('names a wrong password', async () => {
  await expect(discoverCalendars({ password: 'wrong' })).rejects.toMatchObject(
    buildRejection('sources.unauthorized'),
  );
});

test('syncs an add, a change and a delete', async () => {
  await putEvent(AUDIT);
  await addCalendar();
  expect(await owner.listEventTitles()).toEqual(['Auditoría']);

  await putEvent(REVIEW);
  await runSync();
  expect(await owner.listEventTitles()).toEqual(['Auditoría', 'Review']);

  await putEvent({ ...REVIEW, title: 'Final review' });
  await runSync();
  expect(await owner.listEventTitles()).toEqual(['Auditoría', 'Final review']);

  await sendRequest('DELETE', CALENDAR_PATH + AUDIT.uid);
  await runSync();
  expect(await owner.listEventTitles()).toEqual(['Final review']);
});

test('deleting the last object leaves an empty calendar', async () => {
  await putEvent(AUDIT);
  await addCalendar();
  await sendRequest('DELETE', CALENDAR_PATH + AUDIT.uid);
  await runSync();
  expect(await owner.listEventTitles()).toEqual([]);
});

test('expands a series that began before the window', async () => {
  const lines = ['RRULE:FREQ=YEARLY', 'EXDATE:20280114T070000Z'];
  await putEvent({ ...AUDIT, startAt: '2020-01-14T07:00:00.000Z', lines });
  await addCalendar();
  expect(await owner.listDocuments('events')).toMatchObject([{ startAt: AUDIT.startAt }]);
});

test('an all-day series keeps its date', async () => {
  const lines = ['DTSTART;VALUE=DATE:19901229', 'RRULE:FREQ=YEARLY'];
  const birthday = buildFeed([{ uid: 'birthday', title: 'Birthday', lines }]);
  await sendRequest('PUT', `${CALENDAR_PATH}birthday`, birthday.replace('PT1H', 'P1D'));
  await addCalendar();
  const startDates = (await owner.listDocuments('events')).map(({ startAt }) => startAt);
  expect(startDates.sort()).toEqual(['2026-12-29', '2027-12-29']);
});

test('a calendar deleted on the server keeps its last copy', async () => {
  await putEvent(AUDIT);
  await addCalendar();
  await sendRequest('DELETE', CALENDAR_PATH);
  await runSync();
  await sendRequest('MKCALENDAR', CALENDAR_PATH);
  expect((await owner.getSource()).lastError.reason).toBe('sources.not_found');
  expect(await owner.listEventTitles()).toEqual(['Auditoría']);
});
