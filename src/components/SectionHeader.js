import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import { Text } from './Text';

/** `children` is an optional element at the end, usually a `LinkButton`. */
export function SectionHeader({ title, color, children }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="titleMedium" color={color} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.xs,
  },
  title: { flex: 1 },
});
