import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, RADIUS } from '../constants/layout';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;

function SwitchTrack({ isOn }) {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, slideStyle]} />
    </View>
  );
}

/** A `ListRow` that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 6, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
