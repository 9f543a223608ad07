import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { mixColors } from '../../../utils/mixColors';
import { MAX_GRID_FONT_SCALE } from '../DayCell';
import { formatItemTimes, getItemColor, getItemIcon, getItemRoute } from '../itemAppearance';

const LINE_HEIGHT = 13;
const DETAILED_HEIGHT = 42;
const NARROW_LETTER_WIDTH = 5.8;

/** A narrow block clips a long word at its edge, which reads better than breaking the word. */
function getWordWidth(title) {
  return Math.max(...title.split(/\s/).map((word) => word.length)) * NARROW_LETTER_WIDTH;
}

/** An item on the timeline, in a `frame` of absolute position. `isWide` adds its times and icon. */
export function ItemBlock({ item, frame, isWide }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { colors, dark } = useTheme();
  const navigation = useNavigation();
  const color = getItemColor(item, colors);
  const textColor = mixColors(color, colors.onSurface, 0.55);
  const backgroundColor = mixColors(color, colors.surface, dark ? 0.24 : 0.17);
  const times = formatItemTimes(item) ?? t('schedule.allDay');
  const icon = isWide ? getItemIcon(item) : null;
  const kindName = item.isHoliday
    ? t('holidays.name')
    : (item.source?.name ?? t(`items.${item.collection}.name`));
  // `LINE_HEIGHT` and `NARROW_LETTER_WIDTH` assume unscaled text in a narrow block.
  const textProps = { color: textColor, maxFontSizeMultiplier: isWide ? MAX_GRID_FONT_SCALE : 1 };

  return (
    <Touchable
      accessibilityLabel={[item.title, formatDate(item.firstDate, 'long'), times, kindName].join(
        ', ',
      )}
      onPress={() => navigation.navigate(...getItemRoute(item))}
      style={[styles.frame, frame]}
    >
      <View style={[styles.block, isWide && styles.wideBlock, { backgroundColor }]}>
        <View style={[styles.text, isWide ? null : { minWidth: getWordWidth(item.title) }]}>
          <Text
            {...textProps}
            variant={isWide ? 'labelMedium' : 'labelSmall'}
            numberOfLines={isWide ? 1 : Math.max(1, Math.floor((frame.height - 8) / LINE_HEIGHT))}
            ellipsizeMode={isWide ? 'tail' : 'clip'}
            style={isWide ? null : styles.narrowTitle}
          >
            {item.title}
          </Text>
          {isWide && frame.height >= DETAILED_HEIGHT ? (
            <Text {...textProps} variant="labelSmall" numberOfLines={1} isTabular>
              {[times, item.document?.location].filter(Boolean).join(' · ')}
            </Text>
          ) : null}
        </View>
        {icon ? <Icon name={icon} size={16} color={textColor} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingRight: 2, paddingBottom: 2 },
  block: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingLeft: 3,
    paddingTop: 3,
    borderRadius: 6,
  },
  wideBlock: { gap: 4, paddingLeft: 8, paddingRight: 6, borderRadius: 8 },
  text: { flex: 1 },
  narrowTitle: { fontSize: 10, lineHeight: LINE_HEIGHT, letterSpacing: -0.2 },
});
