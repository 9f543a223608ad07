export const spanishVoiceMessages = {
  items: { voiceNotes: { name: 'Nota de voz', trashed: 'Nota de voz movida a la papelera' } },
  errors: {
    voice_note_missing: 'Esta nota de voz se ha eliminado.',
    audio_missing: 'El audio aún no ha llegado. Se sube desde el móvil que lo grabó.',
    corrections_syncing: 'Tus correcciones aún se están sincronizando. Inténtalo en un momento.',
    summary_failed: 'El servicio de resúmenes no ha respondido. Inténtalo más tarde.',
  },
  voice: {
    title: 'Notas de voz',
    record: 'Grabar una nota de voz',
    defaultTitle: 'Grabación del %{date}, %{time}',
    emptyTitle: 'Aún no hay notas de voz',
    emptyMessage:
      'Toca el botón rojo y habla. Tendrás la transcripción y un resumen, aunque grabes sin conexión.',
    transcribingCount: { one: '1 transcribiéndose', other: '%{count} transcribiéndose' },
    seconds: '%{count} s',
    minutes: '%{count} min',
    uploadProgress: 'Subiendo %{percent} %',
    statuses: {
      recorded: {
        label: 'En espera',
        message: 'Está guardada en el móvil que la grabó y se subirá cuando tenga conexión.',
      },
      uploading: {
        label: 'Subiendo',
        message: 'El audio sigue en el móvil hasta que se confirme la subida.',
      },
      transcribing: {
        label: 'Transcribiendo',
        message: 'Puedes salir de esta pantalla. La transcripción aparecerá aquí.',
      },
      summarizing: {
        label: 'Resumiendo',
        message: 'La transcripción ha terminado. Falta el resumen.',
      },
      ready: { label: 'Lista', message: 'La transcripción y el resumen están listos.' },
    },
    failures: {
      upload_failed: {
        label: 'No se ha podido subir',
        message:
          'El audio está a salvo en este móvil. Comprueba la conexión y vuelve a intentarlo.',
      },
      transcription_failed: {
        label: 'No se ha podido transcribir',
        message:
          'El servicio de transcripción no ha respondido. El audio está a salvo y puedes escucharlo.',
      },
      language_unavailable: {
        label: 'No se puede transcribir este idioma',
        message:
          'El servicio de transcripción no ofrece este idioma. Elige otro en el menú o avisa a tu administrador.',
      },
      unreadable_audio: {
        label: 'No se ha podido leer el audio',
        message: 'La grabación está vacía o dañada.',
      },
    },
    noSpeechTitle: 'No se ha detectado voz',
    noSpeechMessage: 'No hemos oído ninguna palabra en esta grabación. Aun así, puedes escucharla.',
    phases: {
      idle: 'Detenida',
      starting: 'Iniciando',
      recording: 'Grabando',
      paused: 'En pausa',
      interrupted: 'Pausada por el móvil',
      saving: 'Guardando',
    },
    minutesLeft: { one: 'Queda 1 min', other: 'Quedan %{count} min' },
    savedOnPhone: 'Se guarda en este móvil y se sube con conexión.',
    interruptedMessage:
      'Una llamada u otra app está usando el micrófono. Si después la grabación no se reanuda, toca el micrófono.',
    minimize: 'Cerrar la pantalla de grabación',
    returnToRecorder: 'Volver a la grabación',
    stop: 'Detener y guardar',
    pause: 'Pausar',
    resume: 'Reanudar',
    discard: 'Descartar la grabación',
    discardTitle: '¿Descartar esta grabación?',
    discardMessage: 'No se podrá recuperar.',
    deniedTitle: 'Pauta no puede usar el micrófono',
    deniedMessage:
      'Para grabar notas de voz, permite el micrófono en los ajustes del móvil. Pauta solo escucha mientras grabas.',
    openSettings: 'Abrir Ajustes',
    unavailableTitle: 'No se ha podido empezar a grabar',
    unavailableMessage:
      'Puede que una llamada u otra app esté usando el micrófono, o que no quede espacio en el móvil.',
    notices: {
      warning: {
        title: 'Quedan 5 minutos',
        body: 'A los 60 minutos la grabación se guarda sola y podrás seguir en una nota nueva.',
      },
      ended: {
        title: 'Grabación detenida y guardada',
        body: 'Toca para seguir en una nota nueva.',
      },
      interrupted: {
        title: 'Grabación en pausa',
        body: 'Una llamada u otra app está usando el micrófono. Si después no se reanuda, toca aquí.',
      },
    },
    endedAtLimit: 'Ha llegado al límite de 60 minutos.',
    endedBySystem: 'El móvil ha detenido la grabación. Se ha guardado todo hasta ese momento.',
    continueInNewNote: 'Seguir en una nota nueva',
    recoveryTitle: 'Hemos recuperado una grabación',
    recoveryMessage:
      'Pauta se cerró durante «%{title}». El audio hasta ese momento está en este móvil.',
    keep: 'Guardar como nota de voz',
    play: 'Reproducir',
    position: 'Posición de la reproducción',
    skipBack: 'Retroceder 15 segundos',
    skipForward: 'Avanzar 15 segundos',
    speed: 'Velocidad: %{speed}',
    playbackFailed:
      'No se ha podido reproducir el audio. Comprueba la conexión y vuelve a intentarlo.',
    playbackWhileRecording: 'Detén la grabación para escuchar un audio',
    summaryTitles: { model: 'Resumen', key_sentences: 'Resumen: frases clave' },
    summaryOutdated: 'Este resumen es anterior a tus correcciones.',
    summarizeAgain: 'Actualizar el resumen',
    addTask: 'Añadir tarea',
    viewTask: 'Ver tarea',
    taskAdded: 'Tarea añadida a la Bandeja de entrada',
    transcript: 'Transcripción',
    correctAt: 'Corregir el texto de %{timestamp}',
    segmentText: 'Lo que se dijo',
    exportPdf: 'Exportar PDF',
    titleLabel: 'Título',
    language: 'Idioma hablado',
    languages: { es: 'Español', en: 'Inglés' },
    transcribeAgain: 'Volver a transcribir',
    transcribeAgainTitles: {
      es: '¿Volver a transcribir en español?',
      en: '¿Volver a transcribir en inglés?',
    },
    transcribeAgainMessage: 'Se sustituirán la transcripción, tus correcciones y el resumen.',
    meeting: {
      record: 'Grabar esta reunión',
      consentTitle: '¿Todos aceptan que se grabe?',
      consentMessage:
        'Pide permiso a todos los asistentes antes de empezar. Solo tú tendrás acceso a la grabación y a su transcripción.',
      consentConfirm: 'Sí, empezar a grabar',
      private: 'Solo tú puedes verlo',
      recording: 'Tu grabación privada',
      review: { one: 'Revisar 1 propuesta', other: 'Revisar %{count} propuestas' },
      reviewHint: 'Acta, acuerdos y acciones',
      proposalsTitle: 'Propuestas de tu grabación',
      proposalsMessage: 'Los asistentes solo verán lo que añadas. Después podrás editarlo.',
      kinds: { key_point: 'Acta', agreement: 'Acuerdos', action_item: 'Acciones' },
      listenAt: 'Abrir la grabación en %{timestamp}',
      accept: {
        zero: 'Añadir a la reunión',
        one: 'Añadir 1 a la reunión',
        other: 'Añadir %{count} a la reunión',
      },
      accepted: { one: '1 propuesta añadida', other: '%{count} propuestas añadidas' },
      tooMany: 'No cabe todo en esta reunión. Selecciona menos.',
      emptyTitle: 'No queda nada por revisar',
      emptyMessage: 'Ya se han añadido las propuestas o el acta está cerrada.',
    },
    brief: {
      title: 'Tu resumen previo',
      privacy: 'Preparado en este móvil. Solo tú puedes verlo.',
      sections: {
        agreements: 'Últimos acuerdos',
        actionItems: 'Acciones pendientes',
        notes: 'Tus notas relacionadas',
      },
      emptyTitle: 'Nada que repasar',
      emptyMessage:
        'Aquí aparecen los acuerdos y las acciones pendientes de reuniones anteriores con estas personas, junto con tus notas relacionadas.',
    },
  },
};
