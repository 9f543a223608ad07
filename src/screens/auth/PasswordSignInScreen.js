import { useDispatch } from 'react-redux';
import { passwordSignInSchema } from '../../../functions/domain/auth/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { requestCode, signInWithPassword } from '../../store/session/authThunks';
import { AuthStep } from './AuthStep';

export function PasswordSignInScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit } = useSchemaForm(passwordSignInSchema, { email, password: '' });
  const signIn = useRequest((credentials) => dispatch(signInWithPassword(credentials)));
  const codeRequest = useRequest(async () => {
    await dispatch(requestCode(email));
    navigation.replace('CodeSignIn', { email });
  });
  const handleSignIn = handleSubmit(signIn.run);
  const errorMessage = codeRequest.errorMessage ?? signIn.errorMessage;

  return (
    <AuthStep title={t('auth.passwordTitle')} message={email}>
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-outline"
        isPassword
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={handleSignIn}
      />
      {errorMessage ? <Banner message={errorMessage} /> : null}
      <Button label={t('auth.signIn')} isPending={signIn.isPending} onPress={handleSignIn} />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        isPending={codeRequest.isPending}
        onPress={() => codeRequest.run()}
      />
    </AuthStep>
  );
}
