import { buildDocument } from '../../../functions/src/sync/syncedWrites.js';

export const SCENES = {
  signIn: {
    workspace: 'signedOut',
    async run({ t, account, capture, fillField, pressText, goBack, findText, setOffline }) {
      await findText(t('auth.sendCode')).waitFor();
      await capture('welcome');
      await fillField(t('auth.email'), 'marta');
      await pressText(t('auth.sendCode'));
      await capture('invalid-email');
      await fillField(t('auth.email'), account.email);
      await setOffline(true);
      await pressText(t('auth.sendCode'));
      await findText(t('errors.unreachable')).waitFor();
      await capture('unreachable');
      await setOffline(false);
      await pressText(t('auth.sendCode'));
      await fillField(t('auth.code'), '4819');
      await capture('code');
      await goBack();
      await pressText(t('auth.password'));
      await capture('password');
    },
  },
  home: {
    async run({ t, localize, capture, findText, pressLabel, setOffline }) {
      const title = localize('Send the revised NDA', 'Enviar el acuerdo revisado');
      await findText(title).waitFor();
      await capture('usual');
      await setOffline(true);
      await pressLabel(t('tasks.complete', { title }));
      await capture('offline-undo');
    },
  },
  emptyAccount: {
    workspace: 'empty',
    async run({ t, capture, findText, goBack, openTab, pressLabel, pressText }) {
      await findText(t('home.emptyTitle')).waitFor();
      await capture('home');
      await openTab('tasks');
      await capture('projects');
      await pressText(t('due.lists.upcoming'));
      await capture('due');
      await goBack();
      await pressLabel(t('projects.archived'));
      await capture('archived');
      await goBack();
      await pressText(t('projects.inbox'));
      await capture('board');
      await openTab('more');
      await pressText(t('trash.title'));
      await capture('trash');
    },
  },
  settings: {
    async run({ t, capture, closeSheet, openTab, pressText }) {
      await openTab('more');
      await capture('more');
      await pressText(t('settings.title'));
      await capture('usual');
      await pressText(t('settings.appearance'));
      await capture('appearance');
      await closeSheet();
      await pressText(t('settings.password'));
      await capture('password');
    },
  },
  sync: {
    async run({
      t,
      localize,
      account,
      context,
      capture,
      findText,
      goBack,
      openTab,
      pressLabel,
      pressText,
    }) {
      const memberReference = context.db.doc(`users/${account.uid}`);
      const title = localize('Approve Q1 budget', 'Aprobar el presupuesto');
      const [task] = (await memberReference.collection('tasks').where('title', '==', title).get())
        .docs;
      const text = localize(
        'Check the fit-out line with Jon.',
        'Revisar la partida de obra con Jon.',
      );
      const copy = { collection: 'tasks', documentId: task.id, field: 'description', text };
      await memberReference
        .collection('conflictCopies')
        .add(buildDocument(context, 'conflictCopies', copy));
      await pressText(title);
      await findText(t('sync.compare')).waitFor();
      await capture('conflict-banner');
      await pressText(t('sync.compare'));
      await capture('compare');
      await goBack();
      // The rules refuse any update of a task whose status is outside the enum.
      await task.ref.update({ status: 'blocked' });
      await pressText(t('tasks.priority'));
      await pressText(t('tasks.priorities.low'));
      await findText(t('sync.review')).waitFor();
      await capture('refused');
      await pressLabel(t('common.back'));
      await openTab('more');
      await pressText(t('sync.review'));
      await capture('review');
    },
  },
};
