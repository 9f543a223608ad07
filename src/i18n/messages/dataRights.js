export const dataRightsMessages = {
  en: {
    dataRights: { title: 'Your data' },
    dataExport: {
      title: 'Export my data',
      message:
        'We’ll put all your work and recordings in a ZIP, and email a link to %{email}. It works for %{count} days.',
      unsent: {
        one: '1 change on this phone hasn’t been synced, so it may be missing.',
        other: '%{count} changes on this phone haven’t been synced, so they may be missing.',
      },
      confirm: 'Email me the link',
      statuses: {
        none: 'We email you a link to a ZIP',
        building: 'Preparing your ZIP: %{percentage}%',
        ready: 'Link sent to your email. Expires: %{date}',
        failed: 'The export didn’t finish. Try again.',
      },
    },
    deleteAccount: {
      title: 'Delete my account',
      exportFirst: 'This can’t be undone. To keep a copy, export your data first.',
      downloadFirst: 'This can’t be undone. Your export goes too, so download it first.',
      content: {
        title: 'All your work is erased',
        text: 'Tasks, calendar, notes, recordings, scripts and assistant history. You’re signed out everywhere at once.',
      },
      meetings: {
        title: 'Your meetings are removed',
        text: 'Upcoming ones that you organised are cancelled, and their attendees are told.',
      },
      minutes: {
        title: 'Shared minutes stay',
        text: 'Closed minutes are the other attendees’ record too. They stay, as do your signatures, under the name “Deleted user”.',
      },
      word: 'DELETE',
      prompt: 'Type %{word} to confirm',
      confirm: 'Delete my account for good',
    },
    privacy: {
      title: 'Privacy',
      readers: {
        title: 'Your work is yours',
        text: 'Colleagues and admins see your name, address and role, and the meetings you share with them. Nothing else.',
      },
      content: {
        title: 'Stored in Europe',
        text: 'Your content is in a Google Cloud database in Europe. Recordings, exports and email use services chosen by whoever runs Pauta for you.',
      },
      signIn: {
        title: 'Sign-in data goes to the United States',
        text: 'Firebase Authentication, from Google, processes your address, password and IP address there. It gets none of your content.',
      },
      assistant: {
        title: 'Transcription and the assistant',
        text: 'Recordings and text go from Pauta’s server to a model server that is hosted by whoever runs Pauta for you.',
      },
      device: {
        title: 'On this phone',
        text: 'A copy lets you work offline. Signing out removes it.',
      },
      retention: {
        title: 'For how long',
        text: 'Until you delete it. Trash empties after %{trashDayCount} days and an export after %{exportDayCount}. A deleted account is erased within days, except shared minutes.',
      },
      tracking: {
        title: 'No tracking, no ads',
        text: 'The app has no analytics, and your data isn’t sold.',
      },
    },
  },
  es: {
    dataRights: { title: 'Tus datos' },
    dataExport: {
      title: 'Exportar mis datos',
      message:
        'Guardaremos todo tu trabajo y tus grabaciones en un ZIP y enviaremos un enlace a %{email}. Caduca en %{count} días.',
      unsent: {
        one: 'Hay 1 cambio sin sincronizar en este móvil, y puede que no se incluya.',
        other: 'Hay %{count} cambios sin sincronizar en este móvil, y puede que no se incluyan.',
      },
      confirm: 'Enviarme el enlace',
      statuses: {
        none: 'Te enviamos un enlace a un ZIP',
        building: 'Preparando tu ZIP: %{percentage} %',
        ready: 'Enlace enviado a tu correo. Caduca: %{date}',
        failed: 'La exportación no ha terminado. Inténtalo de nuevo.',
      },
    },
    deleteAccount: {
      title: 'Eliminar mi cuenta',
      exportFirst: 'No se puede deshacer. Si quieres una copia, exporta antes tus datos.',
      downloadFirst: 'No se puede deshacer. Tu exportación también se borra: descárgala antes.',
      content: {
        title: 'Se borra todo tu trabajo',
        text: 'Tareas, calendario, notas, grabaciones, guiones e historial del asistente. Tu sesión se cierra al momento en todos los dispositivos.',
      },
      meetings: {
        title: 'Se eliminan tus reuniones',
        text: 'Las próximas que hayas organizado se cancelan, y avisamos a los asistentes.',
      },
      minutes: {
        title: 'Las actas compartidas se conservan',
        text: 'Un acta cerrada también es de los demás asistentes. Se conserva, igual que tus firmas, a nombre de «Usuario eliminado».',
      },
      word: 'ELIMINAR',
      prompt: 'Escribe %{word} para confirmar',
      confirm: 'Eliminar mi cuenta para siempre',
    },
    privacy: {
      title: 'Privacidad',
      readers: {
        title: 'Tu trabajo es tuyo',
        text: 'Tu equipo y los administradores ven tu nombre, tu dirección, tu rol y las reuniones que compartís. Nada más.',
      },
      content: {
        title: 'Alojado en Europa',
        text: 'Tu contenido está en una base de datos de Google Cloud en Europa. Las grabaciones, las exportaciones y el correo usan los servicios que elige quien gestiona Pauta para ti.',
      },
      signIn: {
        title: 'Los datos de acceso van a Estados Unidos',
        text: 'Firebase Authentication, de Google, trata allí tu dirección, tu contraseña y tu IP. No recibe nada de tu contenido.',
      },
      assistant: {
        title: 'La transcripción y el asistente',
        text: 'Las grabaciones y los textos van del servidor de Pauta a un servidor de modelos alojado por quien gestiona Pauta para ti.',
      },
      device: {
        title: 'En este móvil',
        text: 'Una copia te permite trabajar sin conexión. Se borra al cerrar sesión.',
      },
      retention: {
        title: 'Durante cuánto tiempo',
        text: 'Hasta que lo elimines. La papelera se vacía a los %{trashDayCount} días y una exportación se borra a los %{exportDayCount}. Una cuenta eliminada se borra en pocos días, salvo las actas compartidas.',
      },
      tracking: {
        title: 'Sin rastreo ni anuncios',
        text: 'La aplicación no tiene analítica, y tus datos no se venden.',
      },
    },
  },
};
