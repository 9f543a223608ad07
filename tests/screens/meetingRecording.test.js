import { launchSignedIn, server } from '../support/app/launchApp';
import {
  addDraft,
  createColleagues,
  listOrganizedMeetings,
  openMeeting,
  sendInvitations,
} from '../support/app/meetings';
import { addReadyVoiceNote } from '../support/app/voice';
import { waitForDocuments } from '../support/app/waitForDocuments';
import { buildTranscriptionReply, scriptModelReplies } from '../support/models';
import { waitUntil } from '../support/waitUntil';

let marta;
let jon;
let elena;
let meetingId;
beforeEach(async () => {
  [marta, jon, elena] = await createColleagues(['Marta Ruiz', 'Jon Berg', 'Elena Sanz']);
  meetingId = await addDraft(marta, { people: [jon], minutesMd: 'Opened at ten.' });
});

async function launchAtMeeting(member = marta) {
  const app = await launchSignedIn(member);
  await openMeeting(app);
  return app;
}

const waitForMeeting = (assertMeeting) =>
  waitUntil(async () => assertMeeting((await listOrganizedMeetings(marta))[0]));

test('the microphone stays off until consent is confirmed, and the note belongs to the meeting', async () => {
  await scriptModelReplies(marta.uid, 'transcription', [
    buildTranscriptionReply('We agreed on the price.'),
  ]);
  const app = await launchAtMeeting();
  await app.pressLabel('Record this meeting');
  await app.findByText('Has everyone agreed to be recorded?');
  expect(app.device.recorder.isBusy()).toBe(false);

  await app.pressText('Yes, start recording');
  await app.findByText('Recording');
  app.device.microphone.speak(5);
  await app.pressLabel('Stop and save');

  expect(await app.findByText('Review 1 proposal')).toBeTruthy();
  await waitForDocuments(marta, 'voiceNotes', [{ meetingId, title: 'Supplier review' }]);
});

test('a correction does not offer again what the meeting already has', async () => {
  const voiceNoteId = await addReadyVoiceNote(marta, {
    meetingId,
    summarySource: 'key_sentences',
    texts: ['The quote is fifteen thousand.', 'We agreed on payment at 45 days.', 'Okay.'],
  });
  const app = await launchAtMeeting();
  await app.pressText('Review 2 proposals');
  await app.pressText('Add 2 to the meeting');
  await app.findByText('2 proposals added');

  await server.context.db
    .doc(`users/${marta.uid}/voiceNotes/${voiceNoteId}`)
    .update('corrections', {
      0: 'The quote is fifty thousand.',
      10_000: 'We agreed on payment at 40 days.',
      20_000: 'Jon will draft the offer.',
    });

  await app.pressText('Review 1 proposal');
  expect(await app.findByText('Jon will draft the offer')).toBeTruthy();
});

describe('proposals', () => {
  beforeEach(() =>
    addReadyVoiceNote(marta, {
      meetingId,
      createdAt: '2027-01-13T09:00:00.000Z',
      texts: [
        'The quote is 5*3 thousand [net].',
        'We agreed on payment at 45 days.',
        'Jon will draft the offer by Friday.',
        'I need to buy a birthday present.',
      ],
    }),
  );

  test('only the selected ones reach the meeting, with their assignee and due date', async () => {
    const app = await launchAtMeeting();
    await app.pressText('Review 4 proposals');
    await app.pressText('Buy a birthday present');
    await app.pressText('Add 3 to the meeting');

    expect(await app.findByText('Review 1 proposal')).toBeTruthy();
    await waitForMeeting(({ minutesMd, agreements, actionItems }) => {
      expect(minutesMd).toBe('Opened at ten.\n\n- The quote is 5\\*3 thousand \\[net\\].');
      expect(Object.values(agreements)).toMatchObject([
        { text: 'We agreed on payment at 45 days.' },
      ]);
      expect(Object.values(actionItems)).toMatchObject([
        { text: 'Jon will draft the offer', assigneeId: jon.uid, dueAt: '2027-01-15' },
      ]);
    });
  });

  test('Undo takes them all out again', async () => {
    const app = await launchAtMeeting();
    await app.pressText('Review 4 proposals');
    await app.pressText('Add 4 to the meeting');
    await app.pressText('Undo');

    expect(await app.findByText('Review 4 proposals')).toBeTruthy();
  });

  test('a timestamp opens the recording there', async () => {
    const app = await launchAtMeeting();
    await app.pressText('Review 4 proposals');
    await app.pressLabel('Open the recording at 00:10');

    expect(await app.findByRole('button', { selected: true, name: /00:10/ })).toBeTruthy();
  });

  test('an attendee sees neither the recording nor its proposals', async () => {
    const organizerApp = await launchAtMeeting();
    await sendInvitations(organizerApp);
    await organizerApp.kill();

    const app = await launchAtMeeting(jon);
    await app.findByText('Your brief');

    expect(app.queryByText(/Your private recording|proposals/)).toBeNull();
  });
});

test('the brief shows what is open with these people and the related notes', async () => {
  const buildItem = (text, isDone) => ({
    text,
    position: 1,
    assigneeId: jon.uid,
    dueAt: null,
    isDone,
  });
  const earlierTimes = { startAt: '2020-01-14T09:00:00.000Z', endAt: '2020-01-14T10:00:00.000Z' };
  await addDraft(marta, {
    ...earlierTimes,
    title: 'Kickoff',
    people: [jon],
    agreements: { first: { text: 'Prices stay fixed.', position: 1 } },
    actionItems: {
      open: buildItem('Ask for a quote', false),
      done: buildItem('Sign the annex', true),
    },
  });
  await addDraft(marta, {
    ...earlierTimes,
    title: 'Hiring',
    people: [elena],
    agreements: { first: { text: 'Hire two people.', position: 1 } },
  });
  await addDraft(marta, {
    startAt: '2019-01-14T09:00:00.000Z',
    endAt: '2019-01-14T10:00:00.000Z',
    title: 'First contact',
    people: [jon],
    actionItems: {
      carried: buildItem('Ask for a quote', false),
      doneLater: buildItem('Sign the annex', false),
    },
  });
  const notebookId = await server.addDocument(marta, 'notebooks', { name: 'Work' });
  await server.addDocument(marta, 'notes', {
    notebookId,
    title: 'Shortlist',
    bodyMd: 'One supplier is late.',
  });
  await server.addDocument(marta, 'notes', {
    notebookId,
    title: 'Holidays',
    bodyMd: 'Review the dates.',
  });
  const app = await launchAtMeeting();
  await app.pressText('Your brief');
  await app.findByText('Your related notes');
  await app.findByText('Last agreements');

  const briefTexts = app.queryAllByText(
    /^(Prices stay fixed\.|Ask for a quote|Sign the annex|Hire two people\.|Shortlist|Holidays)$/,
  );
  expect(briefTexts.map(({ props }) => props.children)).toEqual([
    'Prices stay fixed.',
    'Ask for a quote',
    'Shortlist',
  ]);
});
