import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills a screen that has no content, or an error. `children` holds any further actions. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={[styles.halo, { backgroundColor: `${background}80` }]}>
        <View style={[styles.disc, { backgroundColor: background }]}>
          <Icon name={icon} size={48} color={foreground} />
        </View>
      </View>
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {message}
      </Text>
      {actionLabel ? <Button label={actionLabel} onPress={onAction} style={styles.action} /> : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xxl,
  },
  halo: { padding: SPACE.lg, borderRadius: RADIUS.pill, marginBottom: SPACE.md },
  disc: {
    width: 112,
    height: 112,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center', maxWidth: 320 },
  action: { minWidth: 220, marginTop: SPACE.md },
});
