import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

/** A tap plays from the segment. The current segment has a button to correct it; a long press corrects any. */
export function SegmentRow({ segment, isCurrent, onPlay, onCorrect }) {
  const { t } = useTranslation();
  const timestamp = formatTimestamp(segment.startS);
  return (
    <View style={styles.row}>
      <Touchable
        aria-selected={isCurrent}
        onPress={onPlay}
        onLongPress={onCorrect}
        style={styles.content}
      >
        <Text variant="labelMedium" color="primary" isTabular style={styles.timestamp}>
          {timestamp}
        </Text>
        <Text color={isCurrent ? 'onSurface' : 'onSurfaceVariant'} style={styles.text}>
          {segment.text}
        </Text>
      </Touchable>
      <View style={styles.action}>
        {isCurrent ? (
          <IconButton
            icon="pencil-outline"
            size={18}
            color="onSurfaceVariant"
            label={t('voice.correctAt', { timestamp })}
            onPress={onCorrect}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
  },
  timestamp: { paddingTop: 2 },
  text: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE, marginRight: -SPACE.md },
});
