export const voiceMessages = {
  en: { items: { voiceNotes: { name: 'Voice note', trashed: 'Voice note moved to Trash' } } },
  es: {
    items: { voiceNotes: { name: 'Nota de voz', trashed: 'Nota de voz movida a la papelera' } },
  },
};
