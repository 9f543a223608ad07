import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checklistTextSchema } from '../../../../functions/domain/tasks/collections';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { addChecklistItem, moveChecklistItem } from '../../../store/tasks/checklistThunks';
import { selectChecklist } from '../../../store/tasks/selectors';
import { ChecklistItemMenu } from './ChecklistItemMenu';
import { ChecklistRow } from './ChecklistRow';
import { SortableRows } from './SortableRows';
import { useComposer } from './useComposer';

function NewItemRow({ taskId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const composer = useComposer(checklistTextSchema, (text) =>
    dispatch(addChecklistItem(taskId, text)),
  );
  return (
    <>
      <View style={styles.newItem}>
        <Icon name="plus" color="primary" />
        <TextInput
          label={t('tasks.addChecklistItem')}
          placeholder={t('tasks.addChecklistItem')}
          value={composer.text}
          onChangeText={composer.setText}
          submitBehavior="submit"
          returnKeyType="next"
          onSubmitEditing={composer.submit}
          onBlur={composer.submit}
          style={styles.input}
        />
      </View>
      {composer.errorMessage ? <Banner message={composer.errorMessage} /> : null}
      <DiscardGuard isDirty={composer.hasText} />
    </>
  );
}

export function Checklist({ taskId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const items = useSelector((state) => selectChecklist(state, taskId));
  const [menuItem, setMenuItem] = useState(null);
  const doneCount = items.filter((item) => item.done).length;
  const handleMove = useCallback(
    (itemId, toIndex) => dispatch(moveChecklistItem({ id: itemId, taskId }, toIndex)),
    [dispatch, taskId],
  );
  const renderRow = (item, gesture) => (
    <ChecklistRow item={item} dragGesture={gesture} onMenu={setMenuItem} />
  );

  return (
    <>
      <SectionHeader title={t('tasks.checklist')}>
        {items.length > 0 ? (
          <Text variant="labelMedium" color="primary">
            {t('tasks.checklistProgress', { doneCount, totalCount: items.length })}
          </Text>
        ) : null}
      </SectionHeader>
      <Card>
        <SortableRows items={items} renderRow={renderRow} onMove={handleMove} />
        <NewItemRow taskId={taskId} />
      </Card>
      {menuItem ? (
        <ChecklistItemMenu item={menuItem} items={items} onClose={() => setMenuItem(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  newItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  input: { flex: 1, minHeight: 48 },
});
