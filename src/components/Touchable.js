import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role and a pressed state. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
