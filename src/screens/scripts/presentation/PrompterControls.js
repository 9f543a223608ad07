import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  MAX_PROMPTER_SPEED,
  MIN_PROMPTER_SPEED,
} from '../../../../functions/domain/scripts/collections';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';

const FONT_SIZE_RANGE = { minimumValue: 18, maximumValue: 56, step: 2 };
const SPEED_RANGE = { minimumValue: MIN_PROMPTER_SPEED, maximumValue: MAX_PROMPTER_SPEED, step: 1 };

function SliderRow({ icon, label, range, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} />
      <Slider
        {...range}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text variant="labelMedium" isTabular maxFontSizeMultiplier={1.3} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function PrompterControls({
  playback,
  speed,
  fontSize,
  isLandscape,
  onSpeedChange,
  onFontSizeChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowStyle = isLandscape && styles.fill;
  return (
    <Card style={styles.panel}>
      <IconButton
        icon={playback.isRunning ? 'pause' : 'play'}
        label={playback.isRunning ? t('presentation.pause') : t('presentation.start')}
        color="onPrimary"
        size={30}
        onPress={playback.toggle}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
      />
      <View style={[styles.fill, isLandscape && styles.row]}>
        <SliderRow
          icon="speedometer"
          label={t('presentation.speed')}
          range={SPEED_RANGE}
          value={speed}
          onChange={onSpeedChange}
          style={rowStyle}
        />
        <SliderRow
          icon="format-size"
          label={t('presentation.fontSize')}
          range={FONT_SIZE_RANGE}
          value={fontSize}
          onChange={onFontSizeChange}
          style={rowStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  playButton: { width: 56, height: 56, borderRadius: RADIUS.pill },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 24 },
});
