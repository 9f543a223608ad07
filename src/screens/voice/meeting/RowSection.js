import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';

/** A heading and a card with a row per item. Renders nothing without items. */
export function RowSection({ title, items, renderRow }) {
  if (items.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <RowGroup>{items.map(renderRow)}</RowGroup>
    </View>
  );
}
