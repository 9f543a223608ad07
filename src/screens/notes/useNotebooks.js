import { useSelector } from 'react-redux';
import { DEFAULT_NOTEBOOK_ID } from '../../../functions/domain/notes/collections';
import { useDocument } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNotebooks } from '../../store/notes/selectors';

/** Returns the member's notebooks, after the default one. */
export function useNotebooks() {
  const { t } = useTranslation();
  return [
    { id: DEFAULT_NOTEBOOK_ID, name: t('notebooks.default') },
    ...useSelector(selectNotebooks),
  ];
}

/** Returns null for a notebook that is missing or in Trash. */
export function useNotebookName(notebookId) {
  const { t } = useTranslation();
  const notebook = useDocument('notebooks', notebookId);
  return notebookId === DEFAULT_NOTEBOOK_ID ? t('notebooks.default') : (notebook?.name ?? null);
}
