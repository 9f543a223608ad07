import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_TITLE_LENGTH } from '../../../../functions/domain/fields';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useRequest } from '../../../hooks/useRequest';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { confirmAction, dismissAction } from '../../../store/assistant/thunks';

function EditForm({ schema, initialValues, Fields, onSave, onDirtyChange }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(schema, initialValues);
  const values = useWatch({ control });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const changeValues = (changes) =>
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('assistant.actions.title')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={initialValues.title === ''}
      />
      <Fields values={values} onChange={changeValues} />
      <Button label={t('common.save')} onPress={handleSubmit(onSave)} />
    </>
  );
}

/**
 * The card of a pending action. `values` must match `schema` to be confirmed. Its sheet edits the
 * title and whatever `Fields` renders. `badges` and `children` describe the values on the card.
 */
export function ConfirmCard({
  message,
  schema,
  values,
  Fields,
  isReady = true,
  badges,
  onChange,
  children,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const dismissal = useRequest(() => dispatch(dismissAction(message.id)));
  const caption = t(`assistant.actions.create.${message.intent.collection}`);

  function handleConfirm() {
    if (schema.safeParse(values).success) dispatch(confirmAction(message, values));
    else setIsEditing(true);
  }

  function handleSave(newValues) {
    setIsEditing(false);
    onChange(newValues);
  }

  return (
    <Card isPadded style={styles.card}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {caption}
      </Text>
      <Text variant="titleMedium" color={values.title ? 'onSurface' : 'onSurfaceVariant'}>
        {values.title || t('assistant.actions.untitled')}
      </Text>
      <View style={styles.badges}>{badges}</View>
      {children}
      {dismissal.errorMessage ? <Banner message={dismissal.errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="text"
          label={t('common.dismiss')}
          disabled={dismissal.isPending}
          onPress={() => dismissal.run()}
          style={styles.dismiss}
        />
        <Button
          isCompact
          variant="tonal"
          label={t('common.edit')}
          onPress={() => setIsEditing(true)}
          style={styles.edit}
        />
        <Button
          isCompact
          label={t('assistant.actions.confirm')}
          disabled={!isReady || dismissal.isPending}
          onPress={handleConfirm}
          style={styles.confirm}
        />
      </View>
      {isEditing ? (
        <FormSheet title={caption} onClose={() => setIsEditing(false)}>
          {(setIsDirty) => (
            <EditForm
              schema={schema}
              initialValues={values}
              Fields={Fields}
              onSave={handleSave}
              onDirtyChange={setIsDirty}
            />
          )}
        </FormSheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACE.xs },
  dismiss: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  edit: { flexGrow: 1, paddingHorizontal: SPACE.md },
  confirm: { flexGrow: 4, paddingHorizontal: SPACE.md },
});
