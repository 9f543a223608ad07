export const meetingMessages = {
  en: { items: { meetings: { name: 'Meeting', trashed: 'Meeting moved to Trash' } } },
  es: { items: { meetings: { name: 'Reunión', trashed: 'Reunión movida a la papelera' } } },
};
