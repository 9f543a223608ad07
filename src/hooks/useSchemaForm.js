import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from './useTranslation';

function translateIssue(t, issue) {
  if (issue.input === '' || issue.minimum === 1) return t('validation.required');
  if (issue.format === 'email') return t('validation.email');
  if (issue.code === 'too_small') return t('validation.tooShort', { count: issue.minimum });
  if (issue.code === 'too_big') return t('validation.tooLong', { count: issue.maximum });
  // A refinement names its message with `params: { messageKey }`.
  return t(issue.params?.messageKey ?? 'validation.invalid');
}

/** react-hook-form, validated by a domain schema, with messages in the member's language. */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}
