import { useDispatch } from 'react-redux';
import { CodeForm } from '../../components/CodeForm';
import { useTranslation } from '../../hooks/useTranslation';
import { requestCode, signInWithCode } from '../../store/session/authThunks';
import { AuthStep } from './AuthStep';

export function CodeSignInScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <AuthStep title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })}>
      <CodeForm
        submitLabel={t('auth.signIn')}
        onSubmit={(code) => dispatch(signInWithCode(email, code))}
        onResend={() => dispatch(requestCode(email))}
      />
    </AuthStep>
  );
}
