import { ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A bottom sheet, shown while mounted. `hasRows` removes the side padding, for `ListRow` children. */
export function Sheet({ title, hasRows = false, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Overlay
      onClose={onClose}
      layoutStyle={[styles.layout, { paddingTop: insets.top + SPACE.xl }]}
      panelStyle={styles.panel}
    >
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
          {title ? (
            <Text role="heading" variant="titleMedium" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          !hasRows && styles.content,
          { paddingBottom: insets.bottom + SPACE.lg },
        ]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layout: { justifyContent: 'flex-end' },
  panel: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
