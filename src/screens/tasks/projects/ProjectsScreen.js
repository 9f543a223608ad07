import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  INBOX_PROJECT_ID,
  projectNameSchema,
} from '../../../../functions/domain/tasks/collections';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LinkButton } from '../../../components/LinkButton';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { createDocument } from '../../../store/documents/edits';
import { selectActiveProjects } from '../../../store/tasks/selectors';
import { QuickAddButton } from '../../quickAdd/QuickAddButton';
import { SearchButton } from '../../search/SearchButton';
import { DueTiles } from '../due/DueTiles';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const projects = useSelector(selectActiveProjects);
  const isLoading = useIsLoading('projects');
  const [isCreating, setIsCreating] = useState(false);
  const [menuProject, setMenuProject] = useState(null);

  function handleCreate(name) {
    const projectId = dispatch(createDocument('projects', { name }));
    navigation.navigate('Board', { projectId });
  }

  const header = (
    <TabHeader title={t('tabs.tasks')}>
      <SearchButton />
      <IconButton
        icon="archive-outline"
        label={t('projects.archived')}
        onPress={() => navigation.navigate('ArchivedProjects')}
      />
    </TabHeader>
  );
  const listHeader = (
    <>
      <DueTiles />
      <ProjectCard projectId={INBOX_PROJECT_ID} style={styles.inbox} />
      <SectionHeader title={t('projects.title')}>
        <LinkButton label={t('projects.new')} onPress={() => setIsCreating(true)} />
      </SectionHeader>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="folder-plus-outline"
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
      actionLabel={t('projects.createFirst')}
      onAction={() => setIsCreating(true)}
    />
  );

  return (
    <Screen header={header}>
      <List
        data={projects}
        renderItem={({ item }) => <ProjectCard projectId={item.id} onMenu={setMenuProject} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={isLoading ? <Skeleton rowCount={3} /> : emptyState}
      />
      <QuickAddButton />
      {isCreating ? (
        <TextPromptSheet
          title={t('projects.new')}
          label={t('projects.name')}
          schema={projectNameSchema}
          submitLabel={t('common.create')}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      ) : null}
      {menuProject ? (
        <ProjectMenu project={menuProject} onClose={() => setMenuProject(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ inbox: { marginTop: SPACE.md, marginBottom: 0 } });
