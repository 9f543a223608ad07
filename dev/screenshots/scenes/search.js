export const SCENES = {
  search: {
    async run({ t, page, localize, capture, fillField, pressLabel }) {
      await pressLabel(t('search.title'));
      await capture('intro');
      await fillField(t('search.placeholder'), localize('lease', 'contrato'));
      await page.getByTestId('search-match').first().waitFor();
      await capture('results');
      await fillField(t('search.placeholder'), localize('"break clause"', 'clausula'));
      await capture('phrase');
      await fillField(t('search.placeholder'), localize('office', 'oficina'));
      await capture('project');
      await fillField(t('search.placeholder'), 'zeppelin');
      await capture('no-match');
    },
  },
};
