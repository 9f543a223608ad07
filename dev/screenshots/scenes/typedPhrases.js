export const SCENES = {
  quickMeeting: {
    async run({ t, page, localize, capture, fillField, findText, pressLabel }) {
      await pressLabel(t('quickAdd.open'));
      await page.getByRole('radio', { name: t('items.meetings.name') }).click();
      await fillField(
        t('quickAdd.label'),
        localize('Meeting with Jon tomorrow at 10', 'Reunión con Jon mañana a las 10'),
      );
      await findText(t('quickAdd.attendees')).waitFor();
      await capture('attendees');
      await page.keyboard.press('Enter');
      await page.getByRole('tab', { name: t('meetings.tabs.actionItems') }).click();
      await findText(t('meetings.actionItems.add')).click();
      await fillField(
        t('meetings.actionItems.label'),
        localize('Send the draft by Friday', 'Enviar el borrador para el viernes'),
      );
      await capture('action-item');
    },
  },
};
