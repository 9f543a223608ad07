import { toInstant } from '../../../functions/domain/dates.js';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { INBOX_PROJECT_ID } from '../../../functions/domain/tasks/collections.js';
import {
  buildDocument,
  buildUpdate,
  deleteSyncedDocument,
} from '../../../functions/src/sync/syncedWrites.js';

const RENDER_ERROR_MESSAGE = 'Injected render error';
const LARGE_ROW_COUNT = 1200;

const LONG_TEXTS = [
  'Review the consolidated responsibilities of the international subcontractors before the extraordinary shareholders’ meeting in Luxembourg',
  'Revisar las responsabilidades consolidadas de los subcontratistas internacionales antes de la junta extraordinaria de accionistas de Luxemburgo',
];
const LONG_FIELDS_BY_COLLECTION = {
  tasks: ['title'],
  projects: ['name'],
  events: ['title', 'location'],
  calendarSources: ['name'],
  notebooks: ['name'],
  notes: ['title'],
  voiceNotes: ['title'],
  scripts: ['title'],
};

async function writeLongTexts({ context, account: { uid } }, text) {
  const { db } = context;
  const targets = [
    ...Object.entries(LONG_FIELDS_BY_COLLECTION).map(([collection, fields]) => [
      db.collection(`users/${uid}/${collection}`),
      fields,
    ]),
    [db.collection('meetings').where('attendeeIds', 'array-contains', uid), ['title', 'location']],
  ];
  const batch = db.batch();
  for (const [query, fields] of targets) {
    const changes = Object.fromEntries(fields.map((field) => [field, text]));
    for (const { ref } of (await query.get()).docs)
      batch.update(ref, buildUpdate(context, changes));
  }
  await batch.commit();
}

async function addOverdueTasks({ context, account, localize }) {
  const tasks = context.db.collection(`users/${account.uid}/tasks`);
  const batch = context.db.batch();
  for (let index = 1; index <= LARGE_ROW_COUNT; index += 1) {
    const fields = {
      title: `${localize('Check invoice', 'Revisar la factura')} ${index}`,
      projectId: INBOX_PROJECT_ID,
      status: 'todo',
      position: index,
      dueAt: toInstant(Date.now() - 2 * DAY_MS),
    };
    batch.set(tasks.doc(), buildDocument(context, 'tasks', fields));
  }
  await batch.commit();
}

export const SCENES = {
  storageError: {
    workspace: 'empty',
    async run({ t, page, capture, findText }) {
      await page.addInitScript(() => {
        IDBObjectStore.prototype.getAllKeys = () => {
          throw new Error('Injected storage error');
        };
      });
      await page.reload();
      await findText(t('startup.storageTitle')).waitFor();
      await capture('usual');
    },
  },
  errorBoundary: {
    workspace: 'empty',
    expectedErrorMessage: RENDER_ERROR_MESSAGE,
    async run({ t, page, capture, findText, pressLabel }) {
      await page.evaluate((message) => {
        const createElement = document.createElement.bind(document);
        document.createElement = (tagName) => {
          if (tagName === 'input') throw new Error(message);
          return createElement(tagName);
        };
      }, RENDER_ERROR_MESSAGE);
      await pressLabel(t('search.title'));
      await findText(t('startup.crashTitle')).waitFor();
      await capture('usual');
    },
  },
  accessRevoked: {
    workspace: 'empty',
    async run({ t, account, context, capture, findText }) {
      const profileReference = context.db.doc(`users/${account.uid}`);
      await profileReference.update(buildUpdate(context, { status: 'revoked' }));
      await findText(t('auth.signOutReasons.revoked')).waitFor();
      await capture('welcome');
    },
  },
  deletedElsewhere: {
    async run({ t, localize, account, context, capture, findText, pressText }) {
      const title = localize('Approve Q1 budget', 'Aprobar el presupuesto');
      const tasks = context.db.collection(`users/${account.uid}/tasks`);
      const [task] = (await tasks.where('title', '==', title).get()).docs;
      await pressText(title);
      await task.ref.update(buildUpdate(context, { trashedAt: toInstant(Date.now()) }));
      await findText(t('common.trashedTitle')).waitFor();
      await capture('trashed');
      const batch = context.db.batch();
      deleteSyncedDocument(context, batch, {
        uid: account.uid,
        collection: 'tasks',
        documentId: task.id,
      });
      await batch.commit();
      await findText(t('common.missingTitle')).waitFor();
      await capture('deleted');
    },
  },
  manyRows: {
    workspace: 'signedOut',
    async run(app) {
      const { t, account, capture, goBack, openTab, page, pressText, signIn } = app;
      await addOverdueTasks(app);
      await signIn(account.email);
      await openTab('tasks');
      const overdueTile = page.getByLabel(`${t('due.lists.overdue')}, ${LARGE_ROW_COUNT}`);
      await overdueTile.waitFor();
      await capture('projects');
      await overdueTile.click();
      await capture('overdue');
      await goBack();
      await pressText(t('projects.inbox'));
      await capture('board');
    },
  },
  longText: {
    async run(app) {
      const { t, localize, capture, findText, goBack, openTab, pressText } = app;
      const text = localize(...LONG_TEXTS);
      await writeLongTexts(app, text);
      await findText(text).waitFor();
      await capture('home');
      for (const tabName of ['tasks', 'calendar', 'notes', 'meetings']) {
        await openTab(tabName);
        await capture(tabName);
        await pressText(text);
        await capture(`${tabName}-item`);
        await goBack();
      }
      await openTab('more');
      for (const [stateName, titleKey] of [
        ['voice', 'voice.title'],
        ['scripts', 'more.scripts'],
      ]) {
        await pressText(t(titleKey));
        await capture(stateName);
        await goBack();
      }
    },
  },
};
