import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { COLLECTION_REGISTRY } from '../../functions/domain/collectionRegistry';
import { i18n } from '../../src/i18n';
import { selectIsLoading } from '../../src/store/sync/syncSlice';
import { addTask } from '../support/app/board';
import { launchApp, launchSignedIn, server, submitPassword } from '../support/app/launchApp';
import { listEnglishTexts, SAMPLE_TEXT } from '../support/app/listEnglishTexts';
import { addDraft } from '../support/app/meetings';

const EMAIL = 'muestra@muestra.es';
const INTERVAL = {
  startAt: '2099-01-14T09:00:00.000Z',
  endAt: '2099-01-14T09:45:00.000Z',
  timeZone: 'Europe/Madrid',
};
const MEETING_TABS = ['agenda', 'attendees', 'minutes', 'agreements', 'actionItems'];

const translate = (key, locale = 'en') => i18n.t(key, { locale });

/** Returns the outermost element of each mounted screen, hidden ones included. */
function listScreens(app) {
  const elements = app.UNSAFE_root.findAll(({ props }) => props.route?.name && props.navigation);
  return elements.filter(
    ({ props }, index) =>
      elements.findIndex((other) => other.props.route.key === props.route.key) === index,
  );
}

const getNavigation = (app, routeName) =>
  listScreens(app).find(({ props }) => props.route.name === routeName).props.navigation;

/** Pushes each `[name, params]` on the stack that holds `routeName`, in one render. */
function pushRoutes(app, routeName, routes) {
  const navigation = getNavigation(app, routeName);
  act(() => routes.forEach((route) => navigation.push(...route)));
}

/** Returns the routes that a mounted navigator registers and has no screen for. */
function listUnvisitedRoutes(app) {
  const screens = listScreens(app).map(({ props }) => props);
  const registeredNames = screens.flatMap(({ navigation }) => navigation.getState().routeNames);
  return [...new Set(registeredNames)].filter(
    (name) => !screens.some(({ route }) => route.name === name),
  );
}

/** Returns the names of the screens in which `listEnglishTexts` finds nothing. */
const listScreensWithoutEnglish = (app) =>
  listScreens(app)
    .filter((screen) => listEnglishTexts(screen).length === 0)
    .map(({ props }) => props.route.name);

/** Returns the texts of skeletons, missing items and a crash, which hide a screen's own content. */
function listPlaceholderTexts(app) {
  const keys = ['common.loading', 'common.missingTitle', 'startup.crashTitle'];
  const placeholderTexts = keys.map((key) => translate(key));
  return listEnglishTexts(app.UNSAFE_root).filter((text) => placeholderTexts.includes(text));
}

/** An editor reads its item once, when it opens. */
function waitForFirstSync(app) {
  const { store } = app.UNSAFE_getByType(Provider).props;
  const collections = Object.keys(COLLECTION_REGISTRY).filter((name) => name !== 'profile');
  const isLoading = (collection) => selectIsLoading(store.getState(), collection);
  return waitFor(() => expect(collections.filter(isLoading)).toEqual([]));
}

/** Stores one item of each kind, and returns their IDs under the names of the route params. */
async function addItems(member) {
  const addDocument = (collection, fields) => server.addDocument(member, collection, fields);
  const titled = { title: SAMPLE_TEXT };
  const projectId = await addDocument('projects', { name: SAMPLE_TEXT });
  const notebookId = await addDocument('notebooks', { name: SAMPLE_TEXT });
  const noteId = await addDocument('notes', { ...titled, notebookId, bodyMd: SAMPLE_TEXT });
  const copy = { collection: 'notes', documentId: noteId, field: 'bodyMd', text: SAMPLE_TEXT };
  return {
    projectId,
    notebookId,
    noteId,
    canvasId: await addDocument('canvases', { noteId }),
    copyId: await addDocument('conflictCopies', copy),
    taskId: await addTask(member, { ...titled, projectId, dueAt: '2020-01-14' }),
    eventId: await addDocument('events', { ...titled, ...INTERVAL }),
    meetingId: await addDraft(member, titled),
    scriptId: await addDocument('scripts', { ...titled, bodyMd: SAMPLE_TEXT }),
    voiceNoteId: await addDocument('voiceNotes', {
      ...titled,
      lang: 'es',
      durationS: 5,
      status: 'ready',
      segments: [{ startS: 0, endS: 5, text: SAMPLE_TEXT }],
      summary: SAMPLE_TEXT,
      summarySource: 'key_sentences',
      proposals: [],
    }),
  };
}

function listMemberRoutes(itemIds) {
  const invitation = { title: SAMPLE_TEXT, ...INTERVAL, people: [] };
  const routeNames =
    `Trash TaskDetail Notebook Note Backlinks Canvas EventDetail EventEditor Holidays
    CalendarSources AddSubscription AddCalDav MeetingEditor SignMinutes VoiceNotes VoiceNote
    MinutesProposals MeetingBrief Recorder Scripts Script Presentation Assistant Admin Invite Search
    DeleteAccount Privacy Password SyncReview ConflictCopy`.split(/\s+/);
  return [
    ...routeNames.map((name) => [name, itemIds]),
    ...MEETING_TABS.map((tab) => ['MeetingDetail', { ...itemIds, tab }]),
    ['DueList', { listName: 'overdue' }],
    ['MeetingText', { ...itemIds, field: 'minutesMd' }],
    ['MeetingImport', { invitation, outcome: 'create' }],
    ['Settings'],
  ];
}

test('switching to Spanish in Settings changes every screen of a member without a restart', async () => {
  const member = await server.createMember({ role: 'admin', displayName: SAMPLE_TEXT });
  const itemIds = await addItems(member);
  const app = await launchSignedIn(member);
  await waitForFirstSync(app);
  for (const tab of ['Tasks', 'Calendar', 'Notes', 'Meetings', 'More']) await app.openTab(tab);
  pushRoutes(app, 'Projects', [['Board', itemIds], ['ArchivedProjects']]);
  pushRoutes(
    app,
    'Calendar',
    ['week', 'day', 'list'].map((view) => ['Calendar', { view }]),
  );
  pushRoutes(app, 'Tabs', listMemberRoutes(itemIds));
  await waitFor(() => expect(listPlaceholderTexts(app)).toEqual([]));
  expect(listUnvisitedRoutes(app)).toEqual([]);
  expect(listScreensWithoutEnglish(app)).toEqual([]);

  await app.pressText('Language');
  await app.pressText('Español');

  await app.findByText('Idioma');
  expect(listEnglishTexts(app.UNSAFE_root)).toEqual([]);
});

test('a toast that is on screen changes language', async () => {
  const app = await launchSignedIn(await server.createMember());
  await app.pressLabel('Quick add');
  await app.fillField('What do you want to add?', SAMPLE_TEXT);
  await app.pressText('Add');
  await app.findByText(/^Added to/);
  pushRoutes(app, 'Tabs', [['Settings']]);

  await app.pressText('Language');
  await app.pressText('Español');

  await app.findByText('Idioma');
  expect(app.queryByText(/^Added to/)).toBeNull();
});

test('the language toggle changes every screen before sign-in', async () => {
  const app = launchApp();
  const spanishButton = await app.findByLabelText('Español');
  const routeNames = ['CodeSignIn', 'PasswordSignIn', 'RequestAccess'];
  pushRoutes(
    app,
    'Welcome',
    routeNames.map((name) => [name, { email: EMAIL }]),
  );
  expect(listUnvisitedRoutes(app)).toEqual([]);
  expect(listScreensWithoutEnglish(app)).toEqual([]);

  fireEvent.press(spanishButton);

  await app.findByText('Enviar solicitud');
  expect(listEnglishTexts(app.UNSAFE_root)).toEqual([]);
});

test('the first sign-in of a Spanish member shows no English', async () => {
  const member = await server.createMember({ locale: 'es', displayName: null });
  const app = launchApp();

  await submitPassword(app, member);

  await app.findByText(translate('onboarding.start', 'es'));
  expect(listUnvisitedRoutes(app)).toEqual([]);
  expect(listEnglishTexts(app.UNSAFE_root)).toEqual([]);
});

test('a startup failure shows no English once Spanish is chosen', async () => {
  const app = await launchSignedIn(await server.createMember());
  await app.openTab('More');
  for (const text of ['Settings', 'Language', 'Español']) await app.pressText(text);
  await app.findByText('Idioma');
  jest.spyOn(app.device.storage, 'getAllKeys').mockRejectedValue(new Error('Storage is locked'));

  const restartedApp = await app.restart();

  await restartedApp.findByText(translate('startup.storageTitle', 'es'));
  expect(listUnvisitedRoutes(restartedApp)).toEqual([]);
  expect(listEnglishTexts(restartedApp.UNSAFE_root)).toEqual([]);
});
