import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a pushed screen. It shows a `title` or a quieter `caption`, then `children` as actions. */
export function Header({ title, caption, isModal = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, title && caption ? styles.twoLineHeader : null]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="titleMedium" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, caption, children }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.text}>
        {caption ? (
          <Text variant="labelMedium" color="onSurfaceVariant">
            {caption}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant="headlineMedium"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
  },
  twoLineHeader: { paddingBottom: SPACE.md },
  tabHeader: { minHeight: 60, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
  text: { flex: 1 },
});
