import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

/** How much of the previous tab stays in view. */
const LEADING_WIDTH = 72;

export function DetailTabs({ tabs, selectedTab, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - LEADING_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.outlineVariant }]}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [tab]: layout.x }))
            }
            style={[styles.tab, isSelected && { borderColor: colors.primary }]}
          >
            <Text
              variant="labelLarge"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              style={styles.label}
            >
              {t(`meetings.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACE.lg, borderBottomWidth: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  label: { fontSize: 14 },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
