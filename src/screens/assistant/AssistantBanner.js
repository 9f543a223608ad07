import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

/** Opens the assistant, which asks `question` at once if there is one. */
export function AssistantBanner({ question }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => navigation.navigate('Assistant', { question })}
      style={[styles.banner, { backgroundColor: colors.assistantContainer }]}
    >
      <Icon name="creation" color="assistant" />
      <Text variant="labelLarge" color="assistant" style={styles.label}>
        {question ? t('assistant.askAboutThis') : t('assistant.banner')}
      </Text>
      <Icon name="chevron-right" color="assistant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
