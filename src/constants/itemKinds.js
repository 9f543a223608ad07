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
  events: {
    icon: 'calendar-outline',
    tone: 'primary',
    getTitle: (event) => event.title,
    getRoute: (event) => ['EventDetail', { eventId: event.id }],
  },
  meetings: {
    icon: 'account-group-outline',
    tone: 'success',
    getTitle: (meeting) => meeting.title,
    getRoute: (meeting) => ['MeetingDetail', { meetingId: meeting.id }],
  },
  notebooks: {
    icon: 'notebook-outline',
    tone: 'primary',
    getTitle: (notebook) => notebook.name,
    getRoute: (notebook) => ['Notebook', { notebookId: notebook.id }],
  },
  notes: {
    icon: 'note-text-outline',
    tone: 'primary',
    getTitle: (note) => note.title,
    getRoute: (note) => ['Note', { noteId: note.id }],
  },
  canvases: {
    icon: 'draw',
    tone: 'primary',
    getTitle: () => '',
    getRoute: (canvas) => ['Canvas', { canvasId: canvas.id }],
  },
  voiceNotes: {
    icon: 'microphone-outline',
    tone: 'error',
    getTitle: (voiceNote) => voiceNote.title,
    getRoute: (voiceNote) => ['VoiceNote', { voiceNoteId: voiceNote.id }],
  },
  scripts: {
    icon: 'presentation',
    tone: 'warning',
    getTitle: (script) => script.title,
    getRoute: (script) => ['Script', { scriptId: script.id }],
  },
  conflictCopies: {
    icon: 'source-branch',
    tone: 'neutral',
    getTitle: (copy) => copy.text,
    getRoute: (copy) => ['ConflictCopy', { copyId: copy.id }],
  },
};
