import { useState } from 'react';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { resolveProject } from '../../../../functions/domain/assistant/resolveProject';
import { fromLocalDateTime } from '../../../../functions/domain/dates';
import { titleSchema } from '../../../../functions/domain/fields';
import { INBOX_PROJECT_ID } from '../../../../functions/domain/tasks/collections';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ScheduleFields';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRecurrenceLabel } from '../../../hooks/useRecurrenceLabel';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectActiveProjects } from '../../../store/tasks/selectors';
import { DueSheet } from '../../tasks/detail/DueSheet';
import { PriorityBadge } from '../../tasks/PriorityBadge';
import { ProjectSheet } from '../../tasks/ProjectSheet';
import { useProjectName } from '../../tasks/useProjectName';
import { ConfirmCard } from './ConfirmCard';

const taskSchema = z.looseObject({ title: titleSchema });

function useDueText({ date, time }) {
  const { timeZone, formatDateTime } = useDateFormat();
  return date && formatDateTime(fromLocalDateTime({ date, time }, timeZone));
}

function TaskFields({ values, onChange }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const dueText = useDueText(values);
  const projectName = useProjectName(values.projectId);
  const closeSheet = () => setOpenSheet(null);
  const changeDue = (due) =>
    onChange(due.date === null ? { date: null, time: null, recurrenceRule: null } : due);
  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="calendar-outline"
          label={t('tasks.due')}
          value={dueText ?? t('common.none')}
          onPress={() => setOpenSheet('due')}
        />
        <ChoiceRow
          icon="folder-outline"
          label={t('tasks.project')}
          value={projectName}
          onPress={() => setOpenSheet('project')}
        />
      </RowGroup>
      {openSheet === 'due' ? (
        <DueSheet due={values} onChange={changeDue} onClose={closeSheet} />
      ) : null}
      {openSheet === 'project' ? (
        <ProjectSheet
          selectedProjectId={values.projectId}
          onSelect={(projectId) => onChange({ projectId })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

export function TaskCard({ message }) {
  const { getRecurrenceLabel } = useRecurrenceLabel();
  const { fields } = message.intent;
  const projects = useSelector(selectActiveProjects);
  const [editedValues, setEditedValues] = useState(null);
  const values = editedValues ?? {
    ...fields,
    ...resolveProject({ command: message.question, title: fields.title }, projects),
  };
  const { projectId, recurrenceRule, priority, tags } = values;
  const dueText = useDueText(values);
  const projectName = useProjectName(projectId);
  const badges = (
    <>
      {dueText ? <Badge tone="primary" icon="calendar-today" label={dueText} /> : null}
      {recurrenceRule ? (
        <Badge tone="primary" icon="repeat" label={getRecurrenceLabel(recurrenceRule)} />
      ) : null}
      {priority ? <PriorityBadge priority={priority} /> : null}
      {tags.map((tag) => (
        <Badge key={tag} icon="pound" label={tag} />
      ))}
      <Badge
        icon={projectId === INBOX_PROJECT_ID ? 'inbox' : 'folder-outline'}
        label={projectName}
      />
    </>
  );
  return (
    <ConfirmCard
      message={message}
      schema={taskSchema}
      values={values}
      Fields={TaskFields}
      badges={badges}
      onChange={setEditedValues}
    />
  );
}
