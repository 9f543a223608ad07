import { useDispatch } from 'react-redux';
import { TASK_STATUSES } from '../../../../functions/domain/tasks/collections';
import { MenuSheet } from '../../../components/MenuSheet';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { moveTask } from '../../../store/tasks/taskThunks';
import { STATUS_APPEARANCE } from '../taskAppearance';
import { useSetTaskStatus } from '../useSetTaskStatus';

/** Every move that a drag can make, as a menu. `columns` holds the visible tasks. */
export function MoveMenu({ taskId, columns, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const setTaskStatus = useSetTaskStatus();
  const task = useDocument('tasks', taskId);
  if (!task) return null;

  const column = columns[TASK_STATUSES.indexOf(task.status)];
  const index = column.findIndex(({ id }) => id === taskId);
  const moveAfter = (previousTask) =>
    dispatch(moveTask({ taskId, status: task.status, afterTaskId: previousTask?.id ?? null }));
  const items = [
    ...TASK_STATUSES.map((status) => ({
      icon: STATUS_APPEARANCE[status].icon,
      label: t(`tasks.statuses.${status}`),
      isSelected: status === task.status,
      onPress: () => setTaskStatus(taskId, status),
    })),
    index > 0 && {
      icon: 'arrow-up',
      label: t('board.moveUp'),
      onPress: () => moveAfter(column[index - 2]),
    },
    index < column.length - 1 && {
      icon: 'arrow-down',
      label: t('board.moveDown'),
      onPress: () => moveAfter(column[index + 1]),
    },
  ];
  return <MenuSheet title={t('board.moveTo')} items={items} onClose={onClose} />;
}
