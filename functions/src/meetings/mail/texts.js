/** Each notice is a subject prefix, and a sentence about the organizer's name. */
export const TEXT_BY_LOCALE = {
  en: {
    invitation: ['Invitation', (name) => `${name} invites you to this meeting.`],
    update: ['Updated invitation', (name) => `${name} has updated this meeting.`],
    cancellation: ['Cancelled', (name) => `${name} has cancelled this invitation.`],
    share: ['Shared with you', (name) => `${name} has shared this meeting with you in Pauta.`],
    unshare: ['Cancelled', (name) => `${name} has cancelled this meeting in Pauta.`],
    signatureRequest: [
      'Minutes to sign',
      (name) => `${name} has closed the minutes. Open Pauta to read and sign them.`,
    ],
    signatureReminder: [
      'Reminder, minutes to sign',
      (name) => `${name} is waiting for your signature. Open Pauta to read and sign the minutes.`,
    ],
    reopening: [
      'Minutes reopened',
      (name) =>
        `${name} has reopened the minutes, which clears every signature. You will be asked to sign when they are closed again.`,
    ],
    decline: [
      'Signature declined',
      () => 'An attendee has declined to sign the minutes. Open Pauta to read the reason.',
    ],
    organizerCopy: 'This is your copy, for your own calendar.',
    answerInApp: 'Answer in Pauta, under Meetings.',
    when: 'When',
    where: 'Where',
    attendees: 'Attendees',
    agenda: 'Agenda',
    codeSubject: 'Your code to sign the minutes',
    listCodeParagraphs: ({ title, fingerprint }) => [
      `Enter this code in Pauta to sign or decline the minutes of “${title}”. It works once, for 10 minutes.`,
      `Fingerprint of the text: ${fingerprint}`,
    ],
  },
  es: {
    invitation: ['Invitación', (name) => `${name} te invita a esta reunión.`],
    update: ['Invitación actualizada', (name) => `${name} ha actualizado esta reunión.`],
    cancellation: ['Cancelada', (name) => `${name} ha cancelado esta invitación.`],
    share: ['Compartida contigo', (name) => `${name} ha compartido contigo esta reunión en Pauta.`],
    unshare: ['Cancelada', (name) => `${name} ha cancelado esta reunión en Pauta.`],
    signatureRequest: [
      'Acta para firmar',
      (name) => `${name} ha cerrado el acta. Abre Pauta para leerla y firmarla.`,
    ],
    signatureReminder: [
      'Recordatorio, acta para firmar',
      (name) => `${name} está esperando tu firma. Abre Pauta para leer el acta y firmarla.`,
    ],
    reopening: [
      'Acta reabierta',
      (name) =>
        `${name} ha reabierto el acta, lo que anula todas las firmas. Te pediremos que la firmes cuando se cierre de nuevo.`,
    ],
    decline: [
      'Firma rechazada',
      () => 'Un asistente ha rechazado firmar el acta. Abre Pauta para leer el motivo.',
    ],
    organizerCopy: 'Esta es tu copia, para tu propio calendario.',
    answerInApp: 'Responde en Pauta, en Reuniones.',
    when: 'Cuándo',
    where: 'Dónde',
    attendees: 'Asistentes',
    agenda: 'Orden del día',
    codeSubject: 'Tu código para firmar el acta',
    listCodeParagraphs: ({ title, fingerprint }) => [
      `Escribe este código en Pauta para firmar o rechazar el acta de «${title}». Sirve una sola vez y caduca en 10 minutos.`,
      `Huella del texto: ${fingerprint}`,
    ],
  },
};
