import { toInstant } from '../../../functions/domain/dates.js';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { buildUpdate } from '../../../functions/src/sync/syncedWrites.js';

export const SCENES = {
  dataRights: {
    workspace: 'empty',
    async run({ t, account, context, capture, closeSheet, findText, goBack, openTab, pressText }) {
      await openTab('more');
      await pressText(t('settings.title'));
      await pressText(t('privacy.title'));
      await capture('privacy');
      await goBack();
      await pressText(t('dataExport.title'));
      await capture('export');
      await closeSheet();
      const exportStates = [
        { status: 'building', progress: 0.43 },
        { status: 'failed' },
        { status: 'ready', expiresAt: toInstant(Date.now() + 7 * DAY_MS) },
      ];
      for (const dataExport of exportStates) {
        await context.db.doc(`users/${account.uid}`).update(buildUpdate(context, { dataExport }));
        await findText(t('deleteAccount.title')).scrollIntoViewIfNeeded();
        await capture(`export-${dataExport.status}`);
      }
      await pressText(t('deleteAccount.title'));
      await capture('delete');
      await pressText(t('deleteAccount.confirm'));
      await capture('delete-unconfirmed');
    },
  },
};
