import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CODE_LENGTH } from '../../functions/domain/auth/schemas';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** Six boxes under one transparent input, so that typing, paste and autofill all work. */
export function CodeField({ code, hasError, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const handleChangeText = (text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH));

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = index === code.length;
          const idleColor = isActive ? colors.primary : colors.outline;
          return (
            <View
              key={index}
              style={[
                styles.box,
                isActive && styles.activeBox,
                { borderColor: hasError ? colors.error : idleColor },
              ]}
            >
              <Text variant="titleLarge" isTabular>
                {code[index]}
              </Text>
            </View>
          );
        })}
      </View>
      <TextInput
        label={t('auth.code')}
        value={code}
        onChangeText={handleChangeText}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches, and so no paste menu, to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
