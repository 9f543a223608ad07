import { scheduleMessages } from './schedule.js';

export const calendarMessages = {
  en: {
    ...scheduleMessages.en,
    items: { events: { name: 'Event', trashed: 'Event moved to Trash' } },
  },
  es: {
    ...scheduleMessages.es,
    items: { events: { name: 'Evento', trashed: 'Evento movido a la papelera' } },
  },
};
