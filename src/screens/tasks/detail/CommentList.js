import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectComments } from '../../../store/tasks/selectors';
import { TextItemMenu } from './TextItemMenu';

export function CommentList({ taskId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const copyText = useCopyText();
  const comments = useSelector((state) => selectComments(state, taskId));
  const [menuComment, setMenuComment] = useState(null);
  if (comments.length === 0) return null;

  const copyItem = {
    icon: 'content-copy',
    label: t('common.copy'),
    onPress: () => copyText(menuComment.body),
  };
  return (
    <>
      <SectionHeader title={t('tasks.comments')} />
      {comments.map((comment) => (
        <Card key={comment.id} style={styles.card}>
          <Touchable onPress={() => setMenuComment(comment)} style={styles.comment}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {formatDateTime(comment.createdAt)}
            </Text>
            <Text>{comment.body}</Text>
          </Touchable>
        </Card>
      ))}
      {menuComment ? (
        <TextItemMenu
          collection="comments"
          document={menuComment}
          field="body"
          multiline
          extraItems={[copyItem]}
          onClose={() => setMenuComment(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  comment: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
