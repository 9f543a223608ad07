import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  accessRequestSchema,
  MAX_REQUEST_NOTE_LENGTH,
} from '../../../functions/domain/access/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { callFunction } from '../../store/callFunction';
import { AuthStep } from '../auth/AuthStep';

export function RequestAccessScreen({ navigation, route }) {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const [sentEmail, setSentEmail] = useState(null);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useSchemaForm(accessRequestSchema, {
    name: '',
    company: '',
    email: route.params.email,
    note: '',
    locale,
  });
  const sending = useRequest(async (request) => {
    await dispatch(callFunction('requestAccess', request));
    setSentEmail(request.email);
  });

  if (sentEmail) {
    return (
      <Screen background="surface" hasSyncBanner={false}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('requestAccess.sentTitle')}
          message={t('requestAccess.sentMessage', { email: sentEmail })}
          actionLabel={t('common.done')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const getFieldProps = (name, nextName) => ({
    control,
    name,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });

  return (
    <AuthStep title={t('requestAccess.title')} message={t('requestAccess.message')}>
      <FormField
        {...getFieldProps('name', 'company')}
        label={t('settings.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps('company', 'email')}
        label={t('requestAccess.company')}
        icon="domain"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps('email', 'note')}
        label={t('auth.email')}
        icon="email-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="note"
        label={t('requestAccess.note')}
        maxLength={MAX_REQUEST_NOTE_LENGTH}
        multiline
      />
      {sending.errorMessage ? <Banner message={sending.errorMessage} /> : null}
      <Button
        label={t('requestAccess.send')}
        isPending={sending.isPending}
        onPress={handleSubmit(sending.run)}
      />
      <DiscardGuard isDirty={isDirty} />
    </AuthStep>
  );
}
