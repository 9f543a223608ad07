import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getInkColor, INK_COLOR_NAMES } from '../../../../functions/domain/notes/renderCanvasSvg';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { TOOLS, WIDTH_NAMES } from './brushes';

const WIDTH_DOT_SIZES = [5, 10, 16];

function Choice({ label, isSelected, children, ...props }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <Touchable
      {...props}
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      style={[styles.choice, isSelected && selectedStyle]}
    >
      {children}
    </Touchable>
  );
}

function Dot({ size, color }) {
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />;
}

/** `settings` is the `{ color, widthIndex }` of `tool`. */
export function CanvasToolbar({ tool, settings, onToolChange, onSettingsChange }) {
  const { t } = useTranslation();
  const { colors, dark: isDark } = useTheme();
  return (
    <>
      <View role="radiogroup" style={styles.row}>
        {INK_COLOR_NAMES.map((color) => (
          <Choice
            key={color}
            label={t(`canvas.colors.${color}`)}
            isSelected={color === settings.color}
            disabled={!TOOLS[tool].color}
            onPress={() => onSettingsChange({ color })}
          >
            <Dot size={24} color={getInkColor(color, isDark)} />
          </Choice>
        ))}
      </View>
      <View style={styles.row}>
        <View role="radiogroup" style={styles.group}>
          {Object.entries(TOOLS).map(([name, { icon }]) => (
            <Choice
              key={name}
              label={t(`canvas.tools.${name}`)}
              isSelected={name === tool}
              onPress={() => onToolChange(name)}
            >
              <Icon name={icon} color={name === tool ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
            </Choice>
          ))}
        </View>
        <View style={[styles.separator, { backgroundColor: colors.outlineVariant }]} />
        <View role="radiogroup" style={styles.group}>
          {WIDTH_NAMES.map((name, widthIndex) => (
            <Choice
              key={name}
              label={t(`canvas.widths.${name}`)}
              isSelected={Boolean(TOOLS[tool].widths) ? widthIndex === settings.widthIndex : null}
              disabled={!TOOLS[tool].widths}
              onPress={() => onSettingsChange({ widthIndex })}
            >
              <Dot size={WIDTH_DOT_SIZES[widthIndex]} color={colors.onSurface} />
            </Choice>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  separator: { width: 1, height: 24, marginHorizontal: SPACE.sm },
  choice: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  dot: { borderRadius: RADIUS.pill },
});
