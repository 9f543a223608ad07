import { useState } from 'react';
import { INBOX_PROJECT_ID } from '../../../functions/domain/tasks/collections';
import { Chip } from '../../components/Chip';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDocument } from '../../store/documents/selectors';
import { addTask } from '../../store/tasks/taskThunks';
import { showToast } from '../../store/toasts/toastsSlice';
import { ProjectSheet } from './ProjectSheet';
import { useProjectName } from './useProjectName';

function ProjectChip({ options: { projectId = INBOX_PROJECT_ID }, onChange }) {
  const { t } = useTranslation();
  const name = useProjectName(projectId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={projectId === INBOX_PROJECT_ID ? 'inbox' : 'folder-outline'}
        label={name}
        accessibilityLabel={t('quickAdd.chooseProject', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ProjectSheet
          selectedProjectId={projectId}
          onSelect={(id) => onChange({ projectId: id })}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

const createTask =
  ({ parsed, options, t }) =>
  (dispatch, getState) => {
    const { projectId = INBOX_PROJECT_ID, status } = options;
    const { title, tags, priority, date, time, recurrenceRule } = parsed;
    const schedule = { date: date ?? options.date, time, recurrenceRule };
    dispatch(
      addTask({ projectId, status, title, tags, priority: priority ?? undefined, schedule }),
    );
    const name = selectDocument(getState(), 'projects', projectId)?.name ?? t('projects.inbox');
    dispatch(showToast({ messageKey: 'quickAdd.added', values: { name } }));
  };

export const taskQuickAddKind = {
  matchKinds: ['date', 'time', 'recurrence', 'tag', 'priority'],
  placeholderKey: 'quickAdd.placeholder',
  Destination: ProjectChip,
  create: createTask,
};
