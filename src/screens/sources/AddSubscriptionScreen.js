import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { subscriptionSchema } from '../../../functions/domain/sources/schemas';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { addSource } from '../../store/sources/sourceThunks';
import { ProviderHelp } from './ProviderHelp';
import { ADDRESS_INPUT_PROPS, SourceForm } from './SourceForm';

export function AddSubscriptionScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit, formState } = useSchemaForm(subscriptionSchema, {
    url: '',
    name: '',
  });
  const [isComplete, setIsComplete] = useState(false);
  const adding = useRequest(async (subscription) => {
    await dispatch(addSource({ kind: 'ics', ...subscription }));
    setIsComplete(true);
  });
  const handleAdd = handleSubmit(adding.run);

  return (
    <SourceForm
      title={t('sources.ics.title')}
      submitLabel={t('sources.addCalendars', { count: 1 })}
      request={adding}
      isDirty={formState.isDirty}
      isComplete={isComplete}
      onSubmit={handleAdd}
    >
      <Card isPadded>
        <FormField
          {...ADDRESS_INPUT_PROPS}
          control={control}
          name="url"
          icon="link-variant"
          label={t('sources.ics.url')}
          hint={t('sources.ics.urlHint')}
          onSubmitEditing={handleAdd}
        />
        <FormField
          control={control}
          name="name"
          label={t('sources.name')}
          hint={t('sources.ics.nameHint')}
          onSubmitEditing={handleAdd}
        />
      </Card>
      <ProviderHelp kind="ics" />
    </SourceForm>
  );
}
