import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { TextInput } from '../../components/TextInput';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

const MAX_QUERY_LENGTH = 200;

/** The header of the search screen. */
export function SearchField({ query, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const inputRef = useRef(null);

  function handleClear() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {query ? (
          <IconButton
            icon="close"
            size={20}
            color="onSurfaceVariant"
            label={t('search.clear')}
            onPress={handleClear}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingRight: SPACE.lg,
  },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACE.lg },
});
