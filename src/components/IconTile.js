import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/layout';
import { Icon } from './Icon';

export const IconTile = memo(function IconTile({ icon, tone = 'neutral' }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
