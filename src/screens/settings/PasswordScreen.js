import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../../functions/domain/auth/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeForm } from '../../components/CodeForm';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { requestCode, setPassword, signInWithCode } from '../../store/session/authThunks';
import { selectProfile } from '../../store/session/selectors';
import { showToast } from '../../store/toasts/toastsSlice';
import { describeError } from '../../utils/describeError';

/** Firebase requires a recent sign-in for a new password. An emailed code renews it. */
export function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email } = useSelector(selectProfile);
  const { control, handleSubmit, getValues } = useSchemaForm(newPasswordSchema, { password: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const sendCode = () => dispatch(requestCode(email));

  const saving = useRequest(async ({ password }) => {
    try {
      await dispatch(setPassword(password));
    } catch (error) {
      if (describeError(error).reason !== 'recent_sign_in_required') throw error;
      await sendCode();
      setIsConfirming(true);
      return;
    }
    dispatch(showToast({ messageKey: 'auth.passwordSaved' }));
    navigation.goBack();
  });
  const handleSave = handleSubmit(saving.run);

  async function handleCode(code) {
    await dispatch(signInWithCode(email, code));
    setIsConfirming(false);
    await saving.run(getValues());
  }

  return (
    <Screen header={<Header title={t('settings.password')} />}>
      <ScrollContent style={styles.content}>
        <Card isPadded>
          <FormField
            control={control}
            name="password"
            label={t('auth.newPassword')}
            hint={t('auth.newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
            isPassword
            autoFocus
            autoComplete="new-password"
            onSubmitEditing={handleSave}
          />
        </Card>
        {saving.errorMessage ? <Banner message={saving.errorMessage} /> : null}
        <Button label={t('common.save')} isPending={saving.isPending} onPress={handleSave} />
      </ScrollContent>
      {isConfirming ? (
        <Sheet title={t('auth.confirmTitle')} onClose={() => setIsConfirming(false)}>
          <Text color="onSurfaceVariant">{t('auth.confirmMessage', { email })}</Text>
          <CodeForm submitLabel={t('common.save')} onSubmit={handleCode} onResend={sendCode} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
