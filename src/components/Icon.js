import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** Decorative: the control around it carries the label. `color` is a theme key or a colour. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}
