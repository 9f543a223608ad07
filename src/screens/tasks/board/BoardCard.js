import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { CARD_GAP } from './boardGeometry';
import { TaskCard } from './TaskCard';

/** A card in its column. While it is dragged, a dashed outline keeps its space. */
export const BoardCard = memo(function BoardCard({ task, isDragged, onOpen, onMove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {isDragged ? (
        <View style={[styles.placeholder, { borderColor: colors.outline }]}>
          <TaskCard task={task} style={styles.hiddenCard} />
        </View>
      ) : (
        <Touchable
          accessibilityHint={t('board.dragHint')}
          accessibilityActions={[{ name: 'move', label: t('board.moveTo') }]}
          onAccessibilityAction={() => onMove(task.id)}
          onPress={() => onOpen(task.id)}
        >
          <TaskCard task={task} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: CARD_GAP },
  placeholder: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.tile },
  hiddenCard: { opacity: 0, borderWidth: 0 },
});
