import { getParticipantId } from '../../functions/domain/meetings/participants.js';
import { computeMinutesHash } from '../../functions/src/meetings/computeMinutesHash.js';
import { buildActionItem, createColleagues, createTestMeeting } from '../support/meetings.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const GUEST = { email: 'guest@supplier.example' };
let marta, jon, eva, meeting;

async function createSentMeeting() {
  const sentMeeting = await createTestMeeting(server, {
    organizer: marta,
    people: [jon, eva, GUEST],
    actionItems: {
      nda: buildActionItem({ assigneeId: jon.uid, dueAt: '2027-01-15' }),
      quote: buildActionItem({ assigneeId: getParticipantId(GUEST) }),
    },
  });
  await sentMeeting.send();
  return sentMeeting;
}

beforeEach(async () => {
  [marta, jon, eva] = await createColleagues(server.context, ['Marta', 'Jon', 'Eva']);
  meeting = await createSentMeeting();
});

describe('converting an action item', () => {
  const convertItem = (caller, actionItemId = 'nda') =>
    meeting.call('convertActionItem', { actionItemId }, caller);
  const listTasks = async ({ uid }) =>
    (await server.context.db.collection(`users/${uid}/tasks`).get()).docs;

  test('puts one linked task in the Inbox, however often it is tapped', async () => {
    await Promise.all([convertItem(marta), convertItem(jon)]);
    await convertItem(marta);

    expect((await listTasks(jon)).map((task) => task.data())).toMatchObject([
      { projectId: 'inbox', dueAt: '2027-01-15', sourceMeetingId: meeting.id },
    ]);
  });

  test('does not bring back a task that the assignee deleted', async () => {
    await convertItem(marta);
    await (await listTasks(jon))[0].ref.delete();

    expect(await convertItem(marta)).toEqual({});
    expect(await listTasks(jon)).toEqual([]);
  });

  test('an item copied to the next meeting keeps its one task', async () => {
    await convertItem(marta);
    meeting = await createSentMeeting();
    await convertItem(marta);
    expect(await listTasks(jon)).toHaveLength(1);
  });

  test('works after closing, and leaves the hash valid', async () => {
    const minutesHash = await meeting.close();
    await convertItem(jon);

    expect(await listTasks(jon)).toHaveLength(1);
    expect(computeMinutesHash(await meeting.read())).toBe(minutesHash);
  });

  test('an outside assignee gets no task', async () => {
    await expect(convertItem(marta, 'quote')).rejects.toMatchObject(
      buildRejection('assignee_unavailable'),
    );
  });

  test('another attendee cannot convert it', async () => {
    await expect(convertItem(eva)).rejects.toMatchObject(buildRejection('permission_denied'));
  });
});
