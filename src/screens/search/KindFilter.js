import { ScrollView, StyleSheet } from 'react-native';
import { SEARCHED_COLLECTIONS } from '../../../functions/domain/search/searchableKinds';
import { Chip } from '../../components/Chip';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

/** One chip for all results, and one for each kind that has any or is selected. */
export function KindFilter({ countByCollection, selectedCollection, onSelect }) {
  const { t } = useTranslation();
  const totalCount = Object.values(countByCollection).reduce((sum, count) => sum + count, 0);
  const collections = SEARCHED_COLLECTIONS.filter(
    (collection) => countByCollection[collection] || collection === selectedCollection,
  );
  if (collections.length === 0) return null;

  function renderChip(collection, count = 0) {
    return (
      <Chip
        key={collection}
        role="tab"
        label={`${t(`search.kinds.${collection ?? 'all'}`)} ${count}`}
        isSelected={collection === selectedCollection}
        onPress={() => onSelect(collection)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {renderChip(null, totalCount)}
      {collections.map((collection) => renderChip(collection, countByCollection[collection]))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
