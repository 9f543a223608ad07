import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with an `icon` or a `leading` element, a title, a subtitle and a `trailing` element.
 * `startControl` and `endControl` hold controls of their own, outside the row's press target.
 * With `isTitleAddress`, a long title keeps its domain and does not wrap inside a word.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  startControl,
  endControl,
  hasChevron = false,
  color,
  subtitleColor = 'onSurfaceVariant',
  titleVariant = 'labelLarge',
  titleLineCount = 2,
  subtitleLineCount = 2,
  titleStyle,
  isTitleAddress = false,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      {startControl ? <View style={styles.startControl}>{startControl}</View> : null}
      <Container
        {...props}
        onPress={onPress}
        style={[
          styles.content,
          startControl && styles.afterControl,
          endControl && styles.beforeControl,
        ]}
      >
        {icon ? <Icon name={icon} color={color} /> : leading}
        <View style={styles.text}>
          <Text
            variant={titleVariant}
            color={color}
            numberOfLines={isTitleAddress ? 1 : titleLineCount}
            ellipsizeMode={isTitleAddress ? 'middle' : 'tail'}
            style={titleStyle}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color={subtitleColor} numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
        {hasChevron ? <Icon name="chevron-right" /> : null}
      </Container>
      {endControl ? <View style={styles.endControl}>{endControl}</View> : null}
    </View>
  );
}

/** A labelled value in a detail or a form. The value is `value` as text, or `children`. */
export function FieldRow({ icon, label, value, children, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.field}>
      <Icon name={icon} />
      <Text color="onSurfaceVariant">{label}</Text>
      <View style={styles.value}>
        {children ?? (
          <Text variant="labelLarge" numberOfLines={2} style={styles.valueText}>
            {value}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  startControl: { paddingLeft: SPACE.xs },
  endControl: { paddingRight: SPACE.xs },
  afterControl: { paddingLeft: 2 },
  beforeControl: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    rowGap: SPACE.xs,
  },
  valueText: { flexShrink: 1, paddingVertical: SPACE.xs, textAlign: 'right' },
});
