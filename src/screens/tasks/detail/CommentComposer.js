import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { commentBodySchema } from '../../../../functions/domain/tasks/collections';
import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { TextInput } from '../../../components/TextInput';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { createDocument } from '../../../store/documents/edits';
import { useComposer } from './useComposer';

export function CommentComposer({ taskId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const composer = useComposer(commentBodySchema, (body) =>
    dispatch(createDocument('comments', { taskId, body })),
  );
  return (
    <>
      {composer.errorMessage ? <Banner message={composer.errorMessage} /> : null}
      <View style={[styles.composer, { backgroundColor: colors.surfaceVariant }]}>
        <TextInput
          label={t('tasks.addComment')}
          placeholder={t('tasks.addComment')}
          multiline
          value={composer.text}
          onChangeText={composer.setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          size={20}
          color="primary"
          label={t('tasks.sendComment')}
          disabled={!composer.isValid}
          onPress={composer.submit}
        />
      </View>
      <DiscardGuard isDirty={composer.hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  input: { flex: 1, maxHeight: 120, paddingVertical: SPACE.md },
});
