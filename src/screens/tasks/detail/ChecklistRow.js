import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';

export function ChecklistRow({ item, dragGesture, onMenu }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const checkbox = (
    <IconButton
      role="checkbox"
      aria-checked={item.done}
      label={item.text}
      icon={item.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={item.done ? 'primary' : 'onSurfaceVariant'}
      onPress={() => dispatch(updateDocument('checklistItems', item.id, { done: !item.done }))}
    />
  );
  const dragHandle = (
    <GestureDetector gesture={dragGesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="drag-horizontal-variant" />
      </View>
    </GestureDetector>
  );
  return (
    <View>
      <ListRow
        startControl={checkbox}
        title={item.text}
        titleVariant="bodyMedium"
        titleLineCount={0}
        color={item.done ? 'onSurfaceVariant' : undefined}
        titleStyle={item.done ? styles.done : null}
        accessibilityLabel={t('common.optionsFor', { name: item.text })}
        endControl={dragHandle}
        onPress={() => onMenu(item)}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
