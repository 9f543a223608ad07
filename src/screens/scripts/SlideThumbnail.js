import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getBlockText } from '../../../functions/domain/scripts/parseBlocks';
import {
  COLORS,
  fitBlocks,
  LINE_HEIGHT_EM,
  SLIDE_HEIGHT,
  SLIDE_MARGIN_X,
  SLIDE_WIDTH,
} from '../../../functions/domain/scripts/slideLayout';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/layout';

const MAX_BLOCK_COUNT = 8;
const GRADIENT_COLORS = [`#${COLORS.gradientStart}`, `#${COLORS.gradientEnd}`];
const TEXT_COLOR = `#${COLORS.white}`;
const BOLD_BLOCK_TYPES = ['title', 'heading', 'sentence'];

/** A miniature of a slide's `content`, in native views: a WebView for each would be too heavy. */
export const SlideThumbnail = memo(function SlideThumbnail({ content, width }) {
  const scale = width / SLIDE_WIDTH;
  const { boxes } = fitBlocks(content.slice(0, MAX_BLOCK_COUNT));
  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.slide,
        { width, height: SLIDE_HEIGHT * scale, paddingHorizontal: SLIDE_MARGIN_X * scale },
      ]}
    >
      {boxes.map(({ block, fontSize }, index) => (
        <Text
          key={index}
          variant={BOLD_BLOCK_TYPES.includes(block.type) ? 'titleSmall' : 'bodySmall'}
          color={TEXT_COLOR}
          allowFontScaling={false}
          numberOfLines={MAX_BLOCK_COUNT}
          style={{ fontSize: fontSize * scale, lineHeight: fontSize * scale * LINE_HEIGHT_EM }}
        >
          {getBlockText(block)}
        </Text>
      ))}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  slide: { justifyContent: 'center', gap: 2, borderRadius: RADIUS.chip, overflow: 'hidden' },
});
