import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/LinkButton';
import { SPACE } from '../../constants/layout';

/** A `LinkButton` as a row's `endControl`, aligned with the row's padding. */
export function RowLinkButton(props) {
  return (
    <View style={styles.margin}>
      <LinkButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginLeft: SPACE.sm, marginRight: SPACE.md } });
