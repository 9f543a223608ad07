import {
  DEFAULT_NOTEBOOK_ID,
  MAX_NOTE_LENGTH,
} from '../../../functions/domain/notes/collections.js';
import { buildDocument } from '../../../functions/src/sync/syncedWrites.js';

const getPreview = ({ page }) => page.locator('iframe').last().contentFrame();

const getBodyInput = ({ page, t }) =>
  page.getByLabel(t('notes.body')).filter({ visible: true }).last();

async function drawLine({ page }, corners) {
  await page.mouse.move(...corners[0]);
  await page.mouse.down();
  for (const corner of corners.slice(1)) await page.mouse.move(...corner, { steps: 8 });
  await page.mouse.up();
}

async function expectValue(input, expectedText) {
  const text = await input.inputValue();
  if (text !== expectedText) throw new Error(`Expected ${expectedText}, but the text is ${text}`);
}

export const SCENES = {
  notes: {
    async run({ t, localize, capture, closeSheet, findText, openTab, pressLabel, pressText }) {
      await findText(localize('Lease questions', 'Dudas del alquiler')).scrollIntoViewIfNeeded();
      await capture('home');
      await openTab('notes');
      await capture('usual');
      await pressText(localize('Lisbon office', 'Oficina de Lisboa'));
      await capture('notebook');
      await pressLabel(t('common.optionsFor', { name: localize('Site visit', 'Visita al local') }));
      await capture('menu');
      await pressText(t('notes.move'));
      await capture('move');
      await closeSheet();
    },
  },
  noteReader: {
    async run(app) {
      const { t, page, localize, capture, goBack, pressLabel, pressText } = app;
      await pressText(localize('Lease questions', 'Dudas del alquiler'));
      await getPreview(app).locator('svg').waitFor();
      await capture('usual');
      await getPreview(app).getByRole('checkbox').last().check();
      await getPreview(app).getByRole('link').first().click();
      await getPreview(app).getByRole('table').waitFor();
      await capture('table');
      await goBack();
      await pressText(t('notes.linkedFrom', { count: 2 }));
      await capture('backlinks');
      await goBack();
      await getPreview(app).getByLabel(t('canvas.open')).click();
      await pressLabel(t('canvas.tools.highlighter'));
      await drawLine(app, [
        [80, 350],
        [170, 345],
      ]);
      await pressLabel(t('canvas.tools.pen'));
      await pressLabel(t('canvas.colors.red'));
      await drawLine(app, [
        [100, 480],
        [130, 510],
        [200, 440],
      ]);
      await page.getByTestId('stroke').nth(7).waitFor({ state: 'attached' });
      await pressLabel(t('canvas.zoomIn'));
      await capture('canvas');
      await goBack();
      await getPreview(app).locator('path').nth(7).waitFor({ state: 'attached' });
      await capture('drawn');
      await getPreview(app).locator('.missing').click();
      await capture('created');
    },
  },
  noteEditor: {
    async run(app) {
      const { t, page, localize, capture, fillField, openTab, pressLabel } = app;
      await openTab('notes');
      await pressLabel(t('notes.new'));
      await capture('new');
      await fillField(t('notes.title'), localize('site VISIT', 'visita al LOCAL'));
      await capture('taken');
      await fillField(t('notes.title'), localize('Call with Rui', 'Llamada con Rui'));
      await getBodyInput(app).click();
      await page.keyboard.type('- One\nTwo\n\n[[pri');
      await capture('autocomplete');
      const title = localize('Privacy checklist', 'Lista de privacidad');
      await pressLabel(title);
      await page.keyboard.type(' ');
      await pressLabel(t('markdown.formats.bold'));
      await page.keyboard.type('now');
      await expectValue(getBodyInput(app), `- One\n- Two\n\n[[${title}]] **now**`);
      await getBodyInput(app).fill(
        `${'A long paragraph. '.repeat(60)}\n`.repeat(MAX_NOTE_LENGTH / 1000),
      );
      await capture('limit');
    },
  },
  noteLong: {
    workspace: 'empty',
    async run(app) {
      const { t, page, account, context, capture, findText, openTab, pressLabel, pressText } = app;
      await openTab('notes');
      await findText(t('notes.emptyTitle')).waitFor();
      await capture('empty');

      const sections = Array.from(
        { length: 40 },
        (_, index) => `## Part ${index}\n\n${'Words. '.repeat(60)}`,
      );
      const notes = [
        { title: 'Handbook', bodyMd: sections.join('\n\n') },
        {
          title: 'Index',
          bodyMd: '[[Handbook#Part 20]]\n\n![Map](https://example.com/map.png) <b>HTML</b>',
        },
      ];
      for (const note of notes) {
        await context.db
          .collection(`users/${account.uid}/notes`)
          .add(buildDocument(context, 'notes', { ...note, notebookId: DEFAULT_NOTEBOOK_ID }));
      }
      await pressText('Index');
      await capture('image');
      await getPreview(app).getByRole('link').first().click();
      await capture('heading');
      await pressLabel(t('notes.edit'));
      await page.getByLabel(t('notes.body')).nth(1).click();
      await page.keyboard.press('ControlOrMeta+Home');
      await page.keyboard.press('Backspace');
      await page.keyboard.type('<JOINED>');
      await capture('segments');
    },
  },
};
