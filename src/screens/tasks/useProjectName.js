import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDocument } from '../../store/documents/selectors';

/** The Inbox has no document, so its name is a translation. */
export function useProjectName(projectId) {
  const { t } = useTranslation();
  return (
    useSelector((state) => selectDocument(state, 'projects', projectId)?.name) ??
    t('projects.inbox')
  );
}
