import { fireEvent } from '@testing-library/react-native';
import { launchSignedIn, server } from '../support/app/launchApp';
import {
  addDraft,
  createColleagues,
  listOrganizedMeetings,
  openMeeting,
} from '../support/app/meetings';
import { waitUntil } from '../support/waitUntil';

const INPUT_LABEL = 'What do you want to add?';

let app, marta, jon, anaGil;

beforeEach(async () => {
  [marta, jon, anaGil] = await createColleagues([
    'Marta Ruiz',
    'Jon Larrea',
    'Ana Gil',
    'Ana Vidal',
  ]);
  app = await launchSignedIn(marta);
});

const expectEntries = (field, expected) =>
  waitUntil(async () => {
    const [meeting] = await listOrganizedMeetings(marta);
    expect(Object.values(meeting[field])).toMatchObject(expected);
  });

test('the return key adds what is typed in quick add', async () => {
  await app.pressLabel('Quick add');
  await app.fillField(INPUT_LABEL, 'Call supplier');

  fireEvent(app.getByLabelText(INPUT_LABEL), 'submitEditing');

  await waitUntil(async () =>
    expect(await server.listDocuments(`users/${marta.uid}/tasks`)).toMatchObject([
      { title: 'Call supplier' },
    ]),
  );
});

describe('a meeting in quick add', () => {
  async function typeMeeting(text) {
    await app.pressLabel('Quick add');
    await app.pressText('Meeting');
    await app.fillField(INPUT_LABEL, text);
  }

  test('adds the only match of a name, and nobody for an ambiguous one', async () => {
    await typeMeeting('Meeting with Jon and Ana tomorrow at 10');
    await app.findByText('Jon Larrea');
    await app.findByText(/“Ana” could be more than one person/);
    await app.pressText('Add');

    await expectEntries('invitees', [{ memberId: jon.uid }]);
  });

  test('adds the people whom the member leaves selected', async () => {
    await typeMeeting('Reunión con Jon y Ana');
    await app.pressText('Jon Larrea');
    await app.pressText('Ana Gil');
    await app.pressText('Add');

    await expectEntries('invitees', [{ memberId: anaGil.uid }]);
  });
});

describe('an action item', () => {
  const TEXT = 'Send the #legal draft by 2099-01-16';
  const TEXT_WITH_TWO_DATES = 'Send the draft by Friday and sign it on Monday';

  async function openActionItems(fields) {
    await addDraft(marta, fields);
    await openMeeting(app);
    await app.openTab('Actions');
  }

  async function typeActionItem(text = TEXT) {
    await openActionItems();
    await app.pressText('Add action item');
    await app.fillField('Action item', text);
  }

  test('takes its due date from its text', async () => {
    await typeActionItem();
    await app.pressText('Save');

    await expectEntries('actionItems', [{ text: 'Send the #legal draft', dueAt: '2099-01-16' }]);
  });

  test('keeps a date as text when its chip is pressed', async () => {
    await typeActionItem();
    await app.pressLabel(/^Keep as text/);
    await app.pressText('Save');

    await expectEntries('actionItems', [{ text: TEXT, dueAt: null }]);
  });

  test('takes no date from its text once the date is cleared', async () => {
    await typeActionItem(TEXT_WITH_TWO_DATES);
    await app.pressText('Remove the date');
    await app.pressText('Save');

    await expectEntries('actionItems', [{ text: TEXT_WITH_TWO_DATES, dueAt: null }]);
  });

  test('keeps its saved text and date when it is edited', async () => {
    const text = TEXT_WITH_TWO_DATES;
    const item = { text, dueAt: '2099-02-01', assigneeId: null, isDone: false, position: 0 };
    await openActionItems({ actionItems: { first: item } });
    await app.pressText(text);
    await app.pressText('Edit');
    await app.fillField('Action item', `Jon: ${text}`);
    await app.pressText('Save');

    await expectEntries('actionItems', [{ text: `Jon: ${text}`, dueAt: '2099-02-01' }]);
  });
});
