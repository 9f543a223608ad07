import { FlatList, StyleSheet } from 'react-native';
import { formatSpeakingTime } from '../../../../functions/domain/scripts/documentLabels';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { SlideThumbnail } from '../SlideThumbnail';

const THUMBNAIL_WIDTH = 136;

const getIndexKey = (slide, index) => String(index);

/** The thumbnails of `slides`, from edge to edge of the screen. `onPress` receives a slide's index. */
export function SlideStrip({ slides, onPress }) {
  const { t } = useTranslation();

  const renderSlide = ({ item: slide, index }) => (
    <Touchable
      accessibilityLabel={t('scripts.presentFrom', { number: index + 1, title: slide.title })}
      onPress={() => onPress(index)}
      style={styles.slide}
    >
      <SlideThumbnail content={slide.content} width={THUMBNAIL_WIDTH} />
      <Text variant="labelSmall" color="onSurfaceVariant" isTabular>
        {`${index + 1} · ${formatSpeakingTime(slide.seconds)}`}
      </Text>
    </Touchable>
  );

  return (
    <FlatList
      horizontal
      data={slides}
      keyExtractor={getIndexKey}
      renderItem={renderSlide}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginBottom: SPACE.md },
  content: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  slide: { gap: SPACE.xs, marginRight: SPACE.sm },
});
