import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

export function DetailTabs({ tabs, selectedTab, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && { borderColor: colors.primary }]}
          >
            <Text
              variant="labelMedium"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`meetings.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
