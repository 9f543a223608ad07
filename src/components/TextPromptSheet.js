import { useEffect } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

function TextPromptForm({
  schema,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
  onDirtyChange,
  ...props
}) {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useSchemaForm(z.object({ text: schema }), { text: initialText });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(({ text }) => {
    onClose();
    onSubmit(text);
  });

  return (
    <>
      <FormField
        {...props}
        control={control}
        name="text"
        maxLength={schema.maxLength}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel ?? t('common.save')} onPress={submitForm} />
    </>
  );
}

/** Asks for one text that matches `schema`, then calls `onClose()` and `onSubmit(text)`. */
export function TextPromptSheet({ title, ...props }) {
  return (
    <FormSheet title={title} onClose={props.onClose}>
      {(setIsDirty) => <TextPromptForm {...props} onDirtyChange={setIsDirty} />}
    </FormSheet>
  );
}
