export const searchMessages = {
  en: {
    search: {
      title: 'Search',
      placeholder: 'Search everything',
      clear: 'Clear search',
      introTitle: 'Find anything',
      introMessage:
        'Notes, tasks, events, meetings, voice notes, scripts, projects and notebooks, offline too. Put “an exact phrase” in quotes.',
      noMatchTitle: 'No results',
      noMatchMessage: 'Check the spelling, or try fewer words.',
      otherKindsMessage: 'There are results in other kinds of content.',
      showAll: 'Show all results',
      kinds: {
        all: 'All',
        notes: 'Notes',
        tasks: 'Tasks',
        events: 'Events',
        meetings: 'Meetings',
        voiceNotes: 'Voice',
        scripts: 'Scripts',
        projects: 'Projects',
        notebooks: 'Notebooks',
      },
    },
  },
  es: {
    search: {
      title: 'Buscar',
      placeholder: 'Buscar en todo',
      clear: 'Borrar la búsqueda',
      introTitle: 'Encuentra lo que sea',
      introMessage:
        'Notas, tareas, eventos, reuniones, notas de voz, guiones, proyectos y cuadernos, también sin conexión. Pon «una frase exacta» entre comillas.',
      noMatchTitle: 'Sin resultados',
      noMatchMessage: 'Revisa la ortografía o prueba con menos palabras.',
      otherKindsMessage: 'Hay resultados en otros tipos de contenido.',
      showAll: 'Ver todos los resultados',
      kinds: {
        all: 'Todo',
        notes: 'Notas',
        tasks: 'Tareas',
        events: 'Eventos',
        meetings: 'Reuniones',
        voiceNotes: 'Voz',
        scripts: 'Guiones',
        projects: 'Proyectos',
        notebooks: 'Cuadernos',
      },
    },
  },
};
