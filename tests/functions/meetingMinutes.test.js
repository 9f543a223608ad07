import { getContentDigest } from '../../functions/domain/meetings/canonicalMinutes.js';
import { getParticipantId } from '../../functions/domain/meetings/participants.js';
import { getDisplayStatus } from '../../functions/domain/meetings/status.js';
import { computeMinutesHash } from '../../functions/src/meetings/computeMinutesHash.js';
import {
  removeMemberFromMeetings,
  waiveSignatures,
} from '../../functions/src/meetings/memberRemoval.js';
import {
  buildActionItem,
  createColleagues,
  createTestMeeting,
  deliverQueuedMail,
  requestSigningCode,
} from '../support/meetings.js';
import { buildRejection, setUpServer } from '../support/server.js';

const server = setUpServer();
const GUEST = { email: 'guest@supplier.example' };
let marta, jon, eva, meeting;

async function createSentMeeting(people = [jon, eva, GUEST]) {
  const sentMeeting = await createTestMeeting(server, {
    organizer: marta,
    people,
    minutesMd: 'We reviewed the contract.',
    actionItems: {
      nda: buildActionItem({ assigneeId: jon.uid, dueAt: '2027-01-15' }),
      quote: buildActionItem({ assigneeId: getParticipantId(GUEST) }),
    },
  });
  await sentMeeting.send();
  await deliverQueuedMail(server);
  return sentMeeting;
}

beforeEach(async () => {
  [marta, jon, eva] = await createColleagues(server.context, ['Marta', 'Łukasz Dvořák', 'Muñoz']);
  meeting = await createSentMeeting();
});

async function signMinutes(signer, minutesHash, declineReason) {
  const code = await requestSigningCode(server, meeting, signer, minutesHash);
  return meeting.call('signMinutes', { minutesHash, code, declineReason }, signer);
}

const getStatus = async () => (await meeting.read()).status;
const revokeMember = ({ uid }) =>
  server.context.db.doc(`users/${uid}`).update({ status: 'revoked' });
const listAddresses = async () => (await deliverQueuedMail(server)).map(({ to }) => to).sort();

describe('closing', () => {
  test('stores the hash and asks only internal attendees to sign', async () => {
    const minutesHash = await meeting.close();

    expect(minutesHash).toBe(computeMinutesHash(await meeting.read()));
    expect(await getStatus()).toBe('minutes_closed');
    expect(await listAddresses()).toEqual([jon.email, eva.email].sort());
  });

  test('is refused when the text differs from what the organizer saw', async () => {
    const contentDigest = getContentDigest(await meeting.read());
    await meeting.edit({ minutesMd: 'Edited on another device' });
    await expect(meeting.call('closeMinutes', { contentDigest })).rejects.toMatchObject(
      buildRejection('minutes_changed'),
    );
  });

  test('with no internal attendee, the minutes are final', async () => {
    meeting = await createSentMeeting([GUEST]);
    await meeting.close();
    expect(getDisplayStatus(await meeting.read(), server.context.clock.now())).toBe('final');
  });

  test('makes every editing callable refuse', async () => {
    await meeting.close();
    for (const [name, data, caller] of [
      ['sendInvitations', { recipientIds: [] }],
      ['cancelMeeting', {}],
      ['removeAttendee', { attendeeId: jon.uid }],
      ['recordResponse', { attendeeId: jon.uid, response: 'declined' }, jon],
    ]) {
      await expect(meeting.call(name, data, caller)).rejects.toMatchObject(
        buildRejection('minutes_closed'),
      );
    }
  });
});

describe('signing', () => {
  let minutesHash;
  beforeEach(async () => {
    minutesHash = await meeting.close();
  });

  test('stores a signature, and waits for the other attendee', async () => {
    await signMinutes(jon, minutesHash);

    expect(await meeting.listSignatures()).toEqual([
      {
        meetingId: meeting.id,
        userId: jon.uid,
        signerName: 'Łukasz Dvořák',
        minutesHash,
        signedAt: '2027-01-13T08:00:00.000Z',
        method: 'email_otp',
      },
    ]);
    expect(await getStatus()).toBe('minutes_closed');
  });

  test('two attendees who sign at once both count', async () => {
    const requests = [];
    for (const signer of [jon, eva])
      requests.push([await requestSigningCode(server, meeting, signer, minutesHash), signer]);

    await Promise.all(
      requests.map(([code, signer]) => meeting.call('signMinutes', { minutesHash, code }, signer)),
    );

    expect(await meeting.listSignatures()).toHaveLength(2);
    expect(await getStatus()).toBe('signed');
  });

  test.each([0, 30, 100])('a reopening %i ms into a signature leaves none', async (delayMs) => {
    const code = await requestSigningCode(server, meeting, jon, minutesHash);

    const [signing] = await Promise.allSettled([
      meeting.call('signMinutes', { minutesHash, code }, jon),
      new Promise((resolve) => setTimeout(resolve, delayMs)).then(() =>
        meeting.call('reopenMinutes'),
      ),
    ]);

    expect([undefined, 'minutes_changed']).toContain(signing.reason?.message);
    expect(await meeting.listSignatures()).toEqual([]);
    expect(await meeting.read()).toMatchObject({
      status: 'invited',
      attendees: { [jon.uid]: { signStatus: 'none' } },
    });
  });

  test('neither the old hash nor its code signs changed text', async () => {
    const code = await requestSigningCode(server, meeting, jon, minutesHash);
    await meeting.call('reopenMinutes');
    await meeting.edit({ minutesMd: 'Different text' });
    const newHash = await meeting.close();

    await expect(meeting.call('signMinutes', { minutesHash, code }, jon)).rejects.toMatchObject(
      buildRejection('minutes_changed'),
    );
    await expect(
      meeting.call('signMinutes', { minutesHash: newHash, code }, jon),
    ).rejects.toMatchObject(buildRejection('invalid_code'));
  });

  test('a code does not sign another meeting with the same text', async () => {
    const otherMeeting = await createSentMeeting();
    expect(await otherMeeting.close()).toBe(minutesHash);
    const code = await requestSigningCode(server, meeting, jon, minutesHash);

    await expect(
      otherMeeting.call('signMinutes', { minutesHash, code }, jon),
    ).rejects.toMatchObject(buildRejection('invalid_code'));
  });

  test('the organizer is not a signer', async () => {
    await expect(meeting.call('requestSigningCode', { minutesHash })).rejects.toMatchObject(
      buildRejection('permission_denied'),
    );
  });

  test('a decline keeps the minutes closed, and tells the organizer', async () => {
    await signMinutes(eva, minutesHash);
    await signMinutes(jon, minutesHash, 'The date is wrong');

    expect(await meeting.read()).toMatchObject({
      status: 'minutes_closed',
      attendees: { [jon.uid]: { signStatus: 'declined', declineReason: 'The date is wrong' } },
    });
    expect(await listAddresses()).toEqual([marta.email]);
  });

  test('a reminder goes only to those who have not answered', async () => {
    await signMinutes(jon, minutesHash);
    await meeting.call('remindSigners');
    expect(await listAddresses()).toEqual([eva.email]);
  });

  test('reopening clears every signature and tells the signers', async () => {
    await signMinutes(jon, minutesHash);
    await signMinutes(eva, minutesHash);

    await meeting.call('reopenMinutes');

    expect(await meeting.listSignatures()).toEqual([]);
    expect(await listAddresses()).toEqual([jon.email, eva.email].sort());
  });

  test('a member revoked after the closing no longer blocks it', async () => {
    await signMinutes(jon, minutesHash);
    await revokeMember(eva);
    await waiveSignatures(server.context, eva.uid);
    expect(await getStatus()).toBe('signed');
  });

  test('a deleted signer keeps an anonymous signature, and the hash still verifies', async () => {
    await signMinutes(jon, minutesHash);

    await removeMemberFromMeetings(server.context, jon.uid);

    const storedMeeting = await meeting.read();
    expect(await meeting.listSignatures()).toMatchObject([{ signerName: 'Deleted user' }]);
    expect(JSON.stringify(storedMeeting)).not.toMatch(new RegExp(`Dvořák|${jon.email}`));
    expect(computeMinutesHash(storedMeeting)).toBe(minutesHash);
  });

  test('shared closed minutes outlast their deleted organizer', async () => {
    await removeMemberFromMeetings(server.context, marta.uid);
    await signMinutes(jon, minutesHash);
    await signMinutes(eva, minutesHash);
    expect(await meeting.read()).toMatchObject({ status: 'signed', organizer: { email: null } });
  });
});

test('a member revoked before the closing is not asked to sign', async () => {
  await revokeMember(eva);
  await signMinutes(jon, await meeting.close());
  expect(await getStatus()).toBe('signed');
});

test('the future meeting of a deleted organizer is cancelled and removed', async () => {
  await revokeMember(marta);

  await removeMemberFromMeetings(server.context, marta.uid);

  const messages = await deliverQueuedMail(server);
  expect(messages.map(({ icalEvent }) => icalEvent.method)).toEqual(Array(3).fill('CANCEL'));
  expect(await meeting.read()).toBeNull();
});
