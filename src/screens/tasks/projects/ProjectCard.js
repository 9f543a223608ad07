import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useDocument, useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectColumn, selectColumns } from '../../../store/tasks/selectors';
import { pickTone } from '../../../utils/pickTone';

const selectTaskCount = (state, projectId) =>
  selectColumns(state, projectId).reduce((count, column) => count + column.length, 0);

/** A project with its progress, or the Inbox. */
export const ProjectCard = memo(function ProjectCard({ projectId, onMenu, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const project = useDocument('projects', projectId);
  const taskCount = useSelector((state) => selectTaskCount(state, projectId));
  const doneCount = useSelector((state) => selectColumn(state, projectId, 'done').length);
  const isCountPending = useIsLoading('tasks') && taskCount === 0;
  const openLabel = t('projects.openCount', { count: taskCount - doneCount });
  const rowProps = {
    titleVariant: 'titleSmall',
    onPress: () => navigation.navigate('Board', { projectId }),
  };

  if (!project) {
    return (
      <Card style={[styles.card, style]}>
        <ListRow
          {...rowProps}
          leading={<IconTile icon="inbox" tone="primary" />}
          title={t('projects.inbox')}
          subtitle={isCountPending ? t('common.loading') : openLabel}
          hasChevron
        />
      </Card>
    );
  }
  const tone = pickTone(projectId);
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        {...rowProps}
        leading={<IconTile icon="folder-outline" tone={tone} />}
        title={project.name}
        subtitle={
          isCountPending
            ? t('common.loading')
            : `${openLabel} · ${t('projects.doneCount', { count: doneCount })}`
        }
        endControl={
          <IconButton
            icon="dots-vertical"
            color="onSurfaceVariant"
            label={t('common.optionsFor', { name: project.name })}
            onPress={() => onMenu(project)}
          />
        }
      />
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[
            styles.progress,
            {
              backgroundColor: colors[tone],
              width: `${(100 * doneCount) / Math.max(taskCount, 1)}%`,
            },
          ]}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs, marginBottom: SPACE.md },
  track: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md, borderRadius: RADIUS.pill },
  progress: { height: 5, borderRadius: RADIUS.pill },
});
