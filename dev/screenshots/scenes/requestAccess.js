export const SCENES = {
  requestAccess: {
    workspace: 'signedOut',
    async run({ t, account, capture, fillField, findText, pressText }) {
      await findText(t('requestAccess.title')).waitFor();
      await capture('welcome');
      await pressText(t('requestAccess.title'));
      await pressText(t('requestAccess.send'));
      await capture('invalid');
      await fillField(t('settings.name'), 'Inés Soto');
      await fillField(t('requestAccess.company'), 'Example Studio');
      await fillField(t('auth.email'), account.email);
      await capture('filled');
      await pressText(t('requestAccess.send'));
      await findText(t('requestAccess.sentTitle')).waitFor();
      await capture('sent');
    },
  },
};
