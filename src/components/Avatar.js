import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/layout';
import { pickTone } from '../utils/pickTone';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }) {
  const { foreground, background } = useTheme().tones[pickTone(name)];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <Text variant="labelMedium" color={foreground} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
