import { StyleSheet, View } from 'react-native';
import { COLLECTION_REGISTRY } from '../../functions/domain/collectionRegistry';
import { useSyncedText } from '../hooks/useSyncedText';
import { useTranslation } from '../hooks/useTranslation';
import { DiscardGuard } from './DiscardGuard';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** An input of `document[field]` that saves as it is typed. With `isSingleParagraph`, Return ends the edit. */
export function SyncedTextInput({
  collection,
  document,
  field,
  isSingleParagraph = false,
  ...props
}) {
  const { t } = useTranslation();
  const { text, changeText, save, isValid } = useSyncedText(collection, document, field);
  const fieldSchema = COLLECTION_REGISTRY[collection].schema.shape[field];
  const { maxLength } = fieldSchema.unwrap?.() ?? fieldSchema;
  const isTooLong = !isValid && text.length > maxLength;
  const paragraphProps = isSingleParagraph
    ? { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' }
    : {};

  return (
    <View style={styles.container}>
      <TextInput
        {...paragraphProps}
        {...props}
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={changeText}
        onBlur={save}
      />
      {isValid ? null : (
        <Text variant="bodySmall" color="error" aria-live="polite">
          {isTooLong ? t('validation.tooLong', { count: maxLength }) : t('validation.required')}
        </Text>
      )}
      {isTooLong ? <DiscardGuard isDirty /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1 } });
