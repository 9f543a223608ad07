import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';

export function Card({ isPadded = false, style, ...props }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View {...props} style={[styles.card, isPadded && styles.padded, colorStyle, style]} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />;
}

/** A card of a few rows with dividers between them. */
export function RowGroup({ children, style }) {
  return (
    <Card style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list. Together, consecutive segments look like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {isFirst ? null : <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divider: { height: 1, marginHorizontal: SPACE.lg },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
