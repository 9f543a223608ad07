const getTaskRoute = (taskId) => ['TaskDetail', { taskId }];

/**
 * How a document of each collection is presented outside its own feature. `getRoute` returns the
 * arguments of `navigation.navigate`. Its name is the translation `items.<collection>.name`.
 */
export const ITEM_KINDS = {
  projects: {
    icon: 'folder-outline',
    tone: 'primary',
    getTitle: (project) => project.name,
    getRoute: (project) => [
      'Tabs',
      {
        screen: 'TasksTab',
        params: { screen: 'Board', params: { projectId: project.id }, initial: false },
      },
      { pop: true },
    ],
  },
  tasks: {
    icon: 'checkbox-marked-circle-outline',
    tone: 'warning',
    getTitle: (task) => task.title,
    getRoute: (task) => getTaskRoute(task.id),
  },
  checklistItems: {
    icon: 'checkbox-outline',
    tone: 'warning',
    getTitle: (item) => item.text,
    getRoute: (item) => getTaskRoute(item.taskId),
  },
  comments: {
    icon: 'comment-outline',
    tone: 'warning',
    getTitle: (comment) => comment.body,
    getRoute: (comment) => getTaskRoute(comment.taskId),
  },
  conflictCopies: {
    icon: 'source-branch',
    tone: 'neutral',
    getTitle: (copy) => copy.text,
    getRoute: (copy) => ['ConflictCopy', { copyId: copy.id }],
  },
};
