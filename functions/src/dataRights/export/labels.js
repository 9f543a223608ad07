export const LABELS_BY_LOCALE = {
  en: {
    directories: {
      notes: 'Notes',
      canvases: 'Canvases',
      tasks: 'Tasks',
      meetings: 'Meetings',
      scripts: 'Scripts',
      voiceNotes: 'Voice notes',
      trash: 'Trash',
    },
    defaultNotebook: 'General',
    inbox: 'Inbox',
    canvas: 'Canvas',
    checklist: 'Checklist',
    comments: 'Comments',
    agenda: 'Agenda',
    minutes: 'Minutes',
    agreements: 'Agreements',
    actionItems: 'Action items',
    signatures: 'Signatures',
    summary: 'Summary',
    transcript: 'Transcript',
    deletedUser: 'Deleted user',
    readme: `Your Pauta data

To browse it with its links, unzip it and choose “Open folder as vault” in Obsidian. Any text editor opens the Markdown files too.

The json folder holds everything in full, including your calendar and your assistant history. Its times are in UTC.

Calendar passwords and private calendar links are left out.
`,
  },
  es: {
    directories: {
      notes: 'Notas',
      canvases: 'Lienzos',
      tasks: 'Tareas',
      meetings: 'Reuniones',
      scripts: 'Guiones',
      voiceNotes: 'Notas de voz',
      trash: 'Papelera',
    },
    defaultNotebook: 'General',
    inbox: 'Bandeja de entrada',
    canvas: 'Lienzo',
    checklist: 'Lista de comprobación',
    comments: 'Comentarios',
    agenda: 'Orden del día',
    minutes: 'Acta',
    agreements: 'Acuerdos',
    actionItems: 'Acciones',
    signatures: 'Firmas',
    summary: 'Resumen',
    transcript: 'Transcripción',
    deletedUser: 'Usuario eliminado',
    readme: `Tus datos de Pauta

Para recorrerlos con sus enlaces, descomprime el archivo y abre la carpeta como bóveda en Obsidian. Los archivos Markdown también se abren con cualquier editor de texto.

La carpeta json lo contiene todo al completo, incluidos tu calendario y el historial del asistente. Sus horas están en UTC.

No se incluyen las contraseñas ni los enlaces privados de tus calendarios.
`,
  },
};
