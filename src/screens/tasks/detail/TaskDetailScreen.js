import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConflictBanner } from '../../../components/ConflictBanner';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SyncedTextInput } from '../../../components/SyncedTextInput';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument } from '../../../store/documents/edits';
import { SourceMeetingLink } from '../../meetings/SourceMeetingLink';
import { CompleteButton } from '../CompleteButton';
import { useProjectName } from '../useProjectName';
import { Checklist } from './Checklist';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { TaskFields } from './TaskFields';

function TaskDetail({ task, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const projectName = useProjectName(task.projectId);

  function handleDelete() {
    navigation.goBack();
    dispatch(trashDocument('tasks', task.id));
  }

  const header = (
    <Header caption={projectName}>
      <IconButton icon="trash-can-outline" label={t('tasks.delete')} onPress={handleDelete} />
    </Header>
  );
  return (
    <Screen header={header} footer={<CommentComposer taskId={task.id} />}>
      <ScrollContent>
        <ConflictBanner documentId={task.id} />
        <View style={styles.titleRow}>
          <CompleteButton task={task} style={styles.completeButton} />
          <SyncedTextInput
            collection="tasks"
            document={task}
            field="title"
            label={t('tasks.title')}
            variant="titleLarge"
            isSingleParagraph
            style={styles.title}
          />
        </View>
        <View>
          <SyncedTextInput
            collection="tasks"
            document={task}
            field="description"
            label={t('tasks.description')}
            placeholder={t('tasks.descriptionPlaceholder')}
            style={styles.description}
          />
        </View>
        <TaskFields task={task} />
        <SourceMeetingLink task={task} />
        <Checklist taskId={task.id} />
        <CommentList taskId={task.id} />
      </ScrollContent>
    </Screen>
  );
}

export function TaskDetailScreen({ navigation, route }) {
  const { taskId } = route.params;
  const task = useDocument('tasks', taskId);
  if (!task) return <MissingItemScreen collection="tasks" documentId={taskId} />;
  return <TaskDetail key={taskId} task={task} navigation={navigation} />;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  completeButton: { marginLeft: -10 },
  title: { paddingVertical: SPACE.sm },
  description: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
