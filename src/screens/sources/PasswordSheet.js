import { useDispatch } from 'react-redux';
import { passwordChangeSchema } from '../../../functions/domain/sources/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { changePassword } from '../../store/sources/sourceThunks';

export function PasswordSheet({ source, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit } = useSchemaForm(passwordChangeSchema, {
    sourceId: source.id,
    password: '',
  });
  const saving = useRequest((values) => dispatch(changePassword(values)).then(onClose));
  const handleSave = handleSubmit(saving.run);

  return (
    <Sheet title={t('sources.changePassword')} onClose={onClose}>
      <FormField
        control={control}
        name="password"
        label={t('sources.caldav.password')}
        hint={`${source.username} · ${source.host}`}
        isPassword
        autoFocus
        autoComplete="off"
        onSubmitEditing={handleSave}
      />
      {saving.errorMessage ? <Banner message={saving.errorMessage} /> : null}
      <Button label={t('common.save')} isPending={saving.isPending} onPress={handleSave} />
    </Sheet>
  );
}
