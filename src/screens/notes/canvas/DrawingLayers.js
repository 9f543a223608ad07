import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { getInkColor, getInkOpacity } from '../../../../functions/domain/notes/renderCanvasSvg';
import { buildStrokePath } from '../../../../functions/domain/notes/strokeGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ERASER_OPACITY = 0.25;

function getPathProps({ tool, color, width }, isDark) {
  return {
    fill: 'none',
    stroke: getInkColor(color, isDark),
    strokeWidth: width,
    strokeOpacity: tool === 'eraser' ? ERASER_OPACITY : getInkOpacity(tool),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

const StrokePath = memo(function StrokePath({ stroke, isDark }) {
  return (
    <Path testID="stroke" d={buildStrokePath(stroke.points)} {...getPathProps(stroke, isDark)} />
  );
});

function Layer({ viewport: { x, y, scale }, children }) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>
    </Svg>
  );
}

/**
 * The stroke in progress has a layer of its own, so the stored strokes are not painted each frame.
 * During a pan or zoom both layers are transformed as images, and painted again at its end.
 */
export function DrawingLayers({ strokes, brush, viewport, liveViewport, livePoints }) {
  const { dark: isDark } = useTheme();
  const livePathProps = useAnimatedProps(() => ({ d: buildStrokePath(livePoints.get()) }));
  const gestureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    const factor = scale / viewport.scale;
    return {
      transform: [
        { translateX: x - viewport.x * factor },
        { translateY: y - viewport.y * factor },
        { scale: factor },
      ],
    };
  });

  return (
    <Animated.View pointerEvents="none" style={[styles.layers, gestureStyle]}>
      <Layer viewport={viewport}>
        {strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} isDark={isDark} />
        ))}
      </Layer>
      <Layer viewport={viewport}>
        <AnimatedPath animatedProps={livePathProps} {...getPathProps(brush, isDark)} />
      </Layer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1, transformOrigin: 'top left' } });
