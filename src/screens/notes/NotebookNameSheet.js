import { notebookNameSchema } from '../../../functions/domain/notes/collections';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useTranslation } from '../../hooks/useTranslation';

export function NotebookNameSheet(props) {
  const { t } = useTranslation();
  return <TextPromptSheet label={t('notebooks.name')} schema={notebookNameSchema} {...props} />;
}
