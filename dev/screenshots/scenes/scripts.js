import { exportScript } from '../../../functions/src/scripts/exportScript.js';

const LANDSCAPE_VIEWPORT = { width: 800, height: 380 };

async function openScripts({ t, openTab, pressText }) {
  await openTab('more');
  await pressText(t('more.scripts'));
}

async function openSeededScript({ localize, pressText }) {
  await pressText(localize('Lisbon office: board update', 'Oficina de Lisboa: informe al consejo'));
}

async function importFile({ t, page, pressLabel }, name, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressLabel(t('scripts.import.action'));
  await (await chooserPromise).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export const SCENES = {
  scripts: {
    async run(app) {
      const { t, capture, pressLabel, setOffline } = app;
      await openScripts(app);
      await app.page.getByText(t('scripts.slideCount', { count: 4 })).waitFor();
      await capture('list');
      await openSeededScript(app);
      await capture('editor');
      await pressLabel(t('scripts.export.title'));
      await capture('export');
      await setOffline(true);
      await capture('export-offline');
    },
  },
  scriptsEmpty: {
    workspace: 'empty',
    async run(app) {
      const { t, locale, capture, closeSheet, fillField, findText, goBack, pressText } = app;
      await openScripts(app);
      await findText(t('scripts.emptyTitle')).waitFor();
      await capture('list');
      await pressText(t('scripts.new'));
      await fillField(t('scripts.title'), 'Pitch');
      await pressText(t('common.create'));
      await capture('editor');
      await goBack();
      await importFile(app, 'Informe anual.pdf', Buffer.from('Not a PDF'));
      await findText(t('errors.document_damaged_file')).waitFor();
      await capture('import-error');
      await closeSheet();
      const script = { title: 'Pitch', markdown: t('scripts.guide.example') };
      await importFile(app, 'Pitch.docx', await exportScript(script, { format: 'docx', locale }));
      await app.page
        .getByText(t('scripts.slideCount', { count: 2 }))
        .last()
        .waitFor();
      await capture('imported');
    },
  },
  presentation: {
    async run(app) {
      const { t, page, capture, pressLabel } = app;
      await openScripts(app);
      await openSeededScript(app);
      await pressLabel(t('scripts.present'));
      await capture('first');
      await pressLabel(t('presentation.next'));
      await capture('ready');
      await pressLabel(t('presentation.start'));
      await capture('countdown');
      await page.waitForTimeout(6000);
      await pressLabel(t('presentation.pause'));
      await capture('scrolled');
      await page.mouse.move(300, 500);
      await page.mouse.down();
      await page.mouse.move(100, 500, { steps: 8 });
      await page.mouse.up();
      await pressLabel(t('presentation.mirror'));
      await capture('mirrored');
      await pressLabel(t('presentation.mirror'));
      await page.setViewportSize(LANDSCAPE_VIEWPORT);
      await capture('landscape');
      await pressLabel(t('presentation.hidePrompter'));
      await capture('slide-only');
    },
  },
};
