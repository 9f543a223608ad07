import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { projectNameSchema } from '../../../../functions/domain/tasks/collections';
import { MenuSheet } from '../../../components/MenuSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../../store/documents/edits';
import { setProjectArchived } from '../../../store/tasks/projectThunks';

export function ProjectMenu({ project, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <TextPromptSheet
        title={t('common.rename')}
        label={t('projects.name')}
        schema={projectNameSchema}
        initialText={project.name}
        onSubmit={(name) => dispatch(updateDocument('projects', project.id, { name }))}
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
      icon: project.archived ? 'archive-arrow-up-outline' : 'archive-outline',
      label: project.archived ? t('common.restore') : t('projects.archive'),
      onPress: () => dispatch(setProjectArchived(project.id, !project.archived)),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => dispatch(trashDocument('projects', project.id)),
    },
  ];
  return <MenuSheet title={project.name} items={items} onClose={onClose} />;
}
