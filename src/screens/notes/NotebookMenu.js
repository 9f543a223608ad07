import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MenuSheet } from '../../components/MenuSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../store/documents/edits';
import { NotebookNameSheet } from './NotebookNameSheet';

export function NotebookMenu({ notebook, onTrashed, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);

  function handleTrash() {
    onTrashed?.();
    dispatch(trashDocument('notebooks', notebook.id));
  }

  if (isRenaming) {
    return (
      <NotebookNameSheet
        title={t('common.rename')}
        initialText={notebook.name}
        onSubmit={(name) => dispatch(updateDocument('notebooks', notebook.id, { name }))}
        onClose={onClose}
      />
    );
  }
  const items = [
    {
      icon: 'pencil-outline',
      label: t('common.rename'),
      staysOpen: true,
      onPress: () => setIsRenaming(true),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: handleTrash,
    },
  ];
  return <MenuSheet title={notebook.name} items={items} onClose={onClose} />;
}
