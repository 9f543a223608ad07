import { useDispatch } from 'react-redux';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { rescheduleTasks } from '../../../store/tasks/taskThunks';
import { DateChoices } from '../DateChoices';

export function RescheduleSheet({ tasks, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handleChange(date) {
    onClose();
    dispatch(rescheduleTasks(tasks, date));
  }

  return (
    <Sheet
      title={
        tasks.length === 1
          ? t('due.rescheduleTask', { title: tasks[0].title })
          : t('due.rescheduleAll')
      }
      onClose={onClose}
    >
      <DateChoices onChange={handleChange} />
    </Sheet>
  );
}
