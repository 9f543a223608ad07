import { BoardScreen } from './board/BoardScreen';
import { TaskDetailScreen } from './detail/TaskDetailScreen';
import { DueListScreen } from './due/DueListScreen';
import { ArchivedProjectsScreen } from './projects/ArchivedProjectsScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';

export const TASKS_TAB_ROUTES = {
  Projects: ProjectsScreen,
  Board: BoardScreen,
  ArchivedProjects: ArchivedProjectsScreen,
};

export const TASK_ROUTES = { TaskDetail: TaskDetailScreen, DueList: DueListScreen };
