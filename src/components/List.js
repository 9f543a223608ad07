import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { ACTION_BUTTON_CLEARANCE, SPACE } from '../constants/layout';

const DISABLED = { disabled: true };

const getId = (item) => item.id;

/** A virtualized list with the screen margin. Rows are recycled, so they keep no state of their own. */
export function List(props) {
  return (
    <FlashList
      keyExtractor={getId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: ACTION_BUTTON_CLEARANCE },
});
