import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';

export function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function handlePress(route) {
    // The stack of a focused tab answers this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon, activeIcon } = tabs[route.name];
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isFocused ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={isFocused ? activeIcon : icon} color={color} />
            </View>
            <Text variant="labelSmall" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACE.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  indicator: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
