import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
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
  const renderItem = useCallback(
    ({ item }) => <ChecklistRow item={item} onMenu={setMenuItem} />,
    [],
  );

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) dispatch(moveChecklistItem(data[toIndex], toIndex));
  }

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
        {items.length > 0 ? (
          <Sortable.Grid
            data={items}
            renderItem={renderItem}
            customHandle
            overDrag="none"
            activeItemScale={1}
            onDragEnd={handleDragEnd}
          />
        ) : null}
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
