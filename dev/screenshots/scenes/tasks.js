import { waitForStablePage } from '../waitForStablePage.js';

const LONG_PRESS_MS = 600;

async function openBoard({ localize, openTab, pressText }) {
  await openTab('tasks');
  await pressText(localize('Lisbon office', 'Oficina de Lisboa'));
}

async function liftCard({ page }, title) {
  const card = page.locator('[data-testid^=column-]').getByText(title);
  await card.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
}

const waitForCard = ({ page }, status, title) =>
  page.getByTestId(`column-${status}`).getByText(title).waitFor({ state: 'attached' });

export const SCENES = {
  projects: {
    async run({ t, localize, capture, closeSheet, openTab, pressLabel, pressText }) {
      await openTab('tasks');
      await capture('usual');
      await pressLabel(t('common.optionsFor', { name: localize('Hiring', 'Contratación') }));
      await capture('menu');
      await closeSheet();
      await pressText(t('projects.new'));
      await capture('new');
      await closeSheet();
      await pressLabel(t('projects.archived'));
      await capture('archived');
    },
  },
  board: {
    async run(app) {
      const { t, page, capture, closeSheet, pressLabel, pressText } = app;
      await openBoard(app);
      await capture('usual');
      await pressLabel(t('filters.title'));
      await page.getByRole('checkbox', { name: 'legal' }).click();
      await capture('filter');
      await closeSheet();
      await capture('filtered');
      await pressLabel(t('filters.title'));
      await pressText(t('tasks.priorities.low'));
      await closeSheet();
      await capture('no-match');
    },
  },
  drag: {
    async run(app) {
      const { page, localize, capture, closeSheet } = app;
      const { width, height } = page.viewportSize();
      const [dockTitle, edgeTitle] = [
        localize('Approve Q1 budget', 'Aprobar el presupuesto'),
        localize('Send the revised NDA', 'Enviar el acuerdo revisado'),
      ];
      await openBoard(app);
      await page.evaluate(waitForStablePage);

      await liftCard(app, dockTitle);
      await page.mouse.up();
      await capture('move-menu');
      await closeSheet();

      await liftCard(app, dockTitle);
      await page.mouse.move(width / 2, 500, { steps: 8 });
      await capture('within-column');
      await page.mouse.move(width - 30, height - 50, { steps: 8 });
      await capture('dock');
      await page.mouse.up();
      await waitForCard(app, 'done', dockTitle);

      await liftCard(app, edgeTitle);
      await page.mouse.move(width - 10, 300, { steps: 8 });
      await page.getByRole('tab', { selected: true, name: app.t('tasks.statuses.done') }).waitFor();
      await page.mouse.move(width / 2, 300, { steps: 8 });
      await capture('edge-scroll');
      await page.mouse.up();
      await waitForCard(app, 'done', edgeTitle);
      await capture('dropped');
    },
  },
  task: {
    async run({ t, page, localize, capture, closeSheet, openTab, pressLabel, pressText }) {
      await pressText(localize('Approve Q1 budget', 'Aprobar el presupuesto'));
      await capture('usual');
      for (const [stateName, labelKey] of [
        ['due', 'tasks.due'],
        ['tags', 'tasks.tags'],
      ]) {
        await pressText(t(labelKey));
        await capture(stateName);
        await closeSheet();
      }
      await pressText(t('repeat.title'));
      await pressText(t('repeat.custom'));
      await capture('repeat');
      await closeSheet();
      await page.mouse.move(100, 400);
      await page.mouse.wheel(0, 1000);
      await capture('comments');
      await pressLabel(t('tasks.delete'));
      await capture('deleted');
      await openTab('more');
      await pressText(t('trash.title'));
      await capture('trash');
      await pressLabel(t('trash.emptyAction'));
      await capture('trash-confirmation');
    },
  },
  checklist: {
    async run({ page, localize, capture, pressText }) {
      await pressText(localize('Approve Q1 budget', 'Aprobar el presupuesto'));
      const handle = page.getByTestId('drag-handle').first();
      await handle.hover();
      const { x, y } = await handle.boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(LONG_PRESS_MS);
      await page.mouse.move(x + 20, y + 120, { steps: 8 });
      await capture('drag');
      await page.mouse.up();
      await capture('dropped');
    },
  },
  due: {
    async run({
      t,
      page,
      localize,
      capture,
      closeSheet,
      fillField,
      goBack,
      openTab,
      pressLabel,
      pressText,
    }) {
      await openTab('tasks');
      await pressText(t('due.lists.upcoming'));
      await capture('upcoming');
      await goBack();
      await page.getByRole('button', { name: `${t('due.lists.today')},` }).click();
      await capture('today');
      const title = localize('Send the revised NDA', 'Enviar el acuerdo revisado');
      await pressLabel(t('due.rescheduleTask', { title }));
      await capture('reschedule');
      await closeSheet();
      await pressLabel(t('quickAdd.open'));
      await capture('quick-add-empty');
      await fillField(
        t('quickAdd.label'),
        localize(
          'Call supplier tomorrow at 9 #legal !high',
          'Llamar al proveedor mañana a las 9 #legal !alta',
        ),
      );
      await capture('quick-add');
    },
  },
  swipe: {
    async run({ t, page, localize, findText }) {
      const title = findText(localize('Send the revised NDA', 'Enviar el acuerdo revisado'));
      await title.hover();
      const { x, y } = await title.boundingBox();
      await page.mouse.move(x + 180, y + 10);
      await page.mouse.down();
      await page.mouse.move(x, y + 10, { steps: 10 });
      await page.mouse.up();
      await findText(t('tasks.chooseDate')).waitFor();
    },
  },
};
