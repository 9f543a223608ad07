export const scriptMessages = {
  en: { items: { scripts: { name: 'Script', trashed: 'Script moved to Trash' } } },
  es: { items: { scripts: { name: 'Guion', trashed: 'Guion enviado a la papelera' } } },
};
