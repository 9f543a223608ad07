import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'onSurface', size = 24, style, ...props }) {
  return (
    <Touchable {...props} accessibilityLabel={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
