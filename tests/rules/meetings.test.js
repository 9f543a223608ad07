import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildDraft } from '../../functions/domain/meetings/buildDraft.js';
import { MEETING_COLLECTIONS } from '../../functions/domain/meetings/collections.js';
import {
  ACTORS,
  buildSyncedDocument,
  buildSyncedUpdate,
  isAllowed,
  setUpRules,
} from '../support/rules.js';

const rules = setUpRules();
const PATH = 'meetings/existing';
const INSTANT = '2027-01-14T09:00:00.000Z';
const DRAFT = MEETING_COLLECTIONS.meetings.schema.parse(
  buildDraft(
    'existing',
    { id: 'owner', orgId: 'org' },
    { title: 'Review', startAt: INSTANT, endAt: INSTANT, timeZone: 'Europe/Madrid' },
  ),
);
const INVITED = {
  ...DRAFT,
  status: 'invited',
  attendeeIds: ['owner', 'otherMember', 'revoked', 'otherOrgAdmin'],
};

const storeMeeting = (meeting) => rules.writeAsServer(PATH, buildSyncedDocument(meeting));

const tryUpdate = (changes, actor = 'owner') =>
  isAllowed(updateDoc(rules.getReference(actor, PATH), buildSyncedUpdate(changes)));

const tryCreate = (changes, actor = 'owner') =>
  isAllowed(
    setDoc(
      rules.getReference(actor, 'meetings/new'),
      buildSyncedDocument({ ...DRAFT, ...changes }),
    ),
  );

function tryList(actor, profile) {
  const filters = MEETING_COLLECTIONS.meetings.getFilters(profile);
  const meetings = collection(rules.getDatabase(actor), 'meetings');
  return isAllowed(getDocs(query(meetings, ...filters.map((filter) => where(...filter)))));
}

async function listAllowedActors(tryRequest) {
  const results = await Promise.all(ACTORS.map(tryRequest));
  return ACTORS.filter((_, index) => results[index]);
}

const listReaders = (path) =>
  listAllowedActors((actor) => isAllowed(getDoc(rules.getReference(actor, path))));

describe('reading', () => {
  test('only the organizer reads a draft', async () => {
    await storeMeeting(DRAFT);
    expect(await listReaders(PATH)).toEqual(['owner']);
  });

  test('only active attendees of the same org read a sent meeting', async () => {
    await storeMeeting(INVITED);
    expect(await listReaders(PATH)).toEqual(['owner', 'otherMember']);
  });

  test('an active member lists their own meetings in their own org', async () => {
    const actors = await listAllowedActors((actor) => tryList(actor, { id: actor, orgId: 'org' }));
    expect(actors).toEqual(['owner', 'otherMember', 'admin']);
  });

  test('nobody else lists the meetings of a member', async () => {
    const profile = { id: 'owner', orgId: 'org' };
    expect(await listAllowedActors((actor) => tryList(actor, profile))).toEqual(['owner']);
  });

  test('an admin cannot list the meetings of the org', async () => {
    const meetings = collection(rules.getDatabase('admin'), 'meetings');
    expect(await isAllowed(getDocs(query(meetings, where('orgId', '==', 'org'))))).toBe(false);
  });

  test('an active member can read a meeting that does not exist yet', async () => {
    expect(await listReaders('meetings/new')).toEqual([
      'owner',
      'otherMember',
      'admin',
      'otherOrgAdmin',
    ]);
  });
});

describe('writing', () => {
  test('a member creates a draft only as its organizer', async () => {
    expect(await listAllowedActors((actor) => tryCreate({}, actor))).toEqual(['owner']);
  });

  test('only the organizer edits a sent meeting', async () => {
    await storeMeeting(INVITED);
    const actors = await listAllowedActors((actor) => tryUpdate({ minutesMd: 'Text' }, actor));
    expect(actors).toEqual(['owner']);
  });

  test.each([
    { status: 'invited' },
    { attendeeIds: ['owner', 'admin'] },
    { orgId: 'other-org' },
    { organizerId: 'admin' },
    { attendees: {} },
    { sequence: 1 },
    { minutesHash: 'hash' },
    { taskIdByActionItemId: {} },
    { title: '' },
    { startAt: 'tomorrow' },
    { agreements: [] },
  ])('the organizer cannot write %j', async (changes) => {
    await storeMeeting(DRAFT);
    expect([await tryCreate(changes), await tryUpdate(changes)]).toEqual([false, false]);
  });

  test.each([
    ['agendaMd', 20_000, (length) => 'x'.repeat(length)],
    ['minutesMd', 100_000, (length) => 'x'.repeat(length)],
    ...['invitees', 'agreements', 'actionItems'].map((field) => [
      field,
      100,
      (count) => ({ ...Array(count).fill({}) }),
    ]),
  ])('%s has a size of at most %i', async (field, maxSize, createValue) => {
    await storeMeeting(DRAFT);
    const trySize = (size) => tryUpdate({ [field]: createValue(size) });
    expect([await trySize(maxSize), await trySize(maxSize + 1)]).toEqual([true, false]);
  });

  test('the organizer cannot change the ICS UID', async () => {
    await storeMeeting(DRAFT);
    expect(await tryUpdate({ icsUid: 'other' })).toBe(false);
  });

  test.each(['minutes_closed', 'signed', 'cancelled'])('%s refuses every edit', async (status) => {
    await storeMeeting({ ...INVITED, status });
    expect(await tryUpdate({ minutesMd: 'Changed' })).toBe(false);
  });

  test.each([
    [DRAFT, true],
    [INVITED, false],
  ])('only a draft can be trashed or deleted (%#)', async (meeting, expected) => {
    await storeMeeting(meeting);
    expect(await tryUpdate({ trashedAt: INSTANT })).toBe(expected);
    expect(await isAllowed(deleteDoc(rules.getReference('owner', PATH)))).toBe(expected);
  });
});

test.each([
  ['owner', ['get', 'list']],
  ['otherMember', ['get', 'list']],
  ['admin', []],
  ['otherOrgAdmin', []],
  ['revoked', []],
])('on signatures, %s may run %j', async (actor, expected) => {
  await storeMeeting(INVITED);
  const signature = { userId: actor, method: 'email_otp' };
  expect(await rules.listAllowedOperations(actor, `${PATH}/signatures`, signature)).toEqual(
    expected,
  );
});
