import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TASK_STATUSES } from '../../../../functions/domain/tasks/collections';
import { Chip } from '../../../components/Chip';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { clampColumnIndex } from './boardGeometry';

const APPROXIMATE_TAB_WIDTH = 100;

/** One chip per column, with its count. The selected one follows the board's `scrollX`. */
export function ColumnTabs({ columns, isLoading, columnStride, scrollX, onSelect }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  useAnimatedReaction(
    () => clampColumnIndex(Math.round(scrollX.get() / columnStride)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setSelectedIndex, index);
    },
  );
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedIndex - 1, 0) * APPROXIMATE_TAB_WIDTH });
  }, [selectedIndex]);

  function formatLabel(status, tasks) {
    const statusLabel = t(`tasks.statuses.${status}`);
    return isLoading ? statusLabel : `${statusLabel} ${tasks.length}`;
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {TASK_STATUSES.map((status, index) => (
        <Chip
          key={status}
          role="tab"
          label={formatLabel(status, columns[index])}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
