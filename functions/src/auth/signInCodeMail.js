const TEXT_BY_LOCALE = {
  en: {
    subject: 'Your Pauta sign-in code',
    paragraphs: [
      'Enter this code in Pauta. It works once, for 10 minutes.',
      'If you didn’t ask for it, you can ignore this email.',
    ],
  },
  es: {
    subject: 'Tu código para entrar en Pauta',
    paragraphs: [
      'Escribe este código en Pauta. Sirve una sola vez y caduca en 10 minutos.',
      'Si no lo has pedido, puedes ignorar este correo.',
    ],
  },
};

export const buildSignInCodeMail = ({ locale, code }) => ({
  ...TEXT_BY_LOCALE[locale],
  locale,
  code,
});
