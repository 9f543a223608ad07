import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { RowGroup } from './Card';

const LINE_WIDTHS = [
  ['65%', '90%'],
  ['48%', '72%'],
  ['60%', '84%'],
  ['42%', '62%'],
];

/** Placeholder rows in the shape of a list, for a first load. */
export function Skeleton({ rowCount = 5, style }) {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useTheme().colors.surfaceVariant };
  return (
    <View accessible role="progressbar" accessibilityLabel={t('common.loading')} style={style}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <View style={[styles.tile, fillStyle]} />
            <View style={styles.lines}>
              {LINE_WIDTHS[rowIndex % LINE_WIDTHS.length].map((width) => (
                <View key={width} style={[styles.line, fillStyle, { width }]} />
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACE.sm },
  line: { height: 11, borderRadius: RADIUS.pill },
});
