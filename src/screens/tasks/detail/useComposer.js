import { useState } from 'react';
import { useTranslation } from '../../../hooks/useTranslation';

/** State of an inline input that adds an item: `submit` passes valid text to `onAdd` and clears it. */
export function useComposer(schema, onAdd) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { success: isValid, data: parsedText } = schema.safeParse(text);
  const hasText = text.trim() !== '';

  function submit() {
    if (!isValid) return;
    onAdd(parsedText);
    setText('');
  }

  const errorMessage =
    hasText && !isValid ? t('validation.tooLong', { count: schema.maxLength }) : null;
  return { text, setText, submit, isValid, hasText, errorMessage };
}
