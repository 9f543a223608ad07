export const sourceMessages = {
  en: { items: { calendarSources: { name: 'Calendar' } } },
  es: { items: { calendarSources: { name: 'Calendario' } } },
};
