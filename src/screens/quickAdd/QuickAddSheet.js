import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_TITLE_LENGTH } from '../../../functions/domain/fields';
import { parseQuickAdd } from '../../../functions/domain/parseQuickAdd';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormSheet } from '../../components/FormSheet';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { HighlightedInput } from './HighlightedInput';
import { QUICK_ADD_KINDS } from './kinds';
import { ParsedChips } from './ParsedChips';
import { useParsedText } from './useParsedText';

function QuickAddForm({ defaults, navigation, onDirtyChange, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [collection, setCollection] = useState(defaults.collection ?? 'tasks');
  const [options, setOptions] = useState(defaults);
  const [text, setText] = useState('');
  const { matchKinds, placeholderKey, Details, Destination, create } = QUICK_ADD_KINDS[collection];
  const { parsed, ignoreMatches } = useParsedText(text, parseQuickAdd, matchKinds);
  const isTooLong = parsed.title.length > MAX_TITLE_LENGTH;
  const canAdd = parsed.title !== '' && !isTooLong;
  const changeOptions = (changes) => setOptions({ ...options, ...changes });

  function handleChangeText(newText) {
    setText(newText);
    onDirtyChange(newText.trim() !== '');
  }

  function handleAdd() {
    if (!canAdd) return;
    onClose();
    dispatch(create({ parsed, options, t, navigation }));
  }

  return (
    <View style={styles.form}>
      {defaults.status ? null : (
        <ChipGroup>
          {Object.keys(QUICK_ADD_KINDS).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`items.${name}.name`)}
              isSelected={name === collection}
              onPress={() => setCollection(name)}
            />
          ))}
        </ChipGroup>
      )}
      <HighlightedInput
        label={t('quickAdd.label')}
        placeholder={t(placeholderKey)}
        value={text}
        ranges={parsed.matches}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleAdd}
      />
      <ParsedChips text={text} parsed={parsed} onIgnore={ignoreMatches} />
      {Details ? <Details parsed={parsed} options={options} onChange={changeOptions} /> : null}
      {isTooLong ? <Banner message={t('validation.tooLong', { count: MAX_TITLE_LENGTH })} /> : null}
      <View style={styles.actions}>
        <View style={styles.destination}>
          {Destination ? <Destination options={options} onChange={changeOptions} /> : null}
        </View>
        <Button isCompact label={t('common.add')} disabled={!canAdd} onPress={handleAdd} />
      </View>
    </View>
  );
}

/** `defaults` can hold `collection`, `date`, and the `projectId` and `status` of a board column. */
export function QuickAddSheet({ title, defaults = {}, onClose }) {
  const navigation = useNavigation();
  return (
    <FormSheet title={title} onClose={onClose}>
      {(setIsDirty) => (
        <QuickAddForm
          defaults={defaults}
          navigation={navigation}
          onDirtyChange={setIsDirty}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  destination: { flex: 1, alignItems: 'flex-start' },
});
