export const noteMessages = {
  en: {
    items: {
      notebooks: { name: 'Notebook', trashed: 'Notebook moved to Trash' },
      notes: { name: 'Note', trashed: 'Note moved to Trash' },
      canvases: { name: 'Drawing', trashed: 'Drawing moved to Trash' },
    },
  },
  es: {
    items: {
      notebooks: { name: 'Cuaderno', trashed: 'Cuaderno movido a la papelera' },
      notes: { name: 'Nota', trashed: 'Nota movida a la papelera' },
      canvases: { name: 'Dibujo', trashed: 'Dibujo movido a la papelera' },
    },
  },
};
