import { useDispatch } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation';
import { moveChecklistItem } from '../../../store/tasks/checklistThunks';
import { TextItemMenu } from './TextItemMenu';

export function ChecklistItemMenu({ item, items, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const index = items.findIndex(({ id }) => id === item.id);
  const moveItems = [
    index > 0 && {
      icon: 'arrow-up',
      label: t('board.moveUp'),
      onPress: () => dispatch(moveChecklistItem(item, index - 1)),
    },
    index < items.length - 1 && {
      icon: 'arrow-down',
      label: t('board.moveDown'),
      onPress: () => dispatch(moveChecklistItem(item, index + 1)),
    },
  ];
  return (
    <TextItemMenu
      collection="checklistItems"
      document={item}
      field="text"
      extraItems={moveItems}
      onClose={onClose}
    />
  );
}
