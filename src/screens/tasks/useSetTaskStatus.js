import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { setTaskStatus } from '../../store/tasks/taskThunks';

/** Returns the function that moves a task to another column, with a toast that names it. */
export function useSetTaskStatus() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (taskId, status) =>
    dispatch(
      setTaskStatus(taskId, status, {
        messageKey: 'board.movedTo',
        values: { status: t(`tasks.statuses.${status}`) },
      }),
    );
}
