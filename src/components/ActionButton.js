import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { IconButton } from './IconButton';

/** The round button that floats over a tab's content. */
export function ActionButton({ icon = 'plus', ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      {...props}
      icon={icon}
      color="onPrimary"
      size={28}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    boxShadow: '0 6px 16px rgba(13, 71, 161, 0.3)',
  },
});
