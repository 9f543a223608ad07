import { useSelector } from 'react-redux';
import { INBOX_PROJECT_ID } from '../../../functions/domain/tasks/collections';
import { MenuSheet } from '../../components/MenuSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { selectActiveProjects } from '../../store/tasks/selectors';

export function ProjectSheet({ selectedProjectId, onSelect, onClose }) {
  const { t } = useTranslation();
  const projects = useSelector(selectActiveProjects);
  const items = [{ id: INBOX_PROJECT_ID, name: t('projects.inbox') }, ...projects].map(
    ({ id, name }) => ({
      label: name,
      icon: id === INBOX_PROJECT_ID ? 'inbox' : 'folder-outline',
      isSelected: id === selectedProjectId,
      onPress: () => onSelect(id),
    }),
  );
  return <MenuSheet title={t('tasks.project')} items={items} onClose={onClose} />;
}
