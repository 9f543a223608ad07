import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RADIUS } from '../../constants/layout';

const RECORD_COLOR = '#D32F2F';
const ICON_COLOR = '#FFFFFF';

export function LargeRecordButton({ style, ...props }) {
  return (
    <View style={[styles.halo, style]}>
      <IconButton {...props} color={ICON_COLOR} size={34} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 8, borderRadius: RADIUS.pill, backgroundColor: `${RECORD_COLOR}2E` },
  button: { width: 84, height: 84, borderRadius: RADIUS.pill, backgroundColor: RECORD_COLOR },
});
