import { Readable } from 'node:stream';
import { COLLECTION_NAMES } from '../../functions/domain/collectionRegistry.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/durations.js';
import { runOperatorCommand } from '../../functions/src/operator/runOperatorCommand.js';
import { setUpOrg } from '../support/access.js';
import {
  addDocument,
  AUDIO_BYTES,
  downloadExport,
  fillAccount,
  findLink,
  SAMPLE_DOCUMENTS,
} from '../support/dataRights.js';
import { buildActionItem, createTestMeeting, requestSigningCode } from '../support/meetings.js';
import { setUpServer } from '../support/server.js';

jest.mock('archiver', () =>
  require('../support/documents/requireNatively.js').requireNatively('archiver'),
);

const server = setUpServer();
const fixture = setUpOrg(server);

let member;
beforeEach(async () => {
  member = await fixture.addMember();
});

const requestExport = () => server.callFunction('exportAccount', null, member);
const readExportState = async () => (await fixture.readDocument(`users/${member.uid}`)).dataExport;
const readJson = (files, name) => JSON.parse(files[`json/${name}.json`]);

const addNote = (id, fields) =>
  addDocument(server.context, member, 'notes', id, { notebookId: 'general', ...fields });

async function runJobs() {
  await server.runJob('runDueAccountJobs');
  return (await fixture.deliverMail()).findLast(({ subject }) => /export/.test(subject));
}

async function exportFiles() {
  await requestExport();
  return downloadExport(await runJobs());
}

describe('a full account', () => {
  let files;
  beforeEach(async () => {
    await fillAccount(server.context, member);
    const meeting = await createTestMeeting(server, {
      organizer: fixture.admin,
      people: [member],
      minutesMd: 'We chose the supplier.',
      actionItems: { first: buildActionItem({ assigneeId: member.uid }) },
    });
    await meeting.send();
    const minutesHash = await meeting.close();
    const code = await requestSigningCode(server, meeting, member, minutesHash);
    await meeting.call('signMinutes', { minutesHash, code }, member);
    files = await exportFiles();
  });

  test('has JSON of every collection', () => {
    const samples = {
      ...SAMPLE_DOCUMENTS,
      profile: { email: member.email },
      meetings: { title: 'Supplier review' },
      signatures: { signerName: 'Marta Ruiz' },
    };
    const names = [...COLLECTION_NAMES, 'signatures'];

    expect(Object.fromEntries(names.map((name) => [name, readJson(files, name)]))).toMatchObject(
      Object.fromEntries(names.map((name) => [name, [samples[name] ?? `a sample of ${name}`]])),
    );
  });

  test.each([
    ['Tasks/Lisbon office/Sign the lease.md', /- \[x\] Read clause 4.*The landlord agreed/s],
    ['Notes/Clients/Floor plan.md', '![Sketch](<../../Canvases/Canvas Floor plan.svg>)'],
    ['Canvases/Canvas Floor plan.svg', /^<svg.*<path /],
    ['Scripts/Kickoff talk.md', SAMPLE_DOCUMENTS.scripts.bodyMd],
    [
      'Meetings/2027-01-14 Supplier review.md',
      /We chose the supplier.*NDA · Marta Ruiz.*Signatures\s+- Marta Ruiz · 2027-01-13 09:00/s,
    ],
    [
      'Voice notes/Walkthrough.md',
      /!\[\[Walkthrough.m4a\]\].*The roof leaks.*\[00:00\] the roof leaks/s,
    ],
  ])('has the content of %s', (path, expectedContent) => {
    expect(files[path].toString()).toMatch(expectedContent);
  });

  test('has the audio of a voice note', () => {
    expect(files['Voice notes/Walkthrough.m4a']).toEqual(AUDIO_BYTES);
  });

  test('has no calendar secret', () => {
    expect(Object.values(files).join()).not.toContain('calendar-secret');
  });
});

test('nothing private to another member is exported', async () => {
  const organizer = fixture.admin;
  await addDocument(server.context, organizer, 'scripts', 'script', { title: 'Private script' });
  await createTestMeeting(server, { organizer, people: [member], title: 'Private draft' });
  const [sharedMeeting, trashedMeeting] = await Promise.all(
    ['Shared meeting', 'Private trash'].map((title) =>
      createTestMeeting(server, { organizer, people: [member], title }),
    ),
  );
  await Promise.all([sharedMeeting.send(), trashedMeeting.send()]);
  await trashedMeeting.edit({ trashedAt: '2027-01-13T08:00:00.000Z' });
  await sharedMeeting.edit({
    invitees: { guest: { email: 'guest@example.org', name: 'Private plan', memberId: null } },
  });

  const exportedText = Object.values(await exportFiles()).join();

  expect(exportedText).toContain('Shared meeting');
  expect(exportedText).not.toContain('Private');
});

test('items in Trash, or in a notebook in Trash, are under Trash', async () => {
  const trashedAt = '2027-01-12T08:00:00.000Z';
  await addDocument(server.context, member, 'notebooks', 'old', { name: 'Old', trashedAt });
  await addNote('first', { title: 'Discarded', trashedAt });
  await addNote('second', { title: 'Inherited', notebookId: 'old' });

  expect(Object.keys(await exportFiles())).toEqual(
    expect.arrayContaining(['Trash/Notes/General/Discarded.md', 'Trash/Notes/Old/Inherited.md']),
  );
});

test('titles make safe names that differ on any file system', async () => {
  const titles = ['A/B', 'a:b', 'A B (2)', 'A?B', '../../up', 'CON', '...', 'Año', 'An\u0303o'];
  await Promise.all(titles.map((title, index) => addNote(`note-${index}`, { title })));
  await addDocument(server.context, member, 'scripts', 'script', { title: 'a b' });

  const paths = Object.keys(await exportFiles()).filter((path) => path.endsWith('.md'));

  const fileNames = paths.map((path) => path.split('/').at(-1).normalize('NFC').toLowerCase());
  expect(new Set(fileNames).size).toBe(titles.length + 1);
  for (const path of paths) expect(path).toMatch(/^(Notes\/General|Scripts)\/[^./:?][^/:?]*$/);
});

test('links lead to the file of their note, and keep their text', async () => {
  await addNote('a', { title: 'Q1: plan', formerTitles: ['Draft'] });
  await addNote('b', { title: 'Beta', trashedAt: '2027-01-12T08:00:00.000Z' });
  await addNote('c', { title: 'Beta' });
  const formatBody = (links) => `${links}\n\n\`[[Q1: plan]]\` [[Missing]] [[beta]]`;
  await addNote('d', {
    title: 'Index',
    bodyMd: formatBody('[[Q1: plan]] [[q1: plan#Goals|goals]] [[Draft]]\n\n| [[Draft]] |\n| - |'),
  });

  const files = await exportFiles();

  expect(files['Notes/General/Index.md'].toString()).toContain(
    formatBody(
      '[[Q1 plan|Q1: plan]] [[Q1 plan#Goals|goals]] [[Q1 plan|Draft]]\n\n| [[Q1 plan\\|Draft]] |\n| - |',
    ),
  );
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['Notes/General/Q1 plan.md', 'Notes/General/Beta.md']),
  );
});

test('a collection of several pages is exported whole', async () => {
  const ids = Array.from({ length: 201 }, (_, index) => `task-${index}`);
  await Promise.all(
    ids.flatMap((id) => [
      addDocument(server.context, member, 'tasks', id, { ...SAMPLE_DOCUMENTS.tasks, title: id }),
      addDocument(server.context, member, 'comments', id, { taskId: id, body: `About ${id}.` }),
    ]),
  );

  const files = await exportFiles();

  expect(readJson(files, 'tasks')).toHaveLength(201);
  for (const id of ids) expect(files[`Tasks/${id}.md`].toString()).toContain(`About ${id}.`);
});

test('the link is signed for 7 days, after which the file is removed', async () => {
  await requestExport();
  const link = findLink(await runJobs());
  const fetchStatusAfter = async (durationMs) => {
    server.advanceClock(durationMs);
    await runJobs();
    return (await fetch(link, { method: 'HEAD' })).status;
  };

  expect(new URL(link).searchParams.get('X-Amz-Expires')).toBe(String(7 * 24 * 60 * 60));
  expect(await fetchStatusAfter(7 * DAY_MS - MINUTE_MS)).toBe(200);
  expect(await fetchStatusAfter(MINUTE_MS)).toBe(404);
});

test('a second request during a build makes no second export', async () => {
  await Promise.all([requestExport(), requestExport()]);
  expect(await readExportState()).toEqual({ status: 'building', progress: 0 });

  await runJobs();

  expect(server.sentMail).toHaveLength(1);
  expect(await readExportState()).toEqual({
    status: 'ready',
    expiresAt: '2027-01-20T08:00:00.000Z',
  });
});

test('a recording that breaks off mails no partial export, and is read again', async () => {
  await fillAccount(server.context, member);
  async function* generateBrokenAudio() {
    yield AUDIO_BYTES.subarray(0, 2);
    throw new Error('Connection reset');
  }
  jest
    .spyOn(server.context.objectStorage, 'getObjectStream')
    .mockImplementationOnce(async () => Readable.from(generateBrokenAudio()));
  await requestExport();
  expect(await runJobs()).toBeUndefined();

  server.advanceClock(5 * MINUTE_MS);

  const files = await downloadExport(await runJobs());
  expect(files['Voice notes/Walkthrough.m4a']).toEqual(AUDIO_BYTES);
});

test('an export that keeps failing is reported', async () => {
  jest.spyOn(server.context.objectStorage, 'putObject').mockRejectedValue(new Error('Unavailable'));
  await requestExport();
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await runJobs();
    server.advanceClock(5 * MINUTE_MS);
  }

  expect(server.sentMail).toMatchObject([{ subject: 'Your Pauta export didn’t finish' }]);
  expect(await readExportState()).toEqual({ status: 'failed' });
});

describe('export-account', () => {
  const runCommand = () =>
    runOperatorCommand(
      ['export-account', '--project', 'demo', '--email', member.email, '--to', 'home@example.org'],
      () => server.context,
    );

  test('mails the export of a revoked member to the given address', async () => {
    await fixture.callAsAdmin('updateMember', { uid: member.uid, changes: { status: 'revoked' } });
    await runCommand();

    const mail = await runJobs();

    expect(mail.to).toBe('home@example.org');
    expect(readJson(await downloadExport(mail), 'profile')).toMatchObject([{ id: member.uid }]);
  });

  test('refuses an active member', async () => {
    await expect(runCommand()).rejects.toThrow('is active, not revoked');
  });
});
