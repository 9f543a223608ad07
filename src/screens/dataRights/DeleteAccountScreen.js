import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDataExport } from '../../store/dataRights/selectors';
import { deleteAccount } from '../../store/dataRights/thunks';
import { FactList } from './FactList';

const FACTS = [
  { name: 'content', icon: 'delete-forever-outline', tone: 'error' },
  { name: 'meetings', icon: 'calendar-remove-outline', tone: 'error' },
  { name: 'minutes', icon: 'file-sign' },
];

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasExport = useSelector((state) =>
    ['building', 'ready'].includes(selectDataExport(state).status),
  );
  const word = t('deleteAccount.word');
  const label = t('deleteAccount.prompt', { word });
  const schema = z.object({
    confirmation: z.string().refine((text) => text.trim().toUpperCase() === word, `${label}.`),
  });
  const { control, handleSubmit } = useSchemaForm(schema, { confirmation: '' });
  const deletion = useRequest(() => dispatch(deleteAccount()));

  const footer = (
    <>
      {deletion.errorMessage ? <Banner message={deletion.errorMessage} /> : null}
      <Button
        variant="danger"
        label={t('deleteAccount.confirm')}
        isPending={deletion.isPending}
        onPress={handleSubmit(deletion.run)}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('deleteAccount.title')} />} footer={footer}>
      <ScrollContent style={styles.content}>
        <Banner
          tone="warning"
          message={hasExport ? t('deleteAccount.downloadFirst') : t('deleteAccount.exportFirst')}
        />
        <FactList keyPrefix="deleteAccount" facts={FACTS} />
        <Card isPadded>
          <FormField
            control={control}
            name="confirmation"
            label={label}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
