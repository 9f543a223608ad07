import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { calDavAccountSchema } from '../../../functions/domain/sources/schemas';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { discoverCalendars } from '../../store/sources/sourceThunks';
import { CalendarChoiceStep } from './CalendarChoiceStep';
import { ProviderHelp } from './ProviderHelp';
import { ADDRESS_INPUT_PROPS, SourceForm } from './SourceForm';

/** The second step is not a route, which keeps the password out of the navigation state. */
export function AddCalDavScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(calDavAccountSchema, {
    serverUrl: '',
    username: '',
    password: '',
  });
  const [discovery, setDiscovery] = useState(null);
  const discovering = useRequest(async (account) =>
    setDiscovery({ account, calendars: await dispatch(discoverCalendars(account)) }),
  );
  const handleConnect = handleSubmit(discovering.run);
  if (discovery) return <CalendarChoiceStep {...discovery} />;

  return (
    <SourceForm
      title={t('sources.caldav.title')}
      submitLabel={t('sources.caldav.findCalendars')}
      request={discovering}
      isDirty={formState.isDirty}
      onSubmit={handleConnect}
    >
      <Card isPadded>
        <FormField
          {...ADDRESS_INPUT_PROPS}
          control={control}
          name="serverUrl"
          icon="server-outline"
          label={t('sources.caldav.server')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('username')}
        />
        <FormField
          control={control}
          name="username"
          icon="account-outline"
          label={t('sources.caldav.username')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          icon="key-outline"
          label={t('sources.caldav.password')}
          hint={t('sources.caldav.passwordHint')}
          isPassword
          autoComplete="off"
          onSubmitEditing={handleConnect}
        />
      </Card>
      <ProviderHelp kind="caldav" />
    </SourceForm>
  );
}
