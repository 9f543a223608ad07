import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { COLLECTION_REGISTRY } from '../../../../functions/domain/collectionRegistry';
import { MenuSheet } from '../../../components/MenuSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../../store/documents/edits';

/** Edit and Delete for a comment or a checklist item, with `extraItems` between them. */
export function TextItemMenu({ collection, document, field, multiline, extraItems = [], onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <TextPromptSheet
        label={t(`items.${collection}.name`)}
        schema={COLLECTION_REGISTRY[collection].schema.shape[field]}
        initialText={document[field]}
        multiline={multiline}
        onSubmit={(text) => dispatch(updateDocument(collection, document.id, { [field]: text }))}
        onClose={onClose}
      />
    );
  }
  const items = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      staysOpen: true,
      onPress: () => setIsEditing(true),
    },
    ...extraItems,
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => dispatch(trashDocument(collection, document.id)),
    },
  ];
  return <MenuSheet title={document[field]} items={items} onClose={onClose} />;
}
