import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';

export function ColorDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: RADIUS.pill } });
