import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectArchivedProjects } from '../../../store/tasks/selectors';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

export function ArchivedProjectsScreen() {
  const { t } = useTranslation();
  const projects = useSelector(selectArchivedProjects);
  const isLoading = useIsLoading('projects');
  const [menuProject, setMenuProject] = useState(null);
  return (
    <Screen header={<Header title={t('projects.archived')} />}>
      {projects.length > 0 || isLoading ? (
        <List
          data={projects}
          renderItem={({ item }) => <ProjectCard projectId={item.id} onMenu={setMenuProject} />}
          ListEmptyComponent={Skeleton}
        />
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('projects.noArchivedTitle')}
          message={t('projects.noArchivedMessage')}
        />
      )}
      {menuProject ? (
        <ProjectMenu project={menuProject} onClose={() => setMenuProject(null)} />
      ) : null}
    </Screen>
  );
}
