import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small text action at the end of a heading, a row or a banner. */
export function LinkButton({ label, color = 'primary', ...props }) {
  return (
    <Touchable {...props} style={styles.button}>
      <Text variant="labelMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
