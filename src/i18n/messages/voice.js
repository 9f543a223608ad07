export const voiceMessages = {
  en: {
    items: { voiceNotes: { name: 'Voice note', trashed: 'Voice note moved to Trash' } },
    errors: {
      voice_note_missing: 'This voice note was deleted.',
      audio_missing: 'The audio isn’t here yet. It uploads from the phone that recorded it.',
    },
    voice: {
      title: 'Voice notes',
      record: 'Record a voice note',
      defaultTitle: 'Recording, %{date}, %{time}',
      emptyTitle: 'No voice notes yet',
      emptyMessage:
        'Tap the red button and talk. You get a transcript and a summary, even if you record offline.',
      transcribingCount: { one: '1 transcribing', other: '%{count} transcribing' },
      seconds: '%{count} s',
      minutes: '%{count} min',
      uploadProgress: 'Uploading %{percent}%',
      statuses: {
        recorded: {
          label: 'Waiting',
          message:
            'It’s saved on the phone that recorded it, and uploads when that phone is online.',
        },
        uploading: {
          label: 'Uploading',
          message: 'The audio stays on the phone until the upload is confirmed.',
        },
        transcribing: {
          label: 'Transcribing',
          message: 'You can leave this screen. The transcript will appear here.',
        },
        summarizing: {
          label: 'Summarizing',
          message: 'The transcript is done. The summary is next.',
        },
        ready: { label: 'Ready', message: 'The transcript and the summary are ready.' },
      },
      failures: {
        upload_failed: {
          label: 'Couldn’t upload this one',
          message: 'The audio is safe on this phone. Check your connection and try again.',
        },
        transcription_failed: {
          label: 'Couldn’t transcribe this one',
          message:
            'The transcription service didn’t answer. The audio is safe, and you can play it.',
        },
        language_unavailable: {
          label: 'Couldn’t transcribe this language',
          message:
            'The transcription service doesn’t offer this language. Choose another in the menu, or tell your admin.',
        },
        unreadable_audio: {
          label: 'Couldn’t read the audio',
          message: 'The recording is empty or damaged.',
        },
      },
      noSpeechTitle: 'No speech detected',
      noSpeechMessage: 'We heard no words in this recording. You can still play it.',
      phases: {
        idle: 'Stopped',
        starting: 'Starting',
        recording: 'Recording',
        paused: 'Paused',
        interrupted: 'Paused by the phone',
        saving: 'Saving',
      },
      minutesLeft: { one: '1 min left', other: '%{count} min left' },
      savedOnPhone: 'Saved on this phone. Uploads when you’re online.',
      interruptedMessage: 'A call or another app took the microphone. Resume when it’s free.',
      minimize: 'Close the recorder screen',
      returnToRecorder: 'Return to the recording',
      stop: 'Stop and save',
      pause: 'Pause',
      resume: 'Resume',
      discard: 'Discard recording',
      discardTitle: 'Discard this recording?',
      discardMessage: 'It can’t be recovered.',
      deniedTitle: 'Pauta can’t use the microphone',
      deniedMessage:
        'To record voice notes, allow the microphone in your phone’s settings. Pauta only listens while you record.',
      openSettings: 'Open Settings',
      unavailableTitle: 'Couldn’t start recording',
      unavailableMessage:
        'A call or another app may be using the microphone, or the phone may be out of space.',
      notices: {
        warning: {
          title: '5 minutes left',
          body: 'At 60 minutes the recording saves by itself, and you can continue in a new note.',
        },
        ended: {
          title: 'Recording stopped and saved',
          body: 'Open Pauta to continue in a new note.',
        },
      },
      endedAtLimit: 'It reached the limit of 60 minutes.',
      endedBySystem: 'The phone ended the recording. Everything up to then is saved.',
      continueInNewNote: 'Continue in a new note',
      recoveryTitle: 'We recovered a recording',
      recoveryMessage:
        'Pauta closed during “%{title}”. The audio up to that moment is on this phone.',
      keep: 'Save as a voice note',
      play: 'Play',
      position: 'Playback position',
      skipBack: 'Back 15 seconds',
      skipForward: 'Forward 15 seconds',
      speed: 'Speed: %{speed}',
      playbackFailed: 'Couldn’t play the audio. Check your connection and try again.',
      playbackWhileRecording: 'Stop the recording to play audio',
      summaryTitles: { model: 'Summary', key_sentences: 'Summary: key sentences' },
      addTask: 'Add task',
      viewTask: 'View task',
      taskAdded: 'Task added to Inbox',
      transcript: 'Transcript',
      correctAt: 'Correct the text at %{timestamp}',
      segmentText: 'What was said',
      exportPdf: 'Export PDF',
      titleLabel: 'Title',
      language: 'Spoken language',
      languages: { es: 'Spanish', en: 'English' },
      transcribeAgain: 'Transcribe again',
      transcribeAgainTitles: {
        es: 'Transcribe again in Spanish?',
        en: 'Transcribe again in English?',
      },
      transcribeAgainMessage: 'This replaces the transcript, your corrections and the summary.',
      meeting: {
        record: 'Record this meeting',
        consentTitle: 'Has everyone agreed to be recorded?',
        consentMessage:
          'Ask all attendees before you start. The recording and its transcript stay private to you.',
        consentConfirm: 'Yes, start recording',
        private: 'Only you can see this',
        recording: 'Your private recording',
        review: { one: 'Review 1 proposal', other: 'Review %{count} proposals' },
        reviewHint: 'Minutes, agreements and action items',
        proposalsTitle: 'Proposed from your recording',
        proposalsMessage: 'Attendees see only what you add. You can edit it afterwards.',
        kinds: { key_point: 'Minutes', agreement: 'Agreements', action_item: 'Action items' },
        listenAt: 'Open the recording at %{timestamp}',
        accept: {
          zero: 'Add to the meeting',
          one: 'Add 1 to the meeting',
          other: 'Add %{count} to the meeting',
        },
        accepted: { one: '1 proposal added', other: '%{count} proposals added' },
        tooMany: 'That’s more than this meeting can hold. Select fewer.',
        emptyTitle: 'Nothing left to review',
        emptyMessage: 'The proposals have been added, or the minutes are closed.',
      },
      brief: {
        title: 'Your brief',
        privacy: 'Made on this phone. Only you can see it.',
        sections: {
          agreements: 'Last agreements',
          actionItems: 'Open action items',
          notes: 'Your related notes',
        },
        emptyTitle: 'Nothing to catch up on',
        emptyMessage:
          'Agreements and open action items from earlier meetings with these people appear here, with your related notes.',
      },
    },
  },
  es: {
    items: { voiceNotes: { name: 'Nota de voz', trashed: 'Nota de voz movida a la papelera' } },
    errors: {
      voice_note_missing: 'Esta nota de voz se ha eliminado.',
      audio_missing: 'El audio aún no ha llegado. Se sube desde el móvil que lo grabó.',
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
      noSpeechMessage:
        'No hemos oído ninguna palabra en esta grabación. Aun así, puedes escucharla.',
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
        'Una llamada u otra app está usando el micrófono. Reanuda cuando quede libre.',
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
          body: 'Abre Pauta para seguir en una nota nueva.',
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
  },
};
