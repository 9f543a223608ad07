import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_TITLE_LENGTH } from '../../../../functions/domain/fields';
import { noteTitleSchema } from '../../../../functions/domain/notes/titles';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { SPACE } from '../../../constants/layout';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useTranslation } from '../../../hooks/useTranslation';
import { renameNote } from '../../../store/notes/noteThunks';
import { selectIsTitleTaken } from '../../../store/notes/selectors';
import { showToast } from '../../../store/toasts/toastsSlice';

/**
 * A rename rewrites other notes, so it is saved when the input is left and not on each keystroke.
 * With `isPlaceholder`, the stored title shows as the hint of an empty input.
 */
export function NoteTitleInput({ note, isPlaceholder, onType, onSubmit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(null);
  const { data: title, error } = noteTitleSchema.safeParse(draft ?? note.title);
  const isEdited = Boolean(draft?.trim());
  const isTaken = useSelector(
    (state) => isEdited && !error && selectIsTitleTaken(state, title, note.id),
  );

  function getErrorMessage() {
    if (isTaken) return t('notes.titleTaken');
    if (!isEdited || !error) return null;
    return t(error.issues[0].params?.messageKey ?? 'validation.tooLong', {
      count: MAX_TITLE_LENGTH,
    });
  }
  const errorMessage = getErrorMessage();

  function saveTitle() {
    if (errorMessage) return;
    if (isEdited) dispatch(renameNote(note.id, title, { isPlaceholder }));
    setDraft(null);
  }

  const handleUnmount = useEffectEvent(() => {
    saveTitle();
    if (errorMessage) {
      dispatch(showToast({ messageKey: 'notes.renameRefused', values: { reason: errorMessage } }));
    }
  });
  useEffect(() => () => handleUnmount(), []);
  useAppStateChange(saveTitle);

  return (
    <View style={styles.container}>
      <TextInput
        label={t('notes.title')}
        placeholder={note.title}
        variant="headlineMedium"
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        returnKeyType="next"
        autoFocus={isPlaceholder}
        value={draft ?? (isPlaceholder ? '' : note.title)}
        onChangeText={(text) => {
          setDraft(text.replace(/\n/g, ' '));
          onType();
        }}
        onBlur={saveTitle}
        onSubmitEditing={onSubmit}
      />
      {errorMessage ? (
        <Text variant="bodySmall" color="error" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACE.md } });
