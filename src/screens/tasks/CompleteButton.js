import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';
import { toggleTaskCompletion } from '../../store/tasks/taskThunks';
import { PRIORITY_APPEARANCE } from './taskAppearance';

export function CompleteButton({ task, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDone = task.status === 'done';
  return (
    <IconButton
      role="checkbox"
      aria-checked={isDone}
      label={t('tasks.complete', { title: task.title })}
      icon={isDone ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isDone ? 'success' : PRIORITY_APPEARANCE[task.priority].color}
      onPress={() => dispatch(toggleTaskCompletion(task))}
      style={style}
    />
  );
}
