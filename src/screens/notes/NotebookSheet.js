import { MenuSheet } from '../../components/MenuSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { useNotebooks } from './useNotebooks';

/** Calls `onSelect({ id, name })`. */
export function NotebookSheet({ selectedNotebookId, onSelect, onClose }) {
  const { t } = useTranslation();
  const items = useNotebooks().map((notebook) => ({
    label: notebook.name,
    icon: 'notebook-outline',
    isSelected: notebook.id === selectedNotebookId,
    onPress: () => onSelect(notebook),
  }));
  return <MenuSheet title={t('items.notebooks.name')} items={items} onClose={onClose} />;
}
