import { useTheme } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';

const BAR_WIDTH = 3;

/** Draws `levels` (0 to 1) across the full width. The first `activeCount` bars have `color`. */
export function Waveform({ levels, activeCount, color, height }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} aria-hidden>
      {levels.map((level, index) => {
        const x = `${((index + 0.5) / levels.length) * 100}%`;
        const halfLength = Math.max((level * (height - BAR_WIDTH)) / 2, 1);
        return (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={height / 2 - halfLength}
            y2={height / 2 + halfLength}
            stroke={index < activeCount ? colors[color] : colors.outline}
            strokeOpacity={index < activeCount ? 1 : 0.4}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
}
