export const calendarMessages = {
  en: { items: { events: { name: 'Event', trashed: 'Event moved to Trash' } } },
  es: { items: { events: { name: 'Evento', trashed: 'Evento movido a la papelera' } } },
};
