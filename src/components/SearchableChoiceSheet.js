import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { foldText } from '../../functions/domain/search/foldText';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextInput } from './TextInput';

const MAX_ROW_COUNT = 30;

/** Labels that start with the query come first. */
function findOptions(options, query) {
  const foldedQuery = foldText(query.trim());
  const matches = options.filter(({ label, keywords = '' }) =>
    foldText(`${label} ${keywords}`).includes(foldedQuery),
  );
  const prefixMatches = matches.filter(({ label }) => foldText(label).startsWith(foldedQuery));
  return [...new Set([...prefixMatches, ...matches])];
}

function SearchableOptions({
  searchLabel,
  options,
  selectedValue,
  isAvailable = () => true,
  getSubtitle,
  onSelect,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const matches = findOptions(options, query);
  const shownOptions = matches.slice(0, MAX_ROW_COUNT).filter(({ value }) => isAvailable(value));
  const hintKey = matches.length === 0 ? 'choices.noMatch' : 'choices.typeForMore';

  return (
    <View style={styles.content}>
      <View style={[styles.search, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="magnify" />
        <TextInput
          label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
      </View>
      {shownOptions.map(({ value, label }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          subtitle={getSubtitle?.(value)}
          trailing={value === selectedValue ? <Icon name="check" color="primary" /> : null}
          onPress={() => onSelect(value)}
        />
      ))}
      {matches.length === 0 || matches.length > MAX_ROW_COUNT ? (
        <Text color="onSurfaceVariant" style={styles.hint}>
          {t(hintKey)}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * A choice among many `{ value, label, keywords }` options. The first ones show before any typing.
 * `isAvailable(value)` and `getSubtitle(value)` run only for the rows on screen.
 */
export function SearchableChoiceSheet({ title, onSelect, onClose, ...props }) {
  function handleSelect(value) {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet title={title} hasRows onClose={onClose}>
      <SearchableOptions {...props} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 320 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  hint: { padding: SPACE.lg, textAlign: 'center' },
});
