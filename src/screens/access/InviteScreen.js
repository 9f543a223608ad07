import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { parseEmailList } from '../../../functions/domain/access/parseEmailList';
import { MAX_INVITATION_COUNT } from '../../../functions/domain/access/schemas';
import { LOCALES } from '../../../functions/domain/members/collections';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { callFunction } from '../../store/callFunction';
import { InviteResult } from './InviteResult';

function describeListError(t, text) {
  const { emails, invalidEntries } = parseEmailList(text);
  if (invalidEntries.length > 0) return t('invite.invalidEntry', { entry: invalidEntries[0] });
  if (emails.length > MAX_INVITATION_COUNT)
    return t('invite.tooMany', { count: MAX_INVITATION_COUNT });
  return emails.length === 0 ? t('validation.email') : null;
}

const createFormSchema = (t) =>
  z.object({
    text: z.string().superRefine((text, refinement) => {
      const message = describeListError(t, text);
      if (message) refinement.addIssue({ code: 'custom', message });
    }),
  });

export function InviteScreen() {
  const { t, locale: adminLocale } = useTranslation();
  const dispatch = useDispatch();
  const [locale, setLocale] = useState(adminLocale);
  const [result, setResult] = useState(null);
  const { control, handleSubmit } = useSchemaForm(createFormSchema(t), { text: '' });
  const text = useWatch({ control, name: 'text' });
  const { emails } = parseEmailList(text);
  const sending = useRequest(async () =>
    setResult(await dispatch(callFunction('inviteMembers', { emails, locale }))),
  );
  const header = <Header isModal title={t('admin.invite')} />;
  if (result) return <InviteResult header={header} result={result} />;

  const footer = (
    <Button
      label={t('invite.send', { count: Math.max(emails.length, 1) })}
      isPending={sending.isPending}
      onPress={handleSubmit(sending.run)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent style={styles.content}>
        {sending.errorMessage ? <Banner message={sending.errorMessage} /> : null}
        <Card isPadded>
          <FormField
            control={control}
            name="text"
            label={t('invite.addresses')}
            placeholder={t('auth.emailPlaceholder')}
            hint={t('invite.hint')}
            multiline
            autoFocus
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
        <Card isPadded>
          <Text variant="labelMedium">{t('invite.language')}</Text>
          <SegmentedControl
            options={LOCALES.map((value) => ({ value, label: t(`locales.${value}`) }))}
            value={locale}
            onChange={setLocale}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={text.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
