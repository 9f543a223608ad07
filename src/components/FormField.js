import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';

/**
 * A labelled input of a `useSchemaForm` form, with its error below. `maxLength` shows a counter and
 * does not truncate, so pasted text is never lost. Other props go to the text input.
 */
export function FormField({
  control,
  name,
  label,
  icon,
  hint,
  maxLength,
  isPassword = false,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleColor = isFocused ? colors.primary : colors.outline;
  const passwordProps = isPassword
    ? { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false }
    : {};

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Text variant="labelMedium" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          { borderColor: error ? colors.error : idleColor, backgroundColor: colors.surface },
        ]}
      >
        {icon ? <Icon name={icon} style={styles.icon} /> : null}
        <TextInput
          {...passwordProps}
          {...props}
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {isPassword ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="onSurfaceVariant"
            label={isRevealed ? t('auth.hidePassword') : t('auth.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
      </View>
      {error || hint || maxLength ? (
        <View style={styles.footer}>
          <Text
            variant="bodySmall"
            color={error ? 'error' : 'onSurfaceVariant'}
            aria-live="polite"
            style={styles.message}
          >
            {error?.message ?? hint}
          </Text>
          {maxLength ? (
            <Text
              variant="bodySmall"
              color={value.length > maxLength ? 'error' : 'onSurfaceVariant'}
              isTabular
            >{`${value.length}/${maxLength}`}</Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  focusedBox: { padding: 0, borderWidth: 2 },
  icon: { marginLeft: SPACE.md },
  input: { flex: 1, minHeight: 48, paddingHorizontal: SPACE.md },
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: SPACE.md },
  footer: { flexDirection: 'row', gap: SPACE.md },
  message: { flex: 1 },
});
