export const trashMessages = {
  en: {
    trash: {
      title: 'Trash',
      retention: 'Items are deleted for good after %{count} days.',
      daysLeft: { zero: 'deleted today', one: '1 day left', other: '%{count} days left' },
      restored: 'Restored',
      deleteForGood: 'Delete for good',
      emptyAction: 'Empty Trash',
      untitled: 'Untitled',
      confirmTitle: { one: 'Delete this for good?', other: 'Delete %{count} items for good?' },
      confirmMessage: 'Everything inside goes too, on all your devices. This can’t be undone.',
      emptyTitle: 'Trash is empty',
      emptyMessage: 'What you delete waits here for %{count} days, in case you want it back.',
    },
  },
  es: {
    trash: {
      title: 'Papelera',
      retention: 'Los elementos se eliminan definitivamente a los %{count} días.',
      daysLeft: { zero: 'se elimina hoy', one: 'queda 1 día', other: 'quedan %{count} días' },
      restored: 'Restaurado',
      deleteForGood: 'Eliminar definitivamente',
      emptyAction: 'Vaciar la papelera',
      untitled: 'Sin título',
      confirmTitle: {
        one: '¿Eliminarlo definitivamente?',
        other: '¿Eliminar definitivamente %{count} elementos?',
      },
      confirmMessage:
        'También se elimina todo su contenido, en todos tus dispositivos. No se puede deshacer.',
      emptyTitle: 'La papelera está vacía',
      emptyMessage: 'Lo que elimines se guarda aquí %{count} días, por si quieres recuperarlo.',
    },
  },
};
