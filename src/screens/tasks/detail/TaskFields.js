import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { toLocalDateTime } from '../../../../functions/domain/dates';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../../../functions/domain/tasks/collections';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { FieldRow } from '../../../components/ListRow';
import { ChoiceSheet } from '../../../components/MenuSheet';
import { RepeatSheet } from '../../../components/RepeatSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRecurrenceLabel } from '../../../hooks/useRecurrenceLabel';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { moveTaskToProject, setTaskSchedule } from '../../../store/tasks/taskThunks';
import { PriorityBadge } from '../PriorityBadge';
import { ProjectSheet } from '../ProjectSheet';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from '../taskAppearance';
import { useProjectName } from '../useProjectName';
import { useSetTaskStatus } from '../useSetTaskStatus';
import { DueSheet } from './DueSheet';
import { TagSheet } from './TagSheet';

export function TaskFields({ task }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { today, timeZone, formatDateTime } = useDateFormat();
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const setTaskStatus = useSetTaskStatus();
  const projectName = useProjectName(task.projectId);
  const [openField, setOpenField] = useState(null);

  const due = task.dueAt ? toLocalDateTime(task.dueAt, timeZone) : { date: null, time: null };
  const changeSchedule = (changes) =>
    dispatch(setTaskSchedule(task.id, { ...due, recurrenceRule: task.recurrenceRule, ...changes }));
  const updateTask = (changes) => dispatch(updateDocument('tasks', task.id, changes));
  const getStatusLabel = (status) => t(`tasks.statuses.${status}`);
  const onClose = () => setOpenField(null);

  const sheets = {
    status: (
      <ChoiceSheet
        title={t('board.moveTo')}
        values={TASK_STATUSES}
        selectedValue={task.status}
        getLabel={getStatusLabel}
        getIcon={(status) => STATUS_APPEARANCE[status].icon}
        onSelect={(status) => setTaskStatus(task.id, status)}
        onClose={onClose}
      />
    ),
    priority: (
      <ChoiceSheet
        title={t('tasks.priority')}
        values={TASK_PRIORITIES}
        selectedValue={task.priority}
        getLabel={(priority) => t(`tasks.priorities.${priority}`)}
        getIcon={(priority) => PRIORITY_APPEARANCE[priority].icon}
        onSelect={(priority) => updateTask({ priority })}
        onClose={onClose}
      />
    ),
    due: <DueSheet due={due} onChange={changeSchedule} onClose={onClose} />,
    repeat: (
      <RepeatSheet
        recurrenceRule={task.recurrenceRule}
        onSelect={(recurrenceRule) =>
          changeSchedule({ recurrenceRule, date: due.date ?? (recurrenceRule && today) })
        }
        onClose={onClose}
      />
    ),
    tags: <TagSheet tags={task.tags} onChange={(tags) => updateTask({ tags })} onClose={onClose} />,
    project: (
      <ProjectSheet
        selectedProjectId={task.projectId}
        onSelect={(projectId) => dispatch(moveTaskToProject(task, projectId))}
        onClose={onClose}
      />
    ),
  };

  return (
    <>
      <RowGroup>
        <FieldRow
          icon="circle-outline"
          label={t('tasks.status')}
          onPress={() => setOpenField('status')}
        >
          <Badge tone={STATUS_APPEARANCE[task.status].tone} label={getStatusLabel(task.status)} />
        </FieldRow>
        <FieldRow
          icon="flag-outline"
          label={t('tasks.priority')}
          onPress={() => setOpenField('priority')}
        >
          <PriorityBadge priority={task.priority} />
        </FieldRow>
        <FieldRow
          icon="calendar-outline"
          label={t('tasks.due')}
          value={task.dueAt ? formatDateTime(task.dueAt) : t('tasks.noDate')}
          onPress={() => setOpenField('due')}
        />
        <FieldRow
          icon="repeat"
          label={t('repeat.title')}
          value={getRecurrenceLabel(task.recurrenceRule)}
          onPress={() => setOpenField('repeat')}
        />
        <FieldRow
          icon="pound"
          label={t('tasks.tags')}
          value={t('common.none')}
          onPress={() => setOpenField('tags')}
        >
          {task.tags.length > 0 ? task.tags.map((tag) => <Badge key={tag} label={tag} />) : null}
        </FieldRow>
        <FieldRow
          icon="folder-outline"
          label={t('tasks.project')}
          value={projectName}
          onPress={() => setOpenField('project')}
        />
      </RowGroup>
      {sheets[openField]}
    </>
  );
}
