import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../../functions/domain/auth/schemas';
import { displayNameSchema } from '../../../functions/domain/members/collections';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { IconTile } from '../../components/IconTile';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { completeOnboarding } from '../../store/access/thunks';
import { selectProfile } from '../../store/session/selectors';
import { closeSession } from '../../store/session/sessionThunks';

const onboardingSchema = z.object({
  displayName: displayNameSchema,
  password: z.preprocess((text) => text || undefined, newPasswordSchema.shape.password.optional()),
});

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { orgName, email, suggestedName } = useSelector(selectProfile);
  const { control, handleSubmit, setFocus } = useSchemaForm(onboardingSchema, {
    displayName: suggestedName ?? '',
    password: '',
  });
  const saving = useRequest((values) => dispatch(completeOnboarding(values)));
  const handleSave = handleSubmit(saving.run);

  return (
    <Screen background="surface" hasSyncBanner={false}>
      <ScrollContent style={styles.content}>
        <IconTile icon="hand-wave-outline" tone="primary" />
        <Text role="heading" variant="headlineMedium">
          {t('onboarding.title', { orgName })}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
          {t('onboarding.message', { email })}
        </Text>
        <FormField
          control={control}
          name="displayName"
          label={t('settings.name')}
          hint={t('onboarding.nameHint')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('onboarding.password')}
          hint={t('auth.newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
          icon="lock-outline"
          isPassword
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={handleSave}
        />
        {saving.errorMessage ? <Banner message={saving.errorMessage} /> : null}
        <Button label={t('onboarding.start')} isPending={saving.isPending} onPress={handleSave} />
        <Button
          variant="text"
          label={t('settings.signOut')}
          onPress={() => dispatch(closeSession())}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xl,
  },
  message: { marginBottom: SPACE.md },
});
